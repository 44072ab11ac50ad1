import { Pressable, View } from 'react-native';
import { Text } from '@/components';
import { OVERLAY_MAX_FONT_SCALE } from './UprightLayer';

const CORNERS = [
  'left-0 top-0 rounded-tl-xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-xl border-b-4 border-r-4',
];

interface Props {
  zoomSteps: number[];
  zoom: number;
  onZoom: (zoom: number) => void;
}

/** After a pinch, the largest step at or below `zoom` is selected and shows the exact factor. */
const ZoomSteps = ({ zoomSteps, zoom, onZoom }: Props) => {
  const selectedStep = zoomSteps.filter(step => step <= zoom).at(-1);
  return (
    <View role="radiogroup" aria-label="Zoom" className="absolute bottom-1 flex-row self-center">
      {zoomSteps.map(step => {
        const isSelected = step === selectedStep;
        return (
          <Pressable
            key={step}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onZoom(step)}
            className="min-h-12 min-w-13 items-center justify-center px-1 active:opacity-60">
            <View
              className={`min-w-11 items-center rounded-full border-2 bg-black/70 px-2 py-1 ${isSelected ? 'border-lime' : 'border-transparent'}`}>
              <Text
                variant="control"
                tone={isSelected ? 'lime' : 'white'}
                maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
                {isSelected ? zoom : step}×
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
};

/** The corner marks and the zoom steps, for a shot that is framed freely. */
export const Framing = (props: Props) => (
  <>
    <View className="pointer-events-none absolute inset-x-3.5 inset-y-15">
      {CORNERS.map(corner => (
        <View key={corner} className={`absolute h-9 w-9 border-lime ${corner}`} />
      ))}
    </View>
    {props.zoomSteps.length > 1 && <ZoomSteps {...props} />}
  </>
);
