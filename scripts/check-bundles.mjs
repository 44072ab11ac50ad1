// Builds each platform's release bundle as Xcode and Gradle would, and looks at what went into it.
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { reactNative, readJson, run } from './native/project.mjs';

const NOT_SHIPPED = /^(dev|test|bench)\/|^(src|modules)\/.*\.test\.tsx?$/;

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  // React Native ships no compiler for Linux on Arm.
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const megabytes = path => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

const check = platform => {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);

  const { sources, sourcesContent } = readJson(`${bundle}.map`);
  const paths = sources.map(source => relative('.', source).replaceAll(sep, '/'));
  if (!paths.includes('index.js')) throw new Error('The source map has paths of an unknown form.');
  const strays = paths.filter(path => NOT_SHIPPED.test(path));
  if (strays.length) throw new Error(`The release would ship ${strays.join(', ')}.`);
  const styles = paths.findIndex(path => path.endsWith(`css-interop/.cache/${platform}.js`));
  if (!sourcesContent[styles]) throw new Error('The release would ship without its styles.');

  const summary = `${paths.length} modules, ${megabytes(bundle)} of JavaScript`;
  if (!HERMESC) return `${summary}; NOT compiled, as there is no hermesc for this computer`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map', `-out=${bundle}.hbc`];
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [...flags, bundle]);
  return `${summary}, ${megabytes(`${bundle}.hbc`)} of Hermes bytecode`;
};

// Never side by side: loading Metro's config blanks the style files that NativeWind writes.
for (const platform of ['ios', 'android']) {
  try {
    console.log(`ok   ${platform}: ${check(platform)}`);
  } catch (error) {
    console.log(`FAIL ${platform}: ${error.message}`);
    process.exitCode = 1;
  }
}
