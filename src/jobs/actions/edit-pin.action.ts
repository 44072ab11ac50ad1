import { accept } from '@/helpers/input.helper';
import type { Pin, Workspace } from '@/storage';
import { countUses, readDamageTypes } from '../api/damage-types.api';
import { updateJob } from '../api/jobs.api';
import { typeIn } from '../helpers/damage-type.helper';
import { noteSchema, pinIn, spotSchema } from '../helpers/pin.helper';

interface Input extends Partial<Pick<Pin, 'x' | 'y' | 'note' | 'typeId'>> {
  jobId: string;
  pinId: string;
}

/** Moves a pin, or changes its note or type. What is left out stays as it is. */
export const editPin = async (workspace: Workspace, input: Input): Promise<Pin> => {
  let movedUse: Record<string, number> | undefined;
  const saved = await updateJob(workspace, input.jobId, async job => {
    const before = pinIn(job, input.pinId);
    const { x = before.x, y = before.y, note = before.note, typeId = before.typeId } = input;
    const after = { ...before, ...accept(spotSchema, { x, y }), note: accept(noteSchema, note) };
    if (typeId !== before.typeId) {
      after.label = typeIn(await readDamageTypes(workspace), typeId).label;
      after.typeId = typeId;
      // A type that was tapped by mistake should not climb the picker.
      movedUse = { [before.typeId]: -1, [typeId]: 1 };
    }
    if (JSON.stringify(after) === JSON.stringify(before)) return job;
    return { ...job, pins: job.pins.map(pin => (pin === before ? after : pin)) };
  });
  if (movedUse) await countUses(workspace, movedUse);
  return pinIn(saved, input.pinId);
};
