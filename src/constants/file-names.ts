/** Precedes the extension of a shared file whose job has no signed waiver. */
export const UNSIGNED_SUFFIX = '_not-signed';
