import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { shootMissingStops } from '../../../test/support/photos';
import { STANDARD_TEMPLATE } from '../constants/wording';
import { createTemplate } from './edit-templates.action';
import { overrideClause, selectTemplate } from './set-up-waiver.action';
import { discardSnapshot, startSigning } from './start-signing.action';

const templateId = STANDARD_TEMPLATE.id;

let app, jobId;
const setClauseEnabled = (clauseKey, enabled) =>
  overrideClause(app.workspace, { jobId, templateId, clauseKey, enabled });
const listSnapshotKeys = async () =>
  (await startSigning(app.workspace, { jobId })).waiver.clauses.map(({ key }) => key);

beforeEach(async () => {
  app = await setUpApp();
  jobId = (await shootMissingStops(app, await addJob(app))).id;
  await setClauseEnabled('plants', false);
});

test('a clause stays off after a relaunch', async () => {
  app = await relaunch(app);
  expect(await listSnapshotKeys()).not.toContain('plants');
});

test('a clause stays off after the snapshot is discarded', async () => {
  await startSigning(app.workspace, { jobId });
  await discardSnapshot(app.workspace, jobId);
  expect(await listSnapshotKeys()).not.toContain('plants');
});

test('an override does not apply to another template', async () => {
  const otherId = await createTemplate(app.workspace, { name: 'Storefronts' });
  await selectTemplate(app.workspace, { jobId, templateId: otherId });
  expect(await listSnapshotKeys()).toContain('plants');
});

test('an override cannot add a clause of another service', async () => {
  await setClauseEnabled('roof-soft-wash', true);
  expect(await listSnapshotKeys()).not.toContain('roof-soft-wash');
});

test('signing is refused when every clause is off', async () => {
  for (const { key } of STANDARD_TEMPLATE.clauses) await setClauseEnabled(key, false);
  await expect(listSnapshotKeys()).rejects.toThrow('at least one');
});
