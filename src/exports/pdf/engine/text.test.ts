import { printLayout } from '../../../../test/support/pdf-engine';
import { isDark, isRed } from '../../../../test/support/pixels';

const AT = { x: 50, y: 100, size: 10 };

const print = async (text, style = {}) => {
  let size;
  const { pages } = await printLayout(document => {
    size = document.addPage().text(text, { ...AT, ...style });
    expect(document.measure(text, { ...AT, ...style })).toEqual(size);
  });
  const right = Math.max(...pages[0].items.map(item => item.x + item.width));
  return { ...pages[0], size, right };
};

test.each(['regular', 'semibold', 'bold'])(
  '%s text extracts as typed and measured',
  async weight => {
    const text = 'Nguyễn Erdős Ελένη Ґанна · ±13 ft 90° — −4 × ’“”… €5 ) Tj \\ <41>';
    const page = await print(text, { weight });
    expect(page).toMatchObject({ width: 612, height: 792, text });
    expect(page.right).toBeCloseTo(AT.x + page.size.width, 1);
  }
);

test('letters have their own shapes, and capitals sit in the middle of the line', async () => {
  const { render } = await print('T', { size: 100, lineHeight: 2 });
  const pixels = await render();
  const { middle, left, top, bottom } = pixels.find(isDark);
  expect(Math.abs(middle.y - 200)).toBeLessThanOrEqual(1);
  expect(isDark(pixels.at(left + 2, top + 2))).toBe(true);
  expect(isDark(pixels.at(left + 2, bottom - 2))).toBe(false);
  expect(isDark(pixels.at(middle.x, bottom - 2))).toBe(true);
});

test('wraps at spaces, keeps line breaks, and splits only a word that is too long', async () => {
  const { lines, right, size } = await print(
    `Sill is soft at the left end\r\n\r\n${'W'.repeat(20)}`,
    { width: 80 }
  );
  expect(lines).toEqual(['Sill is soft at the', 'left end', 'WWWWWWWW', 'WWWWWWWW', 'WWWW']);
  expect(size.height).toBeCloseTo(6 * 14);
  expect(right).toBeLessThanOrEqual(130);
});

test('joins separate accents, and drops characters that have no look', async () => {
  const { text } = await print(
    `${'José'.normalize('NFD')}\t\u0000so\u00adft\u200b\ufeff\u202e sill`
  );
  expect(text).toBe('José soft sill');
});

test('an ellipsis ends text that runs past maxLines, and only that', async () => {
  const cut = await print('Clearline Exterior Cleaning', { width: 70, maxLines: 1 });
  expect(cut.text).toBe('Clearline Ext…');
  expect(cut.right).toBeLessThanOrEqual(120);
  expect((await print('Clearline', { width: 70, maxLines: 1 })).text).toBe('Clearline');
});

test('aligns within a width or around a point, and spaces letters', async () => {
  expect((await print('Page', { width: 200, align: 'right' })).right).toBeCloseTo(250, 1);
  const centered = await print('PAGE', { align: 'center' });
  expect((centered.items[0].x + centered.right) / 2).toBeCloseTo(50, 1);
  const spaced = await print('PAGE', { letterSpacing: 0.8 });
  expect(spaced.size.width - centered.size.width).toBeCloseTo(3.2);
  expect(spaced.text).toBe('PAGE');
});

describe('letters that Inter lacks', () => {
  test('are measured in their line and extract in order', async () => {
    const [mixed, latin] = [await print('Nguyễn Erdős 李 Ltd'), await print('Nguyễn Erdős  Ltd')];
    expect(mixed.text).toBe('Nguyễn Erdős 李 Ltd');
    expect(mixed.right - latin.right).toBeCloseTo(10, 1);
  });

  test('show in the text’s color, with the page showing through around them', async () => {
    const { pages } = await printLayout(document => {
      const page = document.addPage();
      page.rect({ x: 0, y: 0, width: 300, height: 300 }, { fill: '#0000FF' });
      page.text('一', { x: 100, y: 100, size: 100, color: '#FF0000' });
    });
    const pixels = await pages[0].render();
    const stroke = pixels.find(isRed);
    expect(stroke.width).toBeGreaterThan(80);
    expect(stroke.height).toBeLessThan(15);
    expect(stroke.middle.x).toBeCloseTo(150, -1);
    expect(Math.abs(stroke.middle.y - 170)).toBeLessThan(10);
    expect(pixels.at(150, 135)).toEqual([0, 0, 255]);
  });

  test.each([
    ['Japanese', '窓のひび割れ、'.repeat(12)],
    ['Thai', 'รอยร้าวที่หน้าต่าง'.repeat(4)],
    ['emoji', '👍🏽🏠'.repeat(12)],
  ])('%s with no spaces wraps and loses nothing', async (_, text) => {
    const page = await print(text, { width: 100 });
    expect(page.text.replaceAll(' ', '')).toBe(text);
    expect(page.lines.length).toBeGreaterThan(1);
    expect(page.right).toBeLessThan(150.1);
  });

  test('a right-to-left phrase extracts in reading order', async () => {
    expect((await print('חלון סדוק')).text).toBe('חלון סדוק');
  });
});

describe('a line with right-to-left text', () => {
  // The test fonts lack Hebrew, and draw a tall box for each letter. Only "xx" is short.
  const STYLE = { x: 0, y: 0, size: 40, lineHeight: 1 };

  /** The position of "xx" in the last line of `text`, from 0 (left) to 1 (right). */
  const findLatinWord = async text => {
    let size;
    const { pages } = await printLayout(document => {
      const lastLine = document.wrap(text, { ...STYLE, width: 600 }).at(-1);
      size = document.addPage().text(lastLine, STYLE);
    });
    const pixels = await pages[0].render();
    const hasInk = (x, height) => pixels.find(isDark, { x, y: 0, width: 10, height }).count > 0;
    const columns = Array.from({ length: Math.floor(size.width) }, (_, x) => x);
    return columns.find(x => hasInk(x, STYLE.size) && !hasInk(x, STYLE.size / 4)) / size.width;
  };

  test('has its first phrase on the right of a Latin word', async () => {
    expect(await findLatinWord('א xx בצד שמאל')).toBeGreaterThan(0.6);
  });

  test('stays left-to-right when its paragraph starts with a Latin word', async () => {
    expect(await findLatinWord('xx בצד שמאל')).toBeLessThan(0.1);
  });

  test('keeps its paragraph’s direction when it wraps before a Latin word', async () => {
    expect(await findLatinWord(`א ${'W'.repeat(15)} xx בצד שמאל`)).toBeGreaterThan(0.6);
  });

  test('extracts in reading order', async () => {
    expect((await print('סדק ליד AC בצד שמאל')).text).toBe('סדק ליד AC בצד שמאל');
  });
});
