import { STOP_NAMES } from '@/constants/trade';
import { editPin, placePin, readDamageTypes, takePhoto } from '@/jobs';
import type { Stop } from '@/storage';
import type { View } from '../scenes/paint';
import { shootScene } from '../scenes/shoot';
import { writeBlob } from '../stand-ins/files';
import type { SampleContext } from './context';
import { PINS_BY_SCENE, type SampleJob, type SamplePin } from './jobs';

type Shot = Parameters<typeof takePhoto>[1]['shot'];

/** A landscape photo shows the middle three quarters of the square scene. */
const convertToLandscapeY = (sceneY: number) => (sceneY - 0.125) / 0.75;

export const captureScene = (
  { workspace, device, jobId }: SampleContext,
  shot: Shot,
  view: View
) => {
  device.advanceClock(47);
  device.setHeading(view.heading ?? 0);
  const capture = async (path: string) => writeBlob(path, await shootScene(view));
  return takePhoto(workspace, { jobId, shot, zoom: 1, capture });
};

const addPins = async ({ workspace, jobId }: SampleContext, photoId: string, pins: SamplePin[]) => {
  const damageTypes = await readDamageTypes(workspace);
  for (const { label, x, y, note } of pins) {
    const damageType = damageTypes.find(type => type.label === label);
    if (!damageType) throw new Error(`No damage type has label "${label}"`);
    const position = { x, y: convertToLandscapeY(y) };
    const pin = await placePin(workspace, { jobId, photoId, typeId: damageType.id, ...position });
    await editPin(workspace, { jobId, pinId: pin.id, note });
  }
};

/** Takes the overview of `stop`, with its pins. The `front` scene also gets a close-up. */
export const photographStop = async (context: SampleContext, sample: SampleJob, stop: Stop) => {
  const scene = stop.kind === 'front' ? sample.frontScene : stop.kind;
  const isAlreadyPinned = stop.kind !== 'front' && scene === sample.frontScene;
  const pins = isAlreadyPinned ? [] : (PINS_BY_SCENE[scene] ?? []);
  const shot: Shot = { phase: 'before', stopId: stop.id };
  const view: View = {
    name: STOP_NAMES[scene],
    phase: 'before',
    heading: (90 + stop.order * 270) % 360,
    landscape: pins.length > 0,
  };

  const overview = await captureScene(context, shot, view);
  await addPins(context, overview.id, pins);
  if (scene === 'front') {
    await captureScene(context, shot, { ...view, landscape: false, zoom: 3, focus: pins[0] });
  }
  return { photoId: overview.id, view };
};
