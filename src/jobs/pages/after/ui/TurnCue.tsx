import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { useWorkspace } from '@/hooks';
import { OVERLAY_MAX_FONT_SCALE } from '../../../components/camera/UprightLayer';
import { arrivalsAt, turnToward } from '../../../helpers/bearing.helper';
import { useHeading } from '../../../hooks/useHeading';

interface CueProps {
  icon: IconName;
  text: string;
  look?: keyof typeof LOOKS;
}

const LOOKS = {
  note: { box: 'bg-black/75', tone: 'white', variant: 'control' },
  turn: { box: 'bg-black/75', tone: 'gold', variant: 'title' },
  arrived: { box: 'bg-lime', tone: 'header', variant: 'title' },
} as const;

export const Cue = ({ icon, text, look = 'note' }: CueProps) => {
  const { box, tone, variant } = LOOKS[look];
  return (
    <View className={`max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-2.5 ${box}`}>
      <Icon name={icon} tone={tone} />
      <Text
        variant={variant}
        tone={tone}
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        className="shrink">
        {text}
      </Text>
    </View>
  );
};

const Steering = ({ target }: { target: number }) => {
  const { haptics } = useWorkspace().services;
  const heading = useHeading();
  const [arrives] = useState(() => arrivalsAt(target));

  useEffect(() => {
    if (heading === null || !arrives(heading)) return;
    haptics.tick();
    AccessibilityInfo.announceForAccessibility('On target');
  }, [arrives, haptics, heading]);

  if (heading === null) return <Cue icon="compass-off-outline" text="No compass reading" />;
  const turn = turnToward(heading, target);
  return turn ? (
    <Cue look="turn" icon={`arrow-${turn.side}-bold`} text={`Turn ${turn.side} ${turn.degrees}°`} />
  ) : (
    <Cue look="arrived" icon="check-bold" text="On target" />
  );
};

/** How far to turn to face the way that the before photo faced. */
export const TurnCue = ({ target }: { target: number | null }) =>
  target === null ? (
    <Cue icon="compass-off-outline" text="The before photo has no bearing" />
  ) : (
    <Steering target={target} />
  );
