import type { Workspace } from '@/storage';
import { updateDamageTypes } from '../api/damage-types.api';

/** Takes a type out of the picker's list, or puts it back. Its pins stay. */
export const hideDamageType = async (
  workspace: Workspace,
  { typeId, hidden }: { typeId: string; hidden: boolean }
): Promise<void> => {
  await updateDamageTypes(workspace, types =>
    types.map(type => (type.id === typeId ? { ...type, hidden } : type))
  );
};
