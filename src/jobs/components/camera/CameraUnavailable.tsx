import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Card, Icon, Placeholder, Text } from '@/components';
import { Refusal } from '@/helpers/errors.helper';
import { useAction } from '@/hooks';
import type { CameraInterruption } from '@/interfaces';

type BlockingCardProps = Omit<ComponentProps<typeof Placeholder>, 'icon'>;

/** Replaces the viewfinder and its controls. The text scrolls, so that the button stays visible. */
const BlockingCard = ({ children, ...content }: BlockingCardProps) => (
  <View className="flex-1 items-center justify-center px-4">
    <Card padding="none" className="w-full max-w-90 shrink">
      <ScrollView tabIndex={0} className="grow-0">
        <Placeholder icon="camera-off-outline" {...content} />
      </ScrollView>
      <View className="px-4 pb-4">{children}</View>
    </Card>
  </View>
);

export const CameraPermissionCard = () => {
  const settings = useAction(({ services }) => services.system.openSettings());
  return (
    <BlockingCard
      tone="warning"
      title="Camera access is off"
      message="Allow it in the system settings to photograph the property.">
      <Button title="Open settings" icon="cog-outline" onPress={() => settings.mutate()} />
    </BlockingCard>
  );
};

export const CameraErrorCard = ({ error, onRetry }: { error: Error; onRetry: () => void }) => (
  <BlockingCard
    tone="danger"
    title="The camera isn’t working"
    message={
      error instanceof Refusal
        ? error.message
        : 'Close other apps that use it. If it still fails, restart this device.'
    }>
    <Button title="Try again" onPress={onRetry} />
  </BlockingCard>
);

const INTERRUPTION_MESSAGES: Record<CameraInterruption, string> = {
  unavailable: 'Waiting for the camera. Another app may be using it.',
  multitasking: 'The camera works only while Asfound fills the screen.',
  overheated: 'Too hot for the camera. Let this device cool in the shade.',
};

/** Covers the viewfinder, which stays mounted so that the session can resume. */
export const InterruptionNotice = ({ interruption }: { interruption: CameraInterruption }) => (
  <View role="alert" className="absolute inset-0 items-center justify-center gap-3 bg-band p-4">
    <Icon name="camera-off-outline" tone="gold" size={40} />
    <Text variant="strong" tone="white" className="max-w-72 text-center">
      {INTERRUPTION_MESSAGES[interruption]}
    </Text>
  </View>
);
