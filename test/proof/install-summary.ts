import { readDamageTypes } from '@/jobs';
import { readProfile } from '@/profile';
import { readRecord, readTemplates } from '@/waivers';
import { readAllJobs } from '../support/backup';

const summarizeJob = async (workspace, job) => {
  const { seal, ink, logo } = await readRecord(workspace, job);
  const inks = [ink.customer, ink.contractor, ...Object.values(ink.initials)];
  return {
    customerName: job.customerName,
    status: job.status,
    createdAt: job.createdAt,
    lockedAt: job.lockedAt,
    seal,
    logoStatus: logo.status,
    intactInkCount: inks.filter(checkedInk => checkedInk?.intact).length,
    stops: job.stops.map(({ kind, state }) => `${kind}: ${state}`),
    photos: job.photos.map(({ phase, takenAt, sha256 }) => ({ phase, takenAt, sha256 })),
    pins: job.pins.map(({ label, note, x, y }) => ({ label, note, x, y })),
    chemicals: job.chemicals.map(({ product, volumeL }) => ({ product, volumeL })),
  };
};

/** The facts that every format version must preserve, as in a fixture's `expected.json`. */
export const summarizeInstall = async app => {
  const { workspace } = app;
  const profile = await readProfile(workspace);
  return {
    profile: { name: profile.name, logoSha256: profile.logo.sha256 },
    templates: (await readTemplates(workspace)).map(({ name, clauses }) => ({
      name,
      clauseCount: clauses.length,
    })),
    changedDamageTypes: (await readDamageTypes(workspace))
      .filter(type => !type.builtIn || type.hidden || type.useCount > 0)
      .map(({ label, builtIn, hidden, useCount }) => ({ label, builtIn, hidden, useCount })),
    jobs: await Promise.all((await readAllJobs(app)).map(job => summarizeJob(workspace, job))),
  };
};
