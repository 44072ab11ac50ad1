import { Pressable, View } from 'react-native';
import { ask, Button, Card, IconTile, Text } from '@/components';
import { useAction, useStack } from '@/hooks';
import { bandText, deletePhoto, noticePhotoOf } from '@/jobs';
import { Thumbnail } from '@/jobs/ui';
import type { Job } from '@/storage';

export const NoticeCard = ({ job, onOpen }: { job: Job; onOpen: (photoId: string) => void }) => {
  const jobId = job.id;
  const stack = useStack();
  const notice = noticePhotoOf(job);
  const remove = useAction(deletePhoto);
  const shoot = () => stack.navigate('NoticeCamera', { jobId });

  if (!notice) {
    return (
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile name="door-closed" />
          <Text tone="muted" className="flex-1">
            Leave a notice at the door and photograph it in place.
          </Text>
        </View>
        <Button title="Photograph the notice" icon="camera" variant="outline" onPress={shoot} />
      </Card>
    );
  }

  const askToDelete = async () => {
    const yes = await ask({
      title: 'Delete the notice photo?',
      message:
        'If you keep it, it is sealed with the record, even if the customer signs after all.',
      yes: 'Delete photo',
      danger: true,
    });
    if (yes) remove.mutate({ jobId, photoId: notice.id });
  };

  return (
    <Card padding="none" className="overflow-hidden">
      <Pressable
        role="button"
        aria-label="Door notice photo"
        className="active:opacity-70"
        onPress={() => onOpen(notice.id)}>
        <Thumbnail jobId={jobId} photoId={notice.id} className="aspect-[3/2] w-full" />
      </Pressable>
      <Text variant="tag" tone="white" className="bg-band px-3 py-2">
        {bandText(job, notice)}
      </Text>
      <View className="flex-row flex-wrap gap-2 p-3">
        <Button
          title="Retake"
          icon="camera-retake-outline"
          variant="quiet"
          size="sm"
          className="grow"
          onPress={shoot}
        />
        <Button
          title="Delete"
          icon="trash-can-outline"
          variant="quiet"
          size="sm"
          className="grow"
          onPress={askToDelete}
        />
      </View>
    </Card>
  );
};
