import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { buyPlan } from '@/billing/actions/plan.action';
import { generateExport } from '@/exports';
import type { Output } from '@/exports/constants/outputs';
import { editPin, markNoAccess, placePin, readDamageTypes } from '@/jobs';
import { addJob, setUpApp, type TestApp } from './app';
import { addPhoto, onDisk } from './photos';
import { tempFolder } from './temp-folder';

/** Pins "Cracked glass" at (0.25, 0.5) of the photo. */
export const addPin = async ({ workspace }: TestApp, jobId: string, photoId: string, note = '') => {
  const types = await readDamageTypes(workspace);
  const typeId = types.find(({ label }) => label === 'Cracked glass').id;
  const pin = await placePin(workspace, { jobId, photoId, typeId, x: 0.25, y: 0.5 });
  return editPin(workspace, { jobId, pinId: pin.id, note });
};

/** An unlocked job with photos of Front (one pin) and Back, and no access to its other stops. */
export const setUpExportJob = async ({ hasPlan = true, details = {} } = {}) => {
  const app = await setUpApp();
  if (hasPlan) await buyPlan(app.workspace, 'lifetime');
  const job = await addJob(app, details);
  const front = await addPhoto(app, job, { stop: 'front' });
  const back = await addPhoto(app, job, { stop: 'back', bearing: 270 });
  for (const { id, kind } of job.stops) {
    if (kind === 'front' || kind === 'back') continue;
    await markNoAccess(app.workspace, { jobId: job.id, stopId: id, reason: 'Locked gate' });
  }
  await addPin(app, job.id, front.id, 'Lower pane');
  return { app, job, front, back };
};

interface Fixture {
  app: TestApp;
  job: { id: string };
}

/** Runs `generateExport`, and adds the `content` of each file to the result. */
export const exportJob = async ({ app, job }: Fixture, outputs: Output[], options = {}) => {
  const run = await generateExport(app.workspace, { jobId: job.id, outputs, ...options });
  const files = run.files.map(file => ({
    ...file,
    content: readFileSync(join(app.services.root, file.path)),
  }));
  return { ...run, files };
};

export const exportFile = async (fixture: Fixture, output: Output) =>
  (await exportJob(fixture, [output])).files[0];

/** Exports the ZIP and reads it with fflate, which is not the library that wrote it. */
export const exportZip = async (fixture: Fixture) => {
  const { files, warnings } = await exportJob(fixture, ['zip']);
  const entries = unzipSync(files[0].content);
  const readText = (path: string) => Buffer.from(entries[path]).toString();
  const manifest = JSON.parse(readText('manifest.json'));
  const getManifestEntry = (path: string) => manifest.files.find(file => file.path === path);
  return { entries, manifest, warnings, readText, getManifestEntry };
};

type ZipEntries = Record<string, Uint8Array>;

/** Extracts `entries` and runs `script` there. On macOS it uses `shasum`, as README.txt says to. */
export const runShellScript = (entries: ZipEntries, script: string) => {
  const directory = tempFolder();
  for (const [path, content] of Object.entries(entries)) {
    if (path.endsWith('/')) continue;
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
  const hashCommand = process.platform === 'darwin' ? 'shasum -a 256' : 'sha256sum';
  const { status, stdout } = spawnSync(script.replaceAll('sha256sum', hashCommand), {
    cwd: directory,
    shell: true,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C' },
  });
  return { exitCode: status, stdout };
};

export const runChecksumCommand = (entries: ZipEntries) =>
  runShellScript(entries, 'sha256sum -c SHA256SUMS');

/** Flips one bit of a job's file, and keeps its size. `path` is relative to the job's directory. */
export const corruptFile = ({ app, job }: Fixture, path: string) => {
  const content = readFileSync(onDisk(app, job, path));
  content[content.length - 10] ^= 1;
  writeFileSync(onDisk(app, job, path), content);
};

export const computeSha256 = (content: Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

/** A strict RFC 4180 parser, independent of the library that writes pins.csv. */
export const parseCsv = (content: Uint8Array) => {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(content);
  const fieldPattern = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n|$)/y;
  const records: string[][] = [[]];
  for (let delimiter = ','; delimiter !== '';) {
    const offset = fieldPattern.lastIndex;
    const match = fieldPattern.exec(text);
    if (!match) throw new SyntaxError(`Invalid CSV field at offset ${offset}.`);
    records.at(-1).push(match[1]?.replaceAll('""', '"') ?? match[2]);
    delimiter = match[3];
    if (delimiter === '\r\n') records.push([]);
  }
  const [columns, ...rows] = records;
  return rows.map(cells => {
    if (cells.length !== columns.length) {
      throw new SyntaxError(`A CSV row has ${cells.length} cells; expected ${columns.length}.`);
    }
    return Object.fromEntries(cells.map((cell, index) => [columns[index], cell]));
  });
};
