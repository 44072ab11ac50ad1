import { LIMITS } from '@/constants/limits';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addNoticePhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { addPin, getTypeId } from '../../../test/support/pins';
import { readDamageTypes } from '../api/damage-types.api';
import { readJob, updateJob } from '../api/jobs.api';
import { numberedPins } from '../helpers/job.helper';
import { deletePhoto } from './delete-photo.action';
import { deletePin, restorePin } from './delete-pin.action';
import { editPin } from './edit-pin.action';

const setUpPhoto = async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  const photo = await addPhoto(app, job);
  const createPin = (options = {}) => addPin(app, job, photo, options);
  return { app, workspace: app.workspace, job, jobId: job.id, photo, createPin };
};

const listPins = async (workspace, jobId) =>
  numberedPins(await readJob(workspace, jobId)).map(({ number, label }) => `${number} ${label}`);

const getUseCounts = async workspace => {
  const usedTypes = (await readDamageTypes(workspace)).filter(type => type.useCount > 0);
  return Object.fromEntries(usedTypes.map(type => [type.label, type.useCount]));
};

test('concurrent edits of position, note and type all persist', async () => {
  const { app, workspace, jobId, createPin } = await setUpPhoto();
  const pin = await createPin();
  const typeId = await getTypeId(app, 'Fogged window');
  await Promise.all([
    editPin(workspace, { jobId, pinId: pin.id, x: 1 / 3, y: 1 }),
    editPin(workspace, { jobId, pinId: pin.id, note: '  Top pane\r\nleft side ' }),
    editPin(workspace, { jobId, pinId: pin.id, typeId }),
  ]);

  const relaunched = await relaunch(app);
  expect((await readJob(relaunched.workspace, jobId)).pins).toEqual([
    { ...pin, typeId, label: 'Fogged window', x: 0.33333, y: 1, note: 'Top pane\nleft side' },
  ]);
});

test('changing the type transfers the use count', async () => {
  const { app, workspace, jobId, createPin } = await setUpPhoto();
  const pin = await createPin();
  await editPin(workspace, { jobId, pinId: pin.id, typeId: await getTypeId(app, 'Fogged window') });
  expect(await getUseCounts(workspace)).toEqual({ 'Fogged window': 1 });
});

test('pins are numbered in stop order, not creation order', async () => {
  const { app, workspace, job, createPin } = await setUpPhoto();
  await addPin(app, job, await addPhoto(app, job, { stop: 'back' }), { type: 'Rotted wood' });
  await createPin();
  expect(await listPins(workspace, job.id)).toEqual(['1 Cracked glass', '2 Rotted wood']);
});

describe('restorePin', () => {
  const setUpDeletedPin = async () => {
    const context = await setUpPhoto();
    const { workspace, jobId, createPin } = context;
    const firstPin = await createPin();
    await createPin({ type: 'Rotted wood' });
    return { ...context, deleted: await deletePin(workspace, { jobId, pinId: firstPin.id }) };
  };

  test('restores the previous number', async () => {
    const { workspace, jobId, deleted } = await setUpDeletedPin();
    expect(await listPins(workspace, jobId)).toEqual(['1 Rotted wood']);
    await restorePin(workspace, deleted);
    expect(await listPins(workspace, jobId)).toEqual(['1 Cracked glass', '2 Rotted wood']);
  });

  test('is idempotent', async () => {
    const { workspace, jobId, deleted } = await setUpDeletedPin();
    await Promise.all([restorePin(workspace, deleted), restorePin(workspace, deleted)]);
    expect(await listPins(workspace, jobId)).toHaveLength(2);
    expect(await getUseCounts(workspace)).toEqual({ 'Cracked glass': 1, 'Rotted wood': 1 });
  });

  test('rejects a pin whose photo was deleted', async () => {
    const { workspace, jobId, photo, deleted } = await setUpDeletedPin();
    await deletePhoto(workspace, { jobId, photoId: photo.id });
    await expect(restorePin(workspace, deleted)).rejects.toThrow('no longer exists');
  });
});

test.each([-0.01, 1.01, NaN])('rejects x = %p without counting a use', async x => {
  const { workspace, createPin } = await setUpPhoto();
  await expect(createPin({ x })).rejects.toThrow('A pin must be on the photo.');
  expect(await getUseCounts(workspace)).toEqual({});
});

test('rejects a pin on a door notice', async () => {
  const { app, job } = await setUpPhoto();
  await expect(addPin(app, job, await addNoticePhoto(app, job))).rejects.toThrow(
    'not a pre-wash photo'
  );
});

test('rejects a pin past the per-photo limit', async () => {
  const { createPin } = await setUpPhoto();
  for (let count = 0; count < LIMITS.pinsPerPhoto; count++) await createPin();
  await expect(createPin()).rejects.toThrow('A photo holds 100 pins');
});

test('a locked job rejects every change to its pins', async () => {
  const { app, workspace, job, jobId, createPin } = await setUpPhoto();
  const pinId = (await createPin()).id;
  const deleted = await deletePin(workspace, { jobId, pinId: (await createPin()).id });
  await shootMissingStops(app, job);
  const lockedAt = app.services.clock.now();
  const lockedJob = await updateJob(workspace, jobId, current => ({ ...current, lockedAt }));
  const typeId = await getTypeId(app, 'Rotted wood');

  for (const changePins of [
    () => createPin(),
    () => editPin(workspace, { jobId, pinId, x: 0.9 }),
    () => editPin(workspace, { jobId, pinId, note: 'Later' }),
    () => editPin(workspace, { jobId, pinId, typeId }),
    () => deletePin(workspace, { jobId, pinId }),
    () => restorePin(workspace, deleted),
  ]) {
    await expect(changePins()).rejects.toThrow('This job is locked');
  }
  expect((await readJob(workspace, jobId)).pins).toEqual(lockedJob.pins);
  expect(await getUseCounts(workspace)).toEqual({ 'Cracked glass': 2 });
});

test('after a crash at any file operation, a pin exists exactly if placePin resolved', async () => {
  let hasCrashed = true;
  for (let operationNumber = 1; hasCrashed; operationNumber++) {
    const { app, jobId, createPin } = await setUpPhoto();
    app.services.faults.dieAt(operationNumber);
    const pin = await createPin().catch(() => null);
    hasCrashed = app.services.faults.isDead();

    const { workspace } = await relaunch(app);
    expect((await readJob(workspace, jobId)).pins).toEqual(pin ? [pin] : []);
    expect(await readDamageTypes(workspace)).toHaveLength(19);
  }
});
