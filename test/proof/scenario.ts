import { restoreBackup } from '@/backup';
import {
  addDamageType,
  deletePhoto,
  editPin,
  markNoAccess,
  placePin,
  readDamageTypes,
} from '@/jobs';
import { eraseJob } from '@/jobs/api/jobs.api';
import { changeSettings, saveProfile } from '@/profile';
import { pickLogo } from '@/profile/actions/pick-logo.action';
import {
  applyInitials,
  confirmPhotos,
  readTemplates,
  recordAbsence,
  saveInitials,
  saveSignature,
  saveSignerName,
  signWaiver,
  startSigning,
} from '@/waivers';
import { createTemplate } from '@/waivers/actions/edit-templates.action';
import { overrideClause } from '@/waivers/actions/set-up-waiver.action';
import { addJob, PROFILE } from '../support/app';
import { makeBackup, openNewest } from '../support/backup';
import { addChemical } from '../support/chemicals';
import { INITIALS, SIGNATURE } from '../support/ink';
import { makeJpeg } from '../support/jpeg';
import { addAfterPhoto, addNoticePhoto, addPhoto, giveFix } from '../support/photos';

/** Each has its own width, and therefore its own hash. */
const JPEGS = Array.from({ length: 6 }, (_, index) => makeJpeg({ width: 64 + index, height: 48 }));

const getPhotoOptions = async (jpegIndex, overrides = {}) => ({
  jpeg: await JPEGS[jpegIndex],
  stamped: false,
  ...overrides,
});

const createJobActionStep = (name, action, getInput?) => ({
  name,
  run: async (app, job) => {
    giveFix(app);
    return action(app.workspace, { jobId: job.id, ...(await getInput?.(job, app.workspace)) });
  },
});

const createNoAccessStep = kind =>
  createJobActionStep(`marking ${kind} as no access`, markNoAccess, job => ({
    stopId: job.stops.find(stop => stop.kind === kind).id,
    reason: 'Locked gate',
  }));

const createNewJobStep = (customerName, createdAt) => ({
  name: `creating the job for ${customerName}`,
  run: app => {
    app.services.clock.set(createdAt);
    return addJob(app, { customerName, services: ['gutters'] });
  },
});

const markSetupOnly = step => ({ ...step, isSetupOnly: true });

/**
 * Two jobs, a backup and a restore, one user action a step.
 * - `run(app, newestJob)` resolves when the app would show the action as saved.
 * - `ignoredKeys` are fields written after that point, which a fault may therefore lose.
 * - `isSetupOnly` steps get no faults: they write no file, or repeat another step's operations.
 */
export const SCENARIO = [
  {
    name: 'saving the profile with a logo',
    run: async ({ workspace, services }) => {
      services.imagePicker.setNextImage(await JPEGS[0]);
      await saveProfile(workspace, { ...PROFILE, logo: await pickLogo(workspace) });
    },
  },
  { name: 'adding a template', run: app => createTemplate(app.workspace, { name: 'Storefronts' }) },
  {
    name: 'adding a damage type',
    run: app => addDamageType(app.workspace, { label: 'Wasp nest' }),
  },

  createNewJobStep('Alder residence', '2027-03-31T09:00:00.000-04:00'),
  { name: 'taking a photo', run: async (app, job) => addPhoto(app, job, await getPhotoOptions(1)) },
  {
    name: 'taking a close-up whose fix arrives late',
    ignoredKeys: ['fix', 'stamp'],
    run: async (app, job) =>
      addPhoto(app, job, await getPhotoOptions(2, { fix: 'searching' })).finally(() =>
        giveFix(app)
      ),
  },
  createJobActionStep('deleting a photo', deletePhoto, job => ({ photoId: job.photos[1].id })),
  {
    name: 'retaking a photo',
    run: async (app, job) =>
      addPhoto(app, job, await getPhotoOptions(3, { retakeOf: job.photos[0].id })),
  },
  {
    ...createJobActionStep('placing a pin', placePin, async (job, workspace) => ({
      photoId: job.photos[0].id,
      typeId: (await readDamageTypes(workspace)).at(-1).id,
      x: 0.25,
      y: 0.5,
    })),
    ignoredKeys: ['useCount'],
  },
  createJobActionStep('writing a note', editPin, job => ({
    pinId: job.pins[0].id,
    note: 'Façade, under the eaves',
  })),
  ...['right', 'back', 'left'].map(createNoAccessStep).map(markSetupOnly),
  createNoAccessStep('gutters'),
  markSetupOnly({
    name: 'disabling all but two clauses',
    run: async ({ workspace }, job) => {
      const [template] = await readTemplates(workspace);
      const clauses = template.clauses.filter(clause => clause.services.includes('gutters'));
      for (const clause of clauses.slice(2)) {
        const override = { templateId: template.id, clauseKey: clause.key, enabled: false };
        await overrideClause(workspace, { jobId: job.id, ...override });
      }
    },
  }),
  createJobActionStep('taking the snapshot', startSigning),
  createJobActionStep('drawing initials', saveInitials, job => ({
    clauseKey: job.waiver.clauses[0].key,
    ink: INITIALS,
  })),
  createJobActionStep('applying initials', applyInitials, job => ({
    clauseKey: job.waiver.clauses[1].key,
  })),
  createJobActionStep('confirming the photos', confirmPhotos, () => ({ seen: true })),
  createJobActionStep('typing a name', saveSignerName, () => ({ signerName: 'Sample Signer' })),
  createJobActionStep('drawing the signature', saveSignature, () => ({ ink: SIGNATURE })),
  createJobActionStep('signing', signWaiver),
  { name: 'logging a chemical', run: (app, job) => addChemical(app, job.id) },
  {
    name: 'taking an after shot',
    run: async (app, job) => addAfterPhoto(app, job, job.photos[0], await getPhotoOptions(4)),
  },
  { name: 'backing up', run: app => makeBackup(app) },

  markSetupOnly({
    name: 'changing units',
    run: app => changeSettings(app.workspace, { lengthUnit: 'm' }),
  }),
  createNewJobStep('Corner Bakery', '2027-04-14T09:00:00.000-04:00'),
  ...['front', 'right', 'back', 'left', 'gutters'].map(createNoAccessStep).map(markSetupOnly),
  {
    name: 'photographing the notice',
    run: async (app, job) => addNoticePhoto(app, job, await getPhotoOptions(5)),
  },
  createJobActionStep('recording the absence', recordAbsence, () => ({
    reason: 'No answer at the door',
  })),
  { name: 'restoring', run: async app => restoreBackup(app.workspace, await openNewest(app)) },
  { name: 'deleting a signed job', run: (app, job) => eraseJob(app.workspace, job.id) },
];
