import { formatMoment } from '@/helpers/time.helper';
import type { FileStatus } from '@/storage';
import type { ExportPhoto } from '../../interfaces/export-source.interface';
import type { LayoutContext, Section } from '../layout/layout.interface';
import { createTableSection, type Cell } from '../layout/table';
import { COLORS, TEXT } from '../layout/theme';

const COLUMNS = [
  { title: 'Photo', width: 124 },
  { title: 'File', width: 46 },
  { title: 'Recorded SHA-256', width: 324 },
  { title: 'Check', width: 46 },
];

const STATUS_LABELS: Record<FileStatus, Cell[number]> = {
  ok: ['Matches', { ...TEXT.small, color: COLORS.success }],
  altered: ['Altered', { ...TEXT.small, weight: 'bold', color: COLORS.danger }],
  missing: ['Missing', { ...TEXT.small, weight: 'bold', color: COLORS.danger }],
};

const createPhotoCells = (photo: ExportPhoto): Cell[] => {
  const files = [{ name: 'Original', sha256: photo.sha256, status: photo.originalStatus }];
  if (photo.stamp)
    files.push({ name: 'Stamped', sha256: photo.stamp.sha256, status: photo.copyStatus });
  return [
    [[photo.title, { ...TEXT.small, weight: 'semibold', color: COLORS.ink }]],
    files.map(file => [file.name, TEXT.small]),
    files.map(file => [file.sha256, TEXT.small]),
    files.map(file => STATUS_LABELS[file.status]),
  ];
};

/** Empty if `photos` is empty. */
export const createHashSections = (
  { document, source }: LayoutContext,
  photos: ExportPhoto[]
): Section[] => {
  if (photos.length === 0) return [];
  const checkedAt = formatMoment(source.exportedAt, source.settings.dateOrder);
  const sentences = [
    `Each file was hashed again on ${checkedAt} and compared with the hash recorded when it was made.`,
    'Times come from the device’s clock.',
  ];
  if (source.seal) {
    sentences.push(
      'The seal covers the original pre-wash photos. Stamped copies and after shots are outside it.'
    );
  }
  const section = createTableSection(document, {
    title: 'Photo hashes',
    description: sentences.join(' '),
    columns: COLUMNS,
    rows: photos.map(createPhotoCells),
  });
  return [section];
};
