import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { listTree } from '@/storage';

/** Bytes that the records take, and bytes free. Measured afresh each time it is shown. */
export const useStorageUse = () => {
  const { services, dataFolder } = useWorkspace();
  return useQuery({
    queryKey: ['storage-use'],
    staleTime: 0,
    queryFn: async ({ signal }) => ({
      used: (await listTree(services.files, dataFolder, signal)).reduce(
        (sum, file) => sum + file.size,
        0
      ),
      free: await services.disk.freeBytes(),
    }),
  });
};
