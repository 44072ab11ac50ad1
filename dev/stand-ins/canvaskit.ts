import { createStudio, runDrawing, type Order, type Studio } from '@/graphics';
import type { DrawingName } from '@/interfaces';

/**
 * Runs the drawings on CanvasKit, in a Worker or in Node. CanvasKit sees no system fonts, so
 * `deviceFont` stands in for a phone's.
 */
export const drawWithCanvasKit = (webSkia: object, deviceFont: Uint8Array) => {
  // Each of the package's builds declares its own copy of this type.
  const skia = webSkia as Studio['skia'];
  const studio = createStudio(skia, { device: skia.Data.fromBytes(deviceFont) });
  return <Name extends DrawingName>(order: Order<Name, Uint8Array>) =>
    runDrawing(
      studio,
      { ...order, sources: order.sources.map(bytes => skia.Data.fromBytes(bytes)) },
      ({ image, format, quality }) => image.encodeToBytes(format, quality)
    );
};
