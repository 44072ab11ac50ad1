import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components';
import type { Lens } from './useZoom';

interface ZoomButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The visible disc is smaller than the touch target, to cover less of the photo. */
const ZoomButton = ({ icon, label, disabled, onPress }: ZoomButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    className={`h-12 w-12 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : 'opacity-100'}`}>
    <View className="rounded-full border border-white/40 bg-band/70 p-1.5">
      <Icon name={icon} size={22} tone="white" />
    </View>
  </Pressable>
);

/**
 * Overlays the middle of the photo's right edge, from where any point can be panned clear once
 * zoomed. A corner would stay covered at every zoom.
 */
export const ZoomButtons = ({ lens }: { lens: Lens }) => (
  <View className="absolute right-0 top-1/2 -mt-12">
    <ZoomButton
      icon="magnify-plus-outline"
      label="Zoom in"
      disabled={lens.depth === 'closest'}
      onPress={lens.zoomIn}
    />
    {lens.depth !== 'whole' && (
      <ZoomButton icon="magnify-minus-outline" label="Zoom out" onPress={lens.zoomOut} />
    )}
  </View>
);
