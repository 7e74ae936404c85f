import { globSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const INTERNET = 'android.permission.INTERNET';

/** Gradle merges these into the app's manifest. */
const LIBRARY_MANIFESTS = [
  '{modules/*,node_modules/*,node_modules/@*/*}/android/src/main/AndroidManifest.xml',
  'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
];

async function permissionsIn(file: string) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
    file,
  }));
}

export async function checkPermissions(root: string): Promise<string[]> {
  const ofApp = (sourceSet: string) =>
    permissionsIn(
      path.join(root, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
  const main = await ofApp('main');
  const libraries = await Promise.all(
    globSync(LIBRARY_MANIFESTS).map(permissionsIn),
  );
  const removed = main
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  const problems = [...main, ...libraries.flat()]
    .filter(({ name }) => !removed.includes(name))
    .map(({ name, file }) => `${name} is asked for by ${file}`);

  const debug = await ofApp('debug');
  return debug.some(({ name, isRemoved }) => name === INTERNET && !isRemoved)
    ? problems
    : [...problems, `Debug builds need ${INTERNET} to reach Metro`];
}
