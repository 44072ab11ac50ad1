import { STOP_NAMES } from '@/constants/trade';
import { capitalize, dotted } from '@/helpers/text.helper';
import { dayOf, formatDate } from '@/helpers/time.helper';
import type { ExportPhoto, ExportSource } from '../../interfaces/export-source.interface';
import { addMargin, createText } from '../layout/blocks';
import { createOverline } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { TEXT } from '../layout/theme';
import { createWarningBanners } from './warnings';

const LONG_SITE_LENGTH = 70;

const describeDates = (
  { record, settings: { dateOrder } }: ExportSource,
  photos: ExportPhoto[]
) => {
  const days = [...new Set(photos.map(photo => dayOf(photo.takenAt)))].sort();
  const dates = days.map(day => formatDate(day, dateOrder));
  if (dates.length > 1) return `Photographed ${dates[0]} to ${dates[dates.length - 1]}`;
  if (dates.length === 1) return `Photographed ${dates[0]}`;
  return record.lockedAt
    ? `Locked ${formatDate(record.lockedAt, dateOrder)}`
    : `Started ${formatDate(record.createdAt, dateOrder)}`;
};

/** The top of a PDF's first page: `documentName`, the job, the dates of `photos`, and any warnings. */
export const createTitleBlocks = (
  context: LayoutContext,
  documentName: string,
  photos: ExportPhoto[]
): Block[] => {
  const { document, source } = context;
  const { site, customerName, services, surfaces } = source.record;
  const details = dotted(
    customerName,
    describeDates(source, photos),
    services.map(service => STOP_NAMES[service]).join(', '),
    surfaces.map(capitalize).join(', ')
  );
  return [
    createOverline(document, documentName),
    addMargin(
      2,
      createText(document, site, site.length > LONG_SITE_LENGTH ? TEXT.heading : TEXT.title)
    ),
    addMargin(2, createText(document, details, TEXT.subtitle)),
    ...createWarningBanners(context),
  ];
};
