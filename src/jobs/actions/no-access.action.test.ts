import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addPhoto } from '../../../test/support/photos';
import { readJob } from '../api/jobs.api';
import { firstMissingStop } from '../helpers/job.helper';
import { deletePhoto } from './delete-photo.action';
import { clearNoAccess, markNoAccess } from './no-access.action';

let app, job, frontIds;
beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
  frontIds = { jobId: job.id, stopId: job.stops[0].id };
});

const markFront = (reason, options = {}) =>
  markNoAccess(app.workspace, { ...frontIds, reason, ...options });
const readFront = async ({ workspace } = app) => (await readJob(workspace, job.id)).stops[0];

test('persists the trimmed reason and its timestamp', async () => {
  await markFront('  locked   gate ');
  expect(await readFront(await relaunch(app))).toMatchObject({
    state: 'no_access',
    noAccess: { reason: 'locked gate', at: app.services.clock.now() },
  });
});

test('advances the first missing stop', async () => {
  expect(firstMissingStop(await markFront('Locked gate')).kind).toBe('right');
});

test.each(['', '     ', ' no ', 'a\u200b\u200b', '🐕🐕'])(
  'rejects “%s” as too short',
  async reason => {
    await expect(markFront(reason)).rejects.toThrow('at least 3 characters');
    expect((await readFront()).state).toBe('missing');
  }
);

test.each([3, 500])('accepts a reason of %d characters', async length => {
  await markFront('x'.repeat(length));
  expect((await readFront()).noAccess.reason).toHaveLength(length);
});

test('rejects a reason of 501 characters', async () => {
  await expect(markFront('x'.repeat(501))).rejects.toThrow('500 characters or fewer');
});

test('rejects a stop that has a photo', async () => {
  await addPhoto(app, job);
  await expect(markFront('Locked gate')).rejects.toThrow('Front already has a photo.');
});

describe('a stop marked no access', () => {
  let markedAt;
  beforeEach(async () => {
    markedAt = app.services.clock.now();
    await markFront('Locked gate');
    app.services.clock.advance(60_000);
  });

  test('keeps its timestamp when the reason is edited', async () => {
    await markFront('Padlocked gate');
    expect((await readFront()).noAccess).toEqual({ reason: 'Padlocked gate', at: markedAt });
  });

  test('is missing again when cleared', async () => {
    await clearNoAccess(app.workspace, frontIds);
    expect(await readFront()).toMatchObject({ state: 'missing', noAccess: null });
  });

  test('regains its timestamp when the clearing is undone', async () => {
    await clearNoAccess(app.workspace, frontIds);
    await markFront('Locked gate', { at: markedAt });
    expect((await readFront()).noAccess.at).toBe(markedAt);
  });

  test('gets a new timestamp when cleared and marked again', async () => {
    await clearNoAccess(app.workspace, frontIds);
    await markFront('Dog in yard');
    expect((await readFront()).noAccess.at).toBe(app.services.clock.now());
  });

  test('drops its reason when photographed', async () => {
    await addPhoto(app, job);
    expect(await readFront()).toMatchObject({ state: 'done', noAccess: null });
  });

  test('does not regain its reason when that photo is deleted', async () => {
    const photo = await addPhoto(app, job);
    await deletePhoto(app.workspace, { jobId: job.id, photoId: photo.id });
    expect((await readFront()).state).toBe('missing');
  });
});
