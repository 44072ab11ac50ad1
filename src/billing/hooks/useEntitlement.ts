import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { ENTITLEMENT_KEY, readEntitlement } from '../api/entitlement.api';
import { isEntitled, NO_PLAN } from '../helpers/entitlement.helper';

/** The plan on record. It never waits for the store. */
export const useEntitlement = () => {
  const workspace = useWorkspace();
  const { data } = useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => readEntitlement(workspace),
    gcTime: Infinity,
  });
  return data ?? NO_PLAN;
};

export const useHasPlan = (): boolean => isEntitled(useEntitlement());
