import path from 'node:path';

import { differences } from './differences';
import { resolveLinking } from './linking';
import { KOTLIN, MODULE_FOLDER, SWIFT, type Source } from './sources';

function linkedClasses(platform: 'apple' | 'android') {
  const linked = resolveLinking(platform).modules.find(
    ({ packageName }) => packageName === path.basename(MODULE_FOLDER),
  );
  return platform === 'apple'
    ? linked?.modules?.map(module => module.class)
    : linked?.projects?.flatMap(({ modules }) =>
        modules.map(module => module.classifier),
      );
}

/** The classes that extend `Module`, after their package where they have one. */
function moduleClasses(sources: Source[]) {
  return sources.flatMap(({ root }) => {
    const inPackage = /^package (\S+)/m.exec(root.text())?.[1];
    return [...root.text().matchAll(/\bclass (\w+) ?: Module\b/g)].map(
      ([, name]) => [inPackage, name].filter(Boolean).join('.'),
    );
  });
}

// Autolinking itself never looks at whether the classes it names exist.
function compare(platform: 'apple' | 'android', sources: Source[]) {
  const linked = linkedClasses(platform);
  return linked?.length
    ? differences(`Linking for ${platform}`, linked, moduleClasses(sources))
    : [`Nothing is linked for ${platform}`];
}

export function checkAutolinking(): string[] {
  return [...compare('apple', SWIFT), ...compare('android', KOTLIN)];
}
