import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { ScrollBody } from './ScrollBody';

interface Props extends PropsWithChildren {
  title: string;
  icon: IconName;
  /** Beside the title: "24 jobs". */
  tally?: string;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
}

/** The content of a tab, which a wide screen shows as the list beside the open item. */
export const TabPage = ({ title, icon, tally, scrolls = true, children }: Props) => (
  <View className="w-full max-w-form flex-1 self-center">
    <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-3 pt-5">
      <Icon name={icon} size={24} tone="primary" />
      <Text role="heading" variant="title" className="grow uppercase">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {tally}
      </Text>
    </View>
    {scrolls ? (
      <ScrollBody contentContainerClassName="grow gap-2.5 px-4 pb-10">{children}</ScrollBody>
    ) : (
      children
    )}
  </View>
);
