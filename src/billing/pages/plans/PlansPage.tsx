import { useState } from 'react';
import { Banner, Button, Screen, Text } from '@/components';
import { useAction } from '@/hooks';
import type { PageProps, PaidPlan } from '@/interfaces';
import { manageSubscription } from '../../actions/plan.action';
import { PLAN_NAMES } from '../../constants/plans';
import { isEntitled } from '../../helpers/entitlement.helper';
import { getSelectedPlan } from '../../helpers/selection.helper';
import { useBuyPlan } from '../../hooks/useBuyPlan';
import { useEntitlement } from '../../hooks/useEntitlement';
import { usePrices } from '../../hooks/usePrices';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { CurrentPlan } from './ui/CurrentPlan';
import { Offers } from './ui/Offers';
import { Unlocks } from './ui/Unlocks';

export const PlansPage = ({ navigation }: PageProps<'Plans'>) => {
  const entitlement = useEntitlement();
  const owned = entitlement.plan;
  const prices = usePrices();
  const buy = useBuyPlan();
  const restore = useRestorePurchase();
  const manage = useAction(manageSubscription);

  const [tapped, setTapped] = useState<PaidPlan | null>(null);
  const chosen = getSelectedPlan(owned, tapped, prices.data);
  const doneButton = isEntitled(entitlement) && <Button title="Done" onPress={navigation.goBack} />;
  const buyButton = chosen && (
    <Button
      title={
        buy.isPending
          ? 'Waiting for the store'
          : `Buy ${PLAN_NAMES[chosen]} for ${prices.data?.[chosen]}`
      }
      busy={buy.isPending}
      onPress={() => buy.mutate(chosen)}
    />
  );

  return (
    <Screen title="Plans" subtitle="Paid through your app store" footer={buyButton ?? doneButton}>
      {isEntitled(entitlement) && <CurrentPlan entitlement={entitlement} />}
      {buy.data === 'pending' && buy.variables !== owned && (
        <Banner
          tone="info"
          icon="clock-outline"
          title="Your purchase is waiting for approval"
          message="The plan starts as soon as the store confirms it. You can keep working."
        />
      )}
      <Unlocks hasPlan={isEntitled(entitlement)} />
      {owned !== 'lifetime' && (
        <Offers prices={prices} owned={owned} chosen={chosen} onChoose={setTapped} />
      )}
      <Text variant="caption" tone="muted">
        A weekly or yearly plan is charged to your store account and renews by itself unless you
        cancel at least 24 hours before it ends. Buying Lifetime does not cancel a subscription.
        Your records stay yours when a plan ends.
      </Text>
      <Button
        title="Restore purchase"
        variant="quiet"
        size="md"
        icon="restore"
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <Button
        title="Manage subscription"
        variant="plain"
        size="sm"
        icon="open-in-new"
        onPress={() => manage.mutate()}
      />
    </Screen>
  );
};
