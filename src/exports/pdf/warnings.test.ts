import { appendFileSync, rmSync } from 'node:fs';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { editJobDocument } from '../../../test/support/job-document';
import { addPin, exportPdf } from '../../../test/support/pdf-export';
import { addPhoto, onDisk, shootMissingStops } from '../../../test/support/photos';
import { SIGNATURE, signJob } from '../../../test/support/waivers';
import { writePairsPdf, writeReportPdf } from '.';

const ALL_MATCHED = 'Files matched their recorded hashes';

const createSignedJob = async (frontOptions = {}) => {
  const app = await setUpApp();
  const draft = await addJob(app);
  const frontPhoto = await addPhoto(app, draft, frontOptions);
  await addPin(app, draft, frontPhoto, { note: 'Top pane' });
  await shootMissingStops(app, draft);
  return { app, frontPhoto, job: await signJob(app, draft.id) };
};

/** Replaces `search` in every stored generation of the job document, then relaunches the app. */
const editStoredJob = async (app, job, search, replacement) => {
  await editJobDocument(app, job, text => text.replaceAll(search, replacement));
  return relaunch(app);
};

test('an intact job reports matching hashes and no warning', async () => {
  const { app, job } = await createSignedJob();
  const { text } = await exportPdf(app, job, writeReportPdf);
  expect(text).toContain(ALL_MATCHED);
  expect(text).not.toMatch(/altered|missing|checks? failed|simulated|not signed/i);
});

test('an altered original is flagged on the cover, beside the photo and in the hash table', async () => {
  const { app, job, frontPhoto } = await createSignedJob();
  appendFileSync(onDisk(app, job, frontPhoto.originalPath), 'x');
  const { pages, text } = await exportPdf(app, job, writeReportPdf);
  expect(pages[0].text).toContain('1 check failed Front overview: the original has been altered.');
  expect(pages[1].text).toContain('Original altered');
  expect(text).toContain(`${frontPhoto.stamp.sha256} Altered Matches`);
  expect(text).not.toContain(ALL_MATCHED);
});

test('an altered stamped copy is not embedded', async () => {
  const { app, job, frontPhoto } = await createSignedJob();
  appendFileSync(onDisk(app, job, frontPhoto.stamp.path), 'appended bytes');
  const { bytes, text } = await exportPdf(app, job, writeReportPdf);
  expect(bytes.includes('appended bytes')).toBe(false);
  expect(text).toContain('Stamped copy altered: this one was made again from the original.');
});

test('a photo whose files are missing keeps its entry and pins', async () => {
  const { app, job, frontPhoto } = await createSignedJob();
  rmSync(onDisk(app, job, frontPhoto.originalPath));
  rmSync(onDisk(app, job, frontPhoto.stamp.path));
  const { pages } = await exportPdf(app, job, writeReportPdf);
  expect(pages[1].text).toMatch(/Photo not shown.* Original missing.* 1 Cracked glass Top pane/);
});

test('problems beyond the banner’s limit are all listed', async () => {
  const { app, job } = await createSignedJob();
  rmSync(onDisk(app, job, 'originals'), { recursive: true });
  const { text } = await exportPdf(app, job, writePairsPdf);
  expect(
    text
      .split('Failed checks')
      .at(-1)
      .match(/the original is missing/g)
  ).toHaveLength(6);
});

test('a mocked fix is flagged on the cover and beside its photo', async () => {
  const { app, job } = await createSignedJob({ fix: { mocked: true } });
  const { pages } = await exportPdf(app, job, writeReportPdf);
  expect(pages[0].text).toContain('1 simulated location');
  expect(pages[1].text).toContain('90° Simulated location');
});

test('a failed seal is flagged on every page', async () => {
  const { app, job } = await createSignedJob();
  const relaunchedApp = await editStoredJob(app, job, 'Top pane', 'Both panes');
  const { pages } = await exportPdf(relaunchedApp, job, writeReportPdf);
  for (const { text } of pages) expect(text).toContain('Seal check failed');
});

test('an altered signature is replaced by a warning', async () => {
  const { app, job } = await createSignedJob();
  const relaunchedApp = await editStoredJob(
    app,
    job,
    JSON.stringify(SIGNATURE.strokes),
    '[[0,0,90,90]]'
  );
  const { text } = await exportPdf(relaunchedApp, job, writeReportPdf);
  expect(text).toContain('CUSTOMER Signature altered');
});
