import type { CameraService, FileService, ViewfinderHandle } from '@/interfaces';
import { createPermission } from './permission';

export const createCamera = (files: FileService) => {
  const Viewfinder: CameraService['Viewfinder'] = () => null;
  return {
    ...createPermission(),
    Viewfinder,
    /** A viewfinder's `capture` that leaves exactly these bytes at the path. */
    captureOf:
      (bytes: Uint8Array): ViewfinderHandle['capture'] =>
      path =>
        files.appendBytes(path, bytes),
  };
};
