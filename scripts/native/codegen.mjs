import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { findFiles, reactNative, readJson, readText } from './project.mjs';

const OUTPUT = 'build/codegen';
const JAVA = `${OUTPUT}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const OBJC = `${OUTPUT}/build/generated/ios/ReactCodegen`;

const squeeze = code => code.replace(/\s+/g, '').replaceAll(',)', ')');

const asKotlinParameter = parameter => {
  const [type, name] = parameter.split(' ');
  return `${name}: ${type[0].toUpperCase()}${type.slice(1)}`;
};

const kotlinMethods = java =>
  [...java.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(([, name, parameters]) => {
    const list = parameters.split(', ').filter(Boolean).map(asKotlinParameter);
    return `override fun ${name}(${list.join(', ')})`;
  });

const objcMethods = header => /@protocol.*?@end/s.exec(header)[0].match(/^- \([^;]+/gm);

const missingFrom = (folder, pattern, declarations) => {
  const code = squeeze(findFiles([folder], pattern).map(readText).join(''));
  return declarations
    .filter(declaration => !code.includes(squeeze(declaration)))
    .map(declaration => `${folder} lacks: ${declaration.replace(/\s+/g, ' ')}`);
};

export const checkCodegen = function* () {
  rmSync(OUTPUT, { recursive: true, force: true });
  reactNative(['codegen', '--platform', 'all', '--outputPath', OUTPUT]);

  for (const name of readdirSync('modules').filter(entry => !entry.startsWith('.'))) {
    const folder = `modules/${name}`;
    const { name: library, android, ios } = readJson(`${folder}/package.json`).codegenConfig;
    const spec = basename(findFiles([`${folder}/src`], /^Native\w+\.ts$/)[0], '.ts');

    yield* missingFrom(`${folder}/android`, /Module\.kt$/, [
      // Gradle generates the spec into this package, and the module does not import it.
      `package ${android.javaPackageName}`,
      ...kotlinMethods(readText(`${JAVA}/${spec}Spec.java`)),
    ]);
    yield* missingFrom(`${folder}/ios`, /\.mm$/, [
      `#import <${library}/${library}.h>`,
      ...Object.values(ios.modulesProvider).map(provider => `@implementation ${provider}`),
      ...objcMethods(readText(`${OBJC}/${library}/${library}.h`)),
    ]);
  }
};
