import { readFileSync } from 'node:fs';
import { noticePhotoOf } from '@/jobs';
import { changeSettings, saveProfile } from '@/profile';
import { readTemplates, signWaiver } from '@/waivers';
import { saveClause } from '@/waivers/actions/edit-clauses.action';
import { addJob, PROFILE, setUpApp } from '../../../test/support/app';
import { addPin, createLogo, exportPdf } from '../../../test/support/pdf-export';
import {
  addNoticePhoto,
  addPhoto,
  giveFix,
  onDisk,
  shootMissingStops,
} from '../../../test/support/photos';
import { isDark } from '../../../test/support/pixels';
import {
  CONTRACTOR_SIGNATURE,
  fillWaiver,
  INITIALS,
  recordAbsent,
  signJob,
} from '../../../test/support/waivers';
import { writePairsPdf, writeReportPdf, writeWaiverPdf } from '.';

describe('a waiver signed in dark mode', () => {
  let app, job, pdf;

  beforeAll(async () => {
    app = await setUpApp();
    const logo = await createLogo(app, 'blue');
    await saveProfile(app.workspace, { ...PROFILE, logo, signature: CONTRACTOR_SIGNATURE });
    await changeSettings(app.workspace, { theme: 'dark' });
    app.services.clock.set('2027-04-14T09:00:00.000-04:00');
    job = await shootMissingStops(app, await addJob(app));
    await addPhoto(app, job);
    await addPin(app, job, await addPhoto(app, job, { stop: 'gutters' }), { note: 'Top pane' });
    await fillWaiver(app, job.id, { signerName: 'Nguyễn Erdős 李' });
    app.services.clock.set('2027-04-14T09:20:00.000-04:00');
    giveFix(app);
    job = await signWaiver(app.workspace, { jobId: job.id });
    pdf = await exportPdf(app, job, writeWaiverPdf);
  });

  test('has each clause with the method and time of its initials', () => {
    expect(job.waiver.clauses).toHaveLength(8);
    for (const [index, { title, body }] of job.waiver.clauses.entries()) {
      const method = index === 0 ? 'drawn' : 'applied';
      expect(pdf.text).toContain(
        `${index + 1}. ${title} ${body} Initials ${method} 04/14/2027 09:00:00 UTC−4`
      );
    }
  });

  test.each(['photosSeen', 'consent'])('has the %s statement', key => {
    expect(pdf.text).toContain(job.waiver.statements[key]);
  });

  test('has the signer’s whole name, role, time and coordinates', () => {
    expect(pdf.text).toContain(
      'Nguyễn Erdős 李 · Owner Signature drawn 04/14/2027 09:00:00 UTC−4 Signed 04/14/2027 09:20:00 UTC−4 35.22709, -80.84313 ±13 ft'
    );
  });

  test.each([
    { inkName: 'customer’s signature', label: 'CUSTOMER', offset: { x: 0, y: 8 } },
    { inkName: 'contractor’s signature', label: 'CONTRACTOR', offset: { x: 0, y: 8 } },
    { inkName: 'initials', label: '1. Aluminum oxidation', offset: { x: 480, y: -8 } },
  ])('draws the $inkName in dark ink', async ({ label, offset }) => {
    const scale = 2;
    const page = pdf.pages.find(({ text }) => text.includes(label));
    const { x, baseline } = page.items.find(item => item.text === label);
    const inkArea = {
      x: (x + offset.x) * scale,
      y: (baseline + offset.y) * scale,
      width: 60 * scale,
      height: 40 * scale,
    };
    const darkPixelCount = (await page.render(scale)).find(isDark, inkArea).count;
    expect(darkPixelCount).toBeGreaterThan(100);
    expect(darkPixelCount).toBeLessThan((inkArea.width * inkArea.height) / 4);
  });

  test('embeds every confirmed photo', () => {
    expect(job.photos).toHaveLength(8);
    for (const { stamp } of job.photos) {
      expect(pdf.bytes.includes(readFileSync(onDisk(app, job, stamp.path)))).toBe(true);
    }
  });

  test('lists the pins of the confirmed photos', () => {
    expect(pdf.text).toMatch(/Gutters close-up 1 .* 1 Cracked glass Top pane/);
  });

  test('exports the same bytes after the template, policy number, logo and signature change', async () => {
    const [template] = await readTemplates(app.workspace);
    const [clause] = template.clauses;
    await saveClause(app.workspace, {
      ...clause,
      templateId: template.id,
      clauseKey: clause.key,
      body: 'New wording.',
    });
    const logo = await createLogo(app, 'red');
    await saveProfile(app.workspace, { ...PROFILE, policyNo: 'GL-9', logo, signature: INITIALS });

    const { bytes } = await exportPdf(app, job, writeWaiverPdf);
    expect(bytes.equals(pdf.bytes)).toBe(true);
  });
});

describe('an absence recorded after the waiver was filled in', () => {
  let app, job, pdf;

  beforeAll(async () => {
    app = await setUpApp();
    job = await shootMissingStops(app, await addJob(app));
    await fillWaiver(app, job.id);
    job = await recordAbsent(app, job.id, 'No answer at the door');
    pdf = await exportPdf(app, job, writeWaiverPdf);
  });

  test.each([
    ['report', writeReportPdf],
    ['waiver', writeWaiverPdf],
    ['pairs', writePairsPdf],
  ])('is stated on the first page of the %s PDF', async (_, writePdf) => {
    const { pages } = await exportPdf(app, job, writePdf);
    expect(pages[0].text).toContain('Not signed: customer absent');
  });

  test('has its reason and time', () => {
    expect(pdf.text).toContain('Reason: No answer at the door Recorded 04/14/2027 09:12:44 UTC−4');
  });

  test('embeds the door notice', () => {
    const notice = readFileSync(onDisk(app, job, noticePhotoOf(job).stamp.path));
    expect(pdf.bytes.includes(notice)).toBe(true);
  });

  test('has no signer or initials', () => {
    expect(pdf.text).not.toMatch(/Sample Signer|Initials/);
  });
});

test('the customer’s copy shows a door notice photographed before the signing', async () => {
  const app = await setUpApp();
  const job = await shootMissingStops(app, await addJob(app));
  const notice = await addNoticePhoto(app, job);
  await signJob(app, job.id);
  const { bytes, text } = await exportPdf(app, job, writeWaiverPdf);
  expect(text).toContain('Door notices');
  expect(bytes.includes(readFileSync(onDisk(app, job, notice.stamp.path)))).toBe(true);
});
