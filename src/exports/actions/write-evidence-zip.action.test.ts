import { rmSync } from 'node:fs';
import { addJob, PROFILE, relaunch } from '../../../test/support/app';
import {
  computeSha256,
  corruptFile,
  exportFile,
  exportZip,
  runChecksumCommand,
  setUpExportJob,
} from '../../../test/support/exports';
import { editJobDocument } from '../../../test/support/job-document';
import { addAfterPhoto, addPhoto, onDisk } from '../../../test/support/photos';
import { CONTRACTOR_SIGNATURE, recordAbsent, signJob } from '../../../test/support/waivers';
import { buyPlan } from '@/billing/actions/plan.action';
import { saveProfile } from '@/profile';

const setUpSignedJob = async (options = {}) => {
  const fixture = await setUpExportJob(options);
  await saveProfile(fixture.app.workspace, { ...PROFILE, signature: CONTRACTOR_SIGNATURE });
  return { ...fixture, job: await signJob(fixture.app, fixture.job.id) };
};

/** Replaces text in every generation of the job document, then relaunches the app. */
const editAndRelaunch = async ({ app, job }, searchText, replacement) => {
  await editJobDocument(app, job, text => text.replaceAll(searchText, replacement));
  const relaunchedApp = await relaunch(app);
  // The billing stand-in does not persist across a relaunch.
  await buyPlan(relaunchedApp.workspace, 'lifetime');
  return { app: relaunchedApp, job };
};

describe('a signed job with intact files', () => {
  let fixture, zip, afterPhoto;
  beforeAll(async () => {
    fixture = await setUpSignedJob({ details: { customerName: 'Nguyễn Erdős 李' } });
    afterPhoto = await addAfterPhoto(fixture.app, fixture.job, fixture.front);
    zip = await exportZip(fixture);
  });

  test('has exactly the documented top-level entries', () => {
    const names = new Set(Object.keys(zip.entries).map(path => path.replace(/\/.*/, '/')));
    expect([...names].sort()).toEqual([
      'README.txt',
      'SHA256SUMS',
      'initials/',
      'manifest.json',
      'originals/',
      'pins.csv',
      'record.json',
      'signatures/',
      'stamped/',
    ]);
  });

  test('lists every evidence file in the manifest, with the SHA-256 of its bytes', () => {
    const expected = Object.entries(zip.entries)
      .filter(([path]) => /^\w+\/.|^record\.json$/.test(path))
      .map(([path, content]) => `${path} ${computeSha256(content)} ok`);
    const actual = zip.manifest.files.map(file => `${file.path} ${file.sha256} ${file.status}`);
    expect(actual.sort()).toEqual(expected.sort());
  });

  test('gives the time with its offset, the location and the bearing of an original', () => {
    expect(zip.getManifestEntry(fixture.back.originalPath)).toEqual({
      path: fixture.back.originalPath,
      description: 'Back overview: original',
      sha256: fixture.back.sha256,
      takenAt: '2027-04-14T09:12:44.000-04:00',
      location: { lat: 35.22709, lon: -80.84313, accuracyM: 4 },
      bearingDeg: 270,
      status: 'ok',
    });
  });

  test('includes an after shot taken after the lock', () => {
    expect(Object.keys(zip.entries)).toEqual(
      expect.arrayContaining([afterPhoto.originalPath, afterPhoto.stamp.path])
    );
  });

  test('has a PNG for both signatures and for the initials of each clause', () => {
    const pngPaths = Object.keys(zip.entries).filter(path => path.endsWith('.png'));
    const initialsPaths = fixture.job.waiver.clauses.map(
      ({ key }, index) => `initials/0${index + 1}-${key}.png`
    );
    expect(pngPaths.sort()).toEqual([
      ...initialsPaths,
      'signatures/contractor.png',
      'signatures/customer.png',
    ]);
  });

  test('has the sealed text, byte for byte, as record.json', () => {
    expect(zip.readText('record.json')).toBe(fixture.job.seal.text);
    expect(computeSha256(zip.entries['record.json'])).toBe(fixture.job.seal.sha256);
  });

  test('has a SHA256SUMS line for every hash in record.json', () => {
    const sealedHashes = zip.readText('record.json').match(/[0-9a-f]{64}/g);
    const listedHashes = zip.readText('SHA256SUMS').match(/^[0-9a-f]{64}/gm);
    expect(listedHashes).toEqual(expect.arrayContaining(sealedHashes));
  });

  test('passes sha256sum -c', () => {
    const { exitCode, stdout } = runChecksumCommand(zip.entries);
    expect(exitCode).toBe(0);
    expect(stdout.match(/: OK$/gm)).toHaveLength(zip.manifest.files.length);
  });

  test('has the same pins.csv as the standalone export', async () => {
    const { content } = await exportFile(fixture, 'pins');
    expect(zip.readText('pins.csv')).toBe(content.toString());
  });
});

describe.each([
  ['altered', corruptFile, 'has been altered'],
  ['missing', ({ app, job }, path) => rmSync(onDisk(app, job, path)), 'is missing'],
])('a signed job with %s files', (status, damageFile, wording) => {
  let zip, damagedPaths;
  beforeAll(async () => {
    const fixture = await setUpSignedJob();
    damagedPaths = [fixture.front.originalPath, fixture.back.stamp.path, 'signatures/customer.png'];
    for (const path of damagedPaths) damageFile(fixture, path);
    zip = await exportZip(fixture);
  });

  test('marks exactly those files in the manifest', () => {
    expect(zip.manifest.files.filter(file => file.status !== 'ok')).toMatchObject(
      damagedPaths.map(path => ({ path, status }))
    );
  });

  test('fails sha256sum -c on exactly those files', () => {
    const { exitCode, stdout } = runChecksumCommand(zip.entries);
    expect(exitCode).toBe(1);
    expect(stdout.match(/^.+(?=: FAILED)/gm)).toEqual(damagedPaths);
  });

  test('returns a warning for each file', () => {
    expect(zip.warnings).toEqual([
      `Front overview: the original ${wording}.`,
      `Back overview: the stamped copy ${wording}.`,
      `The picture signatures/customer.png ${wording}.`,
    ]);
  });

  test('reports the problems in README.txt', () => {
    expect(zip.readText('README.txt')).toContain(`- Front overview: the original ${wording}.`);
    expect(zip.readText('README.txt')).not.toContain('Every file matched');
  });
});

test('an edited sealed text is marked altered and fails sha256sum -c', async () => {
  const fixture = await editAndRelaunch(await setUpSignedJob(), 'Lower pane', 'Upper pane');
  const zip = await exportZip(fixture);
  expect(zip.getManifestEntry('record.json').status).toBe('altered');
  expect(runChecksumCommand(zip.entries).stdout).toContain('record.json: FAILED');
});

describe('a job document edited outside its sealed text', () => {
  let zip;
  beforeAll(async () => {
    // Inside the sealed text the quotes are escaped, so only the job's own pin matches.
    const fixture = await editAndRelaunch(await setUpSignedJob(), '"note":"Lower', '"note":"Upper');
    zip = await exportZip(fixture);
  });

  test('keeps record.json ok in the manifest, as sha256sum -c finds it', () => {
    expect(zip.getManifestEntry('record.json').status).toBe('ok');
    expect(runChecksumCommand(zip.entries).stdout).toContain('record.json: OK');
  });

  test('reports the difference as its only problem', () => {
    expect(zip.manifest.problems).toEqual([
      'The job on the phone differs from its sealed record. Exports follow the sealed record.',
    ]);
  });

  test('exports the sealed note', () => {
    expect(Buffer.from(zip.entries['pins.csv']).toString()).toContain('Lower pane');
  });
});

test('an unlocked job has no record.json and no seal', async () => {
  const zip = await exportZip(await setUpExportJob());
  expect(Object.keys(zip.entries)).not.toContain('record.json');
  expect(zip.manifest).toMatchObject({ waiver: 'Not signed', lockedAt: null, seal: null });
  expect(runChecksumCommand(zip.entries).exitCode).toBe(0);
});

test('an absent job has its door notice and no customer ink', async () => {
  const fixture = await setUpExportJob();
  await recordAbsent(fixture.app, fixture.job.id);
  const { manifest } = await exportZip(fixture);
  expect(manifest.files.map(file => file.description)).toEqual([
    'Front overview: original',
    'Back overview: original',
    'Door notice: original',
    'Front overview: stamped copy',
    'Back overview: stamped copy',
    'Door notice: stamped copy',
    'Sealed record',
  ]);
});

test.each([
  ['no fix and no bearing', { fix: null, bearing: null }, { location: null, bearingDeg: null }],
  ['a bearing of 0', { bearing: 0 }, { bearingDeg: 0 }],
  ['a mocked fix', { fix: { mocked: true } }, { locationSimulated: true }],
])('the manifest records a photo with %s', async (_, sensorReadings, expected) => {
  const { app } = await setUpExportJob();
  app.services.clock.advance(3600e3);
  const job = await addJob(app);
  const photo = await addPhoto(app, job, sensorReadings);
  const zip = await exportZip({ app, job });
  expect(zip.getManifestEntry(photo.originalPath)).toMatchObject(expected);
});

test('rejects when the archiver drops an entry without an error', async () => {
  const fixture = await setUpExportJob();
  const { archive } = fixture.app.services;
  const readEntries = archive.entries;
  archive.entries = async path =>
    (await readEntries(path)).filter(entry => entry.path !== fixture.front.originalPath);
  await expect(exportZip(fixture)).rejects.toThrow('The ZIP came out incomplete');
});
