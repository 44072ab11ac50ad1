import type { ComponentType, Ref } from 'react';
import type { NeedsPermission } from './permission.interface';

export interface ViewfinderHandle {
  /** Takes a JPEG and moves it, untouched, to `path`, whose folder exists. */
  capture(path: string): Promise<void>;
  /** `x` and `y` are points from the viewfinder's top left corner. */
  focus(point: { x: number; y: number }): void;
}

export interface Lens {
  /** The zoom factors to offer, ascending; 1 is the main lens. */
  zoomSteps: number[];
  /** The largest zoom factor that a pinch reaches. */
  maxZoom: number;
  hasTorch: boolean;
}

/** Why the system has suspended the capture session. */
export type CameraInterruption = 'unavailable' | 'multitasking' | 'overheated';

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** What is being photographed, as a screen reader says it: "Front" and "before". */
  subject: { name: string; phase: 'before' | 'after' | 'notice' };
  active: boolean;
  torch: boolean;
  zoom: number;
  /** The shutter, torch and zoom work only after this. */
  onReady(lens: Lens): void;
  /** The session has failed, and only a new Viewfinder recovers. */
  onError(error: Error): void;
  /** The session resumes automatically, and then reports null. */
  onInterruptionChange(interruption: CameraInterruption | null): void;
  /**
   * The clockwise turn that makes something drawn over the viewfinder upright in the world: 0
   * unless the device is held sideways or upside down under a screen that has not turned with it.
   */
  onTurn?(degrees: 0 | 90 | 180 | 270): void;
}

export interface CameraService extends NeedsPermission {
  /** Fills its parent, a 3:4 box (4:3 on a landscape screen), and shows the whole frame. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
