import { gatherExport } from '@/exports/actions/gather-export.action';
import type { writeReportPdf } from '@/exports/pdf';
import { newId } from '@/helpers/id.helper';
import { editPin, placePin, readDamageTypes } from '@/jobs';
import { pickLogo } from '@/profile/actions/pick-logo.action';
import type { TestApp } from './app';
import { makeJpeg } from './jpeg';
import { readPdf } from './pdf';

const OUTPUT_PATH = 'cache/output.pdf';

/** Exports `job` with `writePdf`, and opens the file with pdf.js. */
export const exportPdf = async (
  { workspace, services: { files } }: TestApp,
  job: { id: string },
  writePdf: typeof writeReportPdf
) => {
  const source = await gatherExport(workspace, job.id, { workDirectory: `cache/${newId()}` });
  await writePdf(source, OUTPUT_PATH, {});
  const bytes = Buffer.from(await files.readBytes(OUTPUT_PATH, 0, await files.size(OUTPUT_PATH)));
  return { ...(await readPdf(bytes)), bytes };
};

export const addPin = async (
  { workspace }: TestApp,
  job: { id: string },
  photo: { id: string },
  { label = 'Cracked glass', x = 0.5, y = 0.5, note = '' } = {}
) => {
  const typeId = (await readDamageTypes(workspace)).find(type => type.label === label).id;
  const pin = await placePin(workspace, { jobId: job.id, photoId: photo.id, typeId, x, y });
  return editPin(workspace, { jobId: job.id, pinId: pin.id, note });
};

/** Stores a square logo of a solid `color`, and returns its profile entry. */
export const createLogo = async ({ workspace, services }: TestApp, color: string) => {
  const marks = [{ x: 0.5, y: 0.5, radius: 1, color }];
  services.imagePicker.setNextImage(await makeJpeg({ width: 200, height: 200, marks }));
  return pickLogo(workspace);
};
