import type { PDFRef } from '@cantoo/pdf-lib';
import { parseHexColor } from '@/helpers/color.helper';
import type { Mask } from './device-text';
import type { Draft, DraftPage, Resource } from './draft';
import { embedFont } from './embed-font';
import { createImageEntries } from './embed-images';
import type { ObjectWriter } from './object-writer';

const SECTIONS = { font: 'Font', image: 'XObject', run: 'XObject', opacity: 'ExtGState' };

/** Writes each font, run and opacity once, when a page first needs it. */
export const createResources = (writer: ObjectWriter, draft: Draft) => {
  const { context, add } = writer;
  const refs = new Map<string, PDFRef>();
  // Files only get their numbers here, and are copied in after the pages.
  const jpegs = new Map<string, PDFRef>();
  const masks = new Map<Mask, PDFRef>();

  const reserveRef = <File>(pendingFiles: Map<File, PDFRef>, file: File) => {
    const ref = context.nextRef();
    pendingFiles.set(file, ref);
    return ref;
  };

  // A 2×2 image of `color` with the run as its soft mask. A luminosity mask in the graphics state
  // is not portable: pdf.js renders it as a solid bar where canvas filters are unavailable.
  const addTextRun = (mask: Mask, color: string) => {
    const pixels = Uint8Array.from([color, color, color, color].flatMap(parseHexColor));
    const entries = createImageEntries({ width: 2, height: 2 }, 'DeviceRGB');
    return add(context.stream(pixels, { ...entries, SMask: reserveRef(masks, mask) }));
  };

  const write = (resource: Resource): PDFRef => {
    switch (resource.kind) {
      case 'font':
        return embedFont(writer, resource.key, draft.codes);
      case 'image':
        return reserveRef(jpegs, resource.key);
      case 'run':
        return addTextRun(resource.mask, resource.color);
      case 'opacity':
        return add(context.obj({ ca: resource.key, CA: resource.key }));
    }
  };

  const of = (page: DraftPage) => {
    const sections: Record<string, Record<string, PDFRef>> = {};
    for (const [name, resource] of page.resources) {
      const ref = refs.get(name) ?? write(resource);
      refs.set(name, ref);
      (sections[SECTIONS[resource.kind]] ??= {})[name] = ref;
    }
    return sections;
  };

  return { of, jpegs, masks };
};
