import { corruptFile, exportJob, exportZip, setUpExportJob } from '../../../test/support/exports';
import { addPhoto } from '../../../test/support/photos';
import { STORAGE_FULL } from '@/storage';

/** Makes every stamp of a Front photo reject with `message`. */
const setUpFailingStamps = async message => {
  const fixture = await setUpExportJob();
  const { graphics } = fixture.app.services;
  const { draw } = graphics;
  graphics.draw = (name, request) =>
    name === 'stamp' && request.from[0].includes('/front-')
      ? Promise.reject(new Error(message))
      : draw(name, request);
  return fixture;
};

test('a stamp that keeps failing is reported, and later stamps are awaited', async () => {
  const fixture = await setUpFailingStamps('Out of memory');
  await addPhoto(fixture.app, fixture.job, { stamped: false });
  await addPhoto(fixture.app, fixture.job, { stamped: false, stop: 'back' });
  const { warnings } = await exportJob(fixture, ['report']);
  expect(warnings).toEqual(['Front close-up 1: no stamped copy could be made.']);
});

test('the ZIP has the original of a photo whose stamp keeps failing', async () => {
  const fixture = await setUpFailingStamps('Out of memory');
  const photo = await addPhoto(fixture.app, fixture.job, { stamped: false });
  expect(Object.keys((await exportZip(fixture)).entries)).toContain(photo.originalPath);
});

test('an altered copy that cannot be redrawn does not block the export', async () => {
  const fixture = await setUpFailingStamps('Out of memory');
  corruptFile(fixture, fixture.front.stamp.path);
  const { warnings } = await exportJob(fixture, ['report']);
  expect(warnings).toEqual(['Front overview: the stamped copy has been altered.']);
});

test('a stamp that fails on a full disk rejects the export', async () => {
  const fixture = await setUpFailingStamps('No space left on device');
  await addPhoto(fixture.app, fixture.job, { stamped: false });
  await expect(exportJob(fixture, ['report'])).rejects.toThrow(STORAGE_FULL);
});
