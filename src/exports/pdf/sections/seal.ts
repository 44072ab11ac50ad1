import { formatMoment } from '@/helpers/time.helper';
import { createLines, stackBlocks } from '../layout/blocks';
import { CARD_TEXT_WIDTH, createCard } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { TEXT } from '../layout/theme';

const FAILED_SEAL = 'Seal check failed: the stored record does not match this seal.';

/** The seal and what it covers. Empty for a job without one. */
export const createSealBlocks = ({ document, source }: LayoutContext): Block[] => {
  const { seal, record, problems, exportedAt, settings } = source;
  if (!seal) return [];
  const scope = record.waiver
    ? 'the original photos, pins, wording and signature as they stood at signing'
    : 'the original photos, pins and door notice as they stood when the job was locked';
  const checkResult =
    problems.length === 0
      ? `Files matched their recorded hashes on ${formatMoment(exportedAt, settings.dateOrder)}. `
      : '';
  const explanation = [
    `A SHA-256 of ${scope}.`,
    'Any later change to these gives another seal. The stamped copies shown here are outside the seal.',
    `${checkResult}Times come from the device’s clock.`,
  ].join('\n');

  const width = CARD_TEXT_WIDTH;
  const content = stackBlocks([
    ...createLines(document, 'Record seal', { ...TEXT.strong, width }),
    ...createLines(document, seal.sha256, { ...TEXT.body, width }),
    ...createLines(document, seal.intact ? '' : FAILED_SEAL, { ...TEXT.alert, width }),
    ...createLines(document, explanation, { ...TEXT.caption, width }),
  ]);
  return [createCard(content)];
};
