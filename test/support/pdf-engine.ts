import { createPdf, type PdfLayout } from '@/exports/pdf/engine';
import { createTestServices } from '../stand-ins';
import { readPdf } from './pdf';

export const PDF_INFO = { title: 'Alder (east) 李', author: 'Clearline', createdAt: new Date(0) };

/** Saves a layout as a real file, beside the given pictures, and opens it again. */
export const printLayout = async (layout: PdfLayout, pictures: Record<string, Uint8Array> = {}) => {
  const services = createTestServices();
  const { files } = services;
  for (const [path, picture] of Object.entries(pictures)) await files.appendBytes(path, picture);
  const saved = await createPdf(services, PDF_INFO, layout).save('cache/out.pdf');
  const bytes = Buffer.from(await files.readBytes('cache/out.pdf', 0, saved.bytes));
  return { ...(await readPdf(bytes)), bytes };
};
