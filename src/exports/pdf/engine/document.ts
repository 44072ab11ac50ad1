import palette from '@/constants/palette.json';
import { boxOf, fitInside } from '@/helpers/box.helper';
import { inkBounds, inkPath, PEN_WIDTH } from '@/helpers/ink.helper';
import { PAGE, type Draft, type DraftPage } from './draft';
import { textDrawer } from './draw-text';
import {
  boxOutline,
  clipOp,
  op,
  painted,
  placeOp,
  rotateOp,
  isolateGraphicsState,
  svgOutline,
} from './operators';
import type { PdfDocument, PdfPage } from './pdf.interface';
import type { Typesetter } from './typesetter';

/** Ink made small must still survive a photocopier. */
const THINNEST_PEN = 0.8;

const addPage = (draft: Draft, typesetter: Typesetter, outlines: Map<string, string>): PdfPage => {
  // A PDF's y runs upward from the bottom edge; the first operator turns that over.
  const content = [op('cm', 1, 0, 0, -1, 0, PAGE.height)];
  const record: DraftPage = { content, resources: new Map(), links: [] };
  const add = (operators: string) => void content.push(isolateGraphicsState(operators));
  let opacity = 1;

  const page: PdfPage = {
    number: draft.pages.push(record),
    text: textDrawer(draft, record, typesetter),
    rect: (box, paint) => add(painted(boxOutline(box, paint.radius), paint)),
    line: (from, to, paint) => add(painted(op('m', from.x, from.y) + op('l', to.x, to.y), paint)),

    circle: ({ x, y }, radius, paint) => {
      const box = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
      page.rect(box, { ...paint, radius });
    },

    path: (svgPath, { x, y, scale = 1, ...paint }) => {
      const outline = outlines.get(svgPath) ?? svgOutline(svgPath);
      outlines.set(svgPath, outline);
      const roundEnds = op('J', 1) + op('j', 1);
      add(op('cm', scale, 0, 0, scale, x, y) + roundEnds + painted(outline, paint));
    },

    ink: ({ strokes }, box, { align = 'center' } = {}) => {
      const bounds = inkBounds(strokes);
      if (!bounds.width) return;
      const scale = Math.min(1, box.width / bounds.width, box.height / bounds.height);
      const indent = align === 'left' ? 0 : (box.width - bounds.width * scale) / 2;
      page.path(inkPath(strokes), {
        x: box.x + indent - bounds.x * scale,
        y: box.y + (box.height - bounds.height * scale) / 2 - bounds.y * scale,
        scale,
        stroke: palette.fixed.pen,
        lineWidth: Math.max(PEN_WIDTH, THINNEST_PEN / scale),
      });
    },

    image: (file, box, { crop = boxOf(file), radius } = {}) => {
      const shown = fitInside(box, crop);
      const scale = box.width / shown.width;
      const whole = {
        x: box.x - shown.x * scale,
        y: box.y - shown.y * scale,
        width: file.width * scale,
        height: file.height * scale,
      };
      const name = draft.refer(record, { kind: 'image', key: file.path });
      add(`${clipOp(box, radius)}${placeOp(whole)}${name} Do\n`);
    },

    group: (effects, draw) => {
      const outer = opacity;
      content.push(op('q'));
      if (effects.clip) content.push(clipOp(effects.clip, effects.clip.radius));
      if (effects.rotate) content.push(rotateOp(effects.rotate));
      if (effects.opacity !== undefined) {
        opacity *= effects.opacity;
        content.push(`${draft.refer(record, { kind: 'opacity', key: opacity })} gs\n`);
      }
      draw();
      content.push(op('Q'));
      opacity = outer;
    },

    link: (box, target, y = 0) => void record.links.push({ box, pageNumber: target.number, y }),
  };
  return page;
};

/** What a layout draws on. Its marks are recorded in `draft`. */
export const createDocument = (draft: Draft, typesetter: Typesetter): PdfDocument => {
  const pages: PdfPage[] = [];
  /** A report draws the same pin hundreds of times, and reads its path once. */
  const outlines = new Map<string, string>();
  return {
    pages,
    addPage: () => {
      const page = addPage(draft, typesetter, outlines);
      pages.push(page);
      return page;
    },
    measure: (text, style) => typesetter.set(text, style).size,
    wrap: typesetter.wrap,
  };
};
