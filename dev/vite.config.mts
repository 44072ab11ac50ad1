import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const at = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.jsx', '.tsx', '.json'];
const define = { __DEV__: 'true', global: 'globalThis' };
/** React Native libraries ship JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated learns what a worklet depends on from this Babel plugin, in a browser too. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /from 'react-native-(reanimated|gesture-handler|worklets)'/,
    },
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
});

export default defineConfig({
  root: at('.'),
  cacheDir: at('build/cache'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [worklets(), react({ jsxImportSource: 'nativewind' })],
  define,
  resolve: { extensions, alias: { '@': at('../src'), 'react-native': 'react-native-web' } },
  css: { postcss: { plugins: [tailwindcss(at('../tailwind.config.js'))] } },
  worker: { format: 'es' },
  server: { host: 'localhost', fs: { allow: [at('..')] }, watch: { ignored: ['**/build/**'] } },
  optimizeDeps: {
    // A dependency found late reloads the page, and the scan does not follow `new Worker`.
    entries: ['*.html', 'stand-ins/**/*worker.ts'],
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      moduleTypes,
    },
  },
  build: {
    outDir: at('build/app'),
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: [at('index.html'), at('app.html')], moduleTypes },
  },
});
