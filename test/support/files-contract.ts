import assert from 'node:assert/strict';
import type { FileService } from '@/interfaces';

const bytesOf = async (files: FileService, path: string, position = 0, length = 100_000) => [
  ...(await files.readBytes(path, position, length)),
];

const listing = async (files: FileService, folder: string) =>
  [...(await files.list(folder))]
    .map(({ name, isFolder, size }) => `${name}${isFolder ? '/' : ''} ${size}`)
    .sort();

/** What every file service promises. Each case starts from an empty root and an empty cache. */
export const FILES_CONTRACT = Object.entries<(files: FileService) => Promise<void>>({
  'the root and the cache are there from the start, apart': async files => {
    assert.ok(await files.exists(''));
    await files.writeText('a', 'a');
    await files.writeText('cache/b', 'bb');
    assert.deepEqual(await listing(files, ''), ['a 1']);
    assert.deepEqual(await listing(files, 'cache'), ['b 2']);
    await files.remove('cache');
    await files.writeText('cache/c', 'c');
    assert.deepEqual(await listing(files, 'cache'), ['c 1']);
  },

  'text is UTF-8, and a write replaces the whole file': async files => {
    await files.writeText('café #1 100%.json', 'a much longer first version');
    await files.writeText('café #1 100%.json', 'é→🏠');
    assert.equal(await files.readText('café #1 100%.json'), 'é→🏠');
    assert.equal(await files.size('café #1 100%.json'), 9);
  },

  'text cut off inside a character still reads': async files => {
    await files.appendBytes('torn', Uint8Array.of(0x61, 0xc3));
    assert.equal(await files.readText('torn'), 'a\ufffd');
  },

  'folders are made with their parents, and list one level': async files => {
    await files.makeFolder('a/b/c');
    await files.writeText('a/note', 'four');
    await files.makeFolder('a');
    assert.deepEqual(await listing(files, 'a'), ['b/ 0', 'note 4']);
    assert.ok(await files.exists('a/b/c'));
    assert.deepEqual(await listing(files, 'no/such'), []);
  },

  'no write makes its own folder': async files => {
    await files.writeText('a', 'a');
    await assert.rejects(files.writeText('no/b', 'b'));
    await assert.rejects(files.appendBytes('no/b', Uint8Array.of(1)));
    await assert.rejects(files.copy('a', 'no/b'));
    await assert.rejects(files.move('a', 'no/b'));
    assert.deepEqual(await listing(files, ''), ['a 1']);
  },

  'a missing file rejects, and nothing is left behind': async files => {
    await files.writeText('a', 'a');
    assert.equal(await files.exists('none'), false);
    await assert.rejects(files.readText('none'));
    await assert.rejects(files.readBytes('none', 0, 1));
    await assert.rejects(files.overwriteBytes('none', 0, Uint8Array.of(1)));
    await assert.rejects(files.size('none'));
    await assert.rejects(files.sha256('none'));
    await assert.rejects(files.move('none', 'b'));
    await assert.rejects(files.copy('none', 'b'));
    await assert.rejects(files.appendFile('none', 'a'));
    await assert.rejects(files.appendFile('a', 'none'));
    assert.deepEqual(await listing(files, ''), ['a 1']);
  },

  'overwriteBytes changes only the bytes at the position': async files => {
    await files.writeText('a', 'abcde');
    await files.overwriteBytes('a', 1, Uint8Array.of(0x58, 0x59));
    assert.equal(await files.readText('a'), 'aXYde');
  },

  'appended bytes and files follow each other exactly': async files => {
    const every = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);
    await files.appendBytes('photo', every);
    await files.appendBytes('pdf', every.subarray(5, 7));
    await files.appendFile('pdf', 'photo');
    await files.appendBytes('pdf', Uint8Array.of(9));
    assert.deepEqual(await bytesOf(files, 'pdf'), [5, 6, ...every, 9]);
  },

  'a read stops at the end of the file': async files => {
    await files.appendBytes('a', Uint8Array.of(1, 2, 3, 4));
    assert.deepEqual(await bytesOf(files, 'a', 1, 2), [2, 3]);
    assert.deepEqual(await bytesOf(files, 'a', 3, 9), [4]);
    assert.deepEqual(await bytesOf(files, 'a', 4, 9), []);
    assert.deepEqual(await bytesOf(files, 'a', 9, 9), []);
    assert.deepEqual(await bytesOf(files, 'a', 1, 0), []);
  },

  'move and copy never overwrite': async files => {
    await files.writeText('a', 'first');
    await files.writeText('b', 'second');
    await assert.rejects(files.move('a', 'b'));
    await assert.rejects(files.copy('a', 'b'));
    await files.copy('a', 'c');
    await files.move('a', 'cache/d');
    assert.deepEqual(await listing(files, ''), ['b 6', 'c 5']);
    assert.equal(await files.readText('cache/d'), 'first');
  },

  'a removed folder is gone until it is made again': async files => {
    await files.makeFolder('job/photos');
    await files.writeText('job/photos/a', 'a');
    await files.remove('job');
    await files.remove('job/photos/a');
    assert.equal(await files.exists('job/photos'), false);
    assert.deepEqual(await listing(files, 'job/photos'), []);
    await assert.rejects(files.writeText('job/photos/b', 'b'));
    await files.makeFolder('job/photos');
    await files.writeText('job/photos/b', 'b');
    assert.deepEqual(await listing(files, 'job/photos'), ['b 1']);
  },

  'the hash is SHA-256 in lower-case hex': async files => {
    await files.writeText('a', 'abc');
    assert.equal(
      await files.sha256('a'),
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
    );
  },

  'no path leads out of the root': async files => {
    await assert.rejects(files.writeText('../outside', 'a'));
  },
});
