import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { askToDiscard, Button, ChooseOne, FormField, Sheet, Text } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { fold } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { useAction } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job, Stop } from '@/storage';
import { markNoAccess } from '../actions/no-access.action';
import { noAccessSchema } from '../helpers/no-access.helper';
import { useClearNoAccess } from '../hooks/useClearNoAccess';

const COMMON_REASONS = [
  'Locked gate',
  'Dog in yard',
  'Vehicle in the way',
  'Overgrown',
  'Shared wall',
  'Unsafe footing',
];

interface Props {
  job: Job;
  stop: Stop;
  /** Unmounts the sheet. It comes before each of the other two. */
  onClose: () => void;
  onSaved?: (job: Job) => void;
  /** Offered once the stop is marked, for when the way has opened. */
  onShoot?: () => void;
}

export const NoAccessSheet = ({ job, stop, onClose, onSaved, onShoot }: Props) => {
  const { dateOrder } = useSettings();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(noAccessSchema),
    defaultValues: { reason: stop.noAccess?.reason ?? '' },
  });
  const { isDirty } = formState;
  const typed = fold(useWatch({ control, name: 'reason' }));
  const chosen = COMMON_REASONS.find(reason => fold(reason) === typed) ?? null;

  const clear = useClearNoAccess(job.id, stop, onClose);
  const mark = useAction(markNoAccess);
  const onSuccess = (saved: Job) => {
    onClose();
    onSaved?.(saved);
  };
  const save = handleSubmit(({ reason }) =>
    mark.mutate({ jobId: job.id, stopId: stop.id, reason }, { onSuccess })
  );

  // A chip takes one tap to choose again, so only the user's own words are worth a question.
  const leave = async (then?: () => void) => {
    if (isDirty && typed && !chosen && !(await askToDiscard())) return;
    onClose();
    then?.();
  };

  return (
    <Sheet
      title={`No access: ${STOP_NAMES[stop.kind]}`}
      onClose={() => leave()}
      footer={<Button title="Save reason" busy={mark.isPending} onPress={() => save()} />}>
      <Text tone="muted">
        {stop.noAccess && `Marked ${formatDateTime(stop.noAccess.at, dateOrder)}. `}
        The reason prints in the report in place of this stop’s photos.
      </Text>
      <ChooseOne
        label="Common causes"
        options={COMMON_REASONS}
        value={chosen}
        onChange={reason => setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Or say it in your own words"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {stop.noAccess && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            title="Undo no access"
            icon="undo"
            variant="quiet"
            size="sm"
            className="grow"
            onPress={clear}
          />
          {onShoot && (
            <Button
              title="Shoot it now"
              icon="camera-outline"
              variant="quiet"
              size="sm"
              className="grow"
              onPress={() => leave(onShoot)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
};
