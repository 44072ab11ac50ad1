const CONTENT = Buffer.from([255, 0, 0, 200, 128]);

/** Loads the adapter with a worklet runtime that returns `file` as the only output. */
const loadAdapter = file => {
  const writtenFiles = [];
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: 'ios' } }));
  jest.doMock('@shopify/react-native-skia', () => ({}));
  jest.doMock('@/graphics/studio', () => ({ createStudio: () => ({}) }));
  jest.doMock('react-native-worklets', () => ({
    createWorkletRuntime: () => ({}),
    runOnRuntimeAsync: async () => ({ files: [file], result: {} }),
  }));
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    writeFile: async (_, content, encoding) => {
      if (typeof content !== 'string') throw new TypeError('writeFile: content must be a string.');
      writtenFiles.push(Buffer.from(content, encoding));
    },
  }));
  return { writtenFiles, graphics: jest.requireActual('./graphics.module').graphics };
};

test.each([
  ['byte', Uint8Array.from(CONTENT)],
  ['base64', CONTENT.toString('base64')],
])('a %s output is written unchanged', async (_, file) => {
  const { graphics, writtenFiles } = loadAdapter(file);
  await graphics.draw('textRun', { from: [], to: ['cache/output'], input: {} });
  expect(writtenFiles).toEqual([CONTENT]);
});
