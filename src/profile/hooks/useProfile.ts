import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { PROFILE_KEY, profileDocument } from '../api/profile.api';

/** Its data is null on a fresh install. */
export const useProfile = () => {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => profileDocument(workspace).read(),
    retryOnMount: false,
  });
};
