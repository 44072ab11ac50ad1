import { saveChemicalEntry } from '@/chemicals';
import { dayOf } from '@/helpers/time.helper';
import { createJob, markNoAccess } from '@/jobs';
import type { Stop, Workspace } from '@/storage';
import { readTemplates } from '@/waivers';
import type { SampleContext } from './context';
import type { SampleJob } from './jobs';
import { captureScene, photographStop } from './photos';
import type { SimulatedDevice } from './simulated-device';
import { initialClauses, lockAsAbsent, lockAsSigned } from './waiver';

const DRAFT_STOP_COUNT = 3;
const SIGNING_CLAUSE_COUNT = 3;
const AFTER_SHOT_COUNT = 2;

/** Photographs each stop or marks it "no access", and returns the overviews. */
const resolveStops = async (context: SampleContext, sample: SampleJob, stops: Stop[]) => {
  const { workspace, device, jobId } = context;
  const overviews = [];
  for (const stop of stops) {
    const reason = sample.noAccessReasons[stop.kind];
    if (reason) {
      device.advanceClock(31);
      await markNoAccess(workspace, { jobId, stopId: stop.id, reason });
    } else {
      overviews.push(await photographStop(context, sample, stop));
    }
  }
  return overviews;
};

const addChemicalEntries = async (
  { workspace, device, jobId }: SampleContext,
  sample: SampleJob
) => {
  for (const { liters, ...entry } of sample.chemicalEntries ?? []) {
    device.advanceClock(2400);
    await saveChemicalEntry(workspace, {
      ...entry,
      jobId,
      partsProduct: '1',
      volume: { amount: liters, unit: 'L' },
      rinsed: true,
      date: dayOf(device.services.clock.now()),
      airTemp: '',
    });
  }
};

/** Builds `sample` through the app's own actions, and returns the job's id. */
export const createSampleJob = async (
  workspace: Workspace,
  device: SimulatedDevice,
  sample: SampleJob
) => {
  device.setClock(sample.hoursAgo);
  const [template] = await readTemplates(workspace);
  const job = await createJob(workspace, { ...sample, templateId: template.id });
  const context = { workspace, device, jobId: job.id };

  const stops = sample.status === 'draft' ? job.stops.slice(0, DRAFT_STOP_COUNT) : job.stops;
  const overviews = await resolveStops(context, sample, stops);

  if (sample.status === 'signing') await initialClauses(context, SIGNING_CLAUSE_COUNT);
  if (sample.status === 'signed') await lockAsSigned(context);
  if (sample.status === 'absent') await lockAsAbsent(context);

  await addChemicalEntries(context, sample);
  if (sample.status === 'signed') {
    for (const { photoId, view } of overviews.slice(0, AFTER_SHOT_COUNT)) {
      await captureScene(
        context,
        { phase: 'after', beforeId: photoId },
        { ...view, phase: 'after' }
      );
    }
  }
  return job.id;
};
