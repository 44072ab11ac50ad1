import { useRef } from 'react';
import type { View } from 'react-native';
import type { Scroller } from '@/components';

/** Keeps the end of the previous step in view, with the initials just given. */
const TOP_MARGIN = 88;

/** Scrolls to a registered descendant of `contentRef`, by clause key or `STEP_KEYS` value. */
export const useStepScroll = () => {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const stepViews = useRef(new Map<string, View | null>());

  const registerStep = (stepKey: string, view: View | null) => {
    stepViews.current.set(stepKey, view);
  };

  const scrollToStep = (stepKey: string, { animated = true } = {}) => {
    if (!contentRef.current) return;
    stepViews.current.get(stepKey)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN), animated });
    });
  };

  return { scrollRef, contentRef, registerStep, scrollToStep };
};
