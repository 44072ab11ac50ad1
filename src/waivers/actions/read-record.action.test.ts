import sharp from 'sharp';
import { jobFile, placePin, readDamageTypes, readJob } from '@/jobs';
import { changeSettings, profileFile, saveProfile } from '@/profile';
import { pickLogo } from '@/profile/actions/pick-logo.action';
import { addJob, PROFILE, setUpApp } from '../../../test/support/app';
import { shootMissingStops } from '../../../test/support/photos';
import {
  CONTRACTOR_SIGNATURE,
  fillWaiver,
  INITIALS,
  recordAbsent,
  SIGNATURE,
  signJob,
} from '../../../test/support/waivers';
import { readTemplates } from '../api/templates.api';
import { inkFilesOf } from '../helpers/ink-files.helper';
import { saveClause } from './edit-clauses.action';
import { ensureInkImages } from './ensure-ink-images.action';
import { readRecord } from './read-record.action';

let app, workspace, files, jobId, profile;

const saveProfileWithLogo = async (background, details) => {
  const create = { width: 60, height: 40, channels: 3, background };
  app.services.imagePicker.setNextImage(await sharp({ create }).png().toBuffer());
  return saveProfile(workspace, { ...PROFILE, logo: await pickLogo(workspace), ...details });
};

beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  ({ files } = app.services);
  profile = await saveProfileWithLogo('navy', { signature: CONTRACTOR_SIGNATURE });
  jobId = (await shootMissingStops(app, await addJob(app))).id;
});

test.each([
  ['signed', signJob],
  ['absent', recordAbsent],
])(
  'a job locked as %s reads the same after the template and profile change',
  async (_status, lockJob) => {
    const job = await lockJob(app, jobId);
    const expectedRecord = await readRecord(workspace, job);

    const [{ id: templateId, clauses }] = await readTemplates(workspace);
    await saveClause(workspace, {
      ...clauses[0],
      templateId,
      clauseKey: clauses[0].key,
      body: 'New.',
    });
    await saveProfileWithLogo('red', {});
    await saveProfileWithLogo('green', { policyNo: 'NEW-1', signature: INITIALS });
    expect(await files.exists(profileFile(workspace, profile.logo.path))).toBe(false);

    expect(await readRecord(workspace, job)).toEqual(expectedRecord);
    expect(expectedRecord).toMatchObject({
      record: { business: { policyNo: PROFILE.policyNo } },
      seal: { sha256: job.seal.sha256, intact: true },
      logo: { status: 'ok', width: 60, height: 40 },
      ink: { contractor: { ink: CONTRACTOR_SIGNATURE, intact: true } },
    });
    expect(await files.sha256(expectedRecord.logo.path)).toBe(profile.logo.sha256);
  }
);

test('an unsigned job reads with the current profile', async () => {
  const job = await fillWaiver(app, jobId);
  await saveProfileWithLogo('red', { policyNo: 'NEW-1' });
  expect(await readRecord(workspace, job)).toMatchObject({
    record: { business: { policyNo: 'NEW-1' }, waiver: null },
    seal: null,
    logo: { status: 'ok' },
  });
});

test('an unsigned job exposes none of the customer’s ink', async () => {
  const job = await fillWaiver(app, jobId);
  const { ink } = await readRecord(workspace, job);
  expect(ink.customer).toBeNull();
  expect(ink.initials).toEqual({});
  expect(inkFilesOf(job)).toEqual([]);
});

test('a missing profile logo does not block signing', async () => {
  await files.remove(profileFile(workspace, profile.logo.path));
  const job = await signJob(app, jobId);
  expect(await readRecord(workspace, job)).toMatchObject({ seal: { intact: true }, logo: null });
});

test('ink signed in dark mode is dark on white in every PNG', async () => {
  await changeSettings(workspace, { theme: 'dark' });
  const { inkImages } = await signJob(app, jobId);
  expect(inkImages).toHaveLength(10);

  for (const { path } of inkImages) {
    const filePath = jobFile(workspace, jobId, path);
    const png = await files.readBytes(filePath, 0, await files.size(filePath));
    const [redChannel] = (await sharp(png).stats()).channels;
    expect(redChannel.min).toBeLessThan(40);
    expect(redChannel.mean).toBeGreaterThan(230);
  }
});

test('an absent job that has lost its notice photo differs from its seal', async () => {
  const job = await recordAbsent(app, jobId);
  const checked = await readRecord(workspace, { ...job, photos: job.photos.slice(0, -1) });
  expect(checked.jobDiffersFromSeal).toBe(true);
});

describe('a signed job', () => {
  let job;
  const readModifiedJob = overrides => readRecord(workspace, { ...job, ...overrides });

  beforeEach(async () => {
    const [{ id: typeId }] = await readDamageTypes(workspace);
    const [{ id: photoId }] = (await readJob(workspace, jobId)).photos;
    await placePin(workspace, { jobId, photoId, typeId, x: 0.5, y: 0.5 });
    job = await signJob(app, jobId);
  });

  test.each([
    ['site', () => ({ site: 'Elsewhere' })],
    ['pin note', () => ({ pins: [{ ...job.pins[0], note: 'Upper pane' }] })],
    ['stop list', () => ({ stops: job.stops.slice(1) })],
    ['signer name', () => ({ waiver: { ...job.waiver, signerName: 'Other' } })],
  ])('differs from its intact seal when its stored %s was edited', async (_name, getOverrides) => {
    expect(await readModifiedJob(getOverrides())).toMatchObject({
      seal: { intact: true },
      jobDiffersFromSeal: true,
    });
  });

  test('takes its facts from the sealed text, not from the job document', async () => {
    const { record } = await readModifiedJob({ site: 'Elsewhere' });
    expect(record.site).toBe('418 Alder Court');
  });

  test.each([
    ['edited', text => text.replace('418', '419')],
    ['truncated', text => text.slice(0, 99)],
  ])('reports a sealed text that was %s', async (_name, corruptText) => {
    const { seal } = await readModifiedJob({
      seal: { ...job.seal, text: corruptText(job.seal.text) },
    });
    expect(seal.intact).toBe(false);
  });

  test('reports ink that was replaced or removed', async () => {
    const [firstInitials, , ...otherInitials] = job.waiver.initials;
    const initials = [{ ...firstInitials, ink: SIGNATURE }, ...otherInitials];
    const { ink } = await readModifiedJob({
      waiver: { ...job.waiver, signature: INITIALS, initials },
    });
    expect(ink).toMatchObject({
      customer: { intact: false },
      contractor: { intact: true },
      initials: {
        'aluminum-oxidation': { intact: false },
        'failing-coatings': null,
        plants: { intact: true },
      },
    });
  });

  test.each([
    ['altered', path => files.appendBytes(path, Uint8Array.of(0))],
    ['missing', path => files.remove(path)],
  ])('reports a logo that is %s', async (expectedStatus, corruptFile) => {
    await corruptFile((await readRecord(workspace, job)).logo.path);
    expect((await readRecord(workspace, job)).logo.status).toBe(expectedStatus);
  });

  test('records the path and hash of each ink image', async () => {
    expect(job.inkImages.slice(0, 3).map(({ path }) => path)).toEqual([
      'signatures/customer.png',
      'signatures/contractor.png',
      'initials/01-aluminum-oxidation.png',
    ]);
    for (const { path, sha256 } of job.inkImages) {
      expect(await files.sha256(jobFile(workspace, jobId, path))).toBe(sha256);
    }
  });

  test('renders its ink images only once', async () => {
    expect(await ensureInkImages(workspace, jobId)).toBe(job);
  });
});
