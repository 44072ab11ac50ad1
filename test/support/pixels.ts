import sharp from 'sharp';

export type Rgb = [red: number, green: number, blue: number];

export const isRed = ([r, g, b]: Rgb) => r > 170 && g < 90 && b < 90;
export const isBlue = ([r, g, b]: Rgb) => b > 170 && r < 90 && g < 90;
export const isLight = ([r, g, b]: Rgb) => r > 200 && g > 200 && b > 200;
export const isDark = ([r, g, b]: Rgb) => r < 80 && g < 80 && b < 80;

/** A picture to measure, decoded by another library than the one that drew it. */
export const readPixels = async (image: Uint8Array) => {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  const at = (x: number, y: number) => {
    const start = ((y | 0) * width + (x | 0)) * channels;
    return [data[start], data[start + 1], data[start + 2]] as Rgb;
  };

  /** The box around the matching pixels of an area, with its middle and their count. */
  const find = (matches: (color: Rgb) => boolean, area = { x: 0, y: 0, width, height }) => {
    let [left, top, right, bottom, count] = [width, height, 0, 0, 0];
    for (let y = area.y; y < area.y + area.height; y++) {
      for (let x = area.x; x < area.x + area.width; x++) {
        if (!matches(at(x, y))) continue;
        if (x < left) left = x;
        if (x >= right) right = x + 1;
        if (y < top) top = y;
        bottom = y + 1;
        count++;
      }
    }
    const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
    return { left, top, right, bottom, width: right - left, height: bottom - top, middle, count };
  };

  return { width, height, at, find };
};
