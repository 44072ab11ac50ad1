import {
  applyInitials,
  confirmPhotos,
  recordAbsence,
  saveInitials,
  saveSignature,
  signWaiver,
  startSigning,
} from '@/waivers';
import type { SampleContext } from './context';
import { CUSTOMER_INITIALS, CUSTOMER_SIGNATURE } from './ink';
import { captureScene } from './photos';

/** Starts signing and initials the first `clauseCount` clauses. */
export const initialClauses = async (
  { workspace, device, jobId }: SampleContext,
  clauseCount: number
) => {
  const job = await startSigning(workspace, { jobId });
  const clauses = job.waiver?.clauses.slice(0, clauseCount) ?? [];
  for (const [index, { key: clauseKey }] of clauses.entries()) {
    device.advanceClock(12);
    if (index === 0) await saveInitials(workspace, { jobId, clauseKey, ink: CUSTOMER_INITIALS });
    else await applyInitials(workspace, { jobId, clauseKey });
  }
};

export const lockAsSigned = async (context: SampleContext) => {
  const { workspace, device, jobId } = context;
  await initialClauses(context, Infinity);
  await confirmPhotos(workspace, { jobId, seen: true });
  await saveSignature(workspace, { jobId, ink: CUSTOMER_SIGNATURE });
  device.advanceClock(40);
  await signWaiver(workspace, { jobId, signerName: 'Property Owner' });
};

export const lockAsAbsent = async (context: SampleContext) => {
  const { workspace, jobId } = context;
  await captureScene(context, { phase: 'notice' }, { name: 'Door', phase: 'notice', heading: 90 });
  await recordAbsence(workspace, { jobId, reason: 'Rental between tenants; owner is out of town' });
};
