import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Waiver } from '@/storage';
import {
  adoptedInitials,
  clauseAfter,
  clausesLeft,
  initialsFor,
  STEP_KEYS,
} from '../../../helpers/waiver.helper';
import { ClauseCard } from './ClauseCard';

interface Props {
  jobId: string;
  waiver: Waiver;
  registerStep: (stepKey: string, view: View | null) => void;
  scrollToStep: (stepKey: string) => void;
}

/** Pads fold up, and the page scrolls, only at a tap: never by a stroke or after a pause. */
export const ClauseList = ({ jobId, waiver, registerStep, scrollToStep }: Props) => {
  const [drawnOn, setDrawnOn] = useState<string[]>([]);
  const [move, setMove] = useState<{ from: string } | null>(null);

  const onDraw = useCallback(
    (key: string) => setDrawnOn(keys => [key, ...keys.filter(other => other !== key)]),
    []
  );
  const onMoveOn = useCallback((from: string) => {
    setDrawnOn([]);
    setMove({ from });
  }, []);

  const scrollOn = useEffectEvent((from: string) =>
    scrollToStep(clauseAfter(waiver, from) ?? STEP_KEYS.photos)
  );
  // The next clause has its place only once the one that was left has folded up.
  const folded = move && initialsFor(waiver, move.from) ? move : null;
  const scrolled = useRef(folded);
  useEffect(() => {
    if (!folded || scrolled.current === folded) return;
    scrolled.current = folded;
    scrollOn(folded.from);
  }, [folded]);

  const canApply = !!adoptedInitials(waiver);
  const current =
    drawnOn[0] ?? (folded ? clauseAfter(waiver, folded.from) : clausesLeft(waiver)[0]?.key);

  return (
    <View className="gap-2.5">
      {waiver.clauses.map((clause, index) => (
        <View key={clause.key} collapsable={false} ref={view => registerStep(clause.key, view)}>
          <ClauseCard
            jobId={jobId}
            clause={clause}
            number={index + 1}
            initials={initialsFor(waiver, clause.key)}
            canApply={canApply}
            drawing={drawnOn.includes(clause.key)}
            highlighted={clause.key === current}
            onDraw={onDraw}
            onMoveOn={onMoveOn}
          />
        </View>
      ))}
    </View>
  );
};
