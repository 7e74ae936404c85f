import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Choice, Lexicon } from './Lexicon';

/** A line of a file in vocabulary/. docs/pinyin.md describes the forms. */
export interface Statement {
  head: string;
  pinyin: string[];
  /** Unset if the reading holds whatever is near. */
  condition: Omit<Choice, 'pinyin'> | undefined;
  /** The words that hold the head. With none given, the head itself. */
  words: string[];
}

const STATEMENT =
  /^(\S+) ([^:]+?)(?: (as|before|after): ([^:]+?))?(?: in: ([^:]+))?$/;

/** Without comments. A comma starts a new line, and an indent continues the last. */
export function readLines(name: string): string[] {
  return readFileSync(join(__dirname, 'vocabulary', `${name}.txt`), 'utf8')
    .replace(/^#.*/gm, '')
    .replace(/\n +/g, ' ')
    .split(/\n|, /)
    .filter(Boolean);
}

export function parseStatement(line: string): Statement {
  const [, head = '', syllables = '', kind, cues = '', words = head] =
    STATEMENT.exec(line) ?? [];
  const statement = {
    head,
    pinyin: syllables.split(' '),
    condition: kind
      ? { kind: kind as Choice['kind'], cues: cues.split(' ') }
      : undefined,
    words: words.split(' '),
  };
  if (
    [...head].length !== statement.pinyin.length ||
    !statement.words.every(word => word.includes(head))
  ) {
    throw new Error(`Not a vocabulary line: ${line}`);
  }
  return statement;
}

export const readStatements = (name: string) =>
  readLines(name).map(parseStatement);

/** A word that the lexicon lacks is added, with its characters' own readings. */
export function applyStatements(lexicon: Lexicon, statements: Statement[]) {
  // Characters before the words that hold them, and both before their choices.
  const rank = ({ words, condition }: Statement) =>
    condition ? 2 : Number(words.some(word => [...word].length > 1));

  for (const statement of statements.toSorted((a, b) => rank(a) - rank(b))) {
    for (const word of statement.words) {
      const headword = lexicon.get(word) ?? {
        pinyin: [...word].flatMap(each => lexicon.get(each)?.pinyin ?? ''),
        choices: [],
      };
      const pinyin = [...headword.pinyin];
      for (const { index } of word.matchAll(RegExp(statement.head, 'g'))) {
        const at = [...word.slice(0, index)].length;
        pinyin.splice(at, statement.pinyin.length, ...statement.pinyin);
      }
      const { condition } = statement;
      lexicon.set(
        word,
        condition
          ? {
              ...headword,
              choices: [...headword.choices, { ...condition, pinyin }],
            }
          : { ...headword, pinyin },
      );
    }
  }
}
