import palette from '@/constants/palette.json';
import { PAGE, type TextStyle } from '../engine';

/** A PDF uses the light palette in either app theme. */
export const COLORS = { ...palette.light, ...palette.fixed };

export const MARGIN = 36;
export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
export const GAP = 12;
export const HALF_WIDTH = (CONTENT_WIDTH - GAP) / 2;
export const CARD_PADDING = 12;
export const CARD_RADIUS = 9;

export const TEXT = {
  title: { size: 26, weight: 'bold', color: COLORS.primary, lineHeight: 1.2 },
  figure: { size: 18, weight: 'bold', lineHeight: 1.35 },
  heading: { size: 15, weight: 'bold', color: COLORS.primary },
  subtitle: { size: 10.5 },
  overline: { size: 8, weight: 'semibold', color: COLORS.muted, letterSpacing: 0.6 },
  strong: { size: 9.5, weight: 'bold' },
  body: { size: 9.5 },
  label: { size: 8.5, weight: 'semibold', color: COLORS.muted },
  caption: { size: 8.5, color: COLORS.muted },
  alert: { size: 8.5, weight: 'semibold', color: COLORS.danger },
  small: { size: 7.5, color: COLORS.muted },
  hash: { size: 6.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
