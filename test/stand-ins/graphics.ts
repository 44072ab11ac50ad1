import { readFileSync } from 'node:fs';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/full';
import { createGraphicsService } from '@/graphics';
import type { FileService, GraphicsService } from '@/interfaces';
import { drawWithCanvasKit } from '../../dev/stand-ins/canvaskit';

const DEVICE_FONT = require.resolve('@fontsource/kosugi/files/kosugi-japanese-400-normal.woff');

export const loadSkia = async () => JsiSkApi(await CanvasKitInit());

let loading: Promise<ReturnType<typeof drawWithCanvasKit>> | undefined;

/** The real drawings on CanvasKit, called directly. Every read and write goes through `files`. */
export const createGraphics = (files: FileService): GraphicsService =>
  createGraphicsService<Uint8Array, Uint8Array>({
    read: async path => files.readBytes(path, 0, await files.size(path)),
    run: async order => {
      loading ??= loadSkia().then(skia => drawWithCanvasKit(skia, readFileSync(DEVICE_FONT)));
      return (await loading)(order);
    },
    write: async (path, bytes) => {
      await files.remove(path);
      await files.appendBytes(path, bytes);
    },
  });
