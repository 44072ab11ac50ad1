import { STOP_NAMES } from '@/constants/trade';
import { capitalize, dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import { addMargin, createText } from '../layout/blocks';
import { createOverline } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { TEXT } from '../layout/theme';
import { createWarningBanners } from './warnings';

const LONG_SITE_LENGTH = 70;

/** The top of a PDF's first page: `documentName`, the job, and any warnings. */
export const createTitleBlocks = (context: LayoutContext, documentName: string): Block[] => {
  const { document, source } = context;
  const { site, customerName, createdAt, services, surfaces } = source.record;
  const details = dotted(
    customerName,
    formatDate(createdAt, source.settings.dateOrder),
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
