/** A failure whose message is written for the user. */
export class Refusal extends Error {}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The `code` that a device service put on its error. */
export const codeOf = (error: unknown): string | undefined =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : undefined;

export const codedError = <Code extends string>(code: Code, message: string) =>
  Object.assign(new Error(message), { code });
