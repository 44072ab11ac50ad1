import { createHash } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { finishStamps, markNoAccess, placePin, readDamageTypes, readJob } from '@/jobs';
import { addJob, launchApp, PROFILE, relaunch, setUpApp } from '../../../test/support/app';
import { addNoticePhoto, addPhoto, giveFix, shootMissingStops } from '../../../test/support/photos';
import { tempFolder } from '../../../test/support/temp-folder';
import { fillWaiver, SIGNATURE, signJob } from '../../../test/support/waivers';
import { ensureInkImages } from './ensure-ink-images.action';
import { confirmPhotos, saveInitials, saveSignature, saveSignerName } from './fill-waiver.action';
import { readRecord } from './read-record.action';
import { signWaiver } from './sign-waiver.action';

const sha256 = text => createHash('sha256').update(text).digest('hex');

let app, workspace, clock, job, jobId;
beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  ({ clock } = app.services);
  clock.set('2027-04-14T09:00:00.000-04:00');
  job = await addJob(app);
  jobId = job.id;
  await markNoAccess(workspace, { jobId, stopId: job.stops[1].id, reason: 'Locked gate' });
  job = await shootMissingStops(app, job);
});

const pin = async () => {
  const { id: typeId } = (await readDamageTypes(workspace)).find(
    type => type.label === 'Cracked glass'
  );
  await placePin(workspace, { jobId, photoId: job.photos[0].id, typeId, x: 0.25, y: 0.5 });
};

test('the seal is the SHA-256 of a readable text that holds the whole record', async () => {
  await pin();
  const { seal, status } = await signJob(app, jobId, { signerName: 'Nguyễn Erdős 李' });
  expect(status).toBe('signed');
  expect(seal.sha256).toBe(sha256(seal.text));
  expect(seal.text).toContain('\n    "signerName": "Nguyễn Erdős 李",\n');

  const record = JSON.parse(seal.text);
  expect(record).toMatchObject({
    business: { name: PROFILE.name, policyNo: PROFILE.policyNo },
    customerName: 'Alder residence',
    site: '418 Alder Court',
    services: ['house', 'gutters'],
    waiver: { signatureSha256: sha256(JSON.stringify(SIGNATURE)), fix: { lat: 35.22709 } },
    absence: null,
  });
  const { sha256: original, takenAt, fix } = job.photos[0];
  expect(record.stops.slice(0, 2)).toMatchObject([
    {
      photos: [
        {
          sha256: original,
          takenAt,
          fix,
          bearingDeg: 90,
          pins: [{ label: 'Cracked glass', x: 0.25 }],
        },
      ],
    },
    { name: 'Right', noAccess: { reason: 'Locked gate' } },
  ]);
  expect(record.waiver.clauses.map(({ initials }) => initials.method)).toEqual([
    'drawn',
    ...Array(7).fill('applied'),
  ]);
});

test.each([
  ['1 initial', () => saveInitials(workspace, { jobId, clauseKey: 'plants', ink: null })],
  ['photo review', () => confirmPhotos(workspace, { jobId, seen: false })],
  ['name', () => saveSignerName(workspace, { jobId, signerName: '  ' })],
  ['signature', () => saveSignature(workspace, { jobId, ink: null })],
])('signing is refused while it still needs: %s', async (needed, undo) => {
  await fillWaiver(app, jobId);
  await undo();
  await expect(signWaiver(workspace, { jobId })).rejects.toThrow(`Still needed: ${needed}.`);
});

test('opened at 09:00 and signed at 09:20, it says 09:20, though the fix came later', async () => {
  await fillWaiver(app, jobId);
  const tap = '2027-04-14T09:20:00.000-04:00';
  clock.set(tap);
  const signing = signWaiver(workspace, { jobId, signerName: ' Sample  Signer Jr' });
  clock.advance(4000);
  giveFix(app, { lat: 35.5 });
  expect(JSON.parse((await signing).seal.text)).toMatchObject({
    lockedAt: tap,
    waiver: {
      openedAt: '2027-04-14T09:00:00.000-04:00',
      signedAt: tap,
      signerName: 'Sample Signer Jr',
      fix: { lat: 35.5 },
    },
  });
});

test('a signature drawn three days before the tap on "Sign" is sealed with both times', async () => {
  const signatureDrawnAt = '2027-04-14T09:05:00.000-04:00';
  const signedAt = '2027-04-17T16:00:00.000-04:00';
  clock.set(signatureDrawnAt);
  await fillWaiver(app, jobId);
  clock.set(signedAt);
  giveFix(app);
  const { seal } = await signWaiver(workspace, { jobId });
  expect(JSON.parse(seal.text).waiver).toMatchObject({ signatureDrawnAt, signedAt });
});

test('with no fix in ten seconds it signs without one, not with an old one', async () => {
  await fillWaiver(app, jobId);
  clock.advance(60_000);
  const signing = signWaiver(workspace, { jobId });
  clock.advance(10_000);
  expect(await signing).toMatchObject({ status: 'signed', waiver: { fix: null } });
});

test('a photo’s pending fix is sealed, and its stamp may finish after the lock', async () => {
  clock.advance(60_000);
  await addPhoto(app, job, { fix: 'searching' });
  await fillWaiver(app, jobId);
  const signing = signWaiver(workspace, { jobId });
  giveFix(app, { lat: 36 });
  const { seal } = await signing;
  expect(JSON.parse(seal.text).stops[0].photos[1].fix.lat).toBe(36);
  const stamped = await finishStamps(workspace, jobId);
  expect([stamped.seal, stamped.photos.every(photo => photo.stamp)]).toEqual([seal, true]);
});

test.each([
  ['a pin is placed', pin, 'Still needed: photo review, signature'],
  [
    'the name changes',
    () => saveSignerName(workspace, { jobId, signerName: 'Other' }),
    'changed while',
  ],
])('nothing is signed if %s during the wait for a fix', async (_, change, message) => {
  await fillWaiver(app, jobId);
  clock.advance(60_000);
  const signing = signWaiver(workspace, { jobId });
  await change();
  giveFix(app);
  await expect(signing).rejects.toThrow(message);
  expect(await readJob(workspace, jobId)).toMatchObject({ status: 'signing', seal: null });
});

test('"Sign" tapped twice makes one signature, at the time of the first tap', async () => {
  await fillWaiver(app, jobId);
  const tap = clock.now();
  const first = signWaiver(workspace, { jobId });
  clock.advance(200);
  const [one, two] = await Promise.all([first, signWaiver(workspace, { jobId })]);
  expect(two.seal).toEqual(one.seal);
  expect(two.waiver.signedAt).toBe(tap);
});

test('if the app dies at any step of signing, the job is wholly signed or still signing', async () => {
  const filled = await fillWaiver(app, jobId);
  await workspace.close();
  const outcomes = new Set();
  for (let step = 1, died = true; died; step++) {
    const root = join(tempFolder(), 'app');
    cpSync(app.services.root, root, { recursive: true });
    const doomed = await launchApp(root);
    giveFix(doomed);
    doomed.services.faults.dieAt(step);
    await signWaiver(doomed.workspace, { jobId })
      .then(() => ensureInkImages(doomed.workspace, jobId))
      .catch(() => undefined);
    died = doomed.services.faults.isDead();

    const reopened = (await relaunch(doomed)).workspace;
    const found = await ensureInkImages(reopened, jobId);
    outcomes.add(found.status);
    if (found.status === 'signing') {
      expect(found).toEqual(filled);
    } else {
      const sound = { intact: true };
      expect(await readRecord(reopened, found)).toMatchObject({
        seal: sound,
        ink: { customer: sound },
      });
      expect(found.inkImages).toHaveLength(9);
    }
  }
  expect([...outcomes]).toEqual(['signing', 'signed']);
}, 120_000);

test('on a full disk nothing is lost, and signing works once there is room', async () => {
  const filled = await fillWaiver(app, jobId);
  app.services.faults.fillAfter(100);
  await expect(signWaiver(workspace, { jobId })).rejects.toThrow('No space');
  expect(await readJob(workspace, jobId)).toEqual(filled);
  app.services.faults.fillAfter(Infinity);
  expect((await signWaiver(workspace, { jobId })).status).toBe('signed');
});

test('a door notice from before the customer turned up is sealed too', async () => {
  const notice = await addNoticePhoto(app, job);
  expect(JSON.parse((await signJob(app, jobId)).seal.text)).toMatchObject({
    absence: null,
    earlierNotices: [{ id: notice.id, sha256: notice.sha256, takenAt: notice.takenAt }],
  });
});
