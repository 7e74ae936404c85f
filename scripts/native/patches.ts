import { readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { resolveLinking } from './linking';
import { patchedKotlin } from './patchedFiles';

/** Expo's packages ship compiled, and Gradle ignores their Kotlin unless told. */
function foldersBuiltFromSource() {
  const { modules, configuration } = resolveLinking('android');
  // Gradle takes each entry as a pattern for a project's whole name.
  const patterns = (configuration?.buildFromSource ?? []).map(
    entry => new RegExp(`^(?:${entry})$`),
  );
  return modules
    .flatMap(({ projects }) => projects ?? [])
    .filter(({ name }) => patterns.some(pattern => pattern.test(name)))
    .map(({ sourceDir }) => realpathSync(sourceDir) + path.sep);
}

export function checkPatches(): string[] {
  const folders = foldersBuiltFromSource();
  return patchedKotlin().flatMap(({ file, addedLines }) => {
    const installed = readFileSync(file, 'utf8');
    if (!addedLines.every(line => installed.includes(line))) {
      return [`${file} lacks its patch: run npm ci`];
    }
    return folders.some(folder => realpathSync(file).startsWith(folder))
      ? []
      : [`${file} is not compiled: add its package to buildFromSource`];
  });
}
