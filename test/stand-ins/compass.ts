import { createEmitter } from '@/helpers/emitter.helper';

/** Silent until a test emits a heading. */
export const createCompass = () => {
  const headings = createEmitter<number>();
  return { watch: headings.on, emit: headings.emit };
};
