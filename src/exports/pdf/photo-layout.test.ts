import { markNoAccess } from '@/jobs';
import { addJob, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import { exportPdf } from '../../../test/support/pdf-export';
import { addPhoto } from '../../../test/support/photos';
import { isBlue } from '../../../test/support/pixels';
import { writeReportPdf } from '.';
import { GAP } from './layout/theme';
import { FOOTER_TOP } from './sections/page-frame';

let app, job;

beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
});

test('a photo that just misses fitting shrinks onto the page', async () => {
  await addPhoto(app, job);
  await markNoAccess(app.workspace, {
    jobId: job.id,
    stopId: job.stops[1].id,
    reason: 'Locked gate',
  });
  await addPhoto(app, job, { stop: 'back' });
  const { items } = (await exportPdf(app, job, writeReportPdf)).pages[1];
  const hashLines = items.filter(item => item.text.startsWith('Original SHA-256'));
  expect(hashLines).toHaveLength(2);
  expect(hashLines[1].baseline).toBeLessThan(FOOTER_TOP);
});

test('a portrait photo’s caption starts at its edge', async () => {
  const marks = [{ x: 0.5, y: 0.5, radius: 1, color: 'blue' }];
  await addPhoto(app, job, { jpeg: await makeJpeg({ width: 600, height: 800, marks }) });
  const page = (await exportPdf(app, job, writeReportPdf)).pages[1];
  const photo = (await page.render()).find(isBlue);
  const caption = page.items.find(item => item.text === 'Front overview');
  expect(Math.abs(caption.x - photo.left - photo.width - GAP)).toBeLessThan(2);
});
