import { shallow } from 'zustand/vanilla/shallow';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { isMark } from '@/helpers/ink.helper';
import { accept } from '@/helpers/input.helper';
import type { Ink } from '@/interfaces';
import { updateJob } from '@/jobs';
import { inkSchema, type Job, type Waiver, type Workspace } from '@/storage';
import { adoptedInitials, initialsFor, openWaiverOf, signerSchema } from '../helpers/waiver.helper';

interface OfJob {
  jobId: string;
}

interface OfClause extends OfJob {
  clauseKey: string;
}

const markSchema = inkSchema
  .refine(
    ink => ink.strokes.flat().length / 2 <= LIMITS.pointsPerInk,
    'This pad is full. Clear it and draw again.'
  )
  .refine(isMark, 'A dot is not enough. Draw a little larger.')
  .nullable();

const fill = (
  workspace: Workspace,
  jobId: string,
  change: (waiver: Waiver) => Partial<Waiver>
): Promise<Job> =>
  updateJob(workspace, jobId, job => {
    const waiver = openWaiverOf(job);
    const filled = { ...waiver, ...change(waiver) };

    return shallow(waiver, filled) ? job : { ...job, waiver: filled };
  });

const otherInitials = (waiver: Waiver, clauseKey: string) => {
  if (!waiver.clauses.some(({ key }) => key === clauseKey)) {
    throw new Refusal('This clause is not in the waiver.');
  }
  return waiver.initials.filter(initials => initials.clauseKey !== clauseKey);
};

/** Initials drawn on the clause's own pad. Null clears them. */
export const saveInitials = (
  workspace: Workspace,
  { jobId, clauseKey, ink: drawn }: OfClause & { ink: Ink | null }
) => {
  const at = workspace.services.clock.now();
  return fill(workspace, jobId, waiver => {
    const ink = accept(markSchema, drawn);
    const others = otherInitials(waiver, clauseKey);
    return { initials: ink ? [...others, { clauseKey, ink, method: 'drawn', at }] : others };
  });
};

/** "Use my initials". A clause that has initials keeps them, and their time. */
export const applyInitials = (workspace: Workspace, { jobId, clauseKey }: OfClause) => {
  const at = workspace.services.clock.now();
  return fill(workspace, jobId, waiver => {
    if (initialsFor(waiver, clauseKey)) return {};
    const ink = adoptedInitials(waiver)?.ink;
    if (!ink) throw new Refusal('Draw your initials once first.');
    const others = otherInitials(waiver, clauseKey);
    return { initials: [...others, { clauseKey, ink, method: 'applied', at }] };
  });
};

export const confirmPhotos = (workspace: Workspace, { jobId, seen }: OfJob & { seen: boolean }) =>
  fill(workspace, jobId, () => ({ photosSeen: seen }));

export const saveSignerName = (workspace: Workspace, input: OfJob & Pick<Waiver, 'signerName'>) =>
  fill(workspace, input.jobId, () => accept(signerSchema, input));

export const saveSignerRole = (
  workspace: Workspace,
  { jobId, signerRole }: OfJob & Pick<Waiver, 'signerRole'>
) => fill(workspace, jobId, () => ({ signerRole }));

/** Null clears it. */
export const saveSignature = (
  workspace: Workspace,
  { jobId, ink }: OfJob & { ink: Ink | null }
) => {
  const signatureDrawnAt = ink ? workspace.services.clock.now() : null;
  return fill(workspace, jobId, () => ({ signature: accept(markSchema, ink), signatureDrawnAt }));
};
