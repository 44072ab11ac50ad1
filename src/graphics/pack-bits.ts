const MAX_RUN_LENGTH = 128;
const END_OF_DATA = 128;

/** Encodes `bytes` as PackBits, the format of the PDF filter RunLengthDecode. */
export const packBits = (bytes: Uint8Array): Uint8Array => {
  'worklet';
  const packed = new Uint8Array(bytes.length * 2 + 1);
  let packedLength = 0;
  let start = 0;
  while (start < bytes.length) {
    const limit = Math.min(bytes.length, start + MAX_RUN_LENGTH);
    let end = start + 1;
    while (end < limit && bytes[end] === bytes[start]) end++;
    const isRepeatRun = end - start > 1;
    if (isRepeatRun) {
      packed[packedLength++] = 257 - (end - start);
      packed[packedLength++] = bytes[start] ?? 0;
    } else {
      while (end < limit && bytes[end] !== bytes[end + 1]) end++;
      packed[packedLength++] = end - start - 1;
      for (let index = start; index < end; index++) packed[packedLength++] = bytes[index] ?? 0;
    }
    start = end;
  }
  packed[packedLength++] = END_OF_DATA;
  return packed.slice(0, packedLength);
};
