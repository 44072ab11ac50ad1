import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, type CardProps } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps extends CardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon's tile. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row has. */
  trailing?: ReactNode;
}

export const Row = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  className = '',
  ...props
}: RowProps) => (
  <Card
    padding="none"
    className={`min-h-14 flex-row items-center gap-3 px-3 py-2.5 ${className}`}
    {...props}>
    {leading ?? (icon && <IconTile name={icon} tone={props.disabled ? 'muted' : 'accent-ink'} />)}
    <View className="flex-1">
      <Text variant="strong" tone={props.disabled ? 'muted' : 'ink'}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
    {trailing === undefined && props.onPress ? (
      <Icon name="chevron-right" tone="muted" />
    ) : (
      trailing
    )}
  </Card>
);

const BOXES = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

interface ToggleMarkProps {
  kind?: keyof typeof BOXES | 'switch';
  checked: boolean;
}

/** The look of a checkbox, radio button or switch. The row around it takes the tap. */
export const ToggleMark = ({ kind = 'checkbox', checked }: ToggleMarkProps) =>
  kind === 'switch' ? (
    <View
      className={`h-8 w-13 justify-center rounded-full px-1 ${checked ? 'items-end bg-primary' : 'items-start bg-edge'}`}>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
        {checked && <Icon name="check" size={16} tone="header" />}
      </View>
    </View>
  ) : (
    <Icon name={BOXES[kind][checked ? 1 : 0]} size={28} tone={checked ? 'primary' : 'muted'} />
  );

interface ToggleRowProps extends ToggleMarkProps, Omit<RowProps, 'onPress' | 'trailing'> {
  onChange: (checked: boolean) => void;
}

export const ToggleRow = ({ kind = 'checkbox', checked, onChange, ...props }: ToggleRowProps) => (
  <Row
    role={kind}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    trailing={<ToggleMark kind={kind} checked={checked} />}
    {...props}
  />
);
