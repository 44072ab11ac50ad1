import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { finishStamps, jobFile, readJob, takePhoto } from '@/jobs';
import type { Shot } from '@/jobs/helpers/shot.helper';
import { compassOf } from '@/jobs/store/compass.store';
import { locationOf } from '@/jobs/store/location.store';
import type { TestApp } from './app';
import { makeJpeg } from './jpeg';

type Reading = Parameters<TestApp['services']['location']['emit']>[0];

interface Options {
  /** A small gray JPEG unless given. */
  jpeg?: Uint8Array;
  /** A good fix unless given. Null: none, at once. 'searching': the photo waits for one. */
  fix?: Reading | null | 'searching';
  bearing?: number | null;
  zoom?: number;
  /** False gives the photo back as the shutter does, without waiting for its stamp. */
  stamped?: boolean;
}

let smallJpeg: Promise<Uint8Array> | undefined;

/** Lets the app hear one fix, as it would with a page open that watches the location. */
export const giveFix = ({ workspace, services }: TestApp, reading?: Reading) => {
  const release = locationOf(workspace).watch();
  services.location.emit(reading);
  release();
};

const shoot = async (app: TestApp, jobId: string, shot: Shot, options: Options) => {
  const { workspace, services } = app;
  const { fix, bearing = 90, zoom = 1, stamped = fix !== 'searching' } = options;
  const capture = services.camera.captureOf(options.jpeg ?? (await (smallJpeg ??= makeJpeg())));
  const permission = await services.location.permission();

  const release = compassOf(workspace).watch();
  if (bearing !== null) services.compass.emit(bearing);
  if (fix === null) services.location.setPermission('denied');
  else if (fix !== 'searching') giveFix(app, fix);
  const taking = takePhoto(workspace, { jobId, shot, zoom, capture });
  services.location.setPermission(permission);
  release();

  const photo = await taking;
  if (!stamped) return photo;
  return (await finishStamps(workspace, jobId)).photos.find(({ id }) => id === photo.id);
};

/** A before photo through the real action. `stop` is a stop's kind. */
export const addPhoto = async (
  app: TestApp,
  job: { id: string },
  { stop = 'front', retakeOf, ...options }: Options & { stop?: string; retakeOf?: string } = {}
) => {
  const { stops } = await readJob(app.workspace, job.id);
  const stopId = stops.find(({ kind }) => kind === stop).id;
  return shoot(app, job.id, { phase: 'before', stopId, retakeOf }, options);
};

export const addAfterPhoto = (
  app: TestApp,
  job: { id: string },
  before: { id: string },
  options: Options = {}
) => shoot(app, job.id, { phase: 'after', beforeId: before.id }, options);

export const addNoticePhoto = (app: TestApp, job: { id: string }, options: Options = {}) =>
  shoot(app, job.id, { phase: 'notice' }, options);

/** Photographs every stop that is missing, and gives the walked job. */
export const shootMissingStops = async (
  app: TestApp,
  job: { id: string },
  options: Options = {}
) => {
  for (const { kind, state } of (await readJob(app.workspace, job.id)).stops) {
    if (state === 'missing') await addPhoto(app, job, { stop: kind, ...options });
  }
  return readJob(app.workspace, job.id);
};

/** Where a file that a job names lies on this machine, to read or damage it behind the app. */
export const onDisk = ({ workspace, services }: TestApp, job: { id: string }, path: string) =>
  fileURLToPath(services.files.uri(jobFile(workspace, job.id, path)));

/** Every original, hash file and handover copy in the job's folder, whether on record or not. */
export const photoFiles = (app: TestApp, job: { id: string }) =>
  ['originals', 'stamped']
    .filter(folder => existsSync(onDisk(app, job, folder)))
    .flatMap(folder => readdirSync(onDisk(app, job, folder)).map(name => `${folder}/${name}`))
    .sort();
