import type { FileService } from '@/interfaces';

export const createImagePicker = (files: FileService) => {
  let next: Uint8Array | null = null;
  return {
    pick: async (path: string) => {
      const image = next;
      next = null;
      if (image) await files.appendBytes(path, image);
      return image !== null;
    },
    /** What the user chooses the next time. Without it they close the picker. */
    setNextImage: (image: Uint8Array | null) => {
      next = image;
    },
  };
};
