import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { readTemplates, TEMPLATES_KEY } from '../api/templates.api';

/** The first is the default. */
export const useTemplates = () => {
  const workspace = useWorkspace();
  return useQuery({ queryKey: TEMPLATES_KEY, queryFn: () => readTemplates(workspace) });
};
