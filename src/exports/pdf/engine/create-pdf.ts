import { codedError } from '@/helpers/errors.helper';
import type { Services } from '@/interfaces';
import { createDeviceText } from './device-text';
import { createDocument } from './document';
import { createDraft, type Draft } from './draft';
import type { PdfInfo, PdfLayout, SaveOptions } from './pdf.interface';
import { createTypesetter } from './typesetter';
import { writeDraft } from './write-draft';

/**
 * A US Letter PDF.
 *
 *     await createPdf(services, info, document => {
 *       const page = document.addPage();
 *       page.text('Front', { x: 36, y: 96, size: 15, weight: 'bold' });
 *       page.image(photo, { x: 36, y: 128, width: 330, height: 276 });
 *     }).save('cache/report.pdf', { signal, onProgress });
 */
export const createPdf = (
  { files, graphics }: Pick<Services, 'files' | 'graphics'>,
  info: PdfInfo,
  layout: PdfLayout
) => ({
  /** Makes the folder if need be. A file at `path` is replaced only once the new one is whole. */
  save: async (path: string, { signal, onProgress }: SaveOptions = {}) => {
    const checkpoint = () => {
      if (signal?.aborted) throw codedError('cancelled', 'The export was canceled.');
    };
    const workFolder = `${path}.parts`;
    const unfinished = `${workFolder}/document`;
    const deviceText = createDeviceText(graphics, workFolder);

    const layOut = async (): Promise<Draft> => {
      checkpoint();
      const draft = createDraft();
      await layout(createDocument(draft, createTypesetter(deviceText.maskOf)));
      if (!deviceText.hasGuessed()) return draft;
      await deviceText.drawNoted(checkpoint);
      return layOut();
    };

    try {
      await files.remove(workFolder);
      await files.makeFolder(workFolder);
      const draft = await layOut();
      if (!draft.pages.length) throw new Error('A PDF needs at least one page.');
      const bytes = await writeDraft(draft, {
        files,
        path: unfinished,
        info,
        checkpoint,
        onProgress,
      });
      checkpoint();
      await files.remove(path);
      await files.move(unfinished, path);
      return { pages: draft.pages.length, bytes };
    } finally {
      // A failure to tidy up must not hide the failure before it, or undo a finished PDF.
      await files.remove(workFolder).catch(() => undefined);
    }
  },
});
