import { addJob, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import { addPin, exportPdf } from '../../../test/support/pdf-export';
import { addPhoto } from '../../../test/support/photos';
import { isBlue, isRed } from '../../../test/support/pixels';
import { writeReportPdf } from '.';

/** Pixels per point. The areas below are in pixels. */
const SCALE = 2;

/** Renders the page of a photo that has a blue disc and a pin at `position`. */
const renderPinnedPhoto = async (position, jpegOptions = {}) => {
  const app = await setUpApp();
  const job = await addJob(app);
  const jpeg = await makeJpeg({
    ...jpegOptions,
    marks: [{ ...position, color: 'blue', radius: 0.04 }],
  });
  await addPin(app, job, await addPhoto(app, job, { jpeg }), position);
  const page = (await exportPdf(app, job, writeReportPdf)).pages[1];
  const sidebarLeft = Math.round(SCALE * page.items.find(item => item.text === 'Front overview').x);
  return {
    pixels: await page.render(SCALE),
    photoArea: { x: 0, y: 180, width: sidebarLeft - 16, height: 640 },
    cropColumn: { x: sidebarLeft, y: 180, width: 112, height: 640 },
  };
};

describe.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a pin at (0.25, 0.10), EXIF orientation %i',
  orientation => {
    let pixels, photoArea, cropColumn;

    beforeAll(async () => {
      const uprightSize =
        orientation < 5 ? { width: 800, height: 600 } : { width: 600, height: 800 };
      ({ pixels, photoArea, cropColumn } = await renderPinnedPhoto(
        { x: 0.25, y: 0.1 },
        { orientation, ...uprightSize }
      ));
    });

    test('has its marker’s tip on the feature', () => {
      const disc = pixels.find(isBlue, photoArea);
      const marker = pixels.find(isRed, photoArea);
      // The marker covers the top of the disc, so the center is derived from its bottom and width.
      const discCenterY = disc.bottom - disc.width / 2;
      const distance = Math.hypot(marker.middle.x - disc.middle.x, marker.bottom - discCenterY);
      expect(disc.count).toBeGreaterThan(0);
      expect(distance / SCALE).toBeLessThan(2.5);
    });

    test('has the feature magnified in the center of its crop', () => {
      const disc = pixels.find(isBlue, cropColumn);
      expect(disc.width).toBeGreaterThan(1.7 * pixels.find(isBlue, photoArea).width);
      expect(Math.abs(disc.width - disc.height)).toBeLessThan(4);
      expect(Math.abs(disc.middle.x - cropColumn.x - cropColumn.width / 2)).toBeLessThan(3);
    });
  }
);

test('a marker in the photo’s corner stays inside the photo', async () => {
  const { pixels, photoArea } = await renderPinnedPhoto({ x: 0, y: 0 });
  const cornerDisc = pixels.find(isBlue, photoArea);
  const marker = pixels.find(isRed, photoArea);
  expect(marker.count).toBeGreaterThan(0);
  expect(marker.left).toBeGreaterThanOrEqual(cornerDisc.left - 4);
  expect(marker.top).toBeGreaterThanOrEqual(cornerDisc.top);
});

test.each([
  { x: 0.5, y: 0.5 },
  { x: 0, y: 0 },
])('six pins at %j have numbers that no other marker covers', async position => {
  const HEAD_DIAMETER = 16;
  const app = await setUpApp();
  const job = await addJob(app);
  const photo = await addPhoto(app, job);
  for (let index = 0; index < 6; index++) await addPin(app, job, photo, position);
  const { items } = (await exportPdf(app, job, writeReportPdf)).pages[1];
  // The photo's markers precede the list of pins.
  const numbers = items.filter(item => /^\d$/.test(item.text)).slice(0, 6);
  const distances = numbers.flatMap((a, index) =>
    numbers
      .slice(0, index)
      .map(b => Math.hypot(a.x + a.width / 2 - b.x - b.width / 2, a.baseline - b.baseline))
  );
  expect(numbers.map(item => item.text).join('')).toBe('123456');
  expect(Math.min(...distances)).toBeGreaterThan(HEAD_DIAMETER);
  expect(Math.max(...distances)).toBeLessThan(5 * HEAD_DIAMETER);
});
