import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { codeOf, Refusal } from '@/helpers/errors.helper';
import type { ShareService } from '@/interfaces';
import { absolutePath, fileUri } from '../files/paths';

export const share: ShareService = {
  share: async files => {
    const [first] = files;
    if (!first) return;
    // Many Android apps accept one file but not a list of one. A list gets its type from its names.
    const content =
      files.length === 1
        ? { url: fileUri(first.path), type: first.mimeType }
        : { urls: files.map(file => fileUri(file.path)) };
    await Share.open({ ...content, failOnCancel: false });
  },

  open: async ({ path, mimeType }) => {
    try {
      // Both take a bare path, and encode it themselves.
      await (Platform.OS === 'ios'
        ? BlobUtil.ios.presentPreview(absolutePath(path))
        : BlobUtil.android.actionViewIntent(absolutePath(path), mimeType));
    } catch (error) {
      if (codeOf(error) !== 'ENOAPP' && codeOf(error) !== 'EINVAL') throw error;
      throw new Refusal('No app on this device opens this kind of file. Share it instead.');
    }
  },
};
