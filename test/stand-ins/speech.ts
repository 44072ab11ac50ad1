import type { Dictation } from '@/interfaces';

export const createSpeech = () => {
  let available = true;
  let hear: ((words: string) => void) | undefined;
  return {
    isAvailable: async () => available,
    listen: (onPartial: (words: string) => void): Dictation => {
      let heard = '';
      let stop = () => {};
      const words = new Promise<string>((resolve, reject) => {
        if (!available) return reject(new Error('Dictation is not allowed.'));
        hear = more => onPartial((heard = `${heard} ${more}`.trim()));
        stop = () => {
          hear = undefined;
          resolve(heard);
        };
      });
      return { words, stop };
    },
    setAvailable: (next: boolean) => {
      available = next;
    },
    /** Adds words to the dictation under way. */
    say: (words: string) => hear?.(words),
  };
};
