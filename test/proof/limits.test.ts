import sharp from 'sharp';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { newId } from '@/helpers/id.helper';
import {
  addDamageType,
  editPin,
  markNoAccess,
  placePin,
  readDamageTypes,
  readJob,
  updateJob,
} from '@/jobs';
import { readTemplates, saveSignature, startSigning } from '@/waivers';
import { saveClause } from '@/waivers/actions/edit-clauses.action';
import { createTemplate } from '@/waivers/actions/edit-templates.action';
import { updateTemplate, updateTemplates } from '@/waivers/api/templates.api';
import { addJob, setUpApp } from '../support/app';
import { hashesOf } from '../support/backup';
import { addChemical } from '../support/chemicals';
import { SIGNATURE } from '../support/ink';
import { addPhoto } from '../support/photos';
import { USER_ACTIONS } from './user-actions';

const cloneFirstItem = ([first], count) =>
  Array.from({ length: count }, (_, index) => (index === 0 ? first : { ...first, id: newId() }));

/** Sets the length of the job's list `key` in one write. */
const resizeJobList = ({ workspace }, job, key, count) =>
  updateJob(workspace, job.id, latest => ({
    ...latest,
    [key]: cloneFirstItem(latest[key], count),
  }));

const addPin = async ({ workspace }, job) => {
  const [{ id: typeId }] = await readDamageTypes(workspace);
  return placePin(workspace, { jobId: job.id, photoId: job.photos[0].id, typeId, x: 0, y: 0 });
};

const createText = length => 'x'.repeat(length);

/** Per limit: prepares the app, and returns the action that brings the limited quantity to `size`. */
const PREPARE_ACTION = {
  photoMegapixels: async (app, job, size) => {
    const create = { width: 10_000, height: size * 100, channels: 3, background: 'gray' };
    const jpeg = await sharp({ create }).jpeg({ optimizeCoding: false }).toBuffer();
    // Only the header is checked, so the 60 MP decode is skipped.
    jest.spyOn(app.services.graphics, 'draw').mockRejectedValue(new Error('draw is disabled.'));
    return () => addPhoto(app, job, { jpeg, stamped: false });
  },
  photosPerJob: async (app, job, size) => {
    await resizeJobList(app, job, 'photos', size - 1);
    return () => addPhoto(app, job);
  },
  pinsPerPhoto: async (app, job, size) => {
    await addPin(app, job);
    await resizeJobList(app, job, 'pins', size - 1);
    return () => addPin(app, job);
  },
  chemicalEntriesPerJob: async (app, job, size) => {
    await addChemical(app, job.id);
    await resizeJobList(app, job, 'chemicals', size - 1);
    return () => addChemical(app, job.id);
  },
  templates: async ({ workspace }, _job, size) => {
    await updateTemplates(workspace, templates => cloneFirstItem(templates, size - 1));
    return () => createTemplate(workspace, { name: 'Storefronts' });
  },
  clausesPerTemplate: async ({ workspace }, _job, size) => {
    const [{ id: templateId, clauses }] = await readTemplates(workspace);
    await updateTemplate(workspace, templateId, () => ({
      clauses: Array.from({ length: size - 1 }, () => ({ ...clauses[0], key: newId() })),
    }));
    return () => saveClause(workspace, { ...clauses[0], templateId });
  },
  pointsPerInk: async (app, job, size) => {
    await USER_ACTIONS.resolveStops(app, job);
    await startSigning(app.workspace, { jobId: job.id });
    const stroke = Array.from({ length: size * 2 }, (_, index) => index % 100);
    const ink = { ...SIGNATURE, strokes: [stroke] };
    return () => saveSignature(app.workspace, { jobId: job.id, ink });
  },
  name: (app, _job, size) => () => addJob(app, { customerName: createText(size) }),
  site: (app, _job, size) => () => addJob(app, { site: createText(size) }),
  label: (app, _job, size) => () => addDamageType(app.workspace, { label: createText(size) }),
  reason: (app, job, size) => () =>
    markNoAccess(app.workspace, {
      jobId: job.id,
      stopId: job.stops[1].id,
      reason: createText(size),
    }),
  note: async (app, job, size) => {
    const pin = await addPin(app, job);
    return () => editPin(app.workspace, { jobId: job.id, pinId: pin.id, note: createText(size) });
  },
  clauseBody: async ({ workspace }, _job, size) => {
    const [{ id: templateId, clauses }] = await readTemplates(workspace);
    return () => saveClause(workspace, { ...clauses[0], templateId, body: createText(size) });
  },
};

const setUpAction = async (limitName, size) => {
  const app = await setUpApp();
  const { id } = await addJob(app);
  await addPhoto(app, { id });
  const job = await readJob(app.workspace, id);
  return { app, runAction: await PREPARE_ACTION[limitName](app, job, size) };
};

describe.each(Object.entries(LIMITS))('%s = %i', (limitName, limit) => {
  test('the limit itself is accepted', async () => {
    const { app, runAction } = await setUpAction(limitName, limit);
    const hashesBefore = await hashesOf(app);
    await runAction();
    expect(await hashesOf(app)).not.toEqual(hashesBefore);
  });

  test('one more is refused with the limit in the message, and no file changes', async () => {
    const { app, runAction } = await setUpAction(limitName, limit + 1);
    const hashesBefore = await hashesOf(app);
    const error = await runAction().catch(reason => reason);
    expect(error).toBeInstanceOf(Refusal);
    // The number of points means nothing to a customer, so that message omits it.
    expect(error.message).toMatch(limitName === 'pointsPerInk' ? /Clear/ : ` ${limit} `);
    expect(await hashesOf(app)).toEqual(hashesBefore);
  });
});
