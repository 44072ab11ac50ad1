import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../common/Icon';
import { Mark } from '../common/Mark';
import { Text } from '../common/Text';
import type { Tone } from '../theme/Theme';

interface Tab {
  label: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

export interface TabsProps {
  tabs: Tab[];
  /** The round button. */
  action: { label: string; onPress: () => void };
}

const TabButton = ({ tab, tone, className }: { tab: Tab; tone: Tone; className: string }) => (
  <Pressable
    role="tab"
    aria-selected={tab.selected}
    onPress={tab.onPress}
    className={`items-center justify-center gap-0.5 active:opacity-60 ${className}`}>
    <Icon name={tab.icon} size={24} tone={tone} />
    {/* As in the system's own tab bars, the label keeps its size: five must fit side by side. */}
    <Text
      variant={tab.selected ? 'tag' : 'tiny'}
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize: 12, lineHeight: 16 }}>
      {tab.label}
    </Text>
  </Pressable>
);

const RoundButton = (props: Pick<TabsProps, 'action'> & { tone: Tone; className: string }) => (
  <Pressable
    role="button"
    aria-label={props.action.label}
    onPress={props.action.onPress}
    className={`h-16 w-16 items-center justify-center rounded-full active:opacity-80 ${props.className}`}
    style={{ boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)' }}>
    <Icon name="plus" size={30} tone={props.tone} />
  </Pressable>
);

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

/** Its frame reaches up over the page, since Android sends no tap to a child outside its parent. */
export const TabBar = ({ tabs, action }: TabsProps) => (
  <View className="-mt-6 items-center pt-6" style={styles.frame}>
    <View
      role="tablist"
      className="w-full flex-row border-t border-line bg-card"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.label}
          tab={tab}
          tone={tab.selected ? 'primary' : 'muted'}
          className={`h-16 flex-1 ${index === tabs.length / 2 ? 'ml-16' : ''}`}
        />
      ))}
    </View>
    <RoundButton action={action} tone="on-primary" className="absolute top-0 bg-primary" />
  </View>
);

export const Rail = ({ tabs, action }: TabsProps) => (
  <View
    className="w-24 items-center gap-5 bg-header"
    style={{ paddingTop: useSafeAreaInsets().top + 18 }}>
    <Mark />
    <RoundButton action={action} tone="header" className="mt-2 bg-accent" />
    <View role="tablist" className="w-full">
      {tabs.map(tab => (
        <TabButton
          key={tab.label}
          tab={tab}
          tone={tab.selected ? 'lime' : 'header-muted'}
          className="h-19"
        />
      ))}
    </View>
  </View>
);
