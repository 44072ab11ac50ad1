import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Screen } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { dotted } from '@/helpers/text.helper';
import type { Stop } from '@/storage';
import { NoAccessSheet } from '../../components/NoAccessSheet';
import { withJob, type JobPageProps } from '../../components/withJob';
import { firstMissingStop, photosOfStop } from '../../helpers/job.helper';
import { StopList } from './ui/StopList';

const WalkAround = ({ job, navigation }: JobPageProps<'WalkAround'>) => {
  const [sheetStopId, setSheetStopId] = useState<string | null>(null);
  const sheetStop = job.stops.find(({ id }) => id === sheetStopId);
  const nextStop = firstMissingStop(job);
  const jobId = job.id;

  const openCamera = (stop: Stop) => navigation.navigate('Camera', { jobId, stopId: stop.id });
  const openSheet = (stop: Stop) => setSheetStopId(stop.id);
  const openStop = (stop: Stop) => {
    const [overview] = photosOfStop(job, stop.id);
    if (overview) navigation.navigate('Photo', { jobId, photoId: overview.id });
    else if (stop.noAccess) openSheet(stop);
    else openCamera(stop);
  };

  const editButton = (
    <IconButton
      variant="glass"
      icon="pencil-outline"
      label="Edit job"
      onPress={() => navigation.navigate('EditJob', { jobId })}
    />
  );
  const footer = nextStop ? (
    <View className="flex-row flex-wrap gap-2">
      <Button
        title={`Shoot: ${STOP_NAMES[nextStop.kind]}`}
        icon="camera"
        className="max-w-full grow-[3] basis-[12rem]"
        onPress={() => openCamera(nextStop)}
      />
      <Button
        title="Open waiver"
        variant="outline"
        size="md"
        className="grow-[4] basis-[5.5rem]"
        disabled
      />
    </View>
  ) : (
    <Button
      title="Open waiver"
      icon="draw-pen"
      onPress={() => navigation.navigate('Waiver', { jobId })}
    />
  );

  return (
    <Screen
      title="Walk-around"
      subtitle={dotted(job.customerName, job.site)}
      scrolls={false}
      trailing={!job.lockedAt && editButton}
      footer={!job.lockedAt && footer}>
      <StopList job={job} onOpen={openStop} onNoAccess={openSheet} />
      {sheetStop && (
        <NoAccessSheet
          job={job}
          stop={sheetStop}
          onClose={() => setSheetStopId(null)}
          onShoot={() => openCamera(sheetStop)}
        />
      )}
    </Screen>
  );
};

export const WalkAroundPage = withJob(WalkAround);
