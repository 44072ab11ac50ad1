// A phone does not call the drawings: it rebuilds each from the source text and the captured
// values that the worklets plugin recorded. This does the same, in an empty JavaScript context.
import { dirname, resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { transformFileSync, transformSync } from '@babel/core';
import { loadSkia } from '../../test/stand-ins/graphics';
import { makeJpeg } from '../../test/support/jpeg';
import { runDrawing } from './run-drawing';
import { createStudio } from './studio';

const AS_METRO = { caller: { name: 'metro', unstable_transformProfile: 'hermes-stable' } };

const evaluate = (code, file) => {
  const exports = {};
  const load = name => {
    if (!name.startsWith('.')) return jest.requireActual(name);
    const path = require.resolve(resolve(dirname(file), name));
    return path.endsWith('.json') ? jest.requireActual(path) : compile(path);
  };
  new Function('exports', 'require', code)(exports, load);
  return exports;
};

const compiled = {};
const compile = file => (compiled[file] ??= evaluate(transformFileSync(file, AS_METRO).code, file));

const workletRuntime = createContext({});

const copyToRuntime = (value, name) => {
  if (value === undefined) throw new Error(`${name} is captured before it is defined.`);
  if (typeof value === 'function') {
    if (!value.__workletHash) throw new Error(`${name} has no 'worklet' mark.`);
    const __closure = copyToRuntime(value.__closure ?? {}, name);
    return runInContext(`(${value.__initData.code}\n)`, workletRuntime).bind({ __closure });
  }
  if (value === null || typeof value !== 'object') return value;
  const copy = Array.isArray(value) ? [] : {};
  for (const key of Object.keys(value)) {
    copy[key] = copyToRuntime(value[key], `${name} > ${value[key]?.name ?? key}`);
  }
  return copy;
};

const picture = { width: 400, height: 300 };
const INPUTS = {
  stamp: { bandText: 'Front · Before · Clearline', thumbnailEdge: 80 },
  shrink: { longEdge: 50, crop: picture },
  pair: {
    before: picture,
    after: picture,
    layout: 'side',
    ratio: '1:1',
    businessName: 'Clearline',
    watermark: 'Preview',
  },
  ink: { ...picture, strokes: [[10, 10, 50, 80, 90, 20]] },
  textRun: { text: 'Erdős', fontSize: 40, bold: true },
};

test.each(Object.keys(INPUTS))('%s draws the same bytes as a worklet', async name => {
  const skia = await loadSkia();
  const studio = createStudio(skia);
  const source = skia.Data.fromBytes(await makeJpeg({ noisy: true }));
  const order = { name, input: INPUTS[name], sources: [source, source] };
  const encode = ({ image, format, quality }) => image.encodeToBase64(format, quality);

  const asWorklet = copyToRuntime(
    compile(require.resolve('./run-drawing')).runDrawing,
    'runDrawing'
  );
  // The worklet's realm has its own Uint8Array constructor, which toEqual would compare.
  const normalizeOutput = ({ files, result }) => ({
    files: files.map(file => Buffer.from(file)),
    result,
  });
  expect(normalizeOutput(asWorklet(studio, order, encode))).toEqual(
    normalizeOutput(runDrawing(studio, order, encode))
  );
});

test.each([
  ["no 'worklet' mark", `const help = () => 1; export const draw = () => { 'worklet'; help(); };`],
  [
    'before it is defined',
    `export const draw = () => { 'worklet'; help(); }; const help = () => { 'worklet'; };`,
  ],
])('the copy notices a slip: %s', (slip, source) => {
  const filename = require.resolve('./run-drawing');
  const { draw } = evaluate(transformSync(source, { ...AS_METRO, filename }).code, filename);
  expect(() => copyToRuntime(draw, 'draw')).toThrow(slip);
});
