import { generationPath } from '@/storage';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addPhoto } from '../../../test/support/photos';
import { addPin } from '../../../test/support/pins';
import { addDamageType } from '../actions/add-damage-type.action';
import { damageTypesSpec, readDamageTypes } from './damage-types.api';

const SPEC = damageTypesSpec('data.1');

const launchWithStoredTypes = async text => {
  const app = await setUpApp();
  await app.services.files.makeFolder(SPEC.folder);
  await app.services.files.writeText(generationPath(SPEC, 1), text);
  return relaunch(app);
};

describe('with an unreadable document', () => {
  test('a built-in type can be pinned', async () => {
    const app = await launchWithStoredTypes('damaged');
    const job = await addJob(app);
    expect((await addPin(app, job, await addPhoto(app, job))).label).toBe('Cracked glass');
  });

  test('concurrent reads tell the user once', async () => {
    const { workspace, notices } = await launchWithStoredTypes('damaged');
    await Promise.all([readDamageTypes(workspace), readDamageTypes(workspace)]);
    expect(notices).toMatchObject([{ title: 'Your damage types can’t be read' }]);
  });

  test('the next save keeps the damaged file', async () => {
    const { workspace, services } = await launchWithStoredTypes('damaged');
    await addDamageType(workspace, { label: 'Hail mark' });
    expect(await services.files.readText(generationPath(SPEC, 1, 'unreadable'))).toBe('damaged');
  });
});

test('a document in a newer format is refused', async () => {
  const { workspace } = await launchWithStoredTypes('{"format":999,"data":[]}');
  await expect(addDamageType(workspace, { label: 'Hail mark' })).rejects.toThrow('newer version');
});
