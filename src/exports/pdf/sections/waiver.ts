import { dotted } from '@/helpers/text.helper';
import { formatMoment } from '@/helpers/time.helper';
import { formatFix } from '@/helpers/units.helper';
import type { ConditionRecord } from '@/storage';
import { addMargin, createLines, createText, keepWithNext, stackBlocks } from '../layout/blocks';
import { createSection } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { COLORS, TEXT } from '../layout/theme';
import { createPhotoBlocks } from './photo';
import { createSignedWaiverBlocks } from './signed-waiver';
import { getFixWarning } from './warnings';

const UNSIGNED_STYLE = { ...TEXT.strong, color: COLORS.warning };

const createAbsenceBlocks = (
  context: LayoutContext,
  absence: NonNullable<ConditionRecord['absence']>
): Block[] => {
  const { document, source } = context;
  const { dateOrder, lengthUnit } = source.settings;
  const facts = dotted(
    `Recorded ${formatMoment(absence.at, dateOrder)}`,
    formatFix(absence.fix, lengthUnit)
  );
  const statement = stackBlocks([
    createText(document, 'The waiver was not signed. The customer was absent.', UNSIGNED_STYLE),
    createText(document, `Reason: ${absence.reason}`, TEXT.body),
    createText(document, facts, TEXT.caption),
    ...createLines(document, getFixWarning(absence.fix), TEXT.alert),
  ]);
  return [
    keepWithNext(addMargin(4, statement)),
    ...createPhotoBlocks(context, absence.noticePhoto.id),
  ];
};

const createWaiverBlocks = (context: LayoutContext): Block[] => {
  const { waiver, absence } = context.source.record;
  if (waiver) return createSignedWaiverBlocks(context, waiver);
  if (absence) return createAbsenceBlocks(context, absence);
  return [createText(context.document, 'The waiver has not been signed.', UNSIGNED_STYLE)];
};

/** The signed waiver, the absence, or a statement that there is neither. */
export const createWaiverSection = (context: LayoutContext): Section =>
  createSection(context.document, 'Waiver', createWaiverBlocks(context));

/** Door notices that belong to no recorded absence. Empty if there are none. */
export const createEarlierNoticeSections = (context: LayoutContext): Section[] => {
  const { document, source } = context;
  const { earlierNotices } = source.record;
  if (earlierNotices.length === 0) return [];
  const description = 'Photographed at the door. No absence was recorded with these notices.';
  return [
    createSection(document, 'Door notices', [
      keepWithNext(createText(document, description, TEXT.caption)),
      ...earlierNotices.flatMap(({ id }) => createPhotoBlocks(context, id)),
    ]),
  ];
};
