import { View } from 'react-native';
import { WATERMARK } from '@/billing';
import { useHasPlan } from '@/billing/ui';
import { ask, Button, IconButton, Row, Screen, Text } from '@/components';
import { useAction } from '@/hooks';
import { changeSettings } from '@/profile';
import { useSettings } from '@/profile/ui';
import { deletePhoto } from '../../actions/delete-photo.action';
import { sharePair } from '../../actions/share-pair.action';
import { withJob, type JobPageProps } from '../../components/withJob';
import { pairsOf, unpairedPhotos, viewName } from '../../helpers/pair.helper';
import { PairPreview } from './ui/PairPreview';
import { SegmentedControl } from './ui/SegmentedControl';

const LAYOUT_OPTIONS = [
  { value: 'side', title: 'Side by side' },
  { value: 'stacked', title: 'Stacked' },
] as const;
const RATIO_OPTIONS = [
  { value: '1:1', title: 'Square 1:1' },
  { value: '4:5', title: 'Portrait 4:5' },
] as const;
/** Beside Retake and Share in a wide window, and below them in a narrow one. */
const MAIN_BUTTON_CLASSES = 'max-w-full grow basis-[16rem]';

const PairChoices = () => {
  const { pairLayout, pairRatio } = useSettings();
  const change = useAction(changeSettings);
  return (
    <View className="flex-row flex-wrap gap-2">
      <SegmentedControl
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={pairLayout}
        onChange={layout => change.mutate({ pairLayout: layout })}
      />
      <SegmentedControl
        label="Ratio"
        options={RATIO_OPTIONS}
        value={pairRatio}
        onChange={ratio => change.mutate({ pairRatio: ratio })}
      />
    </View>
  );
};

export const PairPage = withJob(({ job, route, navigation }: JobPageProps<'Pair'>) => {
  const { jobId, beforeId } = route.params;
  const hasPlan = useHasPlan();
  const share = useAction(sharePair);
  const remove = useAction(deletePhoto);
  const pair = pairsOf(job).find(({ before }) => before.id === beforeId);
  // Only between deleting the after shot and leaving.
  if (!pair) return <Screen title="Before and after" />;

  const name = viewName(job, pair.before);
  const [next] = unpairedPhotos(job, beforeId);
  const shoot = (id: string) => navigation.replace('AfterCamera', { jobId, beforeId: id });

  const askToDelete = async () => {
    const sure = await ask({
      title: 'Delete this after shot?',
      message: 'The before photo stays, and you can shoot its match again.',
      yes: 'Delete after shot',
      danger: true,
    });
    if (sure) remove.mutate({ jobId, photoId: pair.after.id }, { onSuccess: navigation.goBack });
  };

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full grow basis-[16rem] flex-row gap-2">
        <Button
          title="Retake"
          icon="camera-retake-outline"
          variant="outline"
          size="md"
          className="flex-1"
          onPress={() => shoot(beforeId)}
        />
        <Button
          title="Share"
          icon="share-variant"
          variant="outline"
          size="md"
          className="flex-1"
          busy={share.isPending}
          onPress={() => share.mutate({ jobId, beforeId })}
        />
      </View>
      {next ? (
        <Button
          title={`Shoot after: ${viewName(job, next)}`}
          icon="camera"
          className={MAIN_BUTTON_CLASSES}
          onPress={() => shoot(next.id)}
        />
      ) : (
        <Button
          title="Done"
          icon="check"
          className={MAIN_BUTTON_CLASSES}
          onPress={navigation.goBack}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={name}
      subtitle="Before and after"
      trailing={
        <IconButton
          variant="glass"
          icon="trash-can-outline"
          label="Delete after shot"
          onPress={askToDelete}
        />
      }
      footer={footer}>
      <PairPreview jobId={jobId} pair={pair} name={name} />
      <PairChoices />
      <Text variant="caption" tone="muted" className="text-center">
        No coordinates or address are added to this image.
      </Text>
      {!hasPlan && (
        <Row
          icon="star-outline"
          title="See plans"
          subtitle={`A plan removes the “${WATERMARK}” mark.`}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
    </Screen>
  );
});
