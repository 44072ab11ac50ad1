import deviceFontUrl from '@fontsource/kosugi/files/kosugi-japanese-400-normal.woff?url';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/full';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { Order } from '@/graphics';
import { messageOf } from '@/helpers/errors.helper';
import type { DrawingName } from '@/interfaces';
import { drawWithCanvasKit } from './canvaskit';

const loading = Promise.all([
  CanvasKitInit({ locateFile: () => wasmUrl }),
  fetch(deviceFontUrl).then(response => response.arrayBuffer()),
]).then(([canvasKit, font]) => drawWithCanvasKit(JsiSkApi(canvasKit), new Uint8Array(font)));

/** A message with no order is answered as soon as everything has loaded. */
onmessage = async ({ data: order, ports }: MessageEvent<Order<DrawingName, Uint8Array> | null>) => {
  try {
    const draw = await loading;
    ports[0]?.postMessage({ answer: order && draw(order) });
  } catch (error) {
    ports[0]?.postMessage({ failure: messageOf(error) });
  }
};
