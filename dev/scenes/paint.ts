import { STOP_NAMES } from '@/constants/trade';
import { DEFAULT_HEADING } from '../controls';
import type { Subject } from './pictures';

export interface View extends Subject {
  zoom?: number;
  /** The subject is centered at the default heading, and at each quarter turn from it. */
  heading?: number | null;
  /** What a zoomed view centers on, in fractions of the square scene. */
  focus?: { x: number; y: number };
  landscape?: boolean;
  torch?: boolean;
}

const LONG_EDGE = 1600;
const SHORT_EDGE = 1200;
/** Outside these bounds a scene has only plain sky, ground and hedge. */
const ACROSS = { near: 160, far: 1440 };
const DOWN = { near: 90, far: 1400 };
const WIDEST_ZOOM = 0.72;
const PAN_PER_DEGREE = 4.4;

const WHOLE_SCENE = { closeness: 1, center: { x: 0.5, y: 0.5 } };
const SIDING = { closeness: 2, center: { x: 0.35, y: 0.58 } };

const panOf = (heading: number | null) => {
  if (heading === null) return 0;
  const turned = heading - DEFAULT_HEADING;
  return (turned - Math.round(turned / 90) * 90) * PAN_PER_DEGREE;
};

/**
 * Cuts one axis of the scene in three and says where each part lands. A view that reaches past the
 * scene stretches the margins to fill it, much as an ultra-wide lens stretches its edges.
 */
const slices = ({ near, far }: typeof DOWN, center: number, pixels: number, scale: number) => {
  const land = (at: number) => Math.round((at - center) * scale + pixels / 2);
  return [
    { from: 0, size: near, start: Math.min(land(0), 0), end: land(near) },
    { from: near, size: far - near, start: land(near), end: land(far) },
    { from: far, size: LONG_EDGE - far, start: land(far), end: Math.max(land(LONG_EDGE), pixels) },
  ];
};

/** Sizes the canvas to a photo's 3:4 or 4:3 and fills it with the view. */
export const paintView = (canvas: HTMLCanvasElement, picture: ImageBitmap, view: View) => {
  const { closeness, center } = view.name === STOP_NAMES.house ? SIDING : WHOLE_SCENE;
  const { zoom = 1, heading = null, focus = center, landscape, torch } = view;
  const scale = Math.max(zoom * closeness, WIDEST_ZOOM);
  canvas.width = landscape ? LONG_EDGE : SHORT_EDGE;
  canvas.height = landscape ? SHORT_EDGE : LONG_EDGE;
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw the scene.');

  for (const x of slices(ACROSS, focus.x * LONG_EDGE + panOf(heading), canvas.width, scale)) {
    for (const y of slices(DOWN, focus.y * LONG_EDGE, canvas.height, scale)) {
      const target = [x.start, y.start, x.end - x.start, y.end - y.start] as const;
      context.drawImage(picture, x.from, y.from, x.size, y.size, ...target);
    }
  }
  if (!torch) return;
  const middle = [canvas.width / 2, canvas.height / 2] as const;
  const beam = context.createRadialGradient(...middle, 0, ...middle, LONG_EDGE / 2);
  beam.addColorStop(0, 'rgb(255 250 235 / 0.13)');
  beam.addColorStop(1, 'rgb(255 250 235 / 0.03)');
  context.globalCompositeOperation = 'lighter';
  context.fillStyle = beam;
  context.fillRect(0, 0, canvas.width, canvas.height);
};
