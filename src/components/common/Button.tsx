import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette, type Tone } from '../theme/Theme';
import { blockSecondTap } from './DoubleTapShield';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-primary', tone: 'on-primary' },
  accent: { box: 'bg-accent', tone: 'header' },
  outline: { box: 'border-2 border-primary', tone: 'ink' },
  quiet: { box: 'border border-edge bg-card', tone: 'ink' },
  danger: { box: 'border-2 border-danger', tone: 'danger' },
  plain: { box: '', tone: 'muted' },
  /** On the navy header and the camera's black. */
  glass: { box: 'bg-white/15', tone: 'white' },
} satisfies Record<string, { box: string; tone: Tone }>;

const SIZES = {
  sm: 'min-h-12 gap-1.5 rounded-lg px-3',
  md: 'min-h-12 gap-2 rounded-xl px-3',
  lg: 'min-h-14 gap-2 rounded-xl px-4',
};

interface Common extends Omit<PressableProps, 'children' | 'style'> {
  variant?: keyof typeof VARIANTS;
}

interface ButtonProps extends Common {
  title: string;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
}

const dimmed = (disabled: Common['disabled']) => (disabled ? 'opacity-40' : 'opacity-100');

export const Button = ({
  title,
  variant = 'primary',
  size = 'lg',
  icon,
  busy = false,
  disabled,
  onPress,
  className = '',
  ...props
}: ButtonProps) => {
  const { box, tone } = VARIANTS[variant];
  const color = usePalette()[tone];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={event => {
        blockSecondTap();
        onPress?.(event);
      }}
      className={`flex-row items-center justify-center py-1 active:opacity-70 ${box} ${SIZES[size]} ${dimmed(disabled)} ${className}`}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === 'lg' ? 24 : 20} />
      )}
      <Text
        variant={size === 'sm' ? 'control' : 'strong'}
        tone={tone}
        className="shrink text-center">
        {title}
      </Text>
    </Pressable>
  );
};

interface IconButtonProps extends Common {
  icon: IconName;
  /** Its accessible name. */
  label: string;
  round?: boolean;
}

export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  round = false,
  disabled,
  className = '',
  ...props
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={`h-12 w-12 items-center justify-center active:opacity-60 ${round ? 'rounded-full' : 'rounded-lg'} ${VARIANTS[variant].box} ${dimmed(disabled)} ${className}`}
    {...props}>
    <Icon name={icon} size={24} tone={variant === 'plain' ? 'ink' : VARIANTS[variant].tone} />
  </Pressable>
);
