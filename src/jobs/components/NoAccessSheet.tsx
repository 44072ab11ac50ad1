import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { askToDiscard, Button, FormField, Sheet, Text } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { formatDateTime } from '@/helpers/time.helper';
import { useAction } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job, Stop } from '@/storage';
import { markNoAccess } from '../actions/no-access.action';
import { findReason, listSuggestedReasons, noAccessSchema } from '../helpers/no-access.helper';
import { useClearNoAccess } from '../hooks/useClearNoAccess';
import { ReasonChips } from './ReasonChips';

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
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(noAccessSchema),
    defaultValues: { reason: stop.noAccess?.reason ?? '' },
  });
  const text = useWatch({ control, name: 'reason' });
  const suggestions = listSuggestedReasons(job.stops);

  const clear = useClearNoAccess(job.id, stop, onClose);
  const mark = useAction(markNoAccess);
  const onSuccess = (saved: Job) => {
    onClose();
    onSaved?.(saved);
  };
  const save = handleSubmit(({ reason }) =>
    mark.mutate({ jobId: job.id, stopId: stop.id, reason }, { onSuccess })
  );

  // Asks only about text that the sheet would not suggest again when reopened.
  const closeSheet = async (onClosed?: () => void) => {
    const isCustom = !findReason(suggestions, text);
    if (text.trim() && isCustom && !(await askToDiscard())) return;
    onClose();
    onClosed?.();
  };

  return (
    <Sheet
      title={`No access: ${STOP_NAMES[stop.kind]}`}
      onClose={() => closeSheet()}
      footer={
        // The footer does not scroll, which keeps the field and its error above the keyboard.
        <>
          <FormField
            control={control}
            name="reason"
            label="Reason"
            placeholder="Or type your own"
            multiline
            numberOfLines={2}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={() => save()}
          />
          <Button title="Save reason" busy={mark.isPending} onPress={() => save()} />
        </>
      }>
      <Text tone="muted">
        {stop.noAccess && `Marked ${formatDateTime(stop.noAccess.at, dateOrder)}. `}
        The reason prints in the report in place of this stop’s photos.
      </Text>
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
              onPress={() => closeSheet(onShoot)}
            />
          )}
        </View>
      )}
      <ReasonChips
        suggestions={suggestions}
        text={text}
        onSelect={reason => setValue('reason', reason, { shouldValidate: true })}
      />
    </Sheet>
  );
};
