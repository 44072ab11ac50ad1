import { readFileSync } from 'node:fs';
import { checkPlan } from '@/billing/actions/plan.action';
import { markNoAccess, numberedPins } from '@/jobs';
import { changeSettings, saveProfile } from '@/profile';
import { addJob, PROFILE, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { addPin, createLogo, exportPdf } from '../../../test/support/pdf-export';
import { addAfterPhoto, addPhoto, onDisk, shootMissingStops } from '../../../test/support/photos';
import { isBlue } from '../../../test/support/pixels';
import { signJob } from '../../../test/support/waivers';
import { writePairsPdf, writeReportPdf, writeWaiverPdf } from '.';

let app, job, frontPhoto, afterPhoto;
const pdfs = {};

beforeAll(async () => {
  app = await setUpApp();
  await saveProfile(app.workspace, { ...PROFILE, logo: await createLogo(app, 'blue') });
  app.services.clock.set('2027-07-14T14:00:00.000-04:00');
  job = await addJob(app);
  await addPin(app, job, await addPhoto(app, job, { stop: 'back' }), { label: 'Rotted wood' });
  frontPhoto = await addPhoto(app, job);
  await addPin(app, job, frontPhoto, { note: 'Top pane (6") \\ =1+1' });
  await markNoAccess(app.workspace, {
    jobId: job.id,
    stopId: job.stops[1].id,
    reason: 'Locked gate',
  });
  await shootMissingStops(app, job);
  job = await signJob(app, job.id);
  await addChemical(app, job.id, { airTemp: '68' });
  app.services.clock.set('2027-07-14T16:30:00.000-04:00');
  afterPhoto = await addAfterPhoto(app, job, frontPhoto);

  app.services.clock.set('2028-01-10T08:00:00.000-07:00');
  pdfs.report = await exportPdf(app, job, writeReportPdf);
  pdfs.waiver = await exportPdf(app, job, writeWaiverPdf);
  pdfs.pairs = await exportPdf(app, job, writePairsPdf);
});

describe.each(['report', 'waiver', 'pairs'])('every page of the %s PDF', name => {
  test('is US Letter', () => {
    for (const page of pdfs[name].pages) expect(page).toMatchObject({ width: 612, height: 792 });
  });

  test('starts with the business details', () => {
    const expected =
      'Clearline Exterior Cleaning (555) 010-0142 · hi@example.com Liability policy GL-0048213 Tax ID 00-0000000';
    for (const { text } of pdfs[name].pages) expect(text.slice(0, expected.length)).toBe(expected);
  });

  test('has the disclaimer, its page number and the whole seal in the footer', () => {
    const { pages } = pdfs[name];
    for (const [index, { text }] of pages.entries()) {
      expect(text).toContain(
        `Not legal advice Page ${index + 1} of ${pages.length} Seal ${job.seal.sha256}`
      );
    }
  });

  test('carries the watermark without a plan', () => {
    for (const { text } of pdfs[name].pages) expect(text).toContain('Preview');
  });
});

describe('the full report', () => {
  test('draws the logo on pages after the first', async () => {
    const pixels = await pdfs.report.pages.at(-1).render();
    expect(isBlue(pixels.at(54, 54))).toBe(true);
  });

  test('counts stops, before photos and pins on the cover', () => {
    expect(pdfs.report.pages[0].text).toContain(
      '5 of 6 stops photographed 5 photos 2 damage pins Signed 07/14/2027 14:00:00'
    );
  });

  test('links each cover row to the page of its stop', () => {
    const [cover, ...laterPages] = pdfs.report.pages;
    const expectedPages = ['Front', 'Right', 'Back', 'Left', 'House wash', 'Gutters'].map(
      stopName => laterPages.findIndex(page => page.items.some(item => item.text === stopName)) + 2
    );
    expect(cover.links.map(link => link.page)).toEqual(expectedPages);
    expect(cover.text.match(/(?<=page )\d+/g).map(Number)).toEqual(expectedPages);
  });

  test('prints a pin’s note verbatim', () => {
    expect(pdfs.report.text).toContain('Cracked glass Top pane (6") \\ =1+1');
  });

  test('numbers pins as the screens do', () => {
    const pins = numberedPins(job);
    expect(pins).toHaveLength(2);
    for (const { number, label } of pins) expect(pdfs.report.text).toContain(` ${number} ${label}`);
  });

  test('keeps 14:00 at UTC−4 when exported in January at UTC−7', () => {
    expect(pdfs.report.text).toContain('Front overview 07/14/2027 14:00:00 UTC−4');
  });

  test('gives a no-access stop’s reason and time', () => {
    expect(pdfs.report.text).toContain(
      'Right No access Locked gate Recorded 07/14/2027 14:00:00 UTC−4'
    );
  });

  test('lists every field of a chemical entry', () => {
    expect(pdfs.report.text).toContain(
      '07/14/2027 Air 68°F Sodium hypochlorite 12.5% · 1 part product to 4 water 2.5% 10 L Vinyl Downstream 10 min Rinsed'
    );
  });

  test('lists both hashes of every photo', () => {
    for (const photo of [...job.photos, afterPhoto]) {
      expect(pdfs.report.text).toContain(`${photo.sha256} ${photo.stamp.sha256} Matches Matches`);
    }
  });

  test('says on the cover and in the hash table that stamped copies are outside the seal', () => {
    expect(pdfs.report.pages[0].text).toMatch(
      /original photos.* stamped copies shown here are outside the seal/
    );
    expect(pdfs.report.text).toContain('Stamped copies and after shots are outside it.');
  });

  test('embeds the logo and each of the five photos once', () => {
    expect(pdfs.report.bytes.toString('latin1').match(/DCTDecode/g)).toHaveLength(6);
  });

  test('uses the user’s units and date order', async () => {
    await changeSettings(app.workspace, {
      dateOrder: 'DMY',
      lengthUnit: 'm',
      tempUnit: 'C',
      volumeUnit: 'gal',
    });
    const { text } = await exportPdf(app, job, writeReportPdf);
    for (const expected of ['14/07/2027 Air 20°C', '2.64 gal', '±4 m'])
      expect(text).toContain(expected);
  });
});

describe('the before/after PDF', () => {
  test('gives each photo of a pair its own time', () => {
    expect(pdfs.pairs.text).toMatch(
      /Front overview BEFORE 07\/14\/2027 14:00:00 .* AFTER 07\/14\/2027 16:30:00/
    );
  });

  test('embeds the paired photos and no others', () => {
    const embeddedIds = [...job.photos, afterPhoto]
      .filter(photo => pdfs.pairs.bytes.includes(readFileSync(onDisk(app, job, photo.stamp.path))))
      .map(photo => photo.id);
    expect(embeddedIds).toEqual([frontPhoto.id, afterPhoto.id]);
  });
});

describe('an unsigned job without photos, exported with a plan', () => {
  let pdf;

  beforeAll(async () => {
    const paidApp = await setUpApp();
    paidApp.services.billing.set({ plan: 'lifetime' });
    await checkPlan(paidApp.workspace);
    pdf = await exportPdf(paidApp, await addJob(paidApp), writeReportPdf);
  });

  test('has no watermark', () => {
    expect(pdf.text).not.toContain('Preview');
  });

  test('says on its cover that it is not signed', () => {
    expect(pdf.pages[0].text).toContain('Not signed The customer has not signed a waiver');
  });

  test('does not report an unphotographed stop as free of damage', () => {
    expect(pdf.pages[0].text).toContain('Front Not photographed');
    expect(pdf.text).not.toContain('No damage pinned');
  });
});
