import Slider from '@react-native-community/slider';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { create } from 'zustand';
import { Icon, Text, usePalette } from '@/components';
import { boxOf, fitInside } from '@/helpers/box.helper';
import type { Photo } from '@/storage';
import { UprightLayer, type Frame } from '../../../components/camera/UprightLayer';
import { Thumbnail } from '../../../components/Thumbnail';
import { Picture } from '../../../components/viewer/Picture';
import { useJobFileUri } from '../../../hooks/useJobFileUri';
import { Cue, TurnCue } from './TurnCue';

/** The fade carries over from one after shot to the next. */
const useFade = create(() => ({ percent: 40, peeking: false }));

interface Props {
  jobId: string;
  before: Photo;
}

/** The before photo, exactly over the viewfinder, and how to move to match it. */
export const Ghost = ({ jobId, before, frame }: Props & { frame: Frame }) => {
  const uri = useJobFileUri(jobId, before.originalPath);
  const { percent, peeking } = useFade();
  const [hasLoadError, setHasLoadError] = useState(false);

  // A landscape photo fills an upright viewfinder only on its side, however the phone is held.
  const landscape = before.width > before.height;
  const onItsSide = landscape !== frame.width > frame.height;
  const heldAlike = onItsSide === (frame.turn % 180 !== 0);
  const turn = heldAlike ? frame.turn : Number(onItsSide) * 90;
  const room = onItsSide ? { width: frame.height, height: frame.width } : frame;

  return (
    <>
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View
          accessible
          role="img"
          aria-label="Ghost of the before photo"
          style={{ opacity: peeking ? 1 : percent / 100, transform: [{ rotate: `${turn}deg` }] }}>
          <Picture
            uri={uri}
            size={fitInside(before, boxOf(room))}
            onError={() => setHasLoadError(true)}
          />
        </View>
      </View>
      <UprightLayer frame={frame}>
        <View className="pointer-events-none absolute inset-x-1 bottom-3 items-center gap-2">
          {hasLoadError && (
            <Cue icon="image-broken-variant" text="The before photo can’t be opened" />
          )}
          {!heldAlike && (
            <Cue
              icon={landscape ? 'phone-rotate-landscape' : 'phone-rotate-portrait'}
              text={landscape ? 'Hold the camera sideways' : 'Hold the camera upright'}
            />
          )}
          <TurnCue target={before.bearingDeg} />
        </View>
      </UprightLayer>
    </>
  );
};

export const GhostSlider = () => {
  const { lime, white } = usePalette();
  const percent = useFade(fade => fade.percent);
  // The slider keeps its own place: handing each value back makes its thumb stutter.
  const [opening] = useState(percent);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="ghost-outline" tone="white" size={24} />
      <Slider
        accessibilityLabel="Ghost opacity"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        tapToSeek
        value={opening}
        maximumValue={100}
        step={1}
        thumbSize={28}
        thumbTintColor={white}
        minimumTrackTintColor={lime}
        maximumTrackTintColor={`${white}55`}
        style={{ flex: 1, height: 48 }}
        onValueChange={value => useFade.setState({ percent: Math.round(value) })}
      />
      <Text variant="label" tone="white" className="min-w-[2.5rem] text-right">
        {percent}%
      </Text>
    </View>
  );
};

const endPeek = () => useFade.setState({ peeking: false });

/** Holding the before photo's thumbnail shows the ghost at full strength. */
export const GhostPeek = ({ jobId, before }: Props) => {
  useEffect(() => endPeek, []);
  return (
    <Pressable
      role="button"
      aria-label="Hold to see the before photo"
      className="rounded-lg border border-white/40 active:opacity-60"
      onPressIn={() => useFade.setState({ peeking: true })}
      onPressOut={endPeek}>
      <Thumbnail jobId={jobId} photoId={before.id} />
    </Pressable>
  );
};
