import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components';
import { useWorkspace } from '@/hooks';
import type { Lens, Size, ViewfinderHandle } from '@/interfaces';
import type { Job, Photo } from '@/storage';
import { subjectOf } from '../../helpers/band.helper';
import { findPhoto, type Shot } from '../../helpers/shot.helper';
import { usePermission } from '../../hooks/usePermission';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { Shutter, SideButton, type SideAction } from './CameraButtons';
import { CameraLayout } from './CameraLayout';
import { CameraTrouble } from './CameraTrouble';
import { FocusArea } from './FocusArea';
import { Framing } from './Framing';
import { Readouts } from './Readouts';

/** The viewfinder's size, and the clockwise turn that makes a drawing on it upright in the world. */
export type Frame = Size & { turn: number };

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
  initialZoom?: number;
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
  initialZoom = 1,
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
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(initialZoom);
  const [turn, setTurn] = useState(0);

  const denied = permission === 'denied';
  const blocked = denied || error !== null;
  const ready = lens !== null && !blocked;

  const press = () => {
    const capture = viewfinder.current?.capture;
    if (capture) take({ jobId: job.id, shot, zoom, capture });
  };

  const restart = () => {
    setLens(null);
    setError(null);
  };

  return (
    <CameraLayout
      {...header}
      torch={
        ready &&
        lens.hasTorch && (
          <IconButton
            round
            role="switch"
            aria-checked={torch}
            variant={torch ? 'accent' : 'glass'}
            icon={torch ? 'flash' : 'flash-off'}
            label="Torch"
            onPress={() => setTorch(!torch)}
          />
        )
      }
      guidance={
        !blocked &&
        (typeof advice === 'string' ? (
          <Text tone="white" className="text-center">
            {advice}
          </Text>
        ) : (
          advice
        ))
      }
      leading={leading}
      shutter={<Shutter ready={ready} busy={busy} onPress={press} />}
      trailing={action && <SideButton {...action} disabled={busy} />}>
      {({ width, height }) =>
        blocked ? (
          <CameraTrouble error={denied ? null : error} onRetry={restart} />
        ) : (
          <View className="overflow-hidden bg-band" style={{ width, height }}>
            {permission === 'granted' && (
              <>
                <Viewfinder
                  ref={viewfinder}
                  subject={{
                    name: subjectOf(job, { stopId: stopIdOf(job, shot) }),
                    phase: shot.phase,
                  }}
                  active={focused}
                  torch={torch}
                  zoom={zoom}
                  onReady={setLens}
                  onError={setError}
                  onTurn={setTurn}
                />
                <FocusArea onFocus={point => viewfinder.current?.focus(point)} />
                {overlay ? (
                  overlay({ width, height, turn })
                ) : (
                  <Framing zoomSteps={lens?.zoomSteps ?? []} zoom={zoom} onZoom={setZoom} />
                )}
                <Readouts />
              </>
            )}
          </View>
        )
      }
    </CameraLayout>
  );
};
