import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Box } from '@/helpers/box.helper';
import { readPixels } from './pixels';
import { tempFolder } from './temp-folder';

/** Positions are points from the top left corner. */
interface PageContent {
  width: number;
  height: number;
  lines: string[];
  items: { text: string; fontSize: number; x: number; baseline: number; width: number }[];
  links: { box: Box; page: number }[];
}

const runReader = async (...args: string[]) => {
  const script = join(__dirname, 'pdf-reader.mjs');
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await promisify(execFile)(process.execPath, [script, ...args], options)).stdout;
};

/** Opens a PDF with pdf.js, and rejects if it finds anything wrong with the file. */
export const readPdf = async (bytes: Uint8Array) => {
  const file = join(tempFolder(), 'read.pdf');
  await writeFile(file, bytes);
  const content: { title: string; author: string; pages: PageContent[] } = JSON.parse(
    (await runReader(file)).toString()
  );
  const pages = content.pages.map((page, index) => {
    /** At scale 1, a pixel is a point. */
    const renderPng = (scale = 1) => runReader(file, `${index + 1}`, `${scale}`);
    return {
      ...page,
      /** With single spaces, so that a sentence matches wherever it wrapped. */
      text: page.lines.join(' ').replace(/\s+/g, ' ').trim(),
      renderPng,
      render: async (scale = 1) => readPixels(await renderPng(scale)),
    };
  });
  return { ...content, pages, text: pages.map(page => page.text).join(' ') };
};
