import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Waiver } from '@/storage';
import {
  adoptedInitials,
  clauseAfter,
  clausesLeft,
  initialsFor,
} from '../../../helpers/waiver.helper';
import { ClauseCard } from './ClauseCard';

/** Leaves the foot of the clause before in view, with the initials just given. */
const HEADROOM = 88;

interface Props {
  jobId: string;
  waiver: Waiver;
  scrollTo: (y: number) => void;
}

/** Pads fold up, and the page scrolls, only at a tap: never by a stroke or after a pause. */
export const ClauseList = ({ jobId, waiver, scrollTo }: Props) => {
  const [drawnOn, setDrawnOn] = useState<string[]>([]);
  const [move, setMove] = useState<{ from: string } | null>(null);
  const list = useRef<View>(null);
  const listTop = useRef(0);
  const cards = useRef(new Map<string, View | null>());

  const onDraw = useCallback(
    (key: string) => setDrawnOn(keys => [key, ...keys.filter(other => other !== key)]),
    []
  );
  const onMoveOn = useCallback((from: string) => {
    setDrawnOn([]);
    setMove({ from });
  }, []);

  const scrollOn = useEffectEvent((from: string) => {
    const next = clauseAfter(waiver, from);
    const show = (y: number) => scrollTo(Math.max(0, listTop.current + y - HEADROOM));
    if (!list.current) return;
    if (next) cards.current.get(next)?.measureLayout(list.current, (_x, y) => show(y));
    else list.current.measure((_x, _y, _width, height) => show(height));
  });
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
    <View
      ref={list}
      className="gap-2.5"
      onLayout={event => (listTop.current = event.nativeEvent.layout.y)}>
      {waiver.clauses.map((clause, index) => (
        <View
          key={clause.key}
          collapsable={false}
          ref={card => void cards.current.set(clause.key, card)}>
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
