import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components';
import { useWorkspace } from '@/hooks';
import type { CameraInterruption, Lens, Size, ViewfinderHandle } from '@/interfaces';
import type { Job, Photo } from '@/storage';
import { subjectOf } from '../../helpers/band.helper';
import { findPhoto, type Shot } from '../../helpers/shot.helper';
import { clamp } from '../../helpers/zoom.helper';
import { usePermission } from '../../hooks/usePermission';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { Shutter, SideButton, type SideAction } from './CameraButtons';
import { CameraLayout } from './CameraLayout';
import { CameraScreen } from './CameraScreen';
import { CameraErrorCard, CameraPermissionCard, InterruptionNotice } from './CameraUnavailable';
import { Framing } from './Framing';
import { Readouts } from './Readouts';
import { UprightLayer, type Frame } from './UprightLayer';
import { ViewfinderGestures } from './ViewfinderGestures';

interface Props {
  job: Job;
  shot: Shot;
  title: string;
  subtitle: string;
  /** Above the shutter: a line of framing advice, or a control. */
  advice: ReactNode;
  /** Called once. The page then leaves the camera. */
  onTaken: (photo: Photo) => void;
  onClose: () => void;
  /** Drawn over the viewfinder in place of the corner marks and the zoom steps. */
  overlay?: (frame: Frame) => ReactNode;
  /** When set, the user cannot change the zoom. */
  fixedZoom?: number;
  /** Left and right of the shutter. */
  leading?: ReactNode;
  action?: SideAction;
}

const stopIdOf = (job: Job, shot: Shot) => {
  if (shot.phase === 'after') return findPhoto(job, shot.beforeId)?.stopId ?? null;
  return shot.phase === 'before' ? shot.stopId : null;
};

/** The full-screen camera. It saves one photo. */
export const CameraView = ({
  job,
  shot,
  advice,
  onTaken,
  overlay,
  fixedZoom,
  leading,
  action,
  ...header
}: Props) => {
  const { Viewfinder } = useWorkspace().services.camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const permission = usePermission('camera');
  const focused = useIsFocused();
  const { take, busy } = useTakePhoto(onTaken);
  const [lens, setLens] = useState<Lens | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [interruption, setInterruption] = useState<CameraInterruption | null>(null);
  const [torch, setTorch] = useState(false);
  const [selectedZoom, setSelectedZoom] = useState(1);
  const [turn, setTurn] = useState(0);

  const zoom = fixedZoom ?? selectedZoom;
  const ready = lens !== null && interruption === null;

  const press = () => {
    const capture = viewfinder.current?.capture;
    if (capture) take({ jobId: job.id, shot, zoom, capture });
  };

  const applyPinchZoom = (factor: number) => {
    if (!lens) return;
    const [minZoom = 1] = lens.zoomSteps;
    setSelectedZoom(clamp(Math.round(factor * 10) / 10, minZoom, lens.maxZoom));
  };

  const restartCamera = () => {
    setLens(null);
    setError(null);
  };

  if (permission === 'denied') {
    return (
      <CameraScreen {...header}>
        <CameraPermissionCard />
      </CameraScreen>
    );
  }
  if (error) {
    return (
      <CameraScreen {...header}>
        <CameraErrorCard error={error} onRetry={restartCamera} />
      </CameraScreen>
    );
  }

  const torchButton = ready && lens.hasTorch && (
    <IconButton
      round
      role="switch"
      aria-checked={torch}
      variant={torch ? 'accent' : 'glass'}
      icon={torch ? 'flash' : 'flash-off'}
      label="Torch"
      onPress={() => setTorch(!torch)}
    />
  );

  const renderViewfinder = ({ width, height }: Size) => {
    const frame = { width, height, turn };
    return (
      <View className="overflow-hidden bg-band" style={{ width, height }}>
        <Viewfinder
          ref={viewfinder}
          subject={{ name: subjectOf(job, { stopId: stopIdOf(job, shot) }), phase: shot.phase }}
          active={focused}
          torch={torch}
          zoom={zoom}
          onReady={setLens}
          onError={setError}
          onInterruptionChange={setInterruption}
          onTurn={setTurn}
        />
        <ViewfinderGestures
          zoom={zoom}
          onZoom={applyPinchZoom}
          onFocus={point => viewfinder.current?.focus(point)}
        />
        {overlay?.(frame)}
        <UprightLayer frame={frame}>
          {!overlay && (
            <Framing zoomSteps={lens?.zoomSteps ?? []} zoom={zoom} onZoom={setSelectedZoom} />
          )}
          <Readouts />
        </UprightLayer>
        {interruption && <InterruptionNotice interruption={interruption} />}
      </View>
    );
  };

  return (
    <CameraScreen {...header} trailing={torchButton}>
      <CameraLayout
        guidance={
          typeof advice === 'string' ? (
            <Text tone="white" className="text-center">
              {advice}
            </Text>
          ) : (
            advice
          )
        }
        leading={leading}
        shutter={<Shutter ready={ready} busy={busy} onPress={press} />}
        trailing={action && <SideButton {...action} disabled={busy} />}>
        {size => permission === 'granted' && renderViewfinder(size)}
      </CameraLayout>
    </CameraScreen>
  );
};
