import { useEffect, useState } from 'react';
import { toast } from '@/components';
import { formatBytes } from '@/helpers/units.helper';
import { useWorkspace } from '@/hooks';

const LOW_BYTES = 200e6;

/** Warns before the shot when space is short, and gives the bytes left; otherwise null. */
export const useLowStorage = (): number | null => {
  const { disk, system } = useWorkspace().services;
  const [left, setLeft] = useState<number | null>(null);

  useEffect(() => {
    const check = () =>
      void disk.freeBytes().then(free => setLeft(free !== null && free < LOW_BYTES ? free : null));
    check();
    return system.onForeground(check);
  }, [disk, system]);

  useEffect(() => {
    if (left === null) return;
    toast('warning', `Storage is low: ${formatBytes(left)} left. Photos may fail to save.`);
  }, [left]);

  return left;
};
