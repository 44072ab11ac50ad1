import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField, Icon, Text, useTint } from '@/components';
import { formatMix, formatPercent, strengthPct } from '../../../helpers/measures.helper';
import { ratioOf } from '../../../helpers/typed-entry.helper';
import type { EntryForm } from '../../../hooks/useEntryForm';

/** A ratio typed the wrong way round shows here at once, as a strength many times too high. */
const Strength = ({ form, schema }: EntryForm) => {
  const { data } = schema
    .pick({ concentration: true, partsProduct: true, partsWater: true })
    .safeParse(useWatch({ control: form.control }));
  const mix = data && { baseConcPct: data.concentration, mixRatio: ratioOf(data) };
  return (
    <View
      aria-live="polite"
      collapsable={false}
      className="flex-row items-center gap-3 rounded-xl p-3"
      style={useTint('accent')}>
      <Icon name="water-percent" tone="accent-ink" size={30} />
      <View className="flex-1">
        <Text variant="strong">
          {mix ? `${formatPercent(strengthPct(mix))} on the surface` : 'Strength on the surface'}
        </Text>
        <Text variant="caption" tone="muted">
          {mix ? formatMix(mix) : 'Fill in the mix to see it.'}
        </Text>
      </View>
    </View>
  );
};

export const MixFields = (entry: EntryForm) => {
  const number = { control: entry.form.control, inputMode: 'decimal' } as const;
  const parts = { ...number, selectTextOnFocus: true, className: 'grow basis-[7rem]' };
  return (
    <>
      <FormField
        {...number}
        name="concentration"
        label="Base concentration"
        placeholder="As on the label"
        trailing={<Text tone="muted">%</Text>}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2.5">
        <FormField {...parts} name="partsProduct" label="Parts product" />
        <FormField {...parts} name="partsWater" label="Parts water" />
      </View>
      <Strength {...entry} />
    </>
  );
};
