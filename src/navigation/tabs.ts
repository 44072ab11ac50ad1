import type { IconName, TabsProps } from '@/components';
import { clearTabInput, useStack } from '@/hooks';
import type { Destination, TabName } from '@/interfaces';

interface Tab {
  icon: IconName;
  /** Shown beside the tab's list on a wide screen until an item is opened. */
  invitation?: { title: string; message: string };
}

export const TABS: Record<TabName, Tab> = {
  Jobs: {
    icon: 'clipboard-text-outline',
    invitation: { title: 'No job open', message: 'Choose one from the list, or start a new one.' },
  },
  Chemicals: { icon: 'flask-outline' },
  Templates: {
    icon: 'file-document-edit-outline',
    invitation: { title: 'No template open', message: 'Choose one to read and edit its clauses.' },
  },
  Settings: {
    icon: 'cog-outline',
    invitation: { title: 'Make it yours', message: 'Choose a setting from the list.' },
  },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];

export const isTab = (name: string | undefined): name is TabName => !!name && name in TABS;

/** What the tab bar and the rail show and do. */
export const useTabs = (current: TabName): TabsProps => {
  const stack = useStack();
  const resetStack = (...routes: Destination[]) => {
    clearTabInput();
    stack.reset({ index: routes.length - 1, routes });
  };
  return {
    tabs: TAB_NAMES.map(name => ({
      label: name,
      icon: TABS[name].icon,
      selected: name === current,
      onPress: () => resetStack({ name }),
    })),
    action: {
      label: 'New job',
      onPress: () => resetStack({ name: 'Jobs' }, { name: 'NewJob' }),
    },
  };
};
