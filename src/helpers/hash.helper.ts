import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** For short texts. Files are hashed by the file service, outside JavaScript. */
export const sha256OfText = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));
