import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { readPrices } from '../actions/plan.action';

/** Asked of the store each time the page opens. */
export const usePrices = () => {
  const workspace = useWorkspace();
  return useQuery({ queryKey: ['prices'], queryFn: () => readPrices(workspace), gcTime: 0 });
};
