import type { Permission } from '@/interfaces';

/** Granted until a test says otherwise. Asking while undetermined gives `answer`. */
export const createPermission = () => {
  let state: Permission = 'granted';
  let reply: Permission = 'granted';
  return {
    permission: async () => state,
    requestPermission: async () => (state = state === 'undetermined' ? reply : state),
    setPermission: (next: Permission, answer: Permission = 'granted') => {
      state = next;
      reply = answer;
    },
    isGranted: () => state === 'granted',
  };
};
