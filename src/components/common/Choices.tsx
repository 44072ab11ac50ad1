import { Pressable, View } from 'react-native';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Value[];
  nameOf?: (value: Value) => string;
  error?: string;
}

interface PillsProps<Value> extends Props<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly (Value | null)[];
  onPress: (value: Value) => void;
}

const Pills = <Value extends string>(props: PillsProps<Value>) => (
  <View className="gap-1">
    <View
      role={props.role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={props.label}
      className="flex-row flex-wrap gap-2">
      {props.options.map(value => {
        const checked = props.chosen.includes(value);
        return (
          <Pressable
            key={value}
            role={props.role}
            aria-checked={checked}
            onPress={() => props.onPress(value)}
            className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1 active:opacity-70 ${checked ? 'border-primary bg-primary' : 'border-edge bg-card'}`}>
            {checked && <Icon name="check" size={18} tone="on-primary" />}
            <Text variant="label" tone={checked ? 'on-primary' : 'ink'} className="shrink">
              {props.nameOf?.(value) ?? value}
            </Text>
          </Pressable>
        );
      })}
    </View>
    <FieldError message={props.error} />
  </View>
);

export const ChooseOne = <Value extends string>({
  value,
  onChange,
  ...props
}: Props<Value> & { value: Value | null; onChange: (value: Value) => void }) => (
  <Pills role="radio" chosen={[value]} onPress={onChange} {...props} />
);

export const ChooseMany = <Value extends string>({
  value,
  onChange,
  ...props
}: Props<Value> & { value: Value[]; onChange: (value: Value[]) => void }) => (
  <Pills
    role="checkbox"
    chosen={value}
    onPress={pressed =>
      onChange(value.includes(pressed) ? value.filter(one => one !== pressed) : [...value, pressed])
    }
    {...props}
  />
);
