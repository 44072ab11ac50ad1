// Checks what can be known about the phone projects without Xcode or the Android SDK.
import { checkAndroidRelease } from './native/android.mjs';
import { checkCodegen } from './native/codegen.mjs';
import { checkIosProject } from './native/ios.mjs';
import { checkAutolinking, checkPatches } from './native/libraries.mjs';
import { reactNative } from './native/project.mjs';
import { checkSources, checkXml } from './native/syntax.mjs';

/** A check takes the CLI's view of the project and yields each problem that it finds. */
const CHECKS = {
  'Every native library links on both platforms': checkAutolinking,
  'The patches are applied': checkPatches,
  'Codegen runs, and our modules implement its specs': checkCodegen,
  'Our Swift and Kotlin parse': checkSources,
  'Manifests, resources and property lists parse': checkXml,
  'The Xcode project is whole': checkIosProject,
  'The Android release has only the intended permissions': checkAndroidRelease,
};

const config = JSON.parse(reactNative(['config']));

const problemsOf = check => {
  try {
    return [...check(config)];
  } catch (error) {
    return [error.message];
  }
};

for (const [title, check] of Object.entries(CHECKS)) {
  const problems = problemsOf(check);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${title}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length) process.exitCode = 1;
}
