import { markNoAccess } from '@/jobs';
import { changeSettings } from '@/profile';
import { signWaiver } from '@/waivers';
import { addJob, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { exportPdf } from '../../../test/support/pdf-export';
import {
  addAfterPhoto,
  addNoticePhoto,
  addPhoto,
  giveFix,
  shootMissingStops,
} from '../../../test/support/photos';
import { fillWaiver, recordAbsent, signJob } from '../../../test/support/waivers';
import { writePairsPdf, writeReportPdf, writeWaiverPdf } from '.';

const HOUR_MS = 3600e3;

let app, job;

beforeEach(async () => {
  app = await setUpApp();
  app.services.clock.set('2027-03-22T18:00:00.000-04:00');
  job = await addJob(app);
  app.services.clock.set('2027-04-05T09:00:00.000-04:00');
});

const readFirstPage = async writePdf => (await exportPdf(app, job, writePdf)).pages[0].text;

const signFilledWaiver = () => {
  giveFix(app);
  return signWaiver(app.workspace, { jobId: job.id });
};

describe('the title', () => {
  test('gives the day of the photos, not of the job’s creation', async () => {
    await addPhoto(app, job);
    expect(await readFirstPage(writeReportPdf)).toContain('· Photographed 04/05/2027 ·');
  });

  test('gives a range for photos of several days', async () => {
    await addPhoto(app, job);
    app.services.clock.advance(48 * HOUR_MS);
    await addPhoto(app, job);
    expect(await readFirstPage(writeReportPdf)).toContain('Photographed 04/05/2027 to 04/07/2027');
  });

  test('counts after shots only in the before/after PDF', async () => {
    const { photos } = await shootMissingStops(app, job);
    await signJob(app, job.id);
    app.services.clock.advance(24 * HOUR_MS);
    await addAfterPhoto(app, job, photos[0]);
    expect(await readFirstPage(writeReportPdf)).toContain('· Photographed 04/05/2027 ·');
    expect(await readFirstPage(writePairsPdf)).toContain('Photographed 04/05/2027 to 04/06/2027');
  });

  test('gives the day of the lock when there are no photos', async () => {
    for (const { id } of job.stops) {
      await markNoAccess(app.workspace, { jobId: job.id, stopId: id, reason: 'Locked gate' });
    }
    await signJob(app, job.id);
    expect(await readFirstPage(writeWaiverPdf)).toContain('· Locked 04/05/2027 ·');
  });
});

test('chemical entries from two time zones are in the order of their printed dates', async () => {
  await addPhoto(app, job);
  app.services.clock.set('2027-04-06T00:10:00.000-04:00');
  await addChemical(app, job.id, { product: 'Oxalic acid' });
  app.services.clock.set('2027-04-05T23:30:00.000-05:00');
  await addChemical(app, job.id, { product: 'Degreaser' });
  const { text } = await exportPdf(app, job, writeReportPdf);
  expect(text).toMatch(/Degreaser.*Oxalic acid/s);
});

describe('after the date order changes', () => {
  let pdf;
  beforeEach(async () => {
    await addPhoto(app, job);
    await changeSettings(app.workspace, { dateOrder: 'DMY' });
    await addPhoto(app, job, { stop: 'back' });
    pdf = await exportPdf(app, job, writeReportPdf);
  });

  test('every footer names the new order', () => {
    for (const { text } of pdf.pages) expect(text).toContain('Dates are day/month/year');
  });

  test('only the earlier photo’s caption names its band’s order', () => {
    expect(pdf.text.match(/The date on the photo is \S+/g)).toEqual([
      'The date on the photo is month/day/year.',
    ]);
  });
});

describe('a clock that was set back', () => {
  beforeEach(() => shootMissingStops(app, job));

  test('is reported when the signing precedes a photo', async () => {
    app.services.clock.advance(-HOUR_MS);
    await signJob(app, job.id);
    expect(await readFirstPage(writeWaiverPdf)).toContain(
      'The signing time is earlier than that of a photo'
    );
  });

  test('is reported when the signing precedes the initials', async () => {
    app.services.clock.advance(2 * HOUR_MS);
    await fillWaiver(app, job.id);
    app.services.clock.advance(-HOUR_MS);
    await signFilledWaiver();
    expect(await readFirstPage(writeWaiverPdf)).toContain(
      'The signing time is earlier than that of the initials'
    );
  });

  test('is reported when an absence precedes its door notice', async () => {
    app.services.clock.advance(2 * HOUR_MS);
    await addNoticePhoto(app, job);
    app.services.clock.advance(-HOUR_MS);
    await recordAbsent(app, job.id);
    expect(await readFirstPage(writeWaiverPdf)).toContain(
      'The time of the absence is earlier than that of a photo'
    );
  });
});
