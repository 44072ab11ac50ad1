import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraService, ViewfinderProps } from '@/interfaces';
import { controls } from '../controls';
import { paintView } from '../scenes/paint';
import { loadPicture } from '../scenes/pictures';
import { blobOfBase64, shootScene } from '../scenes/shoot';
import { writeBlob } from './files';
import { permissionOf } from './sensor';

const Viewfinder = ({ ref, subject, active, torch, zoom, ...events }: ViewfinderProps) => {
  const { name, phase } = subject;
  const { cameraState, heading, turn, nextPhoto } = useStore(controls);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [box, setBox] = useState({ width: 0, height: 0 });
  const frame = turn % 180 ? { width: box.height, height: box.width } : box;
  const landscape = frame.width > frame.height;

  const ready = useEffectEvent(() =>
    events.onReady({ zoomSteps: [0.5, 1, 2], maxZoom: 8, hasTorch: true })
  );
  const failed = useEffectEvent(events.onError);
  const turned = useEffectEvent(() => events.onTurn?.(turn));
  const reportCameraState = useEffectEvent(() => {
    events.onInterruptionChange(cameraState === 'overheated' ? cameraState : null);
    if (cameraState === 'failed') events.onError(new Error("cameraState is 'failed'."));
  });

  useEffect(() => reportCameraState(), [cameraState]);

  useEffect(() => {
    if (active) ready();
  }, [active]);

  useEffect(() => void turned(), [turn]);

  useEffect(() => {
    let target = canvas.current;
    const view = { name, phase, zoom, heading, landscape, torch };
    loadPicture(view)
      .then(picture => target && paintView(target, picture, view))
      .catch(error => target && failed(error));
    return () => void (target = null);
  }, [name, phase, zoom, heading, landscape, torch]);

  useImperativeHandle(ref, () => ({
    capture: async path => {
      const chosen = controls.getState().nextPhoto;
      if (chosen === null) {
        return writeBlob(path, await shootScene({ name, phase, zoom, heading, landscape, torch }));
      }
      controls.setState({ nextPhoto: null });
      return writeBlob(path, blobOfBase64(chosen));
    },
    // A drawing is sharp everywhere.
    focus: () => {},
  }));

  const layer = { position: 'absolute', ...frame, rotate: `${turn}deg` } as const;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.box]}
      onLayout={({ nativeEvent: { layout } }) =>
        setBox({ width: layout.width, height: layout.height })
      }
      role="img"
      aria-label={`Viewfinder: ${name}, ${phase}`}>
      <canvas ref={canvas} style={layer} />
      {nextPhoto !== null && (
        <img
          alt=""
          draggable={false}
          src={`data:image/jpeg;base64,${nextPhoto}`}
          style={{ ...layer, maxWidth: 'none', objectFit: 'contain', background: 'black' }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export const camera: CameraService = { ...permissionOf('camera'), Viewfinder };
