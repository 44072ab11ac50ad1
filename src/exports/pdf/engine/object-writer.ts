import {
  PDFContext,
  PDFCrossRefSection,
  PDFTrailer,
  PDFTrailerDict,
  copyStringIntoBuffer,
  type PDFDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { Refusal } from '@/helpers/errors.helper';
import type { FileService } from '@/interfaces';

type Piece = string | Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

/**
 * Writes a PDF's objects to a new file as they come. pdf-lib's own writer needs the whole document
 * in memory, photos included; here it serializes each object, and photos go from file to file.
 */
export const createObjectWriter = (files: FileService, path: string) => {
  const context = PDFContext.create();
  const offsets: { ref: PDFRef; offset: number }[] = [];
  let waiting: Piece[] = [];
  let written = 0;
  let length = 0;

  const put = (...pieces: Piece[]) => {
    for (const piece of pieces) {
      waiting.push(piece);
      length += typeof piece === 'string' ? piece.length : piece.sizeInBytes();
    }
  };

  const begin = (ref: PDFRef) => {
    offsets.push({ ref, offset: length });
    put(`${ref.objectNumber} 0 obj\n`);
  };

  const flush = async () => {
    const bytes = new Uint8Array(length - written);
    let at = 0;
    for (const piece of waiting) {
      at +=
        typeof piece === 'string'
          ? copyStringIntoBuffer(piece, bytes, at)
          : piece.copyBytesInto(bytes, at);
    }
    waiting = [];
    written = length;
    await files.appendBytes(path, bytes);
  };

  const add = (object: PDFObject, ref = context.nextRef()): PDFRef => {
    begin(ref);
    put(object, '\nendobj\n');
    return ref;
  };

  /** A stream that holds the file as it is. `dict` must state its length. */
  const addFile = async (ref: PDFRef, dict: PDFDict, file: { path: string; bytes: number }) => {
    begin(ref);
    put(dict, '\nstream\n');
    await flush();
    await files.appendFile(path, file.path);
    written = length += file.bytes;
    put('\nendstream\nendobj\n');
  };

  /** Ends the file, and gives its length. */
  const finish = async (roots: { Root: PDFRef; Info: PDFRef }) => {
    const table = PDFCrossRefSection.create();
    offsets.sort((a, b) => a.ref.objectNumber - b.ref.objectNumber);
    for (const { ref, offset } of offsets) table.addEntry(ref, offset);
    const trailer = PDFTrailerDict.of(context.obj({ Size: offsets.length + 1, ...roots }));
    put(table, trailer, '\n', PDFTrailer.forLastCrossRefSectionOffset(length), '\n');
    await flush();
    // iOS says nothing when an append runs out of room.
    if ((await files.size(path)) !== length) {
      throw new Refusal('The PDF could not be written in full. Free some storage and try again.');
    }
    return length;
  };

  put(context.header, '\n');
  return { context, add, addFile, flush, finish };
};

export type ObjectWriter = ReturnType<typeof createObjectWriter>;
