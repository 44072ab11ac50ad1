import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** iOS keeps Documents for files that the user manages; on Android that folder is private. */
const ROOT =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/asfound`
    : `${DocumentDirectoryPath}/asfound`;

/** A folder of our own, so that emptying `cache` spares what the libraries keep there. */
const CACHE = `${CachesDirectoryPath}/asfound`;

/** Where a path of the file service lies on the phone: bare, with no scheme and no encoding. */
export const absolutePath = (path: string): string => {
  const names = path.split('/').filter(Boolean);
  if (names.includes('..')) throw new Error(`${path} leaves the app's folder.`);
  return (names[0] === 'cache' ? [CACHE, ...names.slice(1)] : [ROOT, ...names]).join('/');
};

export const fileUri = (path: string): string =>
  `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
