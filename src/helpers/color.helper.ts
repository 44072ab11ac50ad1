/** The red, green and blue values, from 0 to 255, of a `#RRGGBB` color. */
export const parseHexColor = (color: string): number[] =>
  [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
