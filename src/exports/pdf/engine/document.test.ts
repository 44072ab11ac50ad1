import sharp from 'sharp';
import { makeJpeg } from '../../../../test/support/jpeg';
import { PDF_INFO, printLayout } from '../../../../test/support/pdf-engine';
import { isDark, isRed } from '../../../../test/support/pixels';

const WHITE = [255, 255, 255];
const RED = '#FF0000';
const BOX = { x: 100, y: 50, width: 200, height: 150 };
const PHOTO = { path: 'photo.jpg', width: 400, height: 300 };
const photo = () => makeJpeg({ marks: [{ x: 0.25, y: 0.1, radius: 0.05, color: 'red' }] });

const render = async draw => {
  const pictures = { [PHOTO.path]: await photo() };
  const { pages } = await printLayout(document => draw(document.addPage()), pictures);
  return pages[0].render();
};

test('shapes lie where they are put, counted from the top left', async () => {
  const pixels = await render(page => {
    page.rect(BOX, { fill: RED, radius: 30 });
    page.circle({ x: 400, y: 600 }, 20, { stroke: '#000000', lineWidth: 4 });
    page.line({ x: 0, y: 700 }, { x: 50, y: 700 }, { stroke: '#00FF00', lineWidth: 2 });
  });
  expect(pixels.find(isRed)).toMatchObject({ left: 100, top: 50, width: 200, height: 150 });
  expect(pixels.find(isDark)).toMatchObject({ middle: { x: 400, y: 600 }, width: 44 });
  expect([pixels.at(103, 53), pixels.at(400, 600)]).toEqual([WHITE, WHITE]);
  expect(pixels.at(25, 700)).toEqual([0, 255, 0]);
});

test('a quadratic curve bends as far as it does on screen', async () => {
  const pixels = await render(page =>
    page.path('M0 0Q50 100 100 0Z', { x: 100, y: 100, scale: 2, fill: RED })
  );
  expect(pixels.find(isRed)).toMatchObject({ top: 100, bottom: 200 });
});

test('ink is trimmed and fitted into its box, dots included', async () => {
  const ink = {
    width: 900,
    height: 400,
    strokes: [
      [500, 300, 700, 300],
      [600, 200],
    ],
  };
  const { middle, width, height } = (await render(page => page.ink(ink, BOX))).find(isDark);
  expect(middle).toEqual({ x: 200, y: expect.closeTo(125, -0.5) });
  expect(width).toBeCloseTo(198, -1);
  expect(height).toBeCloseTo(100, -1);
});

test('a group turns, fades and clips its own marks only', async () => {
  const pixels = await render(page => {
    const clip = { x: 0, y: 0, width: 612, height: 480 };
    page.group({ opacity: 0.5, rotate: { x: 300, y: 400, degrees: 90 }, clip }, () =>
      page.rect({ x: 300, y: 395, width: 100, height: 10 }, { fill: '#000000' })
    );
    page.rect(BOX, { fill: RED });
  });
  expect(pixels.at(300, 470)[0]).toBeCloseTo(128, -1);
  expect([pixels.at(370, 400), pixels.at(300, 490)]).toEqual([WHITE, WHITE]);
  expect(pixels.at(200, 100)).toEqual([255, 0, 0]);
});

test('a photo is upright, and clipped to its rounded box', async () => {
  const pixels = await render(page => page.image(PHOTO, BOX, { radius: 20 }));
  expect(pixels.find(isRed).middle).toEqual({ x: 150, y: 65 });
  expect(pixels.at(101, 51)).toEqual(WHITE);
});

test('a crop magnifies without stretching, and stays in its box', async () => {
  const crop = { x: 70, y: 0, width: 60, height: 60 };
  const pixels = await render(page => page.image(PHOTO, BOX, { crop }));
  const disc = pixels.find(isRed);
  expect([disc.middle.x, disc.middle.y, disc.width, disc.height]).toEqual(
    [200, 125, 96, 96].map(value => expect.closeTo(value, -1))
  );
  expect(pixels.at(305, 125)).toEqual(WHITE);
});

test('a photo drawn many times is in the file once, byte for byte', async () => {
  const jpeg = await photo();
  const { bytes } = await printLayout(
    document => [1, 2, 3].forEach(() => document.addPage().image(PHOTO, BOX)),
    { [PHOTO.path]: jpeg }
  );
  expect(bytes.indexOf(jpeg)).toBeGreaterThan(0);
  expect(bytes.lastIndexOf(jpeg)).toBe(bytes.indexOf(jpeg));
});

test('a gray progressive JPEG with a long header shows too', async () => {
  const gray = await sharp(await photo())
    .toColourspace('b-w')
    .withExif({ IFD0: { ImageDescription: 'x'.repeat(5000) } })
    .jpeg({ progressive: true })
    .toBuffer();
  const { pages } = await printLayout(document => document.addPage().image(PHOTO, BOX), {
    [PHOTO.path]: gray,
  });
  expect((await pages[0].render()).at(250, 150)).toEqual([128, 128, 128]);
});

test('earlier pages take numbers and links once the later ones exist', async () => {
  const pdf = await printLayout(document => {
    const [cover, , last] = [1, 2, 3].map(() => document.addPage());
    cover.link(BOX, last);
    for (const page of document.pages) {
      page.text(`Page ${page.number} of ${document.pages.length}`, { x: 36, y: 750, size: 8 });
    }
  });
  expect(pdf.pages.map(page => page.text)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  expect(pdf.pages[0].links).toEqual([{ box: BOX, page: 3 }]);
  expect(pdf).toMatchObject({ title: PDF_INFO.title, author: PDF_INFO.author });
});

test('a position that is not a number is refused', async () => {
  await expect(render(page => page.rect({ ...BOX, y: NaN }, { fill: RED }))).rejects.toThrow('NaN');
});
