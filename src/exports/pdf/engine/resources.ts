import type { PDFRef } from '@cantoo/pdf-lib';
import type { Draft, DraftPage, Resource } from './draft';
import { embedFont } from './embed-font';
import type { ObjectWriter } from './object-writer';

const SECTIONS = { font: 'Font', image: 'XObject', mask: 'ExtGState', opacity: 'ExtGState' };

/** Writes each font, mask and opacity once, when a page first needs it. */
export const createResources = (writer: ObjectWriter, draft: Draft) => {
  const { context, add } = writer;
  const refs = new Map<string, PDFRef>();
  /** By path. These only get their numbers here; the files are copied in after the pages. */
  const jpegs = { mask: new Map<string, PDFRef>(), image: new Map<string, PDFRef>() };

  const reserveJpeg = (kind: keyof typeof jpegs, path: string) => {
    const ref = context.nextRef();
    jpegs[kind].set(path, ref);
    return ref;
  };

  // An image's own mask must be gray, and Skia writes color JPEGs: a luminosity mask takes either.
  const addMask = (path: string) => {
    // The black around the picture keeps pdf.js from drawing a hairline along its edge.
    const picture = context.stream('0 0 0 rg -1 -1 3 3 re f /Run Do', {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [-1, -1, 2, 2],
      Group: { S: 'Transparency', CS: 'DeviceRGB' },
      Resources: { XObject: { Run: reserveJpeg('mask', path) } },
    });
    return add(context.obj({ SMask: { Type: 'Mask', S: 'Luminosity', G: add(picture) } }));
  };

  const write = ({ kind, key }: Resource): PDFRef => {
    switch (kind) {
      case 'font':
        return embedFont(writer, key, draft.codes);
      case 'image':
        return reserveJpeg(kind, key);
      case 'mask':
        return addMask(key);
      case 'opacity':
        return add(context.obj({ ca: key, CA: key }));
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

  return { of, jpegs };
};
