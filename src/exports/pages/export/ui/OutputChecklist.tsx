import { useHasPlan } from '@/billing/ui';
import { Icon, Row, ToggleRow } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatBytes } from '@/helpers/units.helper';
import { pairsOf } from '@/jobs';
import { useSettings } from '@/profile/ui';
import type { Job, Settings } from '@/storage';
import { OUTPUT_NAMES, OUTPUTS, type Output } from '../../../constants/outputs';
import { estimateOutputBytes, getDisabledReason } from '../../../helpers/outputs.helper';
import { OUTPUT_ICONS } from './output-icons';

const describeOutputs = (
  job: Job,
  { pairLayout, pairRatio }: Settings
): Record<Output, string> => ({
  report:
    job.status === 'signed'
      ? 'Photos, pins, chemicals, waiver'
      : 'Photos, pins, chemicals · Not signed',
  waiver: job.absence ? 'Customer absent · Not signed' : 'The customer’s copy',
  pairsPdf: countOf(pairsOf(job).length, 'pair'),
  pairImages: dotted(pairLayout === 'side' ? 'Side by side' : 'Stacked', pairRatio),
  pins: countOf(job.pins.length, 'pin'),
  zip: dotted(
    'Originals and manifest',
    job.photos.length > 0 && `~${formatBytes(estimateOutputBytes('zip', job))}`
  ),
});

interface Props {
  job: Job;
  selected: Output[];
  /** True during a run: taps are ignored, but the rows are not dimmed. */
  readOnly: boolean;
  onChange: (selected: Output[]) => void;
}

export const OutputChecklist = ({ job, selected, readOnly, onChange }: Props) => {
  const hasPlan = useHasPlan();
  const descriptions = describeOutputs(job, useSettings());
  return OUTPUTS.map(output => {
    const reason = getDisabledReason(output, job, hasPlan);
    const rowProps = { icon: OUTPUT_ICONS[output], title: OUTPUT_NAMES[output] };
    if (reason) {
      const isPlanRequired = output === 'zip' && !hasPlan;
      return (
        <Row
          key={output}
          {...rowProps}
          role="checkbox"
          accessible
          aria-checked={false}
          aria-disabled
          disabled
          subtitle={reason}
          trailing={isPlanRequired && <Icon name="lock-outline" size={26} tone="muted" />}
        />
      );
    }
    return (
      <ToggleRow
        key={output}
        {...rowProps}
        subtitle={descriptions[output]}
        checked={selected.includes(output)}
        onChange={checked => {
          if (readOnly) return;
          onChange(checked ? [...selected, output] : selected.filter(other => other !== output));
        }}
      />
    );
  });
};
