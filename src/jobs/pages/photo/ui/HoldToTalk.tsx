import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { Icon, Text, toast } from '@/components';
import { messageOf } from '@/helpers/errors.helper';
import { useWorkspace } from '@/hooks';
import type { Dictation } from '@/interfaces';
import { useCanDictate } from '../../../hooks/useCanDictate';

/** The finger may slide anywhere while its owner looks at the damage. */
const ANYWHERE = 10_000;

/** Listens for as long as it is held. Draws nothing where the handset cannot transcribe. */
export const HoldToTalk = ({ dictate }: { dictate: () => Dictation }) => {
  const { haptics } = useWorkspace().services;
  const { canDictate, recheck } = useCanDictate();
  const [listening, setListening] = useState(false);
  const current = useRef<Dictation>(null);

  const stop = () => {
    current.current?.stop();
    current.current = null;
    setListening(false);
  };

  const start = async () => {
    haptics.tick();
    current.current?.stop();
    const dictation = dictate();
    current.current = dictation;
    setListening(true);
    try {
      if (!(await dictation.words))
        toast('warning', 'Nothing was heard. Hold the button as you talk.');
    } catch (error) {
      toast('error', messageOf(error));
      void recheck();
    }
    if (current.current === dictation) stop();
  };

  useEffect(() => () => current.current?.stop(), []);

  const hold = useLongPressGesture({
    disableReanimated: true,
    minDuration: 0,
    maxDistance: ANYWHERE,
    shouldCancelWhenOutside: false,
    onActivate: () => void start(),
    onFinalize: () => stop(),
  });

  return (
    canDictate && (
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          collapsable={false}
          accessibilityHint="Double-tap to start, and again to stop."
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={listening ? stop : start}
          // VoiceOver's double tap emits this event and not the `activate` action.
          onAccessibilityTap={listening ? stop : start}
          className={`min-h-16 flex-row items-center justify-center gap-2 rounded-xl border-2 px-4 py-1 ${listening ? 'border-pin bg-pin' : 'border-accent bg-accent/25'}`}>
          <Icon
            name={listening ? 'waveform' : 'microphone'}
            size={24}
            tone={listening ? 'white' : 'ink'}
          />
          <Text variant="strong" tone={listening ? 'white' : 'ink'} className="shrink">
            {listening ? 'Listening…' : 'Hold to talk'}
          </Text>
        </View>
      </GestureDetector>
    )
  );
};
