import { Chip, type ChipProps } from '@/components';
import type { Job } from '@/storage';

const CHIPS: Record<Job['status'], ChipProps> = {
  draft: { label: 'Draft' },
  walked: { label: 'Walked', tone: 'info' },
  signing: { label: 'Signing', tone: 'info', icon: 'draw-pen' },
  signed: { label: 'Signed', tone: 'success', icon: 'lock' },
  absent: { label: 'Absent', tone: 'warning', icon: 'lock' },
};

export const StatusChip = ({ status }: Pick<Job, 'status'>) => <Chip {...CHIPS[status]} />;
