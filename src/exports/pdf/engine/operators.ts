// Pieces of a page's content stream, as plain strings: an object for each number, as pdf-lib's own
// drawing calls make, is what makes long documents slow on Hermes.
import { drawSvgPath, grayscale } from '@cantoo/pdf-lib';
import type { Box } from '@/helpers/box.helper';
import { parseHexColor } from '@/helpers/color.helper';
import type { Effects, Paint } from './pdf.interface';

/** How far from a corner's tip, as a share of its radius, the curve's handles stand. */
const HANDLE = 0.4477;

export const op = (name: string, ...values: number[]): string => {
  let text = '';
  for (const value of values) {
    // A reader would skip the rest of the page in silence.
    if (!Number.isFinite(value)) throw new RangeError(`A PDF cannot place a mark at ${value}.`);
    text += `${Math.round(value * 1e4) / 1e4} `;
  }
  return `${text}${name}\n`;
};

/** Cached, since a report sets the same few palette colors thousands of times. */
const operandsByColor: Record<string, string> = {};

export const formatColorOperator = (name: 'rg' | 'RG', color: string): string => {
  operandsByColor[color] ??= op('', ...parseHexColor(color).map(channel => channel / 255)).trim();
  return `${operandsByColor[color]} ${name}\n`;
};

/** Maps the unit square, where a PDF draws an image, onto the box. */
export const placeOp = ({ x, y, width, height }: Box): string =>
  op('cm', width, 0, 0, -height, x, y + height);

export const rotateOp = ({ x, y, degrees }: NonNullable<Effects['rotate']>): string => {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return op('cm', cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos);
};

export const boxOutline = ({ x, y, width, height }: Box, radius = 0): string => {
  const r = Math.min(radius, width / 2, height / 2);
  if (r <= 0) return op('re', x, y, width, height);
  const [right, bottom, h] = [x + width, y + height, r * HANDLE];
  return [
    op('m', x + r, y),
    op('l', right - r, y),
    op('c', right - h, y, right, y + h, right, y + r),
    op('l', right, bottom - r),
    op('c', right, bottom - h, right - h, bottom, right - r, bottom),
    op('l', x + r, bottom),
    op('c', x + h, bottom, x, bottom - h, x, bottom - r),
    op('l', x, y + r),
    op('c', x, y + h, x + h, y, x + r, y),
    op('h'),
  ].join('');
};

export const clipOp = (box: Box, radius?: number): string => `${boxOutline(box, radius)}W n\n`;

export const svgOutline = (svgPath: string): string => {
  const anyPaint = { color: grayscale(0), borderColor: undefined, borderWidth: 0 };
  let outline = '';
  let pen = [0, 0];
  for (const operator of drawSvgPath(svgPath, { x: 0, y: 0, scale: 1, ...anyPaint })) {
    const words = operator.toString().split(' ');
    const name = words.pop() ?? '';
    const values = words.map(Number);
    const end = values.slice(-2);
    if (name === 'v') {
      // pdf-lib writes a quadratic curve as `v`, a flatter cubic. A signature must keep its shape.
      const handle = (value: number, axis: number) => (value + 2 * (values[axis] ?? 0)) / 3;
      outline += op('c', ...pen.map(handle), ...end.map(handle), ...end);
    } else if (/^[mlch]$/.test(name)) {
      outline += op(name, ...values);
    }
    if (end.length) pen = end;
  }
  return outline;
};

export const painted = (outline: string, { fill, stroke, lineWidth = 1 }: Paint): string => {
  const filling = fill ? formatColorOperator('rg', fill) : '';
  if (!stroke) return filling + outline + op(fill ? 'f' : 'n');
  return (
    filling +
    formatColorOperator('RG', stroke) +
    op('w', lineWidth) +
    outline +
    op(fill ? 'B' : 'S')
  );
};

/**
 * Saves and restores the graphics state around `operators`. `join` returns a flat string, where
 * concatenation would retain every fragment in a rope until the page is written.
 */
export const isolateGraphicsState = (operators: string): string =>
  ['q\n', operators, 'Q\n'].join('');
