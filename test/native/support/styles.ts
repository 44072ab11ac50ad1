// Jest's global.css: compiles the Tailwind classes as NativeWind does in Metro, and registers them.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// NativeWind skips this import, which enables `className`, when NODE_ENV is "test".
import 'react-native-css-interop/dist/runtime/components';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' }
);

StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
