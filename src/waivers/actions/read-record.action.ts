import { sha256OfText } from '@/helpers/hash.helper';
import type { Ink, Size } from '@/interfaces';
import { jobFile } from '@/jobs';
import { profileFile, readProfile } from '@/profile';
import {
  checkFile,
  recordSchema,
  type ConditionRecord,
  type FileStatus,
  type Job,
  type Profile,
  type Waiver,
  type Workspace,
} from '@/storage';
import { buildRecord, inkHash } from '../helpers/record.helper';
import { initialsFor, sealedBusinessOf, UNFILLED } from '../helpers/waiver.helper';

export interface CheckedInk {
  ink: Ink;
  /** Whether it matches its hash in the record. */
  intact: boolean;
}

export interface CheckedRecord {
  record: ConditionRecord;
  /** Null until the job is locked. Intact if its text matches its hash. */
  seal: { sha256: string; intact: boolean } | null;
  /** True if the seal is intact and the job document, which the screens show, contradicts it. */
  jobDiffersFromSeal: boolean;
  /** Its path is for the file service. */
  logo: (Size & { path: string; status: FileStatus }) | null;
  /** Null where there is no ink. If the record has a hash for it, the ink has gone missing. */
  ink: {
    customer: CheckedInk | null;
    contractor: CheckedInk | null;
    initials: Record<string, CheckedInk | null>;
  };
}

const checkInk = (ink: Ink | null | undefined, sha256: string | null | undefined) =>
  ink && sha256 ? { ink, intact: inkHash(ink) === sha256 } : null;

const parseSealed = (text: string): ConditionRecord | null => {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    // The job's own facts are then exported, under a seal that is reported as broken.
    return null;
  }
};

type Signing = Pick<Waiver, 'signerName' | 'signerRole' | 'signedAt' | 'fix'>;

/** The facts that screens read from the job document. The ink and logo have their own checks. */
const serializeFacts = (record: ConditionRecord, signing: Signing | null): string =>
  JSON.stringify({
    ...record,
    business: null,
    waiver: signing?.signedAt
      ? [signing.signerName, signing.signerRole, signing.signedAt, signing.fix]
      : null,
  });

const matchesJob = (sealed: ConditionRecord, job: Job, business: Profile): boolean => {
  const jobWithoutInk = { ...job, waiver: job.waiver && { ...job.waiver, ...UNFILLED } };
  try {
    const rebuilt = buildRecord(jobWithoutInk, business);
    return serializeFacts(rebuilt, job.waiver) === serializeFacts(sealed, sealed.waiver);
  } catch {
    // `buildRecord` rejects a job that has lost a required part, such as its notice photo.
    return false;
  }
};

/** The facts for an export: a locked job's sealed text, or else the job and today's profile. */
export const readRecord = async (workspace: Workspace, job: Job): Promise<CheckedRecord> => {
  const { seal, waiver } = job;
  const business = sealedBusinessOf(job) ?? (await readProfile(workspace));
  const sealed = seal && parseSealed(seal.text);
  const record = sealed ?? buildRecord(job, business);
  const isSealIntact = !!sealed && sha256OfText(seal.text) === seal.sha256;

  const checkLogo = async ({ sha256, ...logo }: NonNullable<typeof business.logo>) => {
    const path = job.lockedAt
      ? jobFile(workspace, job.id, logo.path)
      : profileFile(workspace, logo.path);
    return { ...logo, path, status: await checkFile(workspace.services.files, path, sha256) };
  };

  return {
    record,
    seal: seal && { sha256: seal.sha256, intact: isSealIntact },
    jobDiffersFromSeal: isSealIntact && !matchesJob(record, job, business),
    logo: record.business.logo && (await checkLogo(record.business.logo)),
    ink: {
      customer: checkInk(waiver?.signature, record.waiver?.signatureSha256),
      contractor: checkInk(business.signature, record.business.signatureSha256),
      initials: Object.fromEntries(
        (record.waiver?.clauses ?? []).map(({ key, initials }) => [
          key,
          checkInk(waiver && initialsFor(waiver, key)?.ink, initials.inkSha256),
        ])
      ),
    },
  };
};

/** Whether the seal, the job document and all present ink agree. It does not detect missing ink. */
export const isRecordUnaltered = ({ seal, jobDiffersFromSeal, ink }: CheckedRecord): boolean =>
  !!seal?.intact &&
  !jobDiffersFromSeal &&
  [ink.customer, ink.contractor, ...Object.values(ink.initials)].every(
    checkedInk => checkedInk?.intact ?? true
  );
