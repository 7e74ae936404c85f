import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function allowInternet(file: string) {
  const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const others = (xml.manifest['uses-permission'] ?? []).filter(
    permission => permission.$['android:name'] !== INTERNET,
  );
  xml.manifest['uses-permission'] = [
    ...others,
    // A build type outranks the main manifest, where the permission is removed.
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(file, xml);
}

/** Gives debug builds back the permission they need to reach Metro. */
const withDebugInternet: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async project => {
      const sources = path.join(
        project.modRequest.platformProjectRoot,
        'app/src',
      );
      for (const buildType of DEBUG_BUILD_TYPES) {
        await allowInternet(
          path.join(sources, buildType, 'AndroidManifest.xml'),
        );
      }
      return project;
    },
  ]);

export default withDebugInternet;
