import { globSync, readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {
  Lang,
  parse,
  registerDynamicLanguage,
  type SgNode,
} from '@ast-grep/napi';

import { patchedKotlin } from './patchedFiles';

export const MODULE_FOLDER = 'modules/system-language';

export interface Source {
  file: string;
  root: SgNode;
}

registerDynamicLanguage({ kotlin, swift });

function parseFile(language: string, file: string): Source {
  return { file, root: parse(language, readFileSync(file, 'utf8')).root() };
}

function parseAll(language: string, pattern: string): Source[] {
  return globSync(`${MODULE_FOLDER}/${pattern}`).map(file =>
    parseFile(language, file),
  );
}

export const SWIFT = parseAll('swift', 'ios/**/*.swift');
export const KOTLIN = parseAll('kotlin', 'android/src/**/*.kt');
export const TYPESCRIPT = parseAll(Lang.TypeScript, 'index.ts');
export const PATCHED_KOTLIN = patchedKotlin().map(({ file }) =>
  parseFile('kotlin', file),
);

export function findAll(
  sources: Source[],
  query: Parameters<SgNode['findAll']>[0],
): SgNode[] {
  return sources.flatMap(({ root }) => root.findAll(query));
}
