import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { findFiles, readJson, readText } from './project.mjs';

/** iOS ends an app that asks for one of these without saying why. */
const PURPOSES = [
  'Camera',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'SpeechRecognition',
];
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Every file that the project compiles or copies into the app. */
const builtFiles = objects => {
  const all = Object.entries(objects);
  const pathOf = id => {
    const [parent] = all.find(([, { children }]) => children?.includes(id)) ?? [];
    return join(parent ? pathOf(parent) : 'ios', objects[id].path ?? '');
  };
  return all
    .filter(([, { isa }]) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
    .flatMap(([, phase]) => phase.files.map(file => pathOf(objects[file].fileRef)));
};

export const checkIosProject = function* () {
  const { objects } = parse(readText('ios/Asfound.xcodeproj/project.pbxproj'));
  const info = plist.parse(readText('ios/Asfound/Info.plist'));
  const built = builtFiles(objects);
  const fonts = findFiles(['src/assets/fonts'], /\.ttf$/);

  for (const path of built) if (!existsSync(path)) yield `${path} is in the project but missing.`;
  for (const path of [...fonts, ...findFiles(['ios'], /\.(swift|storyboard|xcprivacy)$/)]) {
    if (!built.includes(path)) yield `${path} is not built into the app.`;
  }
  for (const font of [...fonts, ...findFiles([ICON_FONTS], /\.ttf$/)]) {
    if (!info.UIAppFonts.includes(basename(font))) yield `UIAppFonts lacks ${basename(font)}.`;
  }
  for (const key of PURPOSES.map(purpose => `NS${purpose}UsageDescription`)) {
    if (!info[key]) yield `Info.plist lacks ${key}.`;
  }

  const { version } = readJson('package.json');
  for (const { name, buildSettings } of Object.values(objects)) {
    if (buildSettings?.INFOPLIST_FILE && buildSettings.MARKETING_VERSION !== version) {
      yield `MARKETING_VERSION of ${name} is not ${version}, the version in package.json.`;
    }
  }
};
