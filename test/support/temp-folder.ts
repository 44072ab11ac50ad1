import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const makeRunFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'asfound-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
};

/** One folder for the whole run, which child processes inherit and its maker removes on exit. */
const runFolder = () => (process.env.ASFOUND_TEMP ??= makeRunFolder());

/** A new empty folder that is gone when the run ends. */
export const tempFolder = () => mkdtempSync(join(runFolder(), 'temp-'));

/** Jest's global setup. Exit handlers inside a test never run, so its main process owns the folder. */
export default () => void runFolder();
