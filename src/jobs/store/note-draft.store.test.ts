import { addJob, setUpApp } from '../../../test/support/app';
import { addPhoto } from '../../../test/support/photos';
import { addPin } from '../../../test/support/pins';
import { readJob } from '../api/jobs.api';
import { noteDraftOf } from './note-draft.store';

const setUpDraft = async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  const pin = await addPin(app, job, await addPhoto(app, job));
  const draft = noteDraftOf(app.workspace, job.id, pin);
  const flushAndReadNote = async () => {
    await draft.save();
    return (await readJob(app.workspace, job.id)).pins[0].note;
  };
  return { services: app.services, draft, flushAndReadNote };
};

/** Replaces the recognizer. Returns one manually settled session per `listen` call. */
const stubRecognizer = services => {
  const sessions = [];
  services.speech.listen = emitPartial => ({
    words: new Promise((resolve, reject) => sessions.push({ emitPartial, resolve, reject })),
    stop: () => {},
  });
  return sessions;
};

test('rapid keystrokes are coalesced into one write', async () => {
  const { services, draft, flushAndReadNote } = await setUpDraft();
  services.faults.resetCounts();
  for (const text of ['S', 'Si', 'Sil', 'Sill']) draft.write(text);
  expect(await flushAndReadNote()).toBe('Sill');
  expect(services.faults.calls.filter(({ operation }) => operation === 'move')).toHaveLength(1);
});

test('partial and final transcripts are appended to the note', async () => {
  const { services, draft, flushAndReadNote } = await setUpDraft();
  draft.write('Left end:');
  const dictation = draft.dictate();
  services.speech.say('soft');
  expect(await flushAndReadNote()).toBe('Left end: soft');
  services.speech.say('sill');
  dictation.stop();
  await dictation.words;
  expect(await flushAndReadNote()).toBe('Left end: soft sill');
});

test('overlapping dictations are appended once each, in order', async () => {
  const { services, draft, flushAndReadNote } = await setUpDraft();
  const sessions = stubRecognizer(services);
  const first = draft.dictate();
  sessions[0].emitPartial('soft');
  const second = draft.dictate();
  sessions[1].emitPartial('by the');
  sessions[0].resolve('Soft sill');
  sessions[1].resolve('by the door');
  await Promise.all([first.words, second.words]);
  expect(await flushAndReadNote()).toBe('Soft sill by the door');
});

test('a partial transcript is kept when the recognizer fails', async () => {
  const { services, draft, flushAndReadNote } = await setUpDraft();
  const sessions = stubRecognizer(services);
  const dictation = draft.dictate();
  sessions[0].emitPartial('soft sill');
  sessions[0].reject(new Error('Recognizer failed.'));
  await expect(dictation.words).rejects.toThrow('Recognizer failed.');
  expect(await flushAndReadNote()).toBe('soft sill');
  expect(draft.store.getState().hearing).toBe(false);
});

test('a note that fails on a full disk is kept, and saved on retry', async () => {
  const { services, draft, flushAndReadNote } = await setUpDraft();
  services.faults.fillAfter(0);
  draft.write('Soft sill');
  expect(await flushAndReadNote()).toBe('');
  expect(draft.store.getState().error).toMatch('storage is full');

  services.faults.fillAfter(Infinity);
  expect(await flushAndReadNote()).toBe('Soft sill');
  expect(draft.store.getState().error).toBeUndefined();
});
