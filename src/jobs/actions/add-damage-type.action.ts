import { newId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import type { DamageType, Workspace } from '@/storage';
import { updateDamageTypes } from '../api/damage-types.api';
import { newTypeSchema, typeNamed, type NewType } from '../helpers/damage-type.helper';

/** A name that a type has already, however it is typed, gives that type and shows it again. */
export const addDamageType = async (workspace: Workspace, input: NewType): Promise<DamageType> => {
  const { label } = accept(newTypeSchema, input);
  const added = { id: newId(), label, builtIn: false, hidden: false, useCount: 0 };
  const saved = await updateDamageTypes(workspace, types => {
    const known = typeNamed(types, label);
    if (!known) return [...types, added];
    return types.map(type => (type === known ? { ...type, hidden: false } : type));
  });
  return typeNamed(saved, label) ?? added;
};
