import { execFileSync } from 'node:child_process';
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/icons',
  'modules',
  'plugins',
];

/** Generates both native projects in a copy, since prebuild edits its folder. */
export async function withGeneratedProjects(
  inspect: (root: string) => Promise<void>,
): Promise<void> {
  const root = mkdtempSync(path.join(tmpdir(), 'phrasebook-native-'));
  try {
    for (const input of INPUTS) {
      cpSync(input, path.join(root, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
    execFileSync('expo', ['prebuild', '--no-install'], {
      cwd: root,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
    await inspect(root);
  } finally {
    rmSync(root, { recursive: true });
  }
}

export function readGenerated(root: string, pattern: string): string {
  return globSync(path.join(root, pattern))
    .map(file => readFileSync(file, 'utf8'))
    .join('');
}
