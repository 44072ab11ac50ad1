// The sections of each PDF, in order.
import type { ExportPhoto, ExportSource } from '../interfaces/export-source.interface';
import type { PdfDocument } from './engine';
import type { LayoutContext, Section } from './layout/layout.interface';
import { drawSections } from './layout/paginate';
import { GAP, MARGIN } from './layout/theme';
import { createChemicalSection } from './sections/chemical-log';
import { createCoverSections } from './sections/cover';
import { createFindingsSection } from './sections/findings';
import { createHashSections } from './sections/hashes';
import { createHeader, drawFooter, drawWatermark, FOOTER_TOP } from './sections/page-frame';
import { createPairSections } from './sections/pairs';
import { listBeforePhotos } from './sections/photo';
import { createSealBlocks } from './sections/seal';
import { createStopSections } from './sections/stops';
import { createTitleBlocks } from './sections/title';
import { createEarlierNoticeSections, createWaiverSection } from './sections/waiver';
import { createProblemSections } from './sections/warnings';

export interface DocumentDefinition {
  name: string;
  /** The photos whose dates the title gives. */
  listPhotos(source: ExportSource): ExportPhoto[];
  /** `title` is the top of the first page, which every PDF shares. */
  createSections(context: LayoutContext, title: Section): Section[];
}

export const REPORT: DocumentDefinition = {
  name: 'Pre-wash condition report',
  listPhotos: listBeforePhotos,
  createSections: (context, title) => [
    ...createCoverSections(context, title),
    ...createStopSections(context).map((stop, index) => ({ ...stop, startsPage: index === 0 })),
    ...createEarlierNoticeSections(context),
    createChemicalSection(context),
    createWaiverSection(context),
    ...createHashSections(context, [...context.source.photos.values()]),
  ],
};

export const WAIVER: DocumentDefinition = {
  name: 'Pre-wash waiver',
  listPhotos: listBeforePhotos,
  createSections: (context, title) => [
    title,
    createWaiverSection(context),
    { blocks: createSealBlocks(context) },
    { ...createFindingsSection(context), keepTogether: true },
    ...createStopSections(context),
    ...createEarlierNoticeSections(context),
  ],
};

export const PAIRS: DocumentDefinition = {
  name: 'Before and after',
  listPhotos: ({ pairs }) => pairs.flatMap(({ before, after }) => [before, after]),
  createSections: (context, title) => [title, ...createPairSections(context)],
};

export const drawDocument = (
  document: PdfDocument,
  definition: DocumentDefinition,
  source: ExportSource
) => {
  const header = createHeader(document, source);
  const bounds = { top: MARGIN + header.height + GAP, bottom: FOOTER_TOP - 8 };
  const context: LayoutContext = { document, source, bounds, anchors: new Map() };
  const title = {
    blocks: createTitleBlocks(context, definition.name, definition.listPhotos(source)),
  };

  drawSections(
    context,
    [...definition.createSections(context, title), ...createProblemSections(context)],
    header
  );
  for (const page of document.pages) {
    drawFooter(context, page);
    if (source.watermark) drawWatermark(page, source.watermark);
  }
};
