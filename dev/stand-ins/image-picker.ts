import type { ImagePickerService } from '@/interfaces';
import { controls } from '../controls';
import { blobOfBase64 } from '../scenes/shoot';
import { writeBlob } from './files';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const imagePicker: ImagePickerService = {
  pick: async path => {
    const { nextLogo } = controls.getState();
    controls.setState({ nextLogo: null });
    const image = nextLogo === null ? await chooseFile() : blobOfBase64(nextLogo);
    if (image) await writeBlob(path, image);
    return image !== undefined;
  },
};
