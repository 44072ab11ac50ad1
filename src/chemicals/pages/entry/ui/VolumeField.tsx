import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Field, Text } from '@/components';
import { useAction } from '@/hooks';
import { changeSettings } from '@/profile';
import { formatVolumes, type VolumeUnit } from '../../../helpers/measures.helper';
import type { EntryForm } from '../../../hooks/useEntryForm';

const UNITS: VolumeUnit[] = ['L', 'gal'];

const UnitSwitch = (props: { value: VolumeUnit; onChange: (unit: VolumeUnit) => void }) => (
  <View role="radiogroup" aria-label="Unit" className="-mr-3 flex-row">
    {UNITS.map(unit => {
      const checked = unit === props.value;
      return (
        <Pressable
          key={unit}
          role="radio"
          aria-checked={checked}
          className="min-h-12 min-w-14 py-1 pr-1 active:opacity-70"
          onPress={() => props.onChange(unit)}>
          <View
            className={`grow items-center justify-center rounded-md px-2 ${checked ? 'bg-primary' : 'bg-page'}`}>
            <Text variant="control" tone={checked ? 'on-primary' : 'muted'}>
              {unit}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);

export const VolumeField = ({ form, schema }: EntryForm) => {
  const { field, fieldState } = useController({ control: form.control, name: 'volume' });
  const { ref, value, onChange, onBlur } = field;
  const remember = useAction(changeSettings);
  const liters = schema.shape.volume.safeParse(value).data;

  const chooseUnit = (unit: VolumeUnit) => {
    onChange({ ...value, unit });
    remember.mutate({ volumeUnit: unit });
  };

  return (
    <Field
      ref={ref}
      label="Volume of mix"
      inputMode="decimal"
      value={value.amount}
      onChangeText={amount => onChange({ ...value, amount })}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={liters ? formatVolumes(liters, value.unit) : 'Product and water together.'}
      trailing={<UnitSwitch value={value.unit} onChange={chooseUnit} />}
    />
  );
};
