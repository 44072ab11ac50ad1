import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../common/Button';
import { IconTile, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { usePalette, type Tone } from '../theme/Theme';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. The children are the buttons that do it. */
  message: string;
}

/** An empty, denied or failed state. */
export const Placeholder = ({ icon, tone, title, message, children }: Props) => (
  <View className="w-full max-w-90 grow items-center justify-center gap-2 self-center px-4 py-8">
    <IconTile name={icon} tone={tone} size={80} />
    <Text role="heading" variant="title" className="mt-2 text-center">
      {title}
    </Text>
    <Text tone="muted" className="max-w-full text-center">
      {message}
    </Text>
    {!!children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
  </View>
);

type Unready = Pick<UseQueryResult, 'error'> & { refetch: () => unknown };

/** Stands in for a query's data: a spinner, or its error with a way to try again. */
export const Waiting = ({ query }: { query: Unready }) => {
  const { muted } = usePalette();
  return query.error ? (
    <Placeholder
      icon="alert-circle-outline"
      tone="danger"
      title="This can’t be opened"
      message={query.error.message}>
      <Button title="Try again" variant="outline" onPress={() => query.refetch()} />
    </Placeholder>
  ) : (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator accessible accessibilityLabel="Loading" size="large" color={muted} />
    </View>
  );
};
