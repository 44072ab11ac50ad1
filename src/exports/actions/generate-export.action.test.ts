import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addJob, relaunch } from '../../../test/support/app';
import {
  corruptFile,
  exportFile,
  exportJob,
  exportZip,
  setUpExportJob,
} from '../../../test/support/exports';
import { addAfterPhoto, addPhoto, giveFix } from '../../../test/support/photos';
import { signJob } from '../../../test/support/waivers';
import { eraseJob } from '@/jobs/api/jobs.api';
import { listTree, STORAGE_FULL } from '@/storage';
import { OUTPUTS } from '../constants/outputs';
import { openFile, shareFiles } from './share-files.action';

const STEP_LABELS = [
  'Checking the hashes',
  'Building the report',
  'Building the waiver',
  'Building before and after',
  'Drawing the pairs',
  'Listing the pins',
  'Packing the ZIP',
];

const listExportPaths = async ({ services }) =>
  (await listTree(services.files, 'cache/jobs'))
    .map(({ path }) => `cache/jobs/${path}`)
    .filter(path => path.includes('/exports/'));

describe('a signed job with an after shot', () => {
  let fixture, run;
  const progressEvents = [];
  beforeAll(async () => {
    fixture = await setUpExportJob();
    await signJob(fixture.app, fixture.job.id);
    fixture.app.services.clock.advance(24 * 3600e3);
    await addAfterPhoto(fixture.app, fixture.job, fixture.front);
    run = await exportJob(fixture, [...OUTPUTS], {
      onProgress: event => progressEvents.push(event),
    });
  });

  test('gives each of the six outputs its file name and MIME type', () => {
    expect(run.files.map(({ name, mimeType }) => [name, mimeType])).toEqual([
      ['418-Alder-Court_2027-04-14_091244_report.pdf', 'application/pdf'],
      ['418-Alder-Court_2027-04-14_091244_waiver.pdf', 'application/pdf'],
      ['418-Alder-Court_2027-04-14_091244_before-after.pdf', 'application/pdf'],
      ['before-after_2027-04-15_091244_01-Front.jpg', 'image/jpeg'],
      ['418-Alder-Court_2027-04-14_091244_pins.csv', 'text/csv'],
      ['418-Alder-Court_2027-04-14_091244_evidence.zip', 'application/zip'],
    ]);
  });

  test('reports the steps in checklist order', () => {
    expect([...new Set(progressEvents.map(event => event.label))]).toEqual(STEP_LABELS);
  });

  test('reports progress within a step', () => {
    expect(progressEvents).toContainEqual({
      label: 'Checking the hashes',
      detail: 'Photo 2 of 3',
      fraction: 2 / 3,
    });
    expect(progressEvents.filter(({ fraction }) => !(fraction >= 0 && fraction <= 1))).toEqual([]);
  });

  test('leaves no temporary file', async () => {
    const expected = run.files.map(file => file.path);
    expect((await listExportPaths(fixture.app)).sort()).toEqual(expected.sort());
  });

  test('passes every file to the share sheet', async () => {
    await shareFiles(fixture.app.workspace, run.files);
    const sharedNames = fixture.app.services.share.shared.map(file => file.name);
    expect(sharedNames).toEqual(run.files.map(file => file.name));
  });

  test.each(STEP_LABELS)('aborting during "%s" rejects and adds no file', async abortLabel => {
    const expected = await listExportPaths(fixture.app);
    const controller = new AbortController();
    const onProgress = ({ label }) => label === abortLabel && controller.abort();
    await expect(
      exportJob(fixture, [...OUTPUTS], { signal: controller.signal, onProgress })
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listExportPaths(fixture.app)).toEqual(expected);
  });

  test.each(OUTPUTS)('a full disk during %s is reported and keeps earlier files', async output => {
    const { faults, root } = fixture.app.services;
    const expected = await listExportPaths(fixture.app);
    faults.fillAfter(200);
    await expect(exportFile(fixture, output)).rejects.toThrow(STORAGE_FULL);
    faults.fillAfter(Infinity);
    expect(await listExportPaths(fixture.app)).toEqual(expected);
    for (const { path, content } of run.files) {
      expect(readFileSync(join(root, path)).equals(content)).toBe(true);
    }
  });
});

describe('a photo that is still waiting for its fix', () => {
  const setUpPendingStamp = async () => {
    const fixture = await setUpExportJob();
    fixture.app.services.clock.advance(3600e3);
    const photo = await addPhoto(fixture.app, fixture.job, { fix: 'searching' });
    return { ...fixture, photo };
  };

  test('is exported with its late fix and its stamped copy', async () => {
    const fixture = await setUpPendingStamp();
    const onProgress = ({ label }) =>
      label === 'Finishing the stamps' && giveFix(fixture.app, { lat: 36 });
    const { evidence } = await exportJob(fixture, ['zip'], { onProgress });
    expect(evidence.photos.get(fixture.photo.id)).toMatchObject({
      fix: { lat: 36 },
      copyStatus: 'ok',
    });
  });

  test('does not block an abort', async () => {
    const fixture = await setUpPendingStamp();
    const controller = new AbortController();
    const labels = [];
    const onProgress = ({ label }) => {
      labels.push(label);
      controller.abort();
    };
    await expect(
      exportJob(fixture, ['zip'], { signal: controller.signal, onProgress })
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(labels).toEqual(['Finishing the stamps']);
    giveFix(fixture.app);
  });
});

test('recomputes the hashes on every run', async () => {
  const fixture = await setUpExportJob();
  expect((await exportJob(fixture, ['pins'])).warnings).toEqual([]);
  corruptFile(fixture, fixture.back.originalPath);
  expect((await exportJob(fixture, ['pins'])).warnings).toEqual([
    'Back overview: the original has been altered.',
  ]);
});

test('rejects before any write when free space is insufficient', async () => {
  const fixture = await setUpExportJob();
  const { disk, faults } = fixture.app.services;
  disk.set(15e6);
  faults.resetCounts();
  await expect(exportZip(fixture)).rejects.toThrow('about 20 MB of storage, and 15 MB is free');
  expect(faults.calls.filter(({ path }) => path.includes('/exports'))).toEqual([]);
});

test('the next launch removes the partial files of a crashed run', async () => {
  const fixture = await setUpExportJob();
  const earlierFile = await exportFile(fixture, 'pins');
  const onProgress = ({ label }) =>
    label === 'Packing the ZIP' && fixture.app.services.faults.dieAt(6);
  await expect(exportJob(fixture, ['pins', 'zip'], { onProgress })).rejects.toThrow('died');
  const app = await relaunch(fixture.app);
  await app.workspace.close();
  expect(await listExportPaths(app)).toEqual([earlierFile.path]);
});

test('the next launch removes a run that is over an hour old, with its index entry', async () => {
  const fixture = await setUpExportJob();
  // The relaunched app's clock starts at the default time again.
  fixture.app.services.clock.advance(-2 * 3600e3);
  await exportFile(fixture, 'pins');
  const app = await relaunch(fixture.app);
  await app.workspace.close();
  expect(await listExportPaths(app)).toEqual([]);
  expect(await app.services.files.list('cache/exports')).toEqual([]);
});

test('deleting a job removes its exports', async () => {
  const fixture = await setUpExportJob();
  const { path } = await exportFile(fixture, 'pins');
  await eraseJob(fixture.app.workspace, fixture.job.id);
  expect(await fixture.app.services.files.exists(path)).toBe(false);
});

test.each([
  [[], 'Choose something to export.'],
  [['report'], 'Full report PDF: nothing is recorded yet.'],
  [['waiver'], 'Waiver PDF: the waiver is not signed yet.'],
  [['pairsPdf'], 'Before and after PDF: no after shots yet.'],
  [['pairImages'], 'Paired images: no after shots yet.'],
  [['pins'], 'pins.csv: no damage is pinned.'],
  [['zip'], 'Evidence ZIP: no photos yet.'],
])('rejects outputs %j for an empty job', async (outputs, expectedMessage) => {
  const { app } = await setUpExportJob();
  const job = await addJob(app);
  await expect(exportJob({ app, job }, outputs)).rejects.toThrow(expectedMessage);
});

test('opening a file that the OS purged asks for a new export', async () => {
  const fixture = await setUpExportJob();
  const file = await exportFile(fixture, 'pins');
  await fixture.app.services.files.remove('cache');
  await expect(openFile(fixture.app.workspace, file)).rejects.toThrow('Generate it again');
});
