import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

const GENERATED = new Set(['build', 'Pods', 'node_modules', '.cxx', '.gradle', '.idea']);

export const readText = path => readFileSync(path, 'utf8');

export const readJson = path => JSON.parse(readText(path));

/** Throws at the first flaw, where the parser by itself would repair it and go on. */
export const readXml = path =>
  new DOMParser({
    onError: (_level, message) => {
      throw new Error(message);
    },
  }).parseFromString(readText(path), 'text/xml');

/** The files under the folders whose names match, leaving out what a build puts there. */
export const findFiles = (folders, pattern) =>
  folders.flatMap(folder =>
    readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return GENERATED.has(entry.name) ? [] : findFiles([path], pattern);
      return pattern.test(entry.name) ? [path] : [];
    })
  );

/** Gives the command's output. A failure throws, with its error output in the message. */
export const run = (command, args) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });

export const reactNative = args =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
