import { MutationCache, QueryClient } from '@tanstack/react-query';
import { toast } from '@/components';
import { explainFailure, type Workspace } from '@/storage';

/** There is no network to wait for, and nothing goes stale: every save is pushed to its query. */
export const createQueryClient = (workspace: Workspace): QueryClient => {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
    mutationCache: new MutationCache({
      onError: async (error, _input, _context, mutation) => {
        if (!mutation.options.onError)
          toast('error', await explainFailure(workspace.services, error));
      },
    }),
  });
  workspace.saved.on(({ key, data }) => client.setQueryData(key, data));
  return client;
};
