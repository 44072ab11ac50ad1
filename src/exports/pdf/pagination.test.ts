import { LIMITS } from '@/constants/limits';
import { SERVICES, SURFACES } from '@/constants/trade';
import { markNoAccess } from '@/jobs';
import { saveProfile } from '@/profile';
import { readTemplates } from '@/waivers';
import { saveClause } from '@/waivers/actions/edit-clauses.action';
import { addJob, PROFILE, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { addPin, createLogo, exportPdf } from '../../../test/support/pdf-export';
import { addAfterPhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { signJob } from '../../../test/support/waivers';
import { writePairsPdf, writeReportPdf, writeWaiverPdf } from '.';
import { CONTENT_WIDTH, MARGIN, TEXT } from './layout/theme';
import { FOOTER_TOP } from './sections/page-frame';

/** Numbered words ("note0 note1 …") of at most `maxLength` characters in total. */
const generateWords = (prefix, maxLength, separator = ' ') => {
  const text = Array.from({ length: maxLength }, (_, index) => prefix + index).join(separator);
  return text.slice(0, text.lastIndexOf(separator, maxLength));
};

const BUSINESS_NAME = 'Nguyễn Erdős 李 Façade Cleaning '.repeat(4).slice(0, 120);
const PIN_COUNT = 40;
const CHEMICAL_COUNT = 14;
const LONG_TEXTS = {
  note: generateWords('note', LIMITS.note),
  row: generateWords('row', 600, '\n'),
  clause: generateWords('clause', LIMITS.clauseBody),
};
const REASON = generateWords('reason', LIMITS.reason);

const pdfs = {};

/** The page's text items without the watermark, which overlaps the content by design. */
const listItems = page => page.items.filter(item => item.text !== 'Preview');

const isOverlapping = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  a.baseline > b.baseline - b.fontSize &&
  b.baseline > a.baseline - a.fontSize;

beforeAll(async () => {
  const app = await setUpApp();
  const { workspace } = app;
  await saveProfile(workspace, {
    ...PROFILE,
    name: BUSINESS_NAME,
    policyNo: 'W'.repeat(LIMITS.label),
    logo: await createLogo(app, 'blue'),
  });
  const [template] = await readTemplates(workspace);
  await saveClause(workspace, {
    templateId: template.id,
    title: generateWords('title', LIMITS.label),
    body: LONG_TEXTS.clause,
    enabled: true,
    services: ['house'],
  });
  const job = await addJob(app, {
    site: generateWords('site', LIMITS.site),
    customerName: generateWords('customer', LIMITS.name),
    services: SERVICES,
    surfaces: SURFACES,
  });

  const photo = await addPhoto(app, job);
  const notes = ['Short note', LONG_TEXTS.note, LONG_TEXTS.row];
  for (let index = 0; index < PIN_COUNT; index++) {
    const position = { x: (index % 8) / 7, y: Math.floor(index / 8) / 4 };
    await addPin(app, job, photo, { ...position, note: notes[index] });
  }
  await markNoAccess(workspace, { jobId: job.id, stopId: job.stops[1].id, reason: REASON });
  await shootMissingStops(app, job);
  await signJob(app, job.id, { signerName: generateWords('signer', LIMITS.name) });
  await addAfterPhoto(app, job, photo);
  for (let index = 0; index < CHEMICAL_COUNT; index++) {
    await addChemical(app, job.id, { product: generateWords('product', LIMITS.label) });
  }

  pdfs.report = await exportPdf(app, job, writeReportPdf);
  pdfs.waiver = await exportPdf(app, job, writeWaiverPdf);
  pdfs.pairs = await exportPdf(app, job, writePairsPdf);
});

describe.each(['report', 'waiver', 'pairs'])('the %s PDF with maximum-length text', name => {
  test('has the whole 120-character business name on every page', () => {
    for (const { text } of pdfs[name].pages) expect(text).toContain(BUSINESS_NAME);
  });

  test('keeps text inside the margins', () => {
    const outsideItems = pdfs[name].pages
      .flatMap(listItems)
      .filter(
        ({ x, width, baseline }) =>
          x < MARGIN - 1 || x + width > MARGIN + CONTENT_WIDTH + 1 || baseline > FOOTER_TOP + 30
      );
    expect(outsideItems).toEqual([]);
  });

  test('has no overlapping text', () => {
    for (const items of pdfs[name].pages.map(listItems)) {
      expect(items.filter(a => items.some(b => a !== b && isOverlapping(a, b)))).toEqual([]);
    }
  });

  test('ends no page with a heading', () => {
    for (const items of pdfs[name].pages.map(listItems)) {
      const lastItem = items.findLast(item => item.baseline < FOOTER_TOP);
      expect(lastItem.fontSize).toBeLessThan(TEXT.heading.size);
    }
  });
});

test.each(Object.keys(LONG_TEXTS))('the long "%s" text keeps every word in order', prefix => {
  const words = pdfs.report.text.match(new RegExp(`\\b${prefix}\\d+`, 'g'));
  expect(words).toEqual(LONG_TEXTS[prefix].split(/\s/));
});

test('a long no-access reason is printed in full', () => {
  expect(pdfs.report.text).toContain(REASON);
});

test('every pin is listed once, in order', () => {
  const numbers = pdfs.report.text.match(/(?<= )\d+(?= Cracked glass)/g).map(Number);
  expect(numbers).toEqual(Array.from({ length: PIN_COUNT }, (_, index) => index + 1));
});

test('a page of overflowing pins repeats the stop’s name', () => {
  const page = pdfs.report.pages.find(({ text }) => text.includes(`${PIN_COUNT} Cracked glass`));
  expect(page.text).toContain('Front (continued)');
});

test('the chemical log repeats its header row on each page', () => {
  const pages = pdfs.report.pages.filter(({ text }) => text.includes('Downstream'));
  expect(pages.length).toBeGreaterThan(1);
  for (const { text } of pages) expect(text).toContain('Date Product and mix Strength');
});
