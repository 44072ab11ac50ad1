import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rail } from '@/components';
import { OpenItemContext, useLayout } from '@/hooks';
import type { Destination, TabName } from '@/interfaces';
import { TAB_PAGES } from './pages';
import { TABS, useTabs } from './tabs';

/** What a tablet shows beside the stack: the rail and, given the width, the tab's list. */
export const SidePanes = ({ tab, openItem }: { tab: TabName; openItem: Destination | null }) => {
  const { isSplit } = useLayout();
  const { top } = useSafeAreaInsets();
  const List = TAB_PAGES[tab];
  return (
    <>
      <Rail {...useTabs(tab)} />
      {isSplit && TABS[tab].invitation && (
        <View className="w-[400px] border-r border-line">
          <View className="bg-header" style={{ height: top }} />
          <OpenItemContext value={openItem}>
            <List />
          </OpenItemContext>
        </View>
      )}
    </>
  );
};
