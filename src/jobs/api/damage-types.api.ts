import { z } from 'zod';
import {
  damageTypeSchema,
  perWorkspace,
  workspaceDocument,
  type DamageType,
  type DocumentSpec,
  type Workspace,
} from '@/storage';
import { BUILT_IN_TYPES } from '../constants/damage-types';

export const DAMAGE_TYPES_KEY = ['damage-types'];

export const damageTypesSpec = (dataFolder: string): DocumentSpec<DamageType[]> => ({
  folder: `${dataFolder}/damage-types`,
  name: 'damage-types',
  title: 'your damage types',
  schema: z.array(damageTypeSchema),
});

const FIRST_TYPES: DamageType[] = BUILT_IN_TYPES.map(({ id, label }) => ({
  id,
  label,
  builtIn: true,
  hidden: false,
  useCount: 0,
}));

const typesDocument = perWorkspace(workspace =>
  workspaceDocument(workspace, DAMAGE_TYPES_KEY, {
    ...damageTypesSpec(workspace.dataFolder),
    onSetAside: () =>
      workspace.tell({
        title: 'Your damage types can’t be read',
        message:
          'The built-in types are in use, and every pin keeps its label. Add your own again under Damage types in Settings.',
      }),
  })
);

/** The built-in types, then the user's own. Hidden ones are among them. */
export const readDamageTypes = async (workspace: Workspace): Promise<DamageType[]> => {
  const document = typesDocument(workspace);
  return (await document.read().catch(() => document.setAside())) ?? FIRST_TYPES;
};

export const updateDamageTypes = async (
  workspace: Workspace,
  change: (types: DamageType[]) => DamageType[]
): Promise<DamageType[]> => {
  // Sets an unreadable document aside, which `update` would reject.
  await readDamageTypes(workspace);
  return typesDocument(workspace).update(types => change(types ?? FIRST_TYPES));
};

/**
 * Adds to the use counts, by type id. It follows a pin's save and only orders the picker, so its
 * failure must not be reported as a pin that was lost.
 */
export const countUses = (workspace: Workspace, uses: Record<string, number>): Promise<unknown> =>
  updateDamageTypes(workspace, types =>
    types.map(type => ({ ...type, useCount: Math.max(0, type.useCount + (uses[type.id] ?? 0)) }))
  ).catch(() => undefined);
