import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '@/hooks';

/** Whether the handset will transcribe. Asked again on return from the system settings. */
export const useCanDictate = () => {
  const { speech, system } = useWorkspace().services;
  const { data = false, refetch } = useQuery({
    queryKey: ['can-dictate'],
    queryFn: () => speech.isAvailable(),
    staleTime: 0,
  });
  useEffect(() => system.onForeground(() => void refetch()), [system, refetch]);
  return { canDictate: data, recheck: refetch };
};
