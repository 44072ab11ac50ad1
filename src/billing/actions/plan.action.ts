import { codeOf, Refusal } from '@/helpers/errors.helper';
import type { PaidPlan, PurchaseOutcome } from '@/interfaces';
import type { Entitlement, Workspace } from '@/storage';
import { readEntitlement, recordPlan } from '../api/entitlement.api';

const inPlainWords = (error: unknown): never => {
  throw new Refusal(
    codeOf(error) === 'unreachable'
      ? 'The store can’t be reached. Check your connection and try again.'
      : 'The store declined the request. Your plan has not changed.'
  );
};

export const readPrices = (workspace: Workspace) =>
  workspace.services.billing.getPrices().catch(inPlainWords);

export const buyPlan = async (
  workspace: Workspace,
  plan: PaidPlan
): Promise<PurchaseOutcome['status']> => {
  const outcome = await workspace.services.billing.purchase(plan).catch(inPlainWords);
  if (outcome.status === 'purchased') await recordPlan(workspace, outcome.owned);
  return outcome.status;
};

export const restorePurchase = async (workspace: Workspace): Promise<Entitlement> =>
  recordPlan(workspace, await workspace.services.billing.restore().catch(inPlainWords));

export const manageSubscription = (workspace: Workspace): Promise<void> =>
  workspace.services.billing.manageSubscription().catch(inPlainWords);

export const checkPlan = async (workspace: Workspace): Promise<void> => {
  const before = await readEntitlement(workspace);
  const owned = await workspace.services.billing.getPlan();
  // A slow answer must not undo a purchase that was made while it was on its way.
  if (before === (await readEntitlement(workspace))) await recordPlan(workspace, owned);
};

/** Keeps the plan current. Being offline is normal here, so a failed check says nothing. */
export const followPlan = (workspace: Workspace): void => {
  const { billing, system } = workspace.services;
  const quietly = (work: Promise<unknown>) => void work.catch(() => undefined);
  workspace.onClose(billing.onChange(owned => quietly(recordPlan(workspace, owned))));
  workspace.onClose(system.onForeground(() => quietly(checkPlan(workspace))));
  quietly(checkPlan(workspace));
};
