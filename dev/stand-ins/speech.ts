import type { SpeechService } from '@/interfaces';
import { controls } from '../controls';

const WORD_MS = 220;

const isAllowed = () => controls.getState().speech !== 'denied';

export const speech: SpeechService = {
  isAvailable: async () => isAllowed(),
  listen: onPartial => {
    const { transcript } = controls.getState();
    let stop = () => {};
    const words = new Promise<string>((resolve, reject) => {
      if (!isAllowed()) return reject(new Error('Dictation is not allowed.'));
      const timers = (transcript.match(/\S+/g) ?? []).map((_, at, all) =>
        setTimeout(() => onPartial(all.slice(0, at + 1).join(' ')), (at + 1) * WORD_MS)
      );
      stop = () => {
        timers.forEach(clearTimeout);
        resolve(transcript);
      };
    });
    return { words, stop };
  },
};
