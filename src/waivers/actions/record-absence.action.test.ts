import { deletePhoto, jobSpec, readJob } from '@/jobs';
import { addJob, PROFILE, relaunch, setUpApp } from '../../../test/support/app';
import { addNoticePhoto, giveFix, shootMissingStops } from '../../../test/support/photos';
import { fillWaiver, recordAbsent, signJob } from '../../../test/support/waivers';
import { recordAbsence, saveAbsenceDraft } from './record-absence.action';

const reason = 'Vacant property';

let app, workspace, job, jobId;
beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  job = await shootMissingStops(app, await addJob(app));
  jobId = job.id;
});

test('an absence needs both a reason and a notice photo, and then locks the job', async () => {
  await expect(recordAbsence(workspace, { jobId, reason })).rejects.toThrow(
    'Photograph the notice'
  );
  const notice = await addNoticePhoto(app, job);
  await expect(recordAbsence(workspace, { jobId, reason: ' a ' })).rejects.toThrow('Give a reason');

  const { status, lockedAt, seal } = await recordAbsence(workspace, { jobId, reason });
  expect([status, lockedAt]).toEqual(['absent', app.services.clock.now()]);
  expect(JSON.parse(seal.text)).toMatchObject({
    business: { name: PROFILE.name },
    waiver: null,
    absence: {
      reason,
      at: lockedAt,
      fix: { lat: 35.22709 },
      noticePhoto: { sha256: notice.sha256 },
      unsignedClauses: [],
    },
    earlierNotices: [],
  });
});

test('partial ink and the name are dropped from every file, and the wording is kept', async () => {
  const { files } = app.services;
  const { waiver } = await fillWaiver(app, jobId);
  const { seal, inkImages } = await recordAbsent(app, jobId);
  expect(JSON.parse(seal.text)).toMatchObject({
    waiver: null,
    absence: { unsignedClauses: waiver.clauses },
  });
  expect(inkImages).toEqual([]);

  const { folder } = jobSpec(workspace.dataFolder, jobId);
  const saves = (await files.list(folder)).filter(entry => !entry.isFolder);
  expect(saves).toHaveLength(2);
  for (const { name } of saves) {
    expect(await files.readText(`${folder}/${name}`)).not.toMatch(/Sample Signer|strokes/);
  }
});

test.each([
  ['a stop loses its photo', 0, 'walk-around'],
  ['the notice is deleted', -1, 'Photograph the notice'],
])('nothing is locked if %s during the wait for a fix', async (_, place, message) => {
  await addNoticePhoto(app, job);
  const photoId = (await readJob(workspace, jobId)).photos.at(place).id;
  app.services.clock.advance(60_000);
  const recording = recordAbsence(workspace, { jobId, reason });
  await deletePhoto(workspace, { jobId, photoId });
  giveFix(app);
  await expect(recording).rejects.toThrow(message);
  expect((await readJob(workspace, jobId)).lockedAt).toBeNull();
});

test('a draft reason survives a relaunch', async () => {
  await saveAbsenceDraft(workspace, { jobId, reason });
  const relaunched = await relaunch(app);
  expect((await readJob(relaunched.workspace, jobId)).absenceReasonDraft).toBe(reason);
});

test('a draft reason is in neither the job nor its record once the customer signs', async () => {
  await saveAbsenceDraft(workspace, { jobId, reason });
  expect(JSON.stringify(await signJob(app, jobId))).not.toContain(reason);
});
