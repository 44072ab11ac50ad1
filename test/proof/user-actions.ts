import {
  beforePhotos,
  deletePhoto,
  deletePin,
  editPin,
  makeOverview,
  markNoAccess,
  placePin,
  readDamageTypes,
} from '@/jobs';
import { editJob } from '@/jobs/actions/edit-job.action';
import { clearNoAccess } from '@/jobs/actions/no-access.action';
import { eraseJob } from '@/jobs/api/jobs.api';
import {
  discardSnapshot,
  ensureInkImages,
  saveSignature,
  signWaiver,
  startSigning,
} from '@/waivers';
import { addJob } from '../support/app';
import { addChemical } from '../support/chemicals';
import { makeJpeg } from '../support/jpeg';
import { addAfterPhoto, addNoticePhoto, addPhoto } from '../support/photos';
import { fillWaiver, recordAbsent, signJob } from '../support/waivers';

const SERVICE_SETS = [['gutters'], ['house', 'gutters'], ['windows']];
const JPEG = makeJpeg({ width: 64, height: 48 });

/** `index` wraps around. An empty list yields an unknown id, which the action must refuse. */
const selectItem = (items, index) => items[index % items.length] ?? { id: 'unknown' };

const resolveStops = async ({ workspace }, job) => {
  for (const { id: stopId } of job.stops.filter(stop => stop.state === 'missing')) {
    await markNoAccess(workspace, { jobId: job.id, stopId, reason: 'Locked gate' });
  }
};

/** Every action on a job, valid in its state or not. `index` selects the stop, photo or pin. */
export const USER_ACTIONS = {
  createJob: (app, _job, index) => addJob(app, { services: selectItem(SERVICE_SETS, index) }),
  editJob: ({ workspace }, job, index) =>
    editJob(workspace, {
      jobId: job.id,
      details: { ...job, services: selectItem(SERVICE_SETS, index) },
      acceptsLosses: index % 2 === 0,
    }),
  deleteJob: ({ workspace }, job) => eraseJob(workspace, job.id),

  markNoAccess: ({ workspace }, job, index) =>
    markNoAccess(workspace, {
      jobId: job.id,
      stopId: selectItem(job.stops, index).id,
      reason: `Gate ${index}`,
    }),
  clearNoAccess: ({ workspace }, job, index) =>
    clearNoAccess(workspace, { jobId: job.id, stopId: selectItem(job.stops, index).id }),
  resolveStops,

  takePhoto: async (app, job, index) =>
    addPhoto(app, job, { stop: selectItem(job.stops, index).kind, jpeg: await JPEG }),
  retakePhoto: async (app, job, index) => {
    const photo = selectItem(beforePhotos(job), index);
    const stop = job.stops.find(({ id }) => id === photo.stopId)?.kind;
    return addPhoto(app, job, { stop, retakeOf: photo.id, jpeg: await JPEG });
  },
  takeAfterPhoto: async (app, job, index) =>
    addAfterPhoto(app, job, selectItem(beforePhotos(job), index), { jpeg: await JPEG }),
  takeNoticePhoto: async (app, job) => addNoticePhoto(app, job, { jpeg: await JPEG }),
  deletePhoto: ({ workspace }, job, index) =>
    deletePhoto(workspace, { jobId: job.id, photoId: selectItem(job.photos, index).id }),
  makeOverview: ({ workspace }, job, index) =>
    makeOverview(workspace, { jobId: job.id, photoId: selectItem(job.photos, index).id }),

  placePin: async ({ workspace }, job, index) =>
    placePin(workspace, {
      jobId: job.id,
      photoId: selectItem(job.photos, index).id,
      typeId: selectItem(await readDamageTypes(workspace), index).id,
      x: 0.5,
      y: 1,
    }),
  editPin: ({ workspace }, job, index) =>
    editPin(workspace, {
      jobId: job.id,
      pinId: selectItem(job.pins, index).id,
      note: `Note ${index}`,
    }),
  deletePin: ({ workspace }, job, index) =>
    deletePin(workspace, { jobId: job.id, pinId: selectItem(job.pins, index).id }),

  startSigning: ({ workspace }, job) => startSigning(workspace, { jobId: job.id }),
  discardSnapshot: ({ workspace }, job) => discardSnapshot(workspace, job.id),
  fillWaiver: async (app, job) => {
    await resolveStops(app, job);
    await fillWaiver(app, job.id);
  },
  clearSignature: ({ workspace }, job) => saveSignature(workspace, { jobId: job.id, ink: null }),
  submitWaiver: async ({ workspace }, job) => {
    await signWaiver(workspace, { jobId: job.id });
    await ensureInkImages(workspace, job.id);
  },
  signJob: (app, job) => signJob(app, job.id),
  recordAbsence: (app, job) => recordAbsent(app, job.id),

  addChemical: (app, job) => addChemical(app, job.id),
};
