/** A failure whose message is written for the user. */
export class Refusal extends Error {}

/** Only its message comes back from the thread that draws, so that is how this failure is told. */
export const UNREADABLE_PICTURE = 'The picture could not be read. Its file may be damaged.';

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The `code` that a device service put on its error. */
export const codeOf = (error: unknown): string | undefined =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : undefined;

export const codedError = <Code extends string>(code: Code, message: string) =>
  Object.assign(new Error(message), { code });
