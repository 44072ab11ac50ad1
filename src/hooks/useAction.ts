import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { Workspace } from '@/storage';
import { useWorkspace } from './useWorkspace';

/** An action as a mutation. A failure shows as a toast unless `onError` takes it over. */
export const useAction = <Result, Input = void>(
  action: (workspace: Workspace, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>
) => {
  const workspace = useWorkspace();
  return useMutation({ ...options, mutationFn: (input: Input) => action(workspace, input) });
};
