import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addPhoto } from '../../../test/support/photos';
import { addPin, getTypeId } from '../../../test/support/pins';
import { readDamageTypes } from '../api/damage-types.api';
import { iconOfType, typesToPick } from '../helpers/damage-type.helper';
import { addDamageType } from './add-damage-type.action';
import { deleteDamageType } from './delete-damage-type.action';
import { deletePin } from './delete-pin.action';
import { hideDamageType } from './hide-damage-type.action';

const getPickerLabels = async ({ workspace }, query = '') =>
  typesToPick(await readDamageTypes(workspace), query).map(type => type.label);

const setUpHiddenType = async () => {
  const app = await setUpApp();
  const typeId = await getTypeId(app, 'Cracked glass');
  await hideDamageType(app.workspace, { typeId, hidden: true });
  return { app, typeId };
};

const setUpUsedCustomType = async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  const type = await addDamageType(app.workspace, { label: 'Rust' });
  const pin = await addPin(app, job, await addPhoto(app, job), { type: 'Rust' });
  return { app, typeId: type.id, jobId: job.id, pinId: pin.id };
};

test('the nineteen built-in types have distinct icons', async () => {
  const types = await readDamageTypes((await setUpApp()).workspace);
  expect(new Set(types.map(type => iconOfType(type.id))).size).toBe(19);
});

test('a built-in type has the same id on every install', async () => {
  const typeId = await getTypeId(await setUpApp(), 'Cracked glass');
  expect(typeId).toBe('00000000-0000-4000-8000-000000000003');
});

test('the picker sorts by use count, then by label ignoring accents', async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  const photo = await addPhoto(app, job);
  await addDamageType(app.workspace, { label: 'ábaco chipped' });
  for (const type of ['Cracked glass', 'Rotted wood', 'Rotted wood']) {
    await addPin(app, job, photo, { type });
  }
  expect((await getPickerLabels(app)).slice(0, 4)).toEqual([
    'Rotted wood',
    'Cracked glass',
    'Ábaco chipped',
    'Artillery fungus',
  ]);
});

test('a hidden type appears only in search results', async () => {
  const { app } = await setUpHiddenType();
  expect(await getPickerLabels(app)).not.toContain('Cracked glass');
  expect(await getPickerLabels(app, 'GLASS  crack')).toEqual(['Cracked glass']);
});

test('adding " cracked  GLASS" returns the existing type, unhidden', async () => {
  const { app, typeId } = await setUpHiddenType();
  const type = await addDamageType(app.workspace, { label: ' cracked  GLASS' });
  expect(type).toMatchObject({ id: typeId, hidden: false });
  expect(await readDamageTypes(app.workspace)).toHaveLength(19);
});

test('concurrent adds of one label create one type', async () => {
  const { workspace } = await setUpApp();
  const [first, second] = await Promise.all([
    addDamageType(workspace, { label: 'rusted  railing' }),
    addDamageType(workspace, { label: 'Rusted Railing' }),
  ]);
  expect(second).toEqual({ ...first, label: 'Rusted railing' });
  expect(await readDamageTypes(workspace)).toHaveLength(20);
});

test.each([
  ['a blank', '  ', 'Enter a name'],
  ['an overlong', 'x'.repeat(81), '80 characters'],
])('rejects %s label', async (_description, label, expectedMessage) => {
  const { workspace } = await setUpApp();
  await expect(addDamageType(workspace, { label })).rejects.toThrow(expectedMessage);
});

test('a built-in type cannot be deleted', async () => {
  const app = await setUpApp();
  const typeId = await getTypeId(app, 'Torn screens');
  await expect(deleteDamageType(app.workspace, { typeId })).rejects.toThrow('Hide it instead');
});

test('deleting a type in use is rejected without reading a job document', async () => {
  const { app, typeId } = await setUpUsedCustomType();
  await app.workspace.close();
  const { workspace, services } = await relaunch(app);
  await expect(deleteDamageType(workspace, { typeId })).rejects.toThrow('pins in 1 job use it');
  expect(services.faults.calls.filter(({ path }) => /job\.\d+\.json/.test(path))).toEqual([]);
});

test('a custom type can be deleted after its last pin', async () => {
  const { app, typeId, jobId, pinId } = await setUpUsedCustomType();
  await deletePin(app.workspace, { jobId, pinId });
  await deleteDamageType(app.workspace, { typeId });
  expect(await getPickerLabels(app, 'rust')).toEqual([]);
});
