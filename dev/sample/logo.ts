import palette from '@/constants/palette.json';

const LOGO_SIZE = 240;
const DROP_PATH = 'M120 44C150 86 172 112 172 144a52 52 0 0 1-104 0C68 112 90 86 120 44z';

/** Renders the sample business's logo, a water drop on a rounded square, as a PNG. */
export const renderLogo = (): Promise<Blob> => {
  const canvas = new OffscreenCanvas(LOGO_SIZE, LOGO_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = palette.fixed.header;
  context.roundRect(0, 0, LOGO_SIZE, LOGO_SIZE, 52);
  context.fill();
  context.fillStyle = palette.fixed.white;
  context.fill(new Path2D(DROP_PATH));
  return canvas.convertToBlob();
};
