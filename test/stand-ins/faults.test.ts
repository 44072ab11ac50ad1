import { tempFolder } from '../support/temp-folder';
import { withFaults } from './faults';
import { createFiles } from './files';

const setUp = () => {
  const disk = createFiles(tempFolder());
  return { disk, ...withFaults(disk) };
};

test('the write that the process dies in is torn, and nothing works after it', async () => {
  const { disk, files, faults } = setUp();
  faults.dieAt(2);
  await files.writeText('a', 'whole');
  await files.readText('a');
  await expect(files.appendBytes('a', Buffer.from('12345678'))).rejects.toThrow('died');
  await expect(files.exists('a')).rejects.toThrow('died');
  await expect(files.remove('a')).rejects.toThrow('died');

  expect(await disk.readText('a')).toBe('whole1234');
  expect(faults.mutations()).toBe(2);
  expect(faults.calls.map(call => call.operation)).toEqual([
    'writeText',
    'readText',
    'appendBytes',
  ]);
});

test('a folder that the process dies removing is left half there', async () => {
  const { disk, files, faults } = setUp();
  await files.makeFolder('job');
  for (const name of 'abcd') await files.writeText(`job/${name}`, name);
  faults.dieAt(1);
  await expect(files.remove('job')).rejects.toThrow('died');
  expect(await disk.list('job')).toHaveLength(2);
});

test('a full disk cuts a write short, and still reads, moves and removes', async () => {
  const { files, faults } = setUp();
  faults.fillAfter(8);
  await files.writeText('a', '12345');
  await expect(files.copy('a', 'b')).rejects.toThrow('No space');
  await files.move('b', 'c');
  await files.remove('a');
  expect(await files.list('')).toEqual([{ name: 'c', isFolder: false, size: 3 }]);
});
