import { useController, useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { ChooseOne, FormField, SideBySide, Text } from '@/components';
import { METHODS, SURFACES, type Surface } from '@/constants/trade';
import { capitalize, fold } from '@/helpers/text.helper';
import { useSettings } from '@/profile/ui';
import { METHOD_NAMES } from '../../../helpers/measures.helper';
import type { EntryForm } from '../../../hooks/useEntryForm';

/** Digits with a point and a minus, which the number pads of iOS lack. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const ApplicationFields = ({ form, surfaces }: EntryForm & { surfaces: Surface[] }) => {
  const { control } = form;
  const { tempUnit } = useSettings();
  const surface = useWatch({ control, name: 'surface' });
  const method = useController({ control, name: 'method' }).field;
  const rinsed = useController({ control, name: 'rinsed' });
  const rinseOption = rinsed.field.value ? 'Rinsed' : 'Not rinsed';

  return (
    <>
      <FormField control={control} name="surface" label="Surface" placeholder="Choose or type" />
      <ChooseOne
        label="Common choices"
        options={(surfaces.length > 0 ? surfaces : SURFACES).map(capitalize)}
        value={capitalize(fold(surface))}
        onChange={chosen =>
          form.setValue('surface', chosen, { shouldDirty: true, shouldValidate: true })
        }
      />
      <View className="gap-1">
        <Text variant="label">Method</Text>
        <ChooseOne
          label="Method"
          options={METHODS}
          nameOf={name => METHOD_NAMES[name]}
          value={method.value}
          onChange={method.onChange}
        />
      </View>
      <SideBySide>
        <FormField
          control={control}
          name="dwell"
          label="Dwell time"
          inputMode="numeric"
          trailing={<Text tone="muted">min</Text>}
        />
        <FormField
          control={control}
          name="airTemp"
          label="Air temperature"
          placeholder="Optional"
          keyboardType={SIGNED_KEYPAD}
          trailing={<Text tone="muted">°{tempUnit}</Text>}
        />
      </SideBySide>
      <View className="gap-1">
        <Text variant="label">Rinse</Text>
        <ChooseOne
          label="Rinse"
          options={['Rinsed', 'Not rinsed']}
          value={rinsed.field.value === null ? null : rinseOption}
          error={rinsed.fieldState.error?.message}
          onChange={option => rinsed.field.onChange(option === 'Rinsed')}
        />
      </View>
    </>
  );
};
