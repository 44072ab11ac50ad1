import { newId } from '@/helpers/id.helper';
import { markNoAccess, placePin, readDamageTypes, readJob } from '@/jobs';
import { deletePhoto } from '@/jobs/actions/delete-photo.action';
import { deletePin, restorePin } from '@/jobs/actions/delete-pin.action';
import { editJob } from '@/jobs/actions/edit-job.action';
import { editPin } from '@/jobs/actions/edit-pin.action';
import { makeOverview } from '@/jobs/actions/make-overview.action';
import { clearNoAccess } from '@/jobs/actions/no-access.action';
import { addJob, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import {
  addAfterPhoto,
  addNoticePhoto,
  addPhoto,
  shootMissingStops,
} from '../../../test/support/photos';
import { INITIALS, recordAbsent, signJob } from '../../../test/support/waivers';
import * as fillActions from './fill-waiver.action';
import { readRecord } from './read-record.action';
import { recordAbsence, saveAbsenceDraft } from './record-absence.action';
import { overrideClause, selectTemplate } from './set-up-waiver.action';
import { signWaiver } from './sign-waiver.action';
import { discardSnapshot, startSigning } from './start-signing.action';

describe.each([
  ['signed', signJob],
  ['absent', recordAbsent],
])('a job locked as %s', (_status, lockJob) => {
  let app, workspace, job, jobId, pinInput, pinId, deletedPin, stopId;
  const clauseKey = 'plants';

  beforeAll(async () => {
    app = await setUpApp();
    ({ workspace } = app);
    job = await addJob(app);
    jobId = job.id;
    stopId = job.stops[1].id;
    await markNoAccess(workspace, { jobId, stopId, reason: 'Locked gate' });
    await shootMissingStops(app, job);
    const [{ id: typeId }] = await readDamageTypes(workspace);
    pinInput = { jobId, photoId: (await addPhoto(app, job)).id, typeId, x: 0.5, y: 0.5 };
    pinId = (await placePin(workspace, pinInput)).id;
    deletedPin = await deletePin(workspace, {
      jobId,
      pinId: (await placePin(workspace, pinInput)).id,
    });
    job = await lockJob(app, jobId);
  });

  const edits = {
    'editing its details': () =>
      editJob(workspace, { jobId, details: { ...job, site: 'Elsewhere' }, acceptsLosses: true }),
    'a new photo': () => addPhoto(app, job),
    'a retake': () => addPhoto(app, job, { retakeOf: pinInput.photoId }),
    'a notice photo': () => addNoticePhoto(app, job),
    'deleting a photo': () => deletePhoto(workspace, pinInput),
    'another overview': () => makeOverview(workspace, pinInput),
    'a new pin': () => placePin(workspace, pinInput),
    'moving a pin': () => editPin(workspace, { jobId, pinId, x: 0.1 }),
    'a pin’s note': () => editPin(workspace, { jobId, pinId, note: 'Later' }),
    'deleting a pin': () => deletePin(workspace, { jobId, pinId }),
    'undoing a pin’s deletion': () => restorePin(workspace, deletedPin),
    'another no-access reason': () => markNoAccess(workspace, { jobId, stopId, reason: 'Dog' }),
    'clearing no access': () => clearNoAccess(workspace, { jobId, stopId }),
    'another template': () => selectTemplate(workspace, { jobId, templateId: newId() }),
    'a clause override': () =>
      overrideClause(workspace, { jobId, templateId: job.templateId, clauseKey, enabled: false }),
    'an absence draft': () => saveAbsenceDraft(workspace, { jobId, reason: 'Left early' }),
    'a new snapshot': () => startSigning(workspace, { jobId }),
    'discarding the snapshot': () => discardSnapshot(workspace, jobId),
    'drawn initials': () =>
      fillActions.saveInitials(workspace, { jobId, clauseKey, ink: INITIALS }),
    'applied initials': () => fillActions.applyInitials(workspace, { jobId, clauseKey }),
    'the photo confirmation': () => fillActions.confirmPhotos(workspace, { jobId, seen: false }),
    'another name': () => fillActions.saveSignerName(workspace, { jobId, signerName: 'Other' }),
    'another role': () => fillActions.saveSignerRole(workspace, { jobId, signerRole: 'tenant' }),
    'another signature': () => fillActions.saveSignature(workspace, { jobId, ink: INITIALS }),
    signing: () => signWaiver(workspace, { jobId }),
    'an absence': () => recordAbsence(workspace, { jobId, reason: 'Left early' }),
  };

  test.each(Object.entries(edits))('refuses %s', async (_name, applyEdit) => {
    const expectedJob = await readJob(workspace, jobId);
    await expect(applyEdit()).rejects.toThrow('This job is locked');
    expect(await readJob(workspace, jobId)).toEqual(expectedJob);
  });

  test('accepts a chemical entry and keeps its seal', async () => {
    const updatedJob = await addChemical(app, jobId);
    expect(updatedJob.chemicals).toHaveLength(1);
    expect(updatedJob.seal).toEqual(job.seal);
  });

  test('accepts an after shot and keeps its sealed record', async () => {
    await addAfterPhoto(app, job, job.photos[0]);
    const updatedJob = await readJob(workspace, jobId);
    expect(updatedJob.photos).toHaveLength(job.photos.length + 1);
    expect(await readRecord(workspace, updatedJob)).toEqual(await readRecord(workspace, job));
  });
});
