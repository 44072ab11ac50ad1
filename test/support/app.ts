import { checkPlan } from '@/billing/actions/plan.action';
import { newId } from '@/helpers/id.helper';
import { createJob } from '@/jobs';
import { saveProfile } from '@/profile';
import { launch } from '@/startup/launch';
import { createTestServices } from '../stand-ins';

export const PROFILE = {
  name: 'Clearline Exterior Cleaning',
  phone: '(555) 010-0142',
  email: 'hi@example.com',
  policyNo: 'GL-0048213',
  taxId: '00-0000000',
  logo: null,
  signature: null,
};

const launched = [];
// Under Jest, so that no background work outlives its test file. Benchmarks just exit.
globalThis.afterAll?.(() => Promise.allSettled(launched.map(workspace => workspace.close())));

/** Launches the app without its screens: a fresh install, or the one at `root`. */
export const launchApp = async (root?: string) => {
  const services = createTestServices({ root });
  const notices = [];
  const workspace = await launch(services, notice => notices.push(notice));
  launched.push(workspace);
  // Queues behind the launch's own check, so that a test counts no file operation of that.
  await checkPlan(workspace);
  return { workspace, services, notices };
};

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** A fresh install with its business profile saved. */
export const setUpApp = async () => {
  const app = await launchApp();
  await saveProfile(app.workspace, PROFILE);
  return app;
};

/** Kills the app where it stands, and launches it again on the same files. */
export const relaunch = ({ services }: TestApp) => {
  services.faults.die();
  return launchApp(services.root);
};

/** A house wash and gutters job: six stops. */
export const addJob = ({ workspace }: TestApp, details = {}) =>
  createJob(workspace, {
    customerName: 'Alder residence',
    site: '418 Alder Court',
    services: ['house', 'gutters'],
    surfaces: ['vinyl', 'brick'],
    templateId: newId(),
    ...details,
  });
