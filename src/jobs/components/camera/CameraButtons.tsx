import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, Text, usePalette, type IconName } from '@/components';

interface ShutterProps {
  ready: boolean;
  busy: boolean;
  onPress: () => void;
}

export const Shutter = ({ ready, busy, onPress }: ShutterProps) => {
  const { header } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={busy}
      disabled={!ready || busy}
      onPress={onPress}
      className={`h-21 w-21 rounded-full border-4 border-white p-1 active:opacity-60 ${ready ? 'opacity-100' : 'opacity-40'}`}>
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        {busy && <ActivityIndicator aria-hidden color={header} />}
      </View>
    </Pressable>
  );
};

export interface SideAction {
  title: string;
  icon: IconName;
  onPress: () => void;
}

export const SideButton = ({ title, icon, ...props }: SideAction & { disabled: boolean }) => (
  <Pressable
    role="button"
    className="min-h-16 min-w-16 max-w-full items-center justify-center gap-1 active:opacity-60"
    {...props}>
    <Icon name={icon} size={26} tone="white" />
    <Text variant="caption" tone="white" className="text-center">
      {title}
    </Text>
  </Pressable>
);
