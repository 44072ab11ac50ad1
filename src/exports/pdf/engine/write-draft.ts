import { PDFHexString, PDFString } from '@cantoo/pdf-lib';
import type { FileService } from '@/interfaces';
import { PAGE, type Draft, type DraftPage } from './draft';
import { embedJpegs, embedMask } from './embed-images';
import { createObjectWriter } from './object-writer';
import type { PdfInfo } from './pdf.interface';
import { createResources } from './resources';

/** Each write lets the screen draw, and a tap on Cancel through. */
const PAGES_PER_WRITE = 16;
/**
 * Page content is deflated only in documents small enough to email. In a 300-photo report it saves
 * 1% of the file and costs about 15 MiB of peak memory.
 */
const MAX_COMPRESSED_PAGE_COUNT = 48;

interface Writing {
  files: FileService;
  path: string;
  info: PdfInfo;
  /** Called between steps; it throws to stop the work. */
  checkpoint(): void;
  onProgress?(done: number, total: number): void;
}

/** Gives the length of the file. */
export const writeDraft = async (draft: Draft, writing: Writing): Promise<number> => {
  const { files, path, info, checkpoint, onProgress } = writing;
  const writer = createObjectWriter(files, path);
  const { context, add } = writer;
  const resources = createResources(writer, draft);
  const tree = context.nextRef();
  const pageRefs = draft.pages.map(() => context.nextRef());

  const linkOf = ({ box, pageNumber, y }: DraftPage['links'][number]) =>
    context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [box.x, PAGE.height - box.y - box.height, box.x + box.width, PAGE.height - box.y],
      Border: [0, 0, 0],
      Dest: [pageRefs[pageNumber - 1], 'XYZ', null, PAGE.height - y, null],
    });

  const shouldCompress = draft.pages.length <= MAX_COMPRESSED_PAGE_COUNT;
  for (const [index, page] of draft.pages.entries()) {
    checkpoint();
    const content = page.content.join('');
    const dict = context.obj({
      Type: 'Page',
      Parent: tree,
      MediaBox: [0, 0, PAGE.width, PAGE.height],
      Resources: resources.of(page),
      Contents: add(shouldCompress ? context.flateStream(content) : context.stream(content)),
      Annots: page.links.map(link => add(linkOf(link))),
    });
    add(dict, pageRefs[index]);
    if (index % PAGES_PER_WRITE === 0) await writer.flush();
  }

  for (const [mask, ref] of resources.masks) await embedMask(writer, files, mask, ref);
  await embedJpegs(writer, files, resources.jpegs, done => {
    onProgress?.(done, resources.jpegs.size);
    checkpoint();
  });

  add(context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }), tree);
  const catalog = context.obj({ Type: 'Catalog', Pages: tree, Lang: PDFString.of('en-US') });
  const about = context.obj({
    Title: PDFHexString.fromText(info.title),
    Author: PDFHexString.fromText(info.author),
    Producer: PDFString.of('Asfound'),
    CreationDate: PDFString.fromDate(info.createdAt),
  });
  return writer.finish({ Root: add(catalog), Info: add(about) });
};
