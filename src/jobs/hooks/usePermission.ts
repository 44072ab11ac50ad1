import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '@/hooks';
import type { Permission } from '@/interfaces';

/** Asks when first needed, and looks again when the user comes back from the system settings. */
export const usePermission = (device: 'camera' | 'location'): Permission => {
  const { services } = useWorkspace();
  const client = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: ['permission', device],
    queryFn: () => services[device].requestPermission(),
    // The last answer serves while it is checked again, so that the camera opens without a blink.
    staleTime: 0,
  });

  useEffect(
    () =>
      services.system.onForeground(
        () => void client.invalidateQueries({ queryKey: ['permission', device] })
      ),
    [client, device, services]
  );

  return isError ? 'denied' : (data ?? 'undetermined');
};
