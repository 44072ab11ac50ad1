import { capitalize, dotted } from '@/helpers/text.helper';
import { formatMoment } from '@/helpers/time.helper';
import { formatFix } from '@/helpers/units.helper';
import type { Size } from '@/interfaces';
import type { ConditionRecord } from '@/storage';
import type { CheckedInk } from '@/waivers';
import { statusOfText } from '../../helpers/problems.helper';
import type { PdfDocument } from '../engine';
import {
  addMargin,
  centerVertically,
  createLines,
  createRow,
  createText,
  padBlock,
  stackBlocks,
} from '../layout/blocks';
import { createCard, createOverline, createRule } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { CARD_PADDING, COLORS, GAP, HALF_WIDTH, TEXT } from '../layout/theme';
import { getFixWarning } from './warnings';

export type SignedWaiver = NonNullable<ConditionRecord['waiver']>;

const SIGNATURE_SIZE = { width: HALF_WIDTH - 2 * CARD_PADDING, height: 48 };

/** Vector ink. Ink that is missing or fails its hash is replaced by a warning that uses `name`. */
export const createInk = (
  document: PdfDocument,
  checkedInk: CheckedInk | null | undefined,
  { name, size, align }: { name: string; size: Size; align: 'left' | 'center' }
): Block => {
  if (!checkedInk?.intact) {
    const style = { ...TEXT.alert, width: size.width, align };
    return centerVertically(
      createText(document, `${name} ${statusOfText(checkedInk)}`, style),
      size.height
    );
  }
  return {
    height: size.height,
    draw: (page, origin) => page.ink(checkedInk.ink, { ...origin, ...size }, { align }),
  };
};

/** The customer's and the contractor's signature cards, side by side at equal height. */
export const createSignatureRow = (
  { document, source }: LayoutContext,
  waiver: SignedWaiver
): Block => {
  const { ink, record, settings } = source;
  const { width, height } = SIGNATURE_SIZE;
  const createSignature = (checkedInk: CheckedInk | null) =>
    createInk(document, checkedInk, { name: 'Signature', size: SIGNATURE_SIZE, align: 'left' });
  const createContent = (party: string, signature: Block, name: string, details: string) =>
    stackBlocks([
      createOverline(document, party),
      addMargin(4, signature),
      padBlock(createRule(width, COLORS.edge), { top: 3, bottom: 5 }),
      createText(document, name, { ...TEXT.strong, width }),
      ...createLines(document, details, { ...TEXT.caption, width }),
    ]);

  const customer = stackBlocks([
    createContent(
      'Customer',
      createSignature(ink.customer),
      dotted(waiver.signerName, waiver.signerRole && capitalize(waiver.signerRole)),
      [
        `Signature drawn ${formatMoment(waiver.signatureDrawnAt, settings.dateOrder)}`,
        `Signed ${formatMoment(waiver.signedAt, settings.dateOrder)}`,
        formatFix(waiver.fix, settings.lengthUnit),
      ].join('\n')
    ),
    ...createLines(document, getFixWarning(waiver.fix), { ...TEXT.alert, width }),
  ]);

  const hasContractorSignature = record.business.signatureSha256 !== null;
  const contractor = createContent(
    'Contractor',
    hasContractorSignature ? createSignature(ink.contractor) : { height, draw: () => undefined },
    record.business.name,
    hasContractorSignature ? 'Signature on file when the waiver was opened' : 'No signature on file'
  );

  const contentHeight = Math.max(customer.height, contractor.height);
  const cells = [customer, contractor].map((content, index): [number, Block] => [
    index * (HALF_WIDTH + GAP),
    createCard({ ...content, height: contentHeight }, { width: HALF_WIDTH }),
  ]);
  return addMargin(GAP, createRow(cells));
};
