import { View } from 'react-native';
import { Banner, Button, Chip, Row, Text, ToggleMark, Waiting } from '@/components';
import type { PaidPlan } from '@/interfaces';
import { OFFERS, PLAN_NAMES } from '../../../constants/plans';
import type { usePrices } from '../../../hooks/usePrices';

interface Props {
  prices: ReturnType<typeof usePrices>;
  owned: PaidPlan | 'none';
  chosen: PaidPlan | undefined;
  onChoose: (plan: PaidPlan) => void;
}

export const Offers = ({ prices, owned, chosen, onChoose }: Props) => {
  if (prices.isFetching) return <Waiting query={{ ...prices, error: null }} />;
  const offers = OFFERS.filter(({ plan }) => prices.data?.[plan]);
  if (offers.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="No prices from the store"
        message={prices.error?.message ?? 'It offers no plans on this account right now.'}>
        <Button title="Try again" variant="quiet" size="md" onPress={() => prices.refetch()} />
      </Banner>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5">
      {offers.map(({ plan, per, terms }) => (
        <Row
          key={plan}
          role="radio"
          aria-checked={plan === chosen}
          highlighted={plan === chosen}
          disabled={plan === owned}
          title={PLAN_NAMES[plan]}
          subtitle={terms}
          onPress={() => onChoose(plan)}
          leading={<ToggleMark kind="radio" checked={plan === chosen} />}
          trailing={
            plan === owned ? (
              <Chip label="Current" tone="success" />
            ) : (
              <View className="items-end">
                <Text variant="title">{prices.data?.[plan]}</Text>
                <Text variant="caption" tone="muted">
                  {per}
                </Text>
              </View>
            )
          }
        />
      ))}
    </View>
  );
};
