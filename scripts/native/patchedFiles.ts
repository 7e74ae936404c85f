import { globSync, readFileSync } from 'node:fs';

interface PatchedFile {
  /** From the project's root, so it starts with `node_modules/`. */
  file: string;
  addedLines: string[];
}

function filesIn(patch: string): PatchedFile[] {
  return patch
    .split(/^\+\+\+ b\//m)
    .slice(1)
    .map(section => {
      const [file = '', ...lines] = section.split('\n');
      const added = lines.filter(line => line.startsWith('+'));
      return { file, addedLines: added.map(line => line.slice(1)) };
    });
}

export function patchedKotlin(): PatchedFile[] {
  return globSync('patches/*.patch')
    .flatMap(patch => filesIn(readFileSync(patch, 'utf8')))
    .filter(({ file }) => file.endsWith('.kt'));
}
