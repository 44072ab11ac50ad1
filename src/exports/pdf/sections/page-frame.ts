// The header, footer and watermark of every page.
import { fitInside } from '@/helpers/box.helper';
import { dotted } from '@/helpers/text.helper';
import { DATE_ORDER_LABELS } from '../../constants/date-orders';
import type { ExportSource } from '../../interfaces/export-source.interface';
import { PAGE, type PdfDocument, type PdfPage } from '../engine';
import { centerVertically, createLines, createRow, stackBlocks } from '../layout/blocks';
import { createRule } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { COLORS, CONTENT_WIDTH, GAP, MARGIN, TEXT } from '../layout/theme';

export const FOOTER_TOP = 744;
const LOGO_FRAME = { x: 0, y: 0, width: 96, height: 36 };
const IDENTIFIERS_WIDTH = 180;
const LONG_NAME_LENGTH = 44;
const FOOTER_SITE_WIDTH = 360;

const createLogo = ({ logo }: ExportSource): Block & { width: number } => {
  const { height } = LOGO_FRAME;
  if (logo?.status !== 'ok') return { width: 0, height, draw: () => undefined };
  const box = fitInside(logo, LOGO_FRAME);
  return {
    width: box.width + GAP,
    height,
    draw: (page, { x, y }) =>
      page.image(logo, { ...box, x, y: y + box.y }, { radius: box.height / 6 }),
  };
};

export const createHeader = (document: PdfDocument, source: ExportSource): Block => {
  const { name, phone, email, policyNo, taxId } = source.record.business;
  const logo = createLogo(source);
  const width = CONTENT_WIDTH - logo.width - GAP - IDENTIFIERS_WIDTH;
  const size = name.length > LONG_NAME_LENGTH ? 9.5 : 12.5;
  const contact = stackBlocks([
    ...createLines(document, name, { ...TEXT.strong, size, lineHeight: 1.3, width }),
    ...createLines(document, dotted(phone, email), { ...TEXT.caption, width }),
  ]);
  const identifierStyle = { ...TEXT.caption, width: IDENTIFIERS_WIDTH, align: 'right' } as const;
  const identifiers = stackBlocks([
    ...createLines(document, policyNo && `Liability policy ${policyNo}`, identifierStyle),
    ...createLines(document, taxId && `Tax ID ${taxId}`, identifierStyle),
  ]);

  const rowHeight = Math.max(logo.height, contact.height, identifiers.height);
  const accentRule: Block = {
    height: 2,
    marginTop: 9,
    draw: (page, origin) =>
      page.rect({ ...origin, width: CONTENT_WIDTH, height: 2 }, { fill: COLORS.accent }),
  };
  const row = createRow([
    [0, centerVertically(logo, rowHeight)],
    [logo.width, centerVertically(contact, rowHeight)],
    [CONTENT_WIDTH - IDENTIFIERS_WIDTH, centerVertically(identifiers, rowHeight)],
  ]);
  return stackBlocks([row, accentRule]);
};

const describeSeal = ({ seal, record }: ExportSource) => {
  if (seal?.intact) return { text: `Seal ${seal.sha256}`, color: COLORS.muted };
  if (seal) return { text: `Seal ${seal.sha256} · Seal check failed`, color: COLORS.danger };
  if (record.lockedAt) return { text: 'Seal missing', color: COLORS.danger };
  return { text: 'Not signed · Not sealed', color: COLORS.warning };
};

export const drawFooter = ({ document, source }: LayoutContext, page: PdfPage) => {
  const { record } = source;
  const style = { ...TEXT.small, x: MARGIN, y: FOOTER_TOP + 5 };
  const [site] = document.wrap(record.site, { ...style, width: FOOTER_SITE_WIDTH, maxLines: 1 });
  const pageLabel = `Page ${page.number} of ${document.pages.length}`;
  const dateOrderLabel = `Dates are ${DATE_ORDER_LABELS[source.settings.dateOrder]}`;
  const seal = describeSeal(source);

  createRule().draw(page, { x: MARGIN, y: FOOTER_TOP });
  page.text(dotted(site, record.absence && 'Not signed', 'Not legal advice'), style);
  page.text(pageLabel, { ...style, width: CONTENT_WIDTH, align: 'right' });
  page.text(seal.text, { ...style, y: style.y + 11, color: seal.color });
  page.text(dateOrderLabel, { ...style, y: style.y + 11, width: CONTENT_WIDTH, align: 'right' });
};

export const drawWatermark = (page: PdfPage, text: string) => {
  const center = { x: PAGE.width / 2, y: PAGE.height / 2 };
  const style = { size: 130, lineHeight: 1, weight: 'bold', align: 'center' } as const;
  page.group({ opacity: 0.2, rotate: { ...center, degrees: -40 } }, () =>
    page.text(text, { ...style, color: COLORS.muted, x: center.x, y: center.y - style.size / 2 })
  );
};
