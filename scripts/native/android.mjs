import { findFiles, readXml } from './project.mjs';

/** Play Billing adds com.android.vending.BILLING from Maven, whose manifests only Gradle sees. */
const INTENDED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'RECORD_AUDIO',
  'VIBRATE',
];
/** Removed by name, so that a library from Maven cannot bring them in either. */
const BARRED = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const appManifest = sourceSet => `android/app/src/${sourceSet}/AndroidManifest.xml`;

const permissionsIn = manifest =>
  [...readXml(manifest).getElementsByTagName('*')]
    .filter(({ tagName }) => tagName.startsWith('uses-permission'))
    .map(element => [
      element.getAttribute('android:name').replace('android.permission.', ''),
      { manifest, removed: element.getAttribute('tools:node') === 'remove' },
    ]);

export const checkAndroidRelease = function* ({ dependencies }) {
  const libraries = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? []
  );
  const shared = [...findFiles(libraries, /^AndroidManifest.*\.xml$/), appManifest('main')];
  // As in Gradle's merge, the later manifest wins.
  const merged = buildType => new Map([...shared, appManifest(buildType)].flatMap(permissionsIn));
  const release = merged('release');

  for (const [name, { manifest, removed }] of release) {
    if (!removed && !INTENDED.includes(name)) yield `${manifest} adds ${name}.`;
  }
  for (const name of INTENDED) {
    if (release.get(name)?.removed !== false) yield `The release lacks ${name}.`;
  }
  for (const name of BARRED) {
    if (!release.get(name)?.removed) yield `The release does not remove ${name}.`;
  }
  if (merged('debug').get('INTERNET')?.removed !== false) yield 'A debug build cannot reach Metro.';

  const [application] = readXml(appManifest('main')).getElementsByTagName('application');
  if (
    application.getAttribute('android:allowBackup') !== 'false' ||
    !application.hasAttribute('android:dataExtractionRules')
  ) {
    yield 'Android would copy the records in its automatic backup or device transfer.';
  }
};
