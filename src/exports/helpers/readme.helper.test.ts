import { PROFILE } from '../../../test/support/app';
import {
  computeSha256,
  exportZip,
  runShellScript,
  setUpExportJob,
} from '../../../test/support/exports';
import { makeJpeg } from '../../../test/support/jpeg';
import { createLogo } from '../../../test/support/pdf-export';
import { addAfterPhoto, addNoticePhoto, addPhoto } from '../../../test/support/photos';
import { CONTRACTOR_SIGNATURE, signJob } from '../../../test/support/waivers';
import { saveProfile } from '@/profile';

const FORGED_CONTENT = Buffer.from('forged');

let job, zip, overviewPath, closeUpPath;

beforeAll(async () => {
  const fixture = await setUpExportJob();
  const { app, front } = fixture;
  const logo = await createLogo(app, 'blue');
  await saveProfile(app.workspace, { ...PROFILE, logo, signature: CONTRACTOR_SIGNATURE });
  await addNoticePhoto(app, fixture.job);
  app.services.clock.advance(3600e3);
  const jpeg = await makeJpeg({ width: 320, height: 240 });
  const closeUp = await addPhoto(app, fixture.job, { jpeg, fix: { mocked: true } });
  app.services.clock.advance(3600e3);
  job = await signJob(app, fixture.job.id);
  await addAfterPhoto(app, job, front, { jpeg: await makeJpeg({ width: 400, height: 300 }) });
  zip = await exportZip(fixture);
  overviewPath = front.originalPath;
  closeUpPath = closeUp.originalPath;
});

/** Runs the three Linux commands of README.txt on `entries`. */
const followReadme = entries => {
  const readme = zip.readText('README.txt');
  const [checksumCommand, sealCommand] = readme.match(/(?<=^ {2}Linux: +)\S.*/gm);
  const [sealedFilesScript] = readme.match(/(?<=^ {2}Linux \(.*\n)( {4}.*\n)+/m);
  const lines = runShellScript(entries, sealedFilesScript).stdout.trim().split('\n');
  return {
    checksumExitCode: runShellScript(entries, checksumCommand).exitCode,
    seal: runShellScript(entries, sealCommand).stdout.slice(0, 64),
    passedLines: lines.filter(line => line.endsWith(': OK')),
    failedLines: lines.filter(line => !line.endsWith(': OK')),
  };
};

/** Applies `changes` (null removes a file), and rewrites SHA256SUMS to match. */
const forgeEntries = changes => {
  const files = Object.entries<Uint8Array>({ ...zip.entries, ...changes }).filter(
    ([path, content]) => content && !path.endsWith('/') && path !== 'SHA256SUMS'
  );
  const checksums = files.map(([path, content]) => `${computeSha256(content)}  ${path}\n`);
  return { ...Object.fromEntries(files), SHA256SUMS: Buffer.from(checksums.join('')) };
};

test('an intact record passes every step', () => {
  const result = followReadme(zip.entries);
  expect(result).toMatchObject({ checksumExitCode: 0, seal: job.seal.sha256, failedLines: [] });
  const signatureCount = 2;
  expect(result.passedLines).toHaveLength(
    job.photos.length + signatureCount + job.waiver.clauses.length
  );
});

test('an edited record.json gives another seal', () => {
  const text = zip.readText('record.json').replace('Cracked glass', 'Rotted wood');
  const result = followReadme(forgeEntries({ 'record.json': Buffer.from(text) }));
  expect(result.checksumExitCode).toBe(0);
  expect(result.seal).not.toBe(job.seal.sha256);
});

test('the seal is not printed, so it has to be computed', () => {
  expect(zip.readText('README.txt')).not.toContain(job.seal.sha256);
});

test.each([
  ['a replaced original', () => overviewPath],
  ['an added original', () => 'originals/left-before-00000000.jpg'],
  ['a replaced signature', () => 'signatures/customer.json'],
])('%s fails against record.json', (_, getPath) => {
  const { failedLines } = followReadme(forgeEntries({ [getPath()]: FORGED_CONTENT }));
  expect(failedLines).toContain(`${getPath()}: FAILED`);
});

test('two swapped originals fail against record.json', () => {
  const entries = forgeEntries({
    [overviewPath]: zip.entries[closeUpPath],
    [closeUpPath]: zip.entries[overviewPath],
  });
  expect(followReadme(entries).failedLines).toHaveLength(2);
});

test('a removed original fails against record.json', () => {
  const { failedLines } = followReadme(forgeEntries({ [closeUpPath]: null }));
  const sha256 = computeSha256(zip.entries[closeUpPath]);
  expect(failedLines).toEqual([`No file has the hash ${sha256}: FAILED`]);
});

test('the logo is in the ZIP at the path that record.json gives', () => {
  const { logo } = JSON.parse(zip.readText('record.json')).business;
  expect(logo.path).toMatch(/^logo-.*\.jpg$/);
  expect(computeSha256(zip.entries[logo.path])).toBe(logo.sha256);
});

test('a mocked fix is listed by its photo', () => {
  expect(zip.readText('README.txt')).toContain('not the GPS receiver:\n\n- Front close-up 1\n\n');
});
