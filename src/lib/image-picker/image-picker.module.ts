import { moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { Refusal } from '@/helpers/errors.helper';
import type { ImagePickerService } from '@/interfaces';
import { absolutePath } from '../files/paths';

export const imagePicker: ImagePickerService = {
  pick: async path => {
    const { didCancel, assets } = await launchImageLibrary({
      mediaType: 'photo',
      // Without these two, a HEIC file arrives labeled as a JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
    });
    if (didCancel) return false;
    const copy = assets?.[0]?.uri;
    if (!copy) throw new Refusal('That picture could not be opened. Choose another.');
    await moveFile(decodeURIComponent(copy.replace(/^file:\/\//, '')), absolutePath(path));
    return true;
  },
};
