import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';

export interface Recognition {
  words: string;
  /** 'unable': the handset lacks the language, or dictation is switched off. */
  fault?: 'unable' | 'failed';
}

/** Android's error numbers, then iOS's. */
const SILENCE = [6, 7, 1110];
const UNABLE = [12, 13, 201];

/** How long the last words may take to arrive after a stop. */
const LAST_WORDS_MS = 3000;

const faultOf = ({ error }: SpeechErrorEvent): Recognition['fault'] => {
  // Both platforms write "number/text".
  const number = parseInt(error?.message ?? '', 10);
  if (SILENCE.includes(number)) return undefined;
  return UNABLE.includes(number) || error?.code === 'unavailable' ? 'unable' : 'failed';
};

/** After a pause, some versions of iOS start their text afresh and others repeat it. */
const followedBy = (phrases: string[], next: string) => {
  const last = phrases[phrases.length - 1];
  return last && next.startsWith(last) ? [...phrases.slice(0, -1), next] : [...phrases, next];
};

/** Runs the recognizer once, until it ends by itself or has answered the release. */
export const recognize = async (
  released: Promise<void>,
  onPartial: (words: string) => void
): Promise<Recognition> => {
  let finished: string[] = [];
  let heard: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hear = ({ value }: SpeechResultsEvent) => {
    const phrase = value?.[0]?.trim();
    // A last result can be empty although the partial ones were not.
    if (!phrase) return;
    heard = followedBy(finished, phrase);
    onPartial(heard.join(' '));
  };

  // The library binds its handlers at the start and keeps them until it is destroyed.
  const ended = new Promise<Recognition['fault']>(resolve => {
    Voice.onSpeechPartialResults = hear;
    Voice.onSpeechResults = event => {
      hear(event);
      finished = heard;
    };
    Voice.onSpeechEnd = () => resolve(undefined);
    Voice.onSpeechError = event => resolve(faultOf(event));
  });

  const run = async () => {
    await Voice.start('');
    const first = await Promise.race([ended, released.then(() => 'released' as const)]);
    if (first !== 'released') return first;
    await Voice.stop();
    // Stopping a recognizer that has heard nothing raises errors that mean only that.
    await Promise.race([ended, new Promise<void>(end => (timer = setTimeout(end, LAST_WORDS_MS)))]);
  };

  const fault = await run().catch(() => 'failed' as const);
  clearTimeout(timer);
  await Voice.destroy();
  return { words: heard.join(' '), fault };
};
