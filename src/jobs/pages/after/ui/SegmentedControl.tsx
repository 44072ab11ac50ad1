import { Pressable, View } from 'react-native';
import { Text } from '@/components';

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group drawn as one row of equal segments. */
export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="max-w-full grow basis-[16rem] flex-row rounded-3xl border border-edge bg-card">
    {options.map(option => {
      const isChecked = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isChecked}
          onPress={() => onChange(option.value)}
          className={`min-h-12 flex-1 justify-center rounded-3xl px-2 py-1 active:opacity-70 ${isChecked ? 'bg-primary' : 'bg-card'}`}>
          <Text variant="label" tone={isChecked ? 'on-primary' : 'ink'} className="text-center">
            {option.title}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
