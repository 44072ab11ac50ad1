import { isDeepStrictEqual } from 'node:util';
import { explainFailure, STORAGE_FULL } from '@/storage';
import { readAllJobs } from '../support/backup';
import {
  cloneInstall,
  deleteInstall,
  finishBackgroundWork,
  killApp,
  readVisibleState,
  startApp,
} from './app-process';
import { expectInvariants } from './invariants';
import { SCENARIO } from './scenario';

// The backup step alone is crashed and relaunched over a hundred times.
jest.setTimeout(600_000);

/** Runs `step` and its background work on a clone of the install at `root`. */
const runStep = async (step, root, injectFault?) => {
  const app = await startApp(cloneInstall(root));
  const [job] = await readAllJobs(app);
  app.services.faults.resetCounts();
  injectFault?.(app.services.faults);
  const [{ reason: error }] = await Promise.allSettled([step.run(app, job)]);
  await Promise.allSettled([finishBackgroundWork(app)]);
  return { app, job, error };
};

/** Per step, from a run without faults: its initial install, its writes, and both states. */
const baselines = new Map();

beforeAll(async () => {
  let app = await startApp();
  for (const step of SCENARIO) {
    const { root } = app.services;
    const stateBefore = await readVisibleState(app, step.ignoredKeys);
    await app.workspace.close();
    await killApp(app);

    const result = await runStep(step, root);
    if (result.error) throw result.error;
    await result.app.workspace.close();
    const mutationCount = result.app.services.faults.mutations();
    const byteCount = result.app.services.faults.getBytesWritten();
    await killApp(result.app);

    app = await startApp(result.app.services.root);
    const stateAfter = await readVisibleState(app, step.ignoredKeys);
    expect(stateAfter).not.toEqual(stateBefore);
    baselines.set(step, { root, mutationCount, byteCount, stateBefore, stateAfter });
  }
  await killApp(app);
});

/** A step that resolved is fully applied. One that rejected is either that, or can be retried. */
const expectAtomicOutcome = async (step, app, { job, error }) => {
  const { stateBefore, stateAfter } = baselines.get(step);
  await expectInvariants(app);
  const state = await readVisibleState(app, step.ignoredKeys);
  if (error && isDeepStrictEqual(state, stateBefore)) await step.run(app, job);
  expect(await readVisibleState(app, step.ignoredKeys)).toEqual(stateAfter);
  await killApp(app);
  deleteInstall(app.services.root);
};

/** Runs `check` on each value, and names the failing value in the error. */
const checkEach = async (parameterName, values, check) => {
  expect(values.length).toBeGreaterThan(1);
  for (const value of values) {
    await check(value).catch(error => {
      throw new Error(`${parameterName} = ${value}: ${error.message}`, { cause: error });
    });
  }
};

/** Free space that holds only these fractions of what `step` writes. */
const getFreeByteCounts = (step, fractions) =>
  fractions.map(fraction => Math.floor((baselines.get(step).byteCount - 1) * fraction));

describe.each(SCENARIO.filter(step => !step.isSetupOnly))('$name', step => {
  const runWithFault = injectFault => runStep(step, baselines.get(step).root, injectFault);

  test('survives a crash at each file operation', () => {
    const { mutationCount } = baselines.get(step);
    const operationNumbers = Array.from({ length: mutationCount }, (_, index) => index + 1);
    return checkEach('operationNumber', operationNumbers, async operationNumber => {
      const result = await runWithFault(faults => faults.dieAt(operationNumber));
      // The last operations are those of the summary flush, which closing triggers.
      await Promise.allSettled([result.app.workspace.close()]);
      await killApp(result.app);
      await expectAtomicOutcome(step, await startApp(result.app.services.root), result);
    });
  });

  test('reports a full disk, and succeeds once space is freed', () =>
    checkEach('freeBytes', getFreeByteCounts(step, [0, 0.4, 0.8]), async freeBytes => {
      const result = await runWithFault(faults => faults.fillAfter(freeBytes));
      const { app, error } = result;
      if (error) expect(await explainFailure(app.services, error)).toBe(STORAGE_FULL);
      app.services.faults.fillAfter(Infinity);
      await expectAtomicOutcome(step, app, result);
    }));

  test('survives a relaunch while the disk is still full', () =>
    checkEach('freeBytes', getFreeByteCounts(step, [0.2, 0.6, 1]), async freeBytes => {
      const result = await runWithFault(faults => faults.fillAfter(freeBytes));
      await killApp(result.app);
      const app = await startApp(result.app.services.root, 0);
      await Promise.allSettled([finishBackgroundWork(app)]);
      await expectInvariants(app);
      app.services.faults.fillAfter(Infinity);
      await expectAtomicOutcome(step, app, result);
    }));
});
