import type { ChineseLang } from '@/phrasebook/languages';

import { CONTENT_WORD_RULES } from './rules/contentWords';
import { GRAMMAR_WORD_RULES } from './rules/grammarWords';
import type { Rule } from './rules/Rule';
import type { Word } from './Word';

interface WordRule {
  rule: Rule;
  /** Which of the word's syllables the rule sets first. */
  position: number;
  /** Compiled when first tried. */
  after?: RegExp;
  before?: RegExp;
}

let rulesByWord: Map<string, WordRule[]> | undefined;

function indexRules(): Map<string, WordRule[]> {
  const index = new Map<string, WordRule[]>();
  const table = { ...GRAMMAR_WORD_RULES, ...CONTENT_WORD_RULES };
  for (const [character, rules] of Object.entries(table)) {
    for (const rule of rules) {
      for (const word of (rule.in ?? character).split(' ')) {
        const position = word.indexOf(character);
        index.set(word, [...(index.get(word) ?? []), { rule, position }]);
      }
    }
  }
  return index;
}

function matchesAt(pattern: RegExp, text: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

function patternsFit(
  entry: WordRule,
  text: string,
  start: number,
  end: number,
): boolean {
  const { after, before } = entry.rule;
  return (
    (!before ||
      matchesAt((entry.before ??= new RegExp(before, 'y')), text, end)) &&
    (!after ||
      matchesAt(
        (entry.after ??= new RegExp(`(?<=${after})`, 'y')),
        text,
        start,
      ))
  );
}

function corrected(word: Word, { rule, position }: WordRule): Word {
  const syllables = word.reading.split(' ');
  const read = rule.read.split(' ');
  syllables.splice(position, read.length, ...read);
  return { ...word, reading: syllables.join(' ') };
}

/** Corrects the readings that depend on the words around them. */
export function readInContext(
  words: Word[],
  written: string,
  lang: ChineseLang,
): Word[] {
  const index = (rulesByWord ??= indexRules());
  let respelled: string | undefined;
  let end = 0;
  return words.map((word, place) => {
    const start = end;
    end += word.text.length;
    const entries = index.get(word.text);
    if (!entries) return word;

    respelled ??= words.reduce((text, each) => text + each.text, '');
    const previous = words[place - 1];
    for (const entry of entries) {
      const { rule } = entry;
      if (
        (!rule.lang || rule.lang === lang) &&
        (!rule.spelled || rule.spelled === written[start]) &&
        (!rule.previous || (previous && rule.previous(previous))) &&
        patternsFit(entry, respelled, start, end)
      ) {
        return corrected(word, entry);
      }
    }
    return word;
  });
}
