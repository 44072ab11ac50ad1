import { newId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import type { Pin, Workspace } from '@/storage';
import { countUses, readDamageTypes } from '../api/damage-types.api';
import { updateJob } from '../api/jobs.api';
import { typeIn } from '../helpers/damage-type.helper';
import { spotSchema, withPin, type Spot } from '../helpers/pin.helper';

interface Input extends Spot {
  jobId: string;
  photoId: string;
  typeId: string;
}

export const placePin = async (workspace: Workspace, input: Input): Promise<Pin> => {
  const { jobId, photoId, typeId } = input;
  const pin: Pin = {
    id: newId(),
    photoId,
    typeId,
    label: typeIn(await readDamageTypes(workspace), typeId).label,
    ...accept(spotSchema, input),
    note: '',
    createdAt: workspace.services.clock.now(),
  };
  await updateJob(workspace, jobId, job => withPin(job, pin));
  await countUses(workspace, { [typeId]: 1 });
  return pin;
};
