import type { Services } from '@/interfaces';
import { finishStamps } from '@/jobs';
import { compassOf } from '@/jobs/store/compass.store';
import { changeSettings, loadSettings, saveProfile } from '@/profile';
import { pickLogo } from '@/profile/actions/pick-logo.action';
import { profileDocument } from '@/profile/api/profile.api';
import { openWorkspace } from '@/storage';
import { ensureInkImages } from '@/waivers';
import { createSampleJob } from './create-sample-job';
import { CONTRACTOR_SIGNATURE } from './ink';
import { SAMPLE_JOBS } from './jobs';
import { consumeSampleRequest } from './request';
import { createSimulatedDevice } from './simulated-device';

const PROFILE = {
  name: 'Clearline Exterior Cleaning',
  phone: '(555) 010-0142',
  email: 'hi@example.com',
  policyNo: 'GL-0048213',
  taxId: '00-0000000',
  signature: CONTRACTOR_SIGNATURE,
};

/** Each job has two steps: creation and stamping. */
const STEP_COUNT = SAMPLE_JOBS.length * 2;

export const loadSamplesIfRequested = async (
  services: Services,
  onProgress: (fraction: number) => void
) => {
  const request = consumeSampleRequest();
  if (!request) return;
  const device = createSimulatedDevice(services);
  const workspace = await openWorkspace(device.services, () => undefined);
  const isFreshInstall = (await profileDocument(workspace).read()) === null;
  if (!isFreshInstall && request === 'if-fresh') return workspace.close();

  let completedStepCount = 0;
  const completeStep = () => onProgress(++completedStepCount / STEP_COUNT);
  onProgress(0);
  await loadSettings(workspace);
  if (isFreshInstall) {
    await saveProfile(workspace, { ...PROFILE, logo: await pickLogo(workspace) });
    await changeSettings(workspace, { pairLayout: 'stacked', pairRatio: '4:5' });
  }
  workspace.onClose(compassOf(workspace).watch());

  const backgroundTasks: Promise<unknown>[] = [];
  for (const sample of SAMPLE_JOBS) {
    const jobId = await createSampleJob(workspace, device, sample);
    completeStep();
    backgroundTasks.push(
      finishStamps(workspace, jobId).then(completeStep),
      ensureInkImages(workspace, jobId)
    );
  }
  await Promise.all(backgroundTasks);
  await workspace.close();
};
