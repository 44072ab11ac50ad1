import type { Workspace } from '@/storage';
import type { SimulatedDevice } from './simulated-device';

/** What each step needs to build one sample job. */
export interface SampleContext {
  workspace: Workspace;
  device: SimulatedDevice;
  jobId: string;
}
