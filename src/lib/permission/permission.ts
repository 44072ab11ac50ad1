import { createQueue } from '@/helpers/queue.helper';
import type { NeedsPermission, Permission } from '@/interfaces';

/** An Android activity keeps one listener for answers, so a second prompt would strand the first. */
const inTurn = createQueue();

/** `read` never prompts. `ask` prompts, and says whether the user agreed. */
export const createPermission = (
  read: () => Promise<Permission>,
  ask: () => Promise<boolean>
): NeedsPermission => {
  // Android can report a refusal as never asked, which would invite asking in a loop.
  let refused = false;
  const permission = async () => {
    const status = await read();
    return status === 'undetermined' && refused ? 'denied' : status;
  };
  return {
    permission,
    requestPermission: () =>
      inTurn(async () => {
        const status = await permission();
        if (status !== 'undetermined') return status;
        refused = !(await ask());
        return refused ? 'denied' : 'granted';
      }),
  };
};
