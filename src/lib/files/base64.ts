// Hermes has both natively, but React Native's types leave them out.
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

/** Each byte becomes an argument, and a call takes only so many. */
const BYTES_PER_CALL = 8192;

export const toBase64 = (bytes: Uint8Array): string => {
  const parts: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL) {
    parts.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL)));
  }
  return btoa(parts.join(''));
};

export const fromBase64 = (base64: string): Uint8Array => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
};
