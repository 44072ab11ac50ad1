import { FILES_CONTRACT } from '../support/files-contract';
import { tempFolder } from '../support/temp-folder';
import { createTestServices } from '.';
import { withFaults } from './faults';
import { createFiles } from './files';

describe('the Node file service', () => {
  test.each(FILES_CONTRACT)('%s', (_, holds) => holds(createFiles(tempFolder())));
});

describe('with no fault set', () => {
  test.each(FILES_CONTRACT)('%s', (_, holds) => holds(withFaults(createFiles(tempFolder())).files));
});

test('a relaunch finds the files and settings of a process that died', async () => {
  const first = createTestServices();
  await first.files.writeText('job.json', '{}');
  await first.settings.write('theme', 'dark');
  first.faults.die();
  await expect(first.settings.write('theme', 'light')).rejects.toThrow('died');

  const second = createTestServices({ root: first.root });
  expect(await second.files.readText('job.json')).toBe('{}');
  expect(await second.settings.read('theme')).toBe('dark');
  expect(await createTestServices().settings.read('theme')).toBeNull();
});
