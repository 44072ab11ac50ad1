import { addJob, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import { addPin, exportPdf } from '../../../test/support/pdf-export';
import { addPhoto } from '../../../test/support/photos';
import { isBlue, isRed } from '../../../test/support/pixels';
import { writeReportPdf } from '.';

/** Pixels per point. The areas below are in pixels. */
const SCALE = 2;
const PHOTO_AREA = { x: 0, y: 180, width: 740, height: 640 };
const CROP_COLUMN = { x: 756, y: 180, width: 112, height: 640 };

/** Renders the page of a photo that has a blue disc and a pin at `position`. */
const renderPinnedPhoto = async (position, jpegOptions = {}) => {
  const app = await setUpApp();
  const job = await addJob(app);
  const jpeg = await makeJpeg({
    ...jpegOptions,
    marks: [{ ...position, color: 'blue', radius: 0.04 }],
  });
  await addPin(app, job, await addPhoto(app, job, { jpeg }), position);
  return (await exportPdf(app, job, writeReportPdf)).pages[1].render(SCALE);
};

describe.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a pin at (0.25, 0.10), EXIF orientation %i',
  orientation => {
    let pixels;

    beforeAll(async () => {
      const uprightSize =
        orientation < 5 ? { width: 800, height: 600 } : { width: 600, height: 800 };
      pixels = await renderPinnedPhoto({ x: 0.25, y: 0.1 }, { orientation, ...uprightSize });
    });

    test('has its marker’s tip on the feature', () => {
      const disc = pixels.find(isBlue, PHOTO_AREA);
      const marker = pixels.find(isRed, PHOTO_AREA);
      // The marker covers the top of the disc, so the center is derived from its bottom and width.
      const discCenterY = disc.bottom - disc.width / 2;
      const distance = Math.hypot(marker.middle.x - disc.middle.x, marker.bottom - discCenterY);
      expect(disc.count).toBeGreaterThan(0);
      expect(distance / SCALE).toBeLessThan(2.5);
    });

    test('has the feature magnified in the center of its crop', () => {
      const disc = pixels.find(isBlue, CROP_COLUMN);
      expect(disc.width).toBeGreaterThan(1.7 * pixels.find(isBlue, PHOTO_AREA).width);
      expect(Math.abs(disc.width - disc.height)).toBeLessThan(4);
      expect(Math.abs(disc.middle.x - CROP_COLUMN.x - CROP_COLUMN.width / 2)).toBeLessThan(3);
    });
  }
);

test('a marker in the photo’s corner stays inside the photo', async () => {
  const pixels = await renderPinnedPhoto({ x: 0, y: 0 });
  const cornerDisc = pixels.find(isBlue, PHOTO_AREA);
  const marker = pixels.find(isRed, PHOTO_AREA);
  expect(marker.count).toBeGreaterThan(0);
  expect(marker.left).toBeGreaterThanOrEqual(cornerDisc.left - 4);
  expect(marker.top).toBeGreaterThanOrEqual(cornerDisc.top);
});
