import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { inform } from '@/components';
import type { Services } from '@/interfaces';
import type { Workspace } from '@/storage';
import { launch } from './launch';
import { createQueryClient } from './query-client';

interface Launched {
  open: { workspace: Workspace; client: QueryClient } | null;
  error: Error | null;
}

/** Opens the data at the start, and again, with empty caches, when a restore has replaced it. */
export const useLaunch = (services: Services) => {
  const [launched, setLaunched] = useState<Launched>({ open: null, error: null });

  const start = useCallback(() => {
    launch(services, inform).then(
      workspace =>
        setLaunched({ open: { workspace, client: createQueryClient(workspace) }, error: null }),
      (error: Error) => setLaunched({ open: null, error })
    );
  }, [services]);

  useEffect(start, [start]);
  useEffect(() => launched.open?.workspace.replaced.on(start), [launched, start]);

  return { ...launched, refetch: start };
};
