import type { PackedDictionary } from '@/romanization/pinyin/packedDictionary';
import { CLASS_LETTERS } from '@/romanization/pinyin/wordClasses';

import type { DictEntry } from './cedict';
import { describeCharacters } from './characters';
import { createClassifier, LISTED_CLASSES } from './classify';
import { chooseHeadwords, groupEntries } from './headwords';
import type { Usage } from './jieba';
import { pack } from './pack';
import { rarityOf } from './rarity';
import { readsAlikeWhenSplit } from './readsAlikeWhenSplit';
import { readAsInTaiwan } from './taiwan';
import { changeTonesInWords } from './toneChangesInWords';
import { applyStatements, readStatements } from './vocabulary';

/**
 * A word that changes no reading still marks a boundary and has a class. By its
 * length, this many uses make that worth the longer wait for the first answer.
 */
const NEEDED_USES: Record<number, number> = { 2: 4, 3: 30, 4: 30 };

export function compileDictionary(
  cedict: DictEntry[],
  unihan: Map<string, string[]>,
  usage: Map<string, Usage>,
): PackedDictionary {
  const characters = describeCharacters(cedict, unihan);
  const { simplifiedForms, listed } = characters;
  const entries = groupEntries(cedict, simplifiedForms);

  const shared = chooseHeadwords(entries, characters);
  const taiwan = changeTonesInWords(
    readAsInTaiwan(shared, entries, characters),
  );
  applyStatements(shared, readStatements('mainland'));
  const mainland = changeTonesInWords(shared);

  const classify = createClassifier(entries, usage);
  const countOf = (word: string) =>
    usage.get(entries.get(word)?.[0]?.simplified ?? word)?.count ?? 0;
  const isNeedless = (word: string) =>
    countOf(word) < (NEEDED_USES[word.length] ?? Infinity) &&
    !LISTED_CLASSES.has(word) &&
    !classify(word).includes('food') &&
    [mainland, taiwan].every(lexicon => readsAlikeWhenSplit(word, lexicon));

  const marks = new Map<string, string>();
  const otherCharacters = new Map<string, string>();
  for (const [word, { pinyin }] of new Map([...mainland, ...taiwan])) {
    const text = simplifiedForms.get(word) ?? word;
    if (pinyin.length === 1 && !listed.has(word)) {
      otherCharacters.set(word, pinyin.join(''));
    } else if (!isNeedless(word)) {
      const rarity = rarityOf(text, countOf(text), entries.get(text) ?? []);
      const letters = classify(text).map(name => CLASS_LETTERS[name]);
      marks.set(word, rarity + letters.join(''));
    }
  }
  return pack({ simplifiedForms, mainland, taiwan, marks, otherCharacters });
}
