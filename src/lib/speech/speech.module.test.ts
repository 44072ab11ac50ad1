import { readFileSync } from 'node:fs';

jest.mock('@react-native-voice/voice', () => ({
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  destroy: jest.fn(async () => {}),
  isAvailable: jest.fn(async () => 1),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    microphonePermissionStatus: 'not-determined',
    requestMicrophonePermission: jest.fn(async () => true),
  },
}));
jest.useFakeTimers();

let speech, Voice, VisionCamera;
beforeEach(() => {
  jest.resetModules();
  Voice = jest.requireMock('@react-native-voice/voice');
  ({ VisionCamera } = jest.requireMock('react-native-vision-camera'));
  ({ speech } = jest.requireActual('./speech.module'));
});

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const partial = words => Voice.onSpeechPartialResults({ value: [words] });
const phrase = words => Voice.onSpeechResults({ value: [words] });
const error = message => Voice.onSpeechError({ error: { message } });
const finish = words => {
  phrase(words);
  Voice.onSpeechEnd();
};

const hold = async () => {
  const shown = [];
  const { words, stop } = speech.listen(heard => shown.push(heard));
  await wait();
  const release = () => {
    stop();
    return wait();
  };
  return { words, shown, release };
};

test('words appear live, and the final ones come after the stop', async () => {
  const { words, shown, release } = await hold();
  partial('soft');
  await release();
  await release();
  finish('Soft sill');

  expect(await words).toBe('Soft sill');
  expect(shown).toEqual(['soft', 'Soft sill']);
  expect(Voice.stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['starts afresh', 'by the door'],
  ['repeats itself', 'Soft sill by the door'],
])('a pause neither loses nor doubles words when the recognizer %s', async (_, second) => {
  const { words, release } = await hold();
  phrase('Soft sill');
  partial(second);
  phrase(second);
  await release();
  finish(second);
  expect(await words).toBe('Soft sill by the door');
});

test('listening goes on while held, until there is only silence', async () => {
  const { words, shown } = await hold();
  finish('soft sill');
  await wait();
  finish('by the door');
  await wait();
  error('7/No match');

  expect(await words).toBe('soft sill by the door');
  expect(shown).toEqual(['soft sill', 'soft sill by the door']);
  expect(Voice.start).toHaveBeenCalledTimes(3);
});

test.each([
  ['is empty', () => finish('')],
  ['is an error', () => error('5/Client side error')],
  ['never comes', () => wait(3000)],
])('the words heard are kept when the last result %s', async (_, end) => {
  const { words, release } = await hold();
  partial('soft sill');
  await release();
  await end();
  expect(await words).toBe('soft sill');
});

test('a release before the start stops the recognizer once it has started', async () => {
  let started;
  Voice.start.mockReturnValue(new Promise(resolve => (started = resolve)));
  const { words, release } = await hold();
  await release();
  expect(Voice.stop).not.toHaveBeenCalled();

  started();
  await wait(3000);
  expect(await words).toBe('');
  expect(Voice.stop).toHaveBeenCalledTimes(1);
  expect(Voice.destroy).toHaveBeenCalledTimes(1);
});

test('a quick second press does not take the words of the first', async () => {
  const first = await hold();
  await first.release();
  const second = await hold();
  finish('one');
  await second.release();
  finish('two');
  expect(await Promise.all([first.words, second.words])).toEqual(['one', 'two']);
});

test.each([
  ['3/Audio recording error', 'did not work', true],
  ['13/Language unavailable', 'not set up', false],
])('the error %s says "%s", and leaves availability %s', async (message, said, available) => {
  const { words } = await hold();
  error(message);
  await expect(words).rejects.toThrow(said);
  expect(await speech.isAvailable()).toBe(available);
});

test('refusing the microphone makes dictation unavailable', async () => {
  VisionCamera.requestMicrophonePermission.mockResolvedValue(false);
  expect(await speech.isAvailable()).toBe(true);
  await expect(speech.listen(jest.fn()).words).rejects.toThrow('not allowed');
  expect(await speech.isAvailable()).toBe(false);
  expect(Voice.start).not.toHaveBeenCalled();
});

test('the installed library can create only on-device recognizers', () => {
  const source = file => readFileSync(require.resolve(`@react-native-voice/voice/${file}`), 'utf8');
  const android = source('android/src/main/java/com/wenkesj/voice/VoiceModule.java');

  expect(android.match(/create\w*SpeechRecognizer/g)).toEqual(['createOnDeviceSpeechRecognizer']);
  expect(source('ios/Voice/Voice.m')).toMatch(
    /!self.speechRecognizer.supportsOnDeviceRecognition.*requiresOnDeviceRecognition = YES.*recognitionTaskWithRequest/s
  );
});
