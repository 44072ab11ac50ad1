import { useState } from 'react';
import { View } from 'react-native';
import { Row, Sheet, ToggleRow } from '@/components';
import { useAction } from '@/hooks';
import { THEME_NAMES } from '../../../helpers/settings.helper';
import { useSettings } from '../../../hooks/useSettings';
import { changeSettings } from '../../../store/settings.store';

const THEMES = [
  { theme: 'system', icon: 'theme-light-dark', subtitle: 'Follows the phone' },
  { theme: 'light', icon: 'white-balance-sunny', subtitle: 'Easiest to read in the sun' },
  { theme: 'dark', icon: 'weather-night', subtitle: 'For early starts and night work' },
] as const;

export const ThemeRow = () => {
  const current = useSettings().theme;
  const [open, setOpen] = useState(false);
  const change = useAction(changeSettings, { onSuccess: () => setOpen(false) });
  return (
    <>
      <Row
        icon="theme-light-dark"
        title="Theme"
        subtitle={THEME_NAMES[current]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Theme" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Theme" className="gap-2">
            {THEMES.map(({ theme, ...row }) => (
              <ToggleRow
                key={theme}
                kind="radio"
                title={THEME_NAMES[theme]}
                checked={theme === current}
                onChange={() => change.mutate({ theme })}
                {...row}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
