import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import palette from '@/constants/palette.json';
import { parseHexColor } from '@/helpers/color.helper';
import type { Settings } from '@/storage';

const themeOf = (colors: typeof palette.light) => ({
  colors: { ...palette.fixed, ...colors },
  variables: vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hex]) => [`--${name}`, parseHexColor(hex).join(' ')])
    )
  ),
});

const THEMES = { light: themeOf(palette.light), dark: themeOf(palette.dark) };

export type Tone = keyof typeof THEMES.light.colors;

const PaletteContext = createContext(THEMES.light.colors);

/** The theme's colors, for what takes no class: text tones, icons, drawings and charts. */
export const usePalette = () => useContext(PaletteContext);

/** These text colors are too dark to make a clean tint. */
const TINT_SOURCES: Partial<Record<Tone, Tone>> = { 'accent-ink': 'accent', warning: 'amber' };

/** The 13% tint that a chip, tile or banner has behind its own color. */
export const useTint = (tone: Tone) => ({
  backgroundColor: `${usePalette()[TINT_SOURCES[tone] ?? tone]}21`,
});

export const Theme = ({ choice, children }: PropsWithChildren<{ choice: Settings['theme'] }>) => {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? system : choice];
  return (
    <PaletteContext value={theme.colors}>
      <View className="flex-1" style={theme.variables}>
        <View className="flex-1 bg-page">{children}</View>
      </View>
    </PaletteContext>
  );
};
