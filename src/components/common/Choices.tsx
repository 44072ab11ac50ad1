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

/** A pill has the same width in both states, so that a tap never moves its neighbors. */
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
            className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded-3xl border py-1 active:opacity-70 ${checked ? 'border-primary bg-primary pl-2 pr-2.5' : 'border-edge bg-card px-[19px]'}`}>
            {checked && <Icon name="check" size={16} tone="on-primary" />}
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
