import { execFileSync } from 'node:child_process';

interface GradleProject {
  name: string;
  sourceDir: string;
  modules: { classifier: string }[];
}

interface Linking {
  modules: {
    packageName: string;
    modules?: { class: string }[];
    projects?: GradleProject[];
  }[];
  configuration?: { buildFromSource?: string[] };
}

/** What autolinking tells CocoaPods or Gradle. */
export function resolveLinking(platform: 'apple' | 'android'): Linking {
  const output = execFileSync(
    'expo-modules-autolinking',
    ['resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output) as Linking;
}
