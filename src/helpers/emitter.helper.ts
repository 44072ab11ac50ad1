import type { Unsubscribe } from '@/interfaces';

export interface Emitter<Event> {
  on: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export const createEmitter = <Event = void>(): Emitter<Event> => {
  const listeners = new Set<(event: Event) => void>();
  return {
    on: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
};
