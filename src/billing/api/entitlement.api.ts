import { Refusal } from '@/helpers/errors.helper';
import { toMoment } from '@/helpers/time.helper';
import type { OwnedPlan } from '@/interfaces';
import {
  entitlementSchema,
  perWorkspace,
  workspaceDocument,
  type Entitlement,
  type Workspace,
} from '@/storage';
import { isEntitled, NO_PLAN } from '../helpers/entitlement.helper';

export const ENTITLEMENT_KEY = ['entitlement'];

const documentOf = perWorkspace(workspace =>
  workspaceDocument(workspace, ENTITLEMENT_KEY, {
    // Outside the data folder, so that no backup carries a plan to another phone.
    folder: 'entitlement',
    name: 'entitlement',
    title: 'your plan',
    schema: entitlementSchema,
  })
);

/** Invalid content counts as no plan until the store answers. An I/O error rejects. */
export const readEntitlement = async (workspace: Workspace): Promise<Entitlement> =>
  (await documentOf(workspace)
    .read()
    .catch((error: unknown) => {
      if (error instanceof Refusal) return null;
      throw error;
    })) ?? NO_PLAN;

export const hasPlan = async (workspace: Workspace): Promise<boolean> =>
  isEntitled(await readEntitlement(workspace));

export const recordPlan = async (workspace: Workspace, owned: OwnedPlan): Promise<Entitlement> => {
  const document = documentOf(workspace);
  // This is only a copy of what the store knows, so its word replaces one that cannot be read.
  await document.read().catch(() => document.setAside());
  return document.update(() => ({
    plan: owned.plan,
    expiresAt: owned.expiresAt && toMoment(Date.parse(owned.expiresAt)),
    lastCheckedAt: workspace.services.clock.now(),
  }));
};
