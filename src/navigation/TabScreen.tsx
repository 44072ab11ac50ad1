import { View } from 'react-native';
import { Header, Mark, Placeholder, TabBar } from '@/components';
import { useLayout } from '@/hooks';
import type { PageProps, TabName } from '@/interfaces';
import { useProfile } from '@/profile/ui';
import { TAB_PAGES } from './pages';
import { TABS, useTabs } from './tabs';

/** The bottom of the stack: a tab under the app's own header. */
export const TabScreen = ({ route }: PageProps<TabName>) => {
  const { isTablet, isSplit } = useLayout();
  const tabs = useTabs(route.name);
  const { icon, invitation } = TABS[route.name];
  const Content = TAB_PAGES[route.name];
  return (
    <View className="flex-1 bg-page">
      <Header title="Asfound" subtitle={useProfile().data?.name} leading={!isTablet && <Mark />} />
      {isSplit && invitation ? <Placeholder icon={icon} {...invitation} /> : <Content />}
      {!isTablet && <TabBar {...tabs} />}
    </View>
  );
};
