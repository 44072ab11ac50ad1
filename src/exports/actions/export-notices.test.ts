// Notices that every output must carry: "Preview" without a plan, and "not signed" for an absence.
import {
  exportFile,
  exportJob,
  exportZip,
  parseCsv,
  setUpExportJob,
} from '../../../test/support/exports';
import { readPdf } from '../../../test/support/pdf';
import { addAfterPhoto } from '../../../test/support/photos';
import { isLight, readPixels } from '../../../test/support/pixels';
import { recordAbsent, signJob } from '../../../test/support/waivers';
import { buyPlan } from '@/billing/actions/plan.action';
import { OUTPUTS } from '../constants/outputs';

const PDF_OUTPUTS = ['report', 'waiver', 'pairsPdf'];

/** The fixture photos are uniform gray, so light pixels at mid-height belong to the watermark. */
const countWatermarkPixels = async jpeg => {
  const image = await readPixels(jpeg);
  return image.find(isLight, { x: 0, y: 500, width: image.width, height: 300 }).count;
};

const setUpUnpaidJob = async () => {
  const fixture = await setUpExportJob({ hasPlan: false });
  await signJob(fixture.app, fixture.job.id);
  await addAfterPhoto(fixture.app, fixture.job, fixture.front);
  return fixture;
};

describe('without a plan', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await setUpUnpaidJob();
  });

  test.each(PDF_OUTPUTS)('every page of %s has the watermark', async output => {
    const { pages } = await readPdf((await exportFile(fixture, output)).content);
    for (const page of pages) expect(page.text).toMatch(/Preview/);
  });

  test('a paired image has the watermark', async () => {
    const { content } = await exportFile(fixture, 'pairImages');
    expect(await countWatermarkPixels(content)).toBeGreaterThan(10_000);
  });

  test('pins.csv has "Preview" in the Export column', async () => {
    const rows = parseCsv((await exportFile(fixture, 'pins')).content);
    expect(rows).toMatchObject([{ Export: 'Preview' }]);
  });

  test('a run that includes the ZIP is rejected', async () => {
    await expect(exportJob(fixture, ['report', 'zip'])).rejects.toThrow(
      'Evidence ZIP: needs a plan.'
    );
  });
});

describe('after a purchase', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await setUpUnpaidJob();
    // Caches a watermarked paired image.
    await exportFile(fixture, 'pairImages');
    await buyPlan(fixture.app.workspace, 'lifetime');
  });

  test.each(PDF_OUTPUTS)('%s has no watermark', async output => {
    const { text } = await readPdf((await exportFile(fixture, output)).content);
    expect(text).not.toMatch(/Preview/i);
  });

  test('a paired image has no watermark', async () => {
    const { content } = await exportFile(fixture, 'pairImages');
    expect(await countWatermarkPixels(content)).toBe(0);
  });
});

describe('a job locked as absent', () => {
  const EXPECTED_STATUS = 'Not signed: the customer was absent';
  let fixture;
  beforeAll(async () => {
    fixture = await setUpExportJob();
    await recordAbsent(fixture.app, fixture.job.id);
    await addAfterPhoto(fixture.app, fixture.job, fixture.front);
  });

  test.each(PDF_OUTPUTS)('%s states that it was not signed', async output => {
    const { pages } = await readPdf((await exportFile(fixture, output)).content);
    expect(pages[0].text).toMatch(/not signed/i);
  });

  test('pins.csv states that it was not signed', async () => {
    const rows = parseCsv((await exportFile(fixture, 'pins')).content);
    expect(rows).toMatchObject([{ Waiver: EXPECTED_STATUS }]);
  });

  test('manifest.json and README.txt state that it was not signed', async () => {
    const zip = await exportZip(fixture);
    expect(zip.manifest.waiver).toBe(EXPECTED_STATUS);
    expect(zip.readText('README.txt')).toContain(EXPECTED_STATUS);
  });

  test('every file name states that it was not signed', async () => {
    const { files } = await exportJob(fixture, [...OUTPUTS]);
    expect(files.filter(({ name }) => /_not-signed\.\w+$/.test(name))).toHaveLength(OUTPUTS.length);
  });
});
