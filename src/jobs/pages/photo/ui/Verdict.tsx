import { Banner } from '@/components';
import type { PhotoCheck } from '../../../actions/check-photo.action';

const FAULTS = {
  altered: 'The file no longer matches its recorded hash.',
  missing: 'The file is no longer on this phone.',
};

/** What hashing a photo's files again has found. */
export const Verdict = ({ original, handover }: PhotoCheck) => {
  const [file, status] =
    original === 'ok'
      ? (['handover copy', handover ?? 'ok'] as const)
      : (['original', original] as const);
  return status === 'ok' ? (
    <Banner tone="success" title="The original matches its hash" />
  ) : (
    <Banner
      tone="danger"
      title={`The ${file} is ${status}`}
      message={`${FAULTS[status]} A backup may hold it as it was.`}
    />
  );
};
