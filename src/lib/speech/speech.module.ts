import Voice from '@react-native-voice/voice';
import { Refusal } from '@/helpers/errors.helper';
import { createQueue } from '@/helpers/queue.helper';
import type { SpeechService } from '@/interfaces';
import { microphoneAccess } from '../permission/media';
import { recognize } from './recognize';

const MESSAGES = {
  refused: 'Dictation is not allowed. Type the note, or allow it in the system settings.',
  unable: 'Offline dictation is not set up on this device. Type the note instead.',
  failed: 'Dictation did not work. Try again, or type the note.',
};

/** There is one recognizer, and a new press can come while it finishes the last. */
const inTurn = createQueue();

/** Only an attempt reveals that the recognizer lacks the user's language. */
let unable = false;

const isAvailable = async () =>
  !unable &&
  (await microphoneAccess.permission()) !== 'denied' &&
  (await Voice.isAvailable().then(Boolean, () => false));

export const speech: SpeechService = {
  isAvailable,

  listen: onPartial => {
    let held = true;
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));

    const dictate = async (earlier: string): Promise<string> => {
      const all = (more: string) => `${earlier} ${more}`.trim();
      const { words, fault } = await recognize(released, more => onPartial(all(more)));
      unable ||= fault === 'unable';
      // Android ends at the first pause, with the button still down.
      if (held && words && !fault) return dictate(all(words));
      if (all(words) || !fault) return all(words);
      throw new Refusal(MESSAGES[unable || (await isAvailable()) ? fault : 'refused']);
    };

    return {
      words: inTurn(async () => {
        const permission = await microphoneAccess.requestPermission();
        if (permission !== 'granted') throw new Refusal(MESSAGES.refused);
        return dictate('');
      }),
      stop: () => {
        held = false;
        release();
      },
    };
  },
};
