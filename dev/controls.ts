import { z } from 'zod';
import { createMirroredStore } from './mirror';

const permission = z.enum(['granted', 'denied', 'undetermined']);

const schema = z.strictObject({
  /** Null: no compass. */
  heading: z.number().nullable(),
  /** Null: no fix. */
  fix: z
    .strictObject({
      lat: z.number(),
      lon: z.number(),
      accuracyM: z.number(),
      ageS: z.number().optional(),
    })
    .nullable(),
  camera: permission,
  /** 'overheated' interrupts the capture session; 'failed' ends it with an error. */
  cameraState: z.enum(['ok', 'overheated', 'failed']),
  location: permission,
  speech: permission,
  transcript: z.string(),
  freeMb: z.number(),
  plan: z.enum(['none', 'weekly', 'yearly', 'lifetime']),
  store: z.enum(['ok', 'slow', 'refuses', 'pending', 'unreachable']),
  folder: z.enum(['ok', 'gone']),
  /** The next shot's exact bytes, in base64. */
  nextPhoto: z.string().nullable(),
  /** What the image picker gives next, in base64. */
  nextLogo: z.string().nullable(),
  /** How far the phone is held from upright. */
  turn: z.literal([0, 90, 180, 270]),
});
const someOf = schema.partial();

export type Controls = z.infer<typeof schema>;

export interface SharedLink {
  name: string;
  url: string;
}

declare global {
  interface Window {
    standIns: {
      set(values: Partial<Controls>): void;
      /** Every file handed to the share sheet, oldest first. */
      readonly shared: SharedLink[];
    };
  }
}

export const DEFAULT_FIX = { lat: 35.22709, lon: -80.84313, accuracyM: 4 };
export const DEFAULT_HEADING = 90;

export const DEFAULTS: Controls = {
  heading: DEFAULT_HEADING,
  fix: DEFAULT_FIX,
  camera: 'granted',
  cameraState: 'ok',
  location: 'granted',
  speech: 'granted',
  transcript: 'Crack runs from the lower left corner',
  freeMb: 32_000,
  plan: 'none',
  store: 'ok',
  folder: 'ok',
  nextPhoto: null,
  nextLogo: null,
  turn: 0,
};

const KEY = 'stand-ins';
const savedIn = (storage: 'sessionStorage' | 'localStorage') => {
  try {
    return someOf.parse(JSON.parse(window[storage].getItem(KEY) ?? '{}'));
  } catch {
    // Unreadable choices give way to the defaults, and main.tsx explains blocked storage.
    return {};
  }
};

/** The state of the world around the app. Stand-ins read it; the panel and the journeys set it. */
export const controls = createMirroredStore<Controls>('controls', () => ({
  ...DEFAULTS,
  ...savedIn('sessionStorage'),
  ...savedIn('localStorage'),
}));

controls.subscribe(({ plan, ...rest }) => {
  // A purchase outlives the tab, as the records do. A denied camera should not greet the next visit.
  localStorage.setItem(KEY, JSON.stringify({ plan }));
  sessionStorage.setItem(
    KEY,
    JSON.stringify({ ...rest, nextPhoto: undefined, nextLogo: undefined })
  );
});

export const sharedLinks = createMirroredStore<SharedLink[]>('shared', () => []);

window.standIns = {
  set: values => controls.setState(someOf.parse(values)),
  get shared() {
    return sharedLinks.getState();
  },
};
