import type { ExportPhoto } from '../../interfaces/export-source.interface';
import { addMargin, createRow, createText, stackBlocks } from '../layout/blocks';
import { createOverline, createSection } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { GAP, HALF_WIDTH, TEXT } from '../layout/theme';
import { createHashSections } from './hashes';
import { createPhotoFacts, createStampedImage } from './photo';

const MAX_PHOTO_SIZE = { width: HALF_WIDTH, height: 400 };

const createPairColumn = (context: LayoutContext, photo: ExportPhoto): Block =>
  stackBlocks([
    createOverline(context.document, photo.phase),
    addMargin(3, createStampedImage(context.document, { ...photo, pins: [] }, MAX_PHOTO_SIZE)),
    addMargin(3, createPhotoFacts(context, photo, { ...TEXT.small, width: HALF_WIDTH })),
  ]);

/** One section per before/after pair, then the hashes of their photos. */
export const createPairSections = (context: LayoutContext): Section[] => {
  const { document, source } = context;
  if (source.pairs.length === 0) {
    const message = createText(document, 'No after shots have been taken for this job.', TEXT.body);
    return [{ blocks: [addMargin(GAP, message)] }];
  }
  const sections = source.pairs.map(({ before, after }) => {
    const row = createRow([
      [0, createPairColumn(context, before)],
      [HALF_WIDTH + GAP, createPairColumn(context, after)],
    ]);
    return createSection(document, before.title, [addMargin(2, row)]);
  });
  const photos = source.pairs.flatMap(({ before, after }) => [before, after]);
  return [...sections, ...createHashSections(context, photos)];
};
