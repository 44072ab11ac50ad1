import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette, type Tone } from '../theme/Theme';

export const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  display: 'font-bold text-display',
  heading: 'font-bold text-heading',
  title: 'font-bold text-title',
  strong: 'font-semibold text-lead',
  lead: 'font-regular text-lead',
  body: 'font-regular text-body',
  control: 'font-semibold text-label',
  label: 'font-medium text-label',
  caption: 'font-regular text-caption',
  tag: 'font-semibold text-tiny',
  tiny: 'font-regular text-tiny',
  overline: 'font-semibold text-tiny uppercase tracking-[0.8px]',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  'aria-live'?: 'polite';
}

export const Text = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  style,
  'aria-live': liveRegion,
  ...props
}: Props) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    // Unlike View, React Native's Text does not convert `aria-live`.
    accessibilityLiveRegion={liveRegion}
    className={`${VARIANTS[variant]} ${className}`}
    style={[{ color: usePalette()[tone] }, style]}
    {...props}
  />
);
