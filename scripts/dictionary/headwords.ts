import type { DictEntry } from './cedict';
import type { Characters } from './characters';
import type { Lexicon } from './Lexicon';
import { byLikelihood } from './senses';
import { applyStatements, readLines, readStatements } from './vocabulary';

const VOCABULARY = [
  'characters',
  'functionWords',
  'everyday',
  'menus',
  'names',
  'places',
  'prose',
  'firstTone',
];

/** The entries of either script by simplified spelling, the likeliest first. */
export function groupEntries(
  entries: DictEntry[],
  simplifiedForms: Map<string, string>,
): Map<string, DictEntry[]> {
  const simplify = (text: string) =>
    Array.from(text, each => simplifiedForms.get(each) ?? each).join('');
  const groups = new Map<string, DictEntry[]>();
  for (const entry of entries.toSorted(byLikelihood)) {
    const { simplified, traditional } = entry;
    for (const word of new Set([simplified, traditional].map(simplify))) {
      groups.set(word, [...(groups.get(word) ?? []), entry]);
    }
  }
  return groups;
}

/** Every headword as the mainland reads it, with our vocabulary applied. */
export function chooseHeadwords(
  entries: Map<string, DictEntry[]>,
  { simplifiedForms, listed, commonest }: Characters,
): Lexicon {
  const lexicon: Lexicon = new Map();
  const add = (word: string, pinyin: string[]) =>
    lexicon.set(word, { pinyin, choices: [] });

  for (const [word, [likeliest]] of entries) {
    if (likeliest) add(word, likeliest.pinyin);
  }
  for (const line of readLines('notWords')) {
    for (const word of line.split(' ')) lexicon.delete(word);
  }
  for (const [character, reading] of commonest) {
    if (!simplifiedForms.has(character)) add(character, [reading]);
  }
  applyStatements(lexicon, VOCABULARY.flatMap(readStatements));

  // A traditional form is a headword if it rules the usual reading out: 髮, 隻.
  for (const [character, form] of simplifiedForms) {
    const [usual = ''] = lexicon.get(form)?.pinyin ?? [];
    if (!listed.get(character)?.includes(usual) && !lexicon.has(character)) {
      add(character, [commonest.get(character) ?? usual]);
    }
  }
  return lexicon;
}
