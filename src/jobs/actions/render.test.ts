import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { buyPlan } from '@/billing/actions/plan.action';
import { changeSettings } from '@/profile';
import { addJob, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import { addAfterPhoto, addPhoto, onDisk, shootMissingStops } from '../../../test/support/photos';
import { isBlue, isDark, isRed, readPixels } from '../../../test/support/pixels';
import { recordAbsent } from '../../../test/support/waivers';
import { finishStamps, pairsOf, readJob, renderPair } from '..';
import { renderThumbnail } from './render-thumbnail.action';

let app, job, draw;
beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
  draw = jest.spyOn(app.services.graphics, 'draw');
});

const read = path => readFileSync(fileURLToPath(app.services.files.uri(path)));
const drawn = () => draw.mock.calls.map(([name]) => name);
const marked = (color, orientation = 1) =>
  makeJpeg({ width: 1200, height: 900, orientation, marks: [{ x: 0.5, y: 0.25, color }] });

describe('a thumbnail', () => {
  const expectThumbnail = async photo => {
    const path = await renderThumbnail(app.workspace, { jobId: job.id, photoId: photo.id });
    const { width, height, at, find } = await readPixels(read(path));
    expect([width, height, isRed(at(240, 90)), find(isDark).count]).toEqual([480, 360, true, 0]);
  };

  test('comes from the stamp, so that the original is decoded once', async () => {
    await expectThumbnail(
      await addPhoto(app, job, { jpeg: await marked('red', 6), stamped: false })
    );
    expect(drawn()).toEqual(['stamp']);
  });

  test('does not wait with the stamp for GPS', async () => {
    const photo = await addPhoto(app, job, { jpeg: await marked('red', 6), fix: 'searching' });
    await expectThumbnail(photo);
    expect(drawn()).toEqual(['shrink']);

    app.services.location.emit();
    expect((await finishStamps(app.workspace, job.id)).photos[0].stamp).not.toBeNull();
  });

  test('is rebuilt once, from the handover copy, when the cache was emptied', async () => {
    const photo = await addPhoto(app, job, { jpeg: await marked('red') });
    await app.services.files.remove('cache/jobs');
    await Promise.all([expectThumbnail(photo), expectThumbnail(photo)]);
    expect(drawn()).toEqual(['stamp', 'shrink']);
    expect(draw.mock.calls[1][1].from[0]).toContain('/stamped/');
  });
});

describe('a pair', () => {
  let before;
  beforeEach(async () => void (before = await addPhoto(app, job, { jpeg: await marked('red') })));

  const render = () => renderPair(app.workspace, { jobId: job.id, beforeId: before.id });
  const discs = async () => {
    const { width, height, find } = await readPixels(read(await render()));
    return { size: [width, height], red: find(isRed), blue: find(isBlue) };
  };

  test('follows the chosen layout and ratio, and has no EXIF', async () => {
    await buyPlan(app.workspace, 'lifetime');
    await addAfterPhoto(app, job, before, { jpeg: await marked('blue', 8) });
    const side = await discs();
    expect(side.size).toEqual([1440, 1440]);
    expect(side.red.right).toBeLessThan(side.blue.left);
    expect((await sharp(read(await render())).metadata()).exif).toBeUndefined();

    await changeSettings(app.workspace, { pairLayout: 'stacked', pairRatio: '4:5' });
    const stacked = await discs();
    expect(stacked.size).toEqual([1440, 1800]);
    expect(stacked.red.bottom).toBeLessThan(stacked.blue.top);
    expect(Math.abs(stacked.blue.width - stacked.blue.height)).toBeLessThanOrEqual(2);
  });

  test('is drawn once, and again without "Preview" when there is a plan', async () => {
    await addAfterPhoto(app, job, before);
    const preview = await render();
    expect(preview).toMatch(/^cache\/.*\/front-before-after-\w{8}\.jpg$/);
    expect(await render()).toBe(preview);

    await buyPlan(app.workspace, 'lifetime');
    expect(read(await render()).equals(read(preview))).toBe(false);
    const pairs = draw.mock.calls.filter(([name]) => name === 'pair');
    expect(pairs.map(([, { input }]) => input.watermark)).toEqual(['Preview', null]);
  });

  test('of an absent job has "_not-signed" in its file name', async () => {
    await shootMissingStops(app, job);
    await recordAbsent(app, job.id);
    await addAfterPhoto(app, job, before);
    expect(await render()).toMatch(/\/front-before-after-\w{8}_not-signed\.jpg$/);
  });

  test('shows a retake at once, while its stamp waits for GPS', async () => {
    await addAfterPhoto(app, job, before);
    expect((await discs()).blue.count).toBe(0);
    app.services.clock.advance(60_000);
    await addAfterPhoto(app, job, before, { jpeg: await marked('blue', 6), fix: 'searching' });

    const { red, blue } = await discs();
    expect(Math.abs(blue.middle.y - red.middle.y)).toBeLessThanOrEqual(2);
    expect((await readJob(app.workspace, job.id)).photos[1].awaitingFix).toBe(true);
  });

  test('is never drawn from altered bytes', async () => {
    await addAfterPhoto(app, job, before);
    writeFileSync(onDisk(app, job, before.stamp.path), await marked('blue'));
    const { red, blue } = await discs();
    expect([red.count > 0, blue.count]).toEqual([true, 0]);

    rmSync(onDisk(app, job, before.originalPath));
    await changeSettings(app.workspace, { pairRatio: '4:5' });
    await expect(render()).rejects.toThrow(
      'The before photo of Front is missing or has been altered.'
    );
  });

  test('needs an after shot, and pairs come in walking order', async () => {
    await expect(render()).rejects.toThrow('no after shot');
    const back = await addPhoto(app, job, { stop: 'back' });
    await addPhoto(app, job, { stop: 'right' });
    const afters = [await addAfterPhoto(app, job, back), await addAfterPhoto(app, job, before)];
    expect(pairsOf(await readJob(app.workspace, job.id))).toEqual([
      { before, after: afters[1] },
      { before: back, after: afters[0] },
    ]);
  });
});
