import { createStore } from 'zustand/vanilla';
import { createEmitter } from '@/helpers/emitter.helper';
import { atOffsetOf, millisOf } from '@/helpers/time.helper';
import type { LocationReading, Moment } from '@/interfaces';
import { fixSchema, perWorkspace, type Fix, type Workspace } from '@/storage';
import { sharedWatch } from '../helpers/shared-watch.helper';

/** A moment takes a fix made up to this long before it, or else up to this long after it. */
const OLDEST_MS = 15_000;
const LATEST_MS = 10_000;

const placeSchema = fixSchema.omit({ at: true });

export const locationOf = perWorkspace(workspace => {
  const { clock, location } = workspace.services;
  /** The accuracy of the fix that a photo would get now. */
  const live = createStore<{ accuracyM: number | null }>(() => ({ accuracyM: null }));
  const arrived = createEmitter();
  const closed = createEmitter();
  let recent: LocationReading[] = [];
  let expiry: ReturnType<typeof setTimeout> | undefined;

  const readingFor = (instant: number) =>
    recent.filter(({ timestamp: at }) => at >= instant - OLDEST_MS && at <= instant).at(-1) ??
    recent.find(({ timestamp: at }) => at > instant && at <= instant + LATEST_MS);

  const receive = (reading: LocationReading) => {
    // A reading that no record could hold would make the photo's save fail.
    if (!placeSchema.safeParse(reading).success) return;
    const now = millisOf(clock.now());
    recent = [...recent, reading]
      .filter(({ timestamp }) => Math.abs(now - timestamp) <= OLDEST_MS + LATEST_MS)
      .sort((a, b) => a.timestamp - b.timestamp);
    arrived.emit();

    const current = readingFor(now);
    if (!current) return;
    live.setState({ accuracyM: current.accuracyM });
    clearTimeout(expiry);
    expiry = setTimeout(
      () => live.setState({ accuracyM: null }),
      current.timestamp + OLDEST_MS - now
    );
  };

  workspace.onClose(() => {
    clearTimeout(expiry);
    closed.emit();
  });
  return { live, arrived, closed, readingFor, watch: sharedWatch(() => location.watch(receive)) };
});

/** Where the phone was at `moment`, or null. It takes ten seconds at most, and never rejects. */
export const fixAt = async (workspace: Workspace, moment: Moment): Promise<Fix | null> => {
  const { clock, location } = workspace.services;
  const { arrived, closed, readingFor, watch } = locationOf(workspace);
  const instant = millisOf(moment);
  const stops = [watch()];
  try {
    if ((await location.permission().catch(() => null)) === 'denied') return null;
    if (!readingFor(instant)) {
      await new Promise<void>(resolve => {
        const left = instant + LATEST_MS - millisOf(clock.now());
        const deadline = setTimeout(resolve, Math.max(0, Math.min(left, LATEST_MS)));
        stops.push(
          () => clearTimeout(deadline),
          arrived.on(() => readingFor(instant) && resolve()),
          closed.on(resolve)
        );
      });
    }
    const reading = readingFor(instant);
    if (!reading) return null;
    return fixSchema.parse({ ...reading, at: atOffsetOf(moment, reading.timestamp) });
  } finally {
    stops.forEach(stop => stop());
  }
};
