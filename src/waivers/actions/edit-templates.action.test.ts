import { LIMITS } from '@/constants/limits';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { shootMissingStops } from '../../../test/support/photos';
import { readTemplates, restartTemplates, templatesSpec } from '../api/templates.api';
import { clausesFor, nameForCopy } from '../helpers/template.helper';
import { deleteClause, resetClause, saveClause, switchClause } from './edit-clauses.action';
import {
  createTemplate,
  deleteTemplate,
  makeDefaultTemplate,
  renameTemplate,
} from './edit-templates.action';
import { startSigning } from './start-signing.action';

const SOLAR = {
  title: 'Solar panels',
  body: 'Panels are left out.',
  enabled: true,
  services: ['roof'],
};

let app, workspace, templateId;
beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  templateId = (await readTemplates(workspace))[0].id;
});

const names = async (of = workspace) => (await readTemplates(of)).map(({ name }) => name);
const clauses = async (place = 0) => (await readTemplates(workspace))[place].clauses;

test('a fresh install has the standard waiver, under the same id at every launch', async () => {
  expect(await names()).toEqual(['Standard waiver']);
  expect(await clauses()).toHaveLength(13);
  expect((await clauses()).filter(one => !one.enabled)).toMatchObject([
    { title: 'Fleet surfaces' },
  ]);
  expect((await readTemplates((await relaunch(app)).workspace))[0].id).toBe(templateId);
});

const ALWAYS = ['Exterior electrical', 'Old stains', 'Access and pets', 'Water supply'];
test.each([
  ['house', 'Aluminum oxidation, Failing coatings, Failed seals, Plants'],
  ['roof', 'Aluminum oxidation, Failed seals, Plants, Roof soft wash'],
  ['driveway', 'Failing coatings, Plants, Concrete and pavers'],
  ['deck', 'Failing coatings, Grain raise, Plants'],
  ['gutters', 'Aluminum oxidation, Failing coatings, Plants'],
  ['windows', 'Aluminum oxidation, Failed seals'],
  [
    'commercial',
    'Aluminum oxidation, Failing coatings, Failed seals, Plants, Concrete and pavers, Commercial premises, Fleet surfaces',
  ],
])('the clauses for %s', async (service, own) => {
  const shown = clausesFor((await readTemplates(workspace))[0], [service], {});
  expect(shown.map(({ title }) => title).sort()).toEqual([...ALWAYS, ...own.split(', ')].sort());
});

test('templates are created, renamed and made the default, and that outlives a relaunch', async () => {
  const id = await createTemplate(workspace, { name: '  Store  fronts ' });
  expect(await names()).toEqual(['Standard waiver', 'Store fronts']);
  await renameTemplate(workspace, { templateId: id, name: 'store Fronts' });
  await makeDefaultTemplate(workspace, id);
  expect(await names((await relaunch(app)).workspace)).toEqual(['store Fronts', 'Standard waiver']);
});

test('a name must be there and be new', async () => {
  await expect(createTemplate(workspace, { name: ' ' })).rejects.toThrow('Enter a name');
  await expect(createTemplate(workspace, { name: 'standard  WAIVER' })).rejects.toThrow(
    'Another template'
  );
  await createTemplate(workspace, { name: 'Standard waiver copy' });
  expect(nameForCopy('Standard waiver', await readTemplates(workspace))).toBe(
    'Standard waiver copy 2'
  );
  expect(nameForCopy('x'.repeat(LIMITS.label), [])).toHaveLength(LIMITS.label);
});

test('a duplicate starts as its original and then goes its own way', async () => {
  await saveClause(workspace, { templateId, ...SOLAR });
  const copy = await createTemplate(workspace, { name: 'Copy', copyOf: templateId });
  const original = await clauses(0);
  expect(await clauses(1)).toEqual(original);
  await switchClause(workspace, { templateId: copy, clauseKey: 'plants', enabled: false });
  expect(await clauses(0)).toEqual(original);
  expect((await clauses(1)).find(({ key }) => key === 'plants').enabled).toBe(false);
});

test('the last template cannot be deleted, and a job whose template is gone uses the default', async () => {
  await expect(deleteTemplate(workspace, templateId)).rejects.toThrow('last template');
  const job = await shootMissingStops(app, await addJob(app, { templateId, services: ['roof'] }));
  const other = await createTemplate(workspace, { name: 'Roofs' });
  await saveClause(workspace, { templateId: other, ...SOLAR });
  await deleteTemplate(workspace, templateId);
  const { waiver } = await startSigning(workspace, { jobId: job.id });
  expect(waiver.clauses.at(-1).title).toBe('Solar panels');
});

test('a standard clause is reset and never deleted; one of your own is the reverse', async () => {
  const standard = await clauses();
  const plants = { templateId, clauseKey: 'plants' };
  await saveClause(workspace, { ...plants, ...SOLAR, enabled: false });
  await saveClause(workspace, { templateId, ...SOLAR });
  expect((await clauses()).filter(({ title }) => title === SOLAR.title)).toHaveLength(2);
  const own = { templateId, clauseKey: (await clauses()).at(-1).key };

  await expect(deleteClause(workspace, plants)).rejects.toThrow('switched off');
  await expect(resetClause(workspace, own)).rejects.toThrow('no default');
  await resetClause(workspace, plants);
  await deleteClause(workspace, own);
  expect(await clauses()).toEqual(standard);
});

test.each([
  [{ title: ' ' }, 'Enter a title'],
  [{ body: '\n' }, 'Enter the wording'],
  [{ body: 'x'.repeat(LIMITS.clauseBody + 1) }, 'characters or fewer'],
  [{ services: [] }, 'at least one service'],
  [{ clauseKey: 'gone' }, 'no longer exists'],
])('a bad clause is refused (%#)', async (bad, message) => {
  await expect(saveClause(workspace, { templateId, ...SOLAR, ...bad })).rejects.toThrow(message);
  expect(await clauses()).toHaveLength(13);
});

test('a full template takes no more clauses', async () => {
  for (let n = 13; n < LIMITS.clausesPerTemplate; n++)
    await saveClause(workspace, { templateId, ...SOLAR });
  await expect(saveClause(workspace, { templateId, ...SOLAR })).rejects.toThrow('up to 50');
});

test('damaged templates are an error until the user starts over, and their file is kept', async () => {
  await createTemplate(workspace, { name: 'Roofs' });
  const { folder } = templatesSpec(workspace.dataFolder);
  await app.services.files.writeText(`${folder}/templates.1.json`, '{"format":1,"da');
  const { workspace: reopened, services } = await relaunch(app);

  await expect(readTemplates(reopened)).rejects.toThrow();
  await restartTemplates(reopened);
  expect(await names(reopened)).toEqual(['Standard waiver']);
  const texts = (await services.files.list(folder)).map(({ name }) =>
    services.files.readText(`${folder}/${name}`)
  );
  expect(await Promise.all(texts)).toContain('{"format":1,"da');
});
