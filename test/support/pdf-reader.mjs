// pdf.js is an ES module that Jest cannot load, so pdf.ts runs it here, in a process of its own.
// `pdf-reader.mjs file` prints the content as JSON; `pdf-reader.mjs file page scale`, a PNG.
import { readFileSync } from 'node:fs';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// pdf.js mends a broken file with only a warning, and stricter readers would not.
console.warn = message => {
  console.error(message);
  process.exitCode = 1;
};

const [file, pageToRender, scale] = process.argv.slice(2);
const data = new Uint8Array(readFileSync(file));
const document = await getDocument({ data, stopAtErrors: true }).promise;

const render = async page => {
  const viewport = page.getViewport({ scale: Number(scale) });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas.toBuffer('image/png');
};

const describePage = async page => {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const links = (await page.getAnnotations()).map(async ({ rect: [x0, y0, x1, y1], dest }) => ({
    box: { x: x0, y: height - y1, width: x1 - x0, height: y1 - y0 },
    page: (await document.getPageIndex(dest[0])) + 1,
  }));
  return {
    width,
    height,
    lines: items
      .map(item => item.str + (item.hasEOL ? '\n' : ''))
      .join('')
      .split('\n'),
    items: items
      .filter(item => item.str.trim())
      .map(({ str, width, transform }) => ({
        text: str,
        fontSize: Math.hypot(transform[2], transform[3]),
        x: transform[4],
        baseline: height - transform[5],
        width,
      })),
    links: await Promise.all(links),
  };
};

const describe = async () => {
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    pages.push(await describePage(await document.getPage(number)));
  }
  const { info } = await document.getMetadata();
  return JSON.stringify({ title: info.Title, author: info.Author, pages });
};

process.stdout.write(
  pageToRender ? await render(await document.getPage(Number(pageToRender))) : await describe()
);
