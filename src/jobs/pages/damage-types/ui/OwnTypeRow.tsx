import { ask, Icon, IconButton, Row } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import type { DamageType } from '@/storage';
import { deleteDamageType } from '../../../actions/delete-damage-type.action';
import { iconOfType } from '../../../helpers/damage-type.helper';

export const OwnTypeRow = ({ type, jobsUsing }: { type: DamageType; jobsUsing: number }) => {
  const remove = useAction(deleteDamageType);

  const askAndDelete = async () => {
    const agreed = await ask({
      title: `Delete “${type.label}”?`,
      message: 'It leaves the list of damage types. You can add it again later.',
      yes: 'Delete type',
      danger: true,
    });
    if (agreed) remove.mutate({ typeId: type.id });
  };

  return (
    <Row
      icon={iconOfType(type.id)}
      title={type.label}
      subtitle={jobsUsing > 0 ? `Pinned in ${countOf(jobsUsing, 'job')}` : 'No pin uses it'}
      trailing={
        jobsUsing > 0 ? (
          <Icon name="lock" tone="muted" />
        ) : (
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${type.label}`}
            onPress={askAndDelete}
          />
        )
      }
    />
  );
};
