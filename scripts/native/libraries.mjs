import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { findFiles, readJson, readText, run } from './project.mjs';

const hasNativeCode = folder =>
  readdirSync(folder).some(name => /^(android|ios|apple)$|\.podspec$/.test(name));

export const checkAutolinking = function* ({ dependencies, project }) {
  for (const name of Object.keys(readJson('package.json').dependencies)) {
    if (name === 'react-native' || !hasNativeCode(`node_modules/${name}`)) continue;
    const { ios, android } = dependencies[name]?.platforms ?? {};
    if (!ios?.podspecPath) yield `${name} is not linked on iOS.`;
    if (!android?.packageInstance) yield `${name} is not linked on Android.`;
    const gradle = `${android?.sourceDir}/build.gradle`;
    if (existsSync(gradle) && /^\s*jcenter\(\)/m.test(readText(gradle))) {
      yield `${name} names jcenter(), which Gradle 9 does not have.`;
    }
  }
  if (!project.ios.automaticPodsInstallation) yield '"npm run ios" would not install the pods.';
};

export const checkPatches = function* () {
  for (const patch of findFiles(['patches'], /\.patch$/)) {
    const parts = basename(patch, '.patch').split('+');
    const patchedVersion = parts.pop();
    const { version } = readJson(`node_modules/${parts.join('/')}/package.json`);
    if (version !== patchedVersion) yield `${patch} was not made for the installed ${version}.`;
    try {
      // Only an applied patch can be taken off again.
      run('git', ['apply', '--reverse', '--check', '--ignore-whitespace', patch]);
    } catch (error) {
      yield `${patch} is not applied. ${error.stderr?.split('\n')[0] ?? error.message}`;
    }
  }
};
