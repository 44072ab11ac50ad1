import type { IconName } from '@/components';
import type { Output } from '../../../constants/outputs';

export const OUTPUT_ICONS: Record<Output, IconName> = {
  report: 'file-document-outline',
  waiver: 'file-sign',
  pairsPdf: 'compare',
  pairImages: 'image-multiple-outline',
  pins: 'table',
  zip: 'folder-zip-outline',
};
