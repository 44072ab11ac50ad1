import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { blockSecondTap, DialogHost, OverlayHost, usePalette } from '@/components';
import { useLayout } from '@/hooks';
import type { Destination, Routes } from '@/interfaces';
import { FULL_SCREEN_PAGES, PAGES, type PageName } from './pages';
import { SidePanes } from './SidePanes';
import { isTab, TAB_NAMES } from './tabs';
import { TabScreen } from './TabScreen';

const Stack = createNativeStackNavigator<Routes>();

interface Props {
  first: 'Welcome' | 'Jobs';
}

const Pages = memo(({ first }: Props) => (
  <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
    {TAB_NAMES.map(name => (
      <Stack.Screen key={name} name={name} component={TabScreen} options={{ animation: 'none' }} />
    ))}
    {(Object.keys(PAGES) as PageName[]).map(name => (
      <Stack.Screen
        key={name}
        name={name}
        component={PAGES[name] as ComponentType}
        // A swipe from the edge would fight the photo's pan, and let a customer out of signing.
        options={
          FULL_SCREEN_PAGES.includes(name)
            ? { gestureEnabled: false, animation: 'fade', animationDuration: 120 }
            : {}
        }
      />
    ))}
  </Stack.Navigator>
));

export const RootStack = ({ first }: Props) => {
  const [open, setOpen] = useState<Destination[]>([{ name: first }]);
  const { isTablet } = useLayout();
  const { page } = usePalette();
  const tab = open[0]?.name;
  // A page opened from signing must not show the customer other jobs either.
  const isFullScreen =
    FULL_SCREEN_PAGES.some(name => name === open.at(-1)?.name) ||
    open.some(({ name }) => name === 'Signing');

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ enabled: false }}
      onStateChange={state => {
        blockSecondTap();
        setOpen((state?.routes ?? []) as Destination[]);
      }}>
      <OverlayHost>
        <View className="flex-1 flex-row">
          {isTablet && !isFullScreen && isTab(tab) && (
            <SidePanes tab={tab} openItem={open[1] ?? null} />
          )}
          <View className="flex-1">
            <Pages first={first} />
          </View>
        </View>
        <DialogHost />
      </OverlayHost>
    </NavigationContainer>
  );
};
