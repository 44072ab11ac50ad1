import type { DrawingName, DrawingRequest, Drawings } from '@/interfaces';
import { createFiles } from '../stand-ins/files';
import { createGraphics } from '../stand-ins/graphics';
import { tempFolder } from './temp-folder';

/** Runs one drawing through real files, and gives its result with the bytes that it wrote. */
export const drawFiles = async <Name extends DrawingName>(
  name: Name,
  input: Drawings[Name]['input'],
  ...sources: Uint8Array[]
) => {
  const files = createFiles(tempFolder());
  const from = await Promise.all(
    sources.map(async (bytes, index) => {
      await files.appendBytes(`source-${index}`, bytes);
      return `source-${index}`;
    })
  );
  const to = name === 'stamp' ? ['handover', 'thumbnail'] : ['drawing'];
  const request = { from, to, input } as unknown as DrawingRequest<Name>;
  const result = await createGraphics(files).draw(name, request);
  const written = await Promise.all(
    to.map(async path => files.readBytes(path, 0, await files.size(path)))
  );
  return { result, written };
};
