import { STOP_KINDS, STOP_NAMES } from '@/constants/trade';
import type { ViewfinderProps } from '@/interfaces';

export type Subject = ViewfinderProps['subject'];

const DRAWINGS = import.meta.glob<string>('./*.svg', {
  query: '?raw',
  import: 'default',
  eager: true,
});

/** A picture takes 10 MB. */
const KEPT = 6;
const pictures = new Map<string, Promise<ImageBitmap>>();

const sceneOf = ({ name, phase }: Subject) => {
  if (phase === 'notice') return 'notice';
  const kind = STOP_KINDS.find(each => STOP_NAMES[each] === name);
  return kind === 'house' ? 'front' : kind;
};

const rasterize = async (drawing: string, washed: boolean) => {
  const svg = new DOMParser().parseFromString(drawing, 'image/svg+xml');
  if (washed) svg.getElementById('grime')?.remove();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  // The scenes' filters are slow. This runs them off the main thread, which drawImage would not.
  return createImageBitmap(image);
};

/** The subject's square scene: dirty before the wash and clean after it. */
export const loadPicture = async (subject: Subject): Promise<ImageBitmap> => {
  const scene = sceneOf(subject);
  const drawing = DRAWINGS[`./${scene}.svg`];
  if (!drawing) throw new Error(`There is no scene for "${subject.name}".`);

  const key = `${scene} ${subject.phase}`;
  const picture = pictures.get(key) ?? rasterize(drawing, subject.phase === 'after');
  pictures.set(key, picture);
  [...pictures.keys()].slice(0, -KEPT).forEach(old => pictures.delete(old));
  return picture;
};
