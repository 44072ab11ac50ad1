// test/fixtures/format-<n> holds what users of that version have on their phones. Never edit one:
// a schema change that breaks it needs a new FORMAT_VERSION, a migration and a new fixture.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { settingsOf } from '@/profile';
import { FORMAT_VERSION, MIGRATIONS } from '@/storage/format';
import { launchApp } from '../support/app';
import { restoreNewest } from '../support/backup';
import { tempFolder } from '../support/temp-folder';
import { summarizeInstall } from './install-summary';
import { expectInvariants } from './invariants';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

test('every version below FORMAT_VERSION has a migration', () => {
  expect(Object.keys(MIGRATIONS).map(Number)).toEqual(VERSIONS.slice(0, -1));
});

describe.each(VERSIONS)('format version %i', version => {
  const getFixturePath = name => join(__dirname, `../fixtures/format-${version}`, name);

  const expectFixtureContents = async app => {
    await expectInvariants(app);
    const expected = JSON.parse(readFileSync(getFixturePath('expected.json'), 'utf8'));
    expect(await summarizeInstall(app)).toEqual(expected);
  };

  const restoreFixture = async () => {
    const app = await launchApp();
    cpSync(getFixturePath('backup.zip'), join(app.services.backupFolder.directory(), 'backup.zip'));
    return restoreNewest(app);
  };

  test('the data directory opens with all its contents and no fallback', async () => {
    const root = join(tempFolder(), 'app');
    cpSync(getFixturePath('data.1'), join(root, 'data.1'), { recursive: true });
    const app = await launchApp(root);
    await expectFixtureContents(app);
    expect(app.notices).toEqual([]);
  });

  test('the backup restores with all its contents and no flaw', async () => {
    const app = await restoreFixture();
    await expectFixtureContents(app);
    expect(app.notices).toMatchObject([
      { message: expect.stringContaining('Every photo and seal matches its hash.') },
    ]);
  });

  test('the backup restores the settings', async () => {
    expect(settingsOf((await restoreFixture()).workspace)).toMatchObject({
      lengthUnit: 'm',
      tempUnit: 'C',
      dateOrder: 'DMY',
      theme: 'dark',
    });
  });
});
