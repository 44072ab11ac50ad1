import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

/** Below its pages, a feature imports only the features before it. */
const FEATURES = ['profile', 'billing', 'jobs', 'chemicals', 'waivers', 'exports', 'backup'];
/** Each shared folder imports only the ones before it, and no feature. */
const SHARED = ['constants', 'interfaces', 'helpers', 'graphics', 'storage', 'hooks', 'components'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-voice/voice',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'react-native-blob-util',
  'react-native-compass-heading',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-zip-archive',
  '@asfound/backup-folder',
  '@asfound/store-billing',
];

const MISSING_IN_HERMES = ['TextDecoder', 'structuredClone', 'crypto', 'Buffer'];

const all = folder => `./src/${folder}/**`;
const zone = (target, from, message) => (from.length ? [{ target, from, message }] : []);

const featureZones = (name, position) => {
  const inside = (...folders) => folders.map(folder => all(`${name}/${folder}`));
  const headless = [
    ...inside('actions', 'api', 'store', 'helpers', 'constants', 'interfaces', 'pdf'),
    `./src/${name}/index.*`,
  ];
  const belowPages = [...headless, ...inside('hooks', 'components'), `./src/${name}/ui.*`];
  const others = FEATURES.filter(other => other !== name);
  return [
    ...zone(
      all(name),
      others.map(other => `./src/${other}/*/**/*`),
      'Import another feature through its index.ts or ui.ts.'
    ),
    ...zone(belowPages, FEATURES.slice(position + 1).map(all), 'That feature comes later.'),
    ...zone(belowPages, inside('pages'), 'Only navigation/ imports pages.'),
    ...zone(
      headless,
      [...inside('hooks', 'components'), all('hooks'), all('components'), './src/*/ui.*'],
      'Rules and storage run without React.'
    ),
    ...zone(inside('api'), inside('actions'), 'An action calls the api, never the reverse.'),
  ];
};

const zones = [
  ...FEATURES.flatMap(featureZones),
  ...SHARED.flatMap((name, position) =>
    zone(all(name), [...SHARED.slice(position + 1), ...FEATURES].map(all), 'An upward import.')
  ),
  ...zone(all('lib'), FEATURES.map(all), 'An adapter knows no feature.'),
  ...zone(
    [...SHARED, ...FEATURES].map(all),
    ['lib', 'navigation', 'startup'].map(all),
    'An upward import.'
  ),
  ...zone('./src/**', ['./dev/**', './test/**', './bench/**'], 'The app ships without these.'),
];

export default defineConfig(
  { ignores: ['android', 'ios', '**/build', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { eqeqeq: 'error' },
  },
  { files: ['**/*.{ts,tsx,mts}', 'index.js'], extends: [tseslint.configs.recommended] },
  { files: [...TESTS, 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_IN_HERMES.map(name => ({ name, message: 'Hermes does not have it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'MetaProperty[meta.name="import"]', message: 'Hermes has no import.meta.' },
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use the palette.' },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/lib/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: DEVICE_LIBRARIES.map(name => ({
            name,
            allowTypeImports: true,
            message: 'Only an adapter in src/lib/ imports a device library.',
          })),
        },
      ],
    },
  }
);
