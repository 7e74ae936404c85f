import { globSync, readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {
  Lang,
  parse,
  registerDynamicLanguage,
  type SgNode,
} from '@ast-grep/napi';

export const MODULE_FOLDER = 'modules/system-language';

export interface Source {
  file: string;
  root: SgNode;
}

registerDynamicLanguage({ kotlin, swift });

function parseAll(language: string, pattern: string): Source[] {
  return globSync(`${MODULE_FOLDER}/${pattern}`).map(file => ({
    file,
    root: parse(language, readFileSync(file, 'utf8')).root(),
  }));
}

export const SWIFT = parseAll('swift', 'ios/**/*.swift');
export const KOTLIN = parseAll('kotlin', 'android/src/**/*.kt');
export const TYPESCRIPT = parseAll(Lang.TypeScript, 'index.ts');

export function findAll(
  sources: Source[],
  query: Parameters<SgNode['findAll']>[0],
): SgNode[] {
  return sources.flatMap(({ root }) => root.findAll(query));
}
