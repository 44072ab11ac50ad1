import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { allJobIds } from '@/backup/api/records.api';
import { jobFile, jobSpec, listJobs, pauseStamping } from '@/jobs';
import { summarize } from '@/jobs/helpers/summary.helper';
import { profileFile } from '@/profile';
import { profileDocument } from '@/profile/api/profile.api';
import { readLatest } from '@/storage';
import { readAllJobs } from '../support/backup';

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

const expectFileHash = ({ services }, path, sha256) => {
  const actual = computeSha256(readFileSync(join(services.root, path)));
  expect({ path, sha256: actual }).toEqual({ path, sha256 });
};

const deriveStopState = (job, stop) => {
  if (job.photos.some(photo => photo.phase === 'before' && photo.stopId === stop.id)) return 'done';
  return stop.noAccess ? 'no_access' : 'missing';
};

const deriveStatus = job => {
  if (job.stops.some(stop => stop.state === 'missing')) return 'draft';
  if (job.absence) return 'absent';
  if (job.waiver?.signedAt) return 'signed';
  return job.waiver ? 'signing' : 'walked';
};

const expectStatusMatchesStops = job => {
  expect(job.stops.map(stop => stop.state)).toEqual(
    job.stops.map(stop => deriveStopState(job, stop))
  );
  expect(job.status).toBe(deriveStatus(job));
};

const expectConsistentLock = ({ status, lockedAt, seal, waiver, photos }) => {
  if (status !== 'signed' && status !== 'absent') {
    expect({ lockedAt, seal }).toEqual({ lockedAt: null, seal: null });
    return;
  }
  expect(computeSha256(seal.text)).toBe(seal.sha256);
  expect(JSON.parse(seal.text).lockedAt).toBe(lockedAt);
  for (const photo of photos) {
    if (photo.phase !== 'after') expect(seal.text).toContain(photo.id);
  }
  if (status === 'signed') {
    expect(waiver.initials).toHaveLength(waiver.clauses.length);
    expect(waiver.photosSeen && waiver.signerName && waiver.signature).toBeTruthy();
  }
};

const expectNoDanglingIds = job => {
  const ids = new Set([...job.stops, ...job.photos].map(({ id }) => id));
  const referencedIds = [
    ...job.pins.map(pin => pin.photoId),
    ...job.photos.flatMap(photo => [photo.stopId, photo.pairOfId]),
    job.absence?.noticePhotoId,
  ];
  expect(referencedIds.filter(id => id && !ids.has(id))).toEqual([]);
};

const expectJobFilesMatchHashes = (app, job) => {
  const referencedFiles = [
    ...job.photos.flatMap(photo => [{ ...photo, path: photo.originalPath }, photo.stamp]),
    ...job.inkImages,
    (job.absence ?? job.waiver)?.business.logo,
  ];
  for (const { path, sha256 } of referencedFiles.filter(Boolean)) {
    expectFileHash(app, jobFile(app.workspace, job.id, path), sha256);
  }
};

/** Bypasses the summaries and the in-memory documents. */
const readJobsFromDisk = async ({ workspace: { dataFolder }, services: { files } }) => {
  const documents = await Promise.all(
    (await allJobIds(files, dataFolder)).map(id => readLatest(files, jobSpec(dataFolder, id)))
  );
  return documents.flatMap(({ data }) => data ?? []);
};

/** Asserts what must hold after any action or fault. Returns the jobs, newest first. */
export const expectInvariants = async app => {
  const { workspace } = app;
  const resumeStamping = await pauseStamping(workspace);

  const jobs = await readAllJobs(app);
  expect(await listJobs(workspace)).toEqual(jobs.map(summarize));
  expect(await readJobsFromDisk(app)).toEqual(jobs);
  for (const job of jobs) {
    expectStatusMatchesStops(job);
    expectConsistentLock(job);
    expectNoDanglingIds(job);
    expectJobFilesMatchHashes(app, job);
  }
  const logo = (await profileDocument(workspace).read())?.logo;
  if (logo) expectFileHash(app, profileFile(workspace, logo.path), logo.sha256);

  resumeStamping();
  return jobs;
};
