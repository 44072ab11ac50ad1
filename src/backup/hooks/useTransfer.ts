import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ask, hideToast, toast, type Scroller } from '@/components';
import { useStack, useWorkspace } from '@/hooks';
import { explainFailure } from '@/storage';
import type { Step, Watcher } from '../helpers/progress.helper';

/** Runs one long task at a time. Leaving the page asks and then stops it, so no job changes under it. */
export const useTransfer = (task: 'backup' | 'restore') => {
  const { services } = useWorkspace();
  const stack = useStack();
  const [step, setStep] = useState<Step | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  const question = useRef<AbortController | null>(null);
  const scrollRef = useRef<Scroller>(null);
  const isBusy = step !== null;

  const run = async (work: (watcher: Watcher) => Promise<void>) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    // The outcome of the previous run must not be taken for this one's.
    hideToast();
    setFailure(null);
    setStep({ label: 'Starting', fraction: 0 });
    try {
      await work({ signal, onStep: next => signal.aborted || setStep(next) });
    } catch (error) {
      // A toast, because leaving the page also aborts the task.
      if (signal.aborted) toast('warning', `The ${task} was canceled. Your jobs are as they were.`);
      else setFailure(await explainFailure(services, error));
    }
    running.current = null;
    setStep(null);
    // The outcome is told at the top of the page.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  const cancel = () => {
    running.current?.abort();
    setStep(shown => shown && { ...shown, label: 'Stopping' });
  };

  // Once the task has ended, there is nothing left to stop.
  useEffect(() => () => question.current?.abort(), [isBusy]);

  usePreventRemove(isBusy, async ({ data }) => {
    question.current = new AbortController();
    const leaves = await ask(
      {
        title: `Stop the ${task}?`,
        message: `Leaving this page stops the ${task}. Your jobs stay as they are.`,
        yes: 'Stop and leave',
        no: 'Keep going',
        danger: true,
      },
      question.current.signal
    );
    if (!leaves) return;
    cancel();
    stack.dispatch(data.action);
  });

  return { step, failure, run, cancel, scrollRef };
};
