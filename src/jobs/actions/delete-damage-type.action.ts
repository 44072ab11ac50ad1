import { Refusal } from '@/helpers/errors.helper';
import { countOf } from '@/helpers/text.helper';
import type { Workspace } from '@/storage';
import { updateDamageTypes } from '../api/damage-types.api';
import { listJobs } from '../api/summaries.api';
import { countJobsUsing, typeIn } from '../helpers/damage-type.helper';

export const deleteDamageType = async (
  workspace: Workspace,
  { typeId }: { typeId: string }
): Promise<void> => {
  const using = countJobsUsing(await listJobs(workspace), typeId);
  await updateDamageTypes(workspace, types => {
    const type = typeIn(types, typeId);
    if (type.builtIn) throw new Refusal('A built-in type can’t be deleted. Hide it instead.');
    if (using > 0) {
      throw new Refusal(
        `“${type.label}” can’t be deleted: pins in ${countOf(using, 'job')} use it.`
      );
    }
    return types.filter(other => other !== type);
  });
};
