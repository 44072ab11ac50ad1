import { decodePDFRawStream, PDFContext } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { packBits } from './pack-bits';

const repeatRun = fc
  .tuple(fc.nat(300), fc.nat(255))
  .map(([count, byte]) => Array(count).fill(byte));
const literalRun = fc.array(fc.nat(255), { maxLength: 300, size: 'max' });

test('RunLengthDecode restores the input bytes', () => {
  const roundTrip = fc.property(fc.array(fc.oneof(repeatRun, literalRun)), runs => {
    const bytes = runs.flat();
    const packed = packBits(Uint8Array.from(bytes));
    const stream = PDFContext.create().stream(packed, { Filter: 'RunLengthDecode' });
    expect([...decodePDFRawStream(stream).decode()]).toEqual(bytes);
  });
  fc.assert(roundTrip, { seed: 1 });
});
