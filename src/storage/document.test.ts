import { z } from 'zod';
import { withFaults } from '../../test/stand-ins/faults';
import { createFiles } from '../../test/stand-ins/files';
import { tempFolder } from '../../test/support/temp-folder';
import { openDocument } from './document';

const spec = { folder: 'notes', name: 'note', title: 'this note', schema: z.string().min(1) };

const setUp = async (...saves) => {
  const disk = createFiles(tempFolder());
  const open = (options = {}, files = disk) => openDocument(files, { ...spec, ...options });
  const document = open();
  for (const text of saves) await document.update(() => text);
  const names = async () => (await disk.list('notes')).map(entry => entry.name).sort();
  return { disk, open, document, names };
};

test('a document that was never written reads as null', async () => {
  expect(await (await setUp()).document.read()).toBeNull();
});

test('keeps the last save and the one before it', async () => {
  const { open, names } = await setUp('a', 'b', 'c');
  expect(await open().read()).toBe('c');
  expect(await names()).toEqual(['note.2.json', 'note.3.json']);
});

test('changes made at once all land, in order', async () => {
  const { open, document } = await setUp('>');
  await Promise.all([...'abcdefghijkl'].map(letter => document.update(text => text + letter)));
  expect(await open().read()).toBe('>abcdefghijkl');
});

test('dying at any step of a save leaves the old text or the new, and the new if it was reported', async () => {
  for (let step = 1; step <= 4; step++) {
    const { disk, open } = await setUp('a', 'old');
    const { files, faults } = withFaults(disk);
    faults.dieAt(step);
    const reported = await open({}, files)
      .update(() => 'new')
      .catch(() => 'old');
    const onFallback = jest.fn();
    const reopened = open({ onFallback });
    expect(await reopened.read()).toBe(reported);
    expect(onFallback).not.toHaveBeenCalled();
    await reopened.update(() => 'next');
    expect(await open().read()).toBe('next');
  }
});

test('a full disk fails the save and keeps what was there', async () => {
  const { disk, open } = await setUp('old');
  const { files, faults } = withFaults(disk);
  const document = open({}, files);
  faults.fillAfter(5);
  await expect(document.update(() => 'new')).rejects.toThrow('No space');
  expect([await document.read(), await open().read()]).toEqual(['old', 'old']);
});

test('a damaged save falls back, says so, and is kept', async () => {
  const { disk, open, names } = await setUp('a', 'b');
  await disk.writeText('notes/note.2.json', '{"format":1,"da');
  const onFallback = jest.fn();
  const document = open({ onFallback });
  expect(await document.read()).toBe('a');
  expect(onFallback).toHaveBeenCalledTimes(1);
  for (const text of 'cde') await document.update(() => text);
  expect(await names()).toEqual(['note.2.unreadable', 'note.4.json', 'note.5.json']);
});

test('with no readable save it refuses to read or write, and resets nothing', async () => {
  const { disk, open, names } = await setUp('a');
  await disk.writeText('notes/note.1.json', '{"format":1,"data":7}');
  await expect(open().read()).rejects.toThrow('can’t be read');
  await expect(open().update(() => 'b')).rejects.toThrow('can’t be read');
  expect(await names()).toEqual(['note.1.json']);
});

test('a newer format is refused and never fallen back from', async () => {
  const { disk, open } = await setUp('a');
  await disk.writeText('notes/note.2.json', '{"format":999,"data":"b"}');
  await expect(open().read()).rejects.toThrow('newer version');
});

test('an I/O error rejects, and the next read gives the latest save', async () => {
  const { disk, open } = await setUp('a', 'b');
  const document = open();
  jest.spyOn(disk, 'readText').mockRejectedValueOnce(new Error('EMFILE'));
  await expect(document.read()).rejects.toThrow('EMFILE');
  expect(await document.read()).toBe('b');
});

test('a save torn inside a UTF-8 character falls back', async () => {
  const { disk, open } = await setUp('a');
  await disk.appendBytes('notes/note.2.json', Buffer.from('{"format":1,"data":"é').subarray(0, -1));
  expect(await open().read()).toBe('a');
});

test('setAside rejects on an I/O error and leaves the document readable', async () => {
  const { disk, open } = await setUp('a');
  const document = open();
  jest.spyOn(disk, 'readText').mockRejectedValueOnce(new Error('EMFILE'));
  await expect(document.setAside()).rejects.toThrow('EMFILE');
  expect(await document.read()).toBe('a');
});

test('setAside gives the data of a valid document', async () => {
  const { open } = await setUp('a');
  expect(await open().setAside()).toBe('a');
});

test('refuses to save what it could not load', async () => {
  const { open, document } = await setUp('a');
  await expect(document.update(() => '')).rejects.toThrow();
  expect(await open().read()).toBe('a');
});

test.each([
  ['finished', Infinity],
  ['cut short between its two copies', 3],
])('no fallback undoes a final change that was %s', async (_how, step) => {
  const { disk, open, names } = await setUp('draft');
  const { files, faults } = withFaults(disk);
  faults.dieAt(step);
  await open({ isFinal: () => true }, files).update(() => 'signed');
  expect(await open().read()).toBe('signed');

  const latest = (await names()).filter(name => name.endsWith('.json')).at(-1);
  await disk.writeText(`notes/${latest}`, '');
  expect(await open().read()).toBe('signed');
});
