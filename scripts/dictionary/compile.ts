import {
  MARK,
  type PackedDictionary,
} from '@/romanization/pinyin/packedDictionary';

import type { DictEntry } from './cedict';
import { chooseCharacterReadings, chooseSharedForms } from './characters';
import { NOT_WORDS, WORD_READINGS } from './corrections';
import { byLikelihood, isEveryday, isVerb } from './senses';
import type { UnihanCharacter } from './unihan';

const byKey = ([a]: [string, unknown], [b]: [string, unknown]) =>
  a < b ? -1 : 1;

/** From 0 for 的 and 我 to 9 for a character that the corpus lacks. */
function rarity(uses: number): number {
  return Math.max(0, 9 - Math.floor(Math.log(1 + uses) / Math.log(3)));
}

/** The likeliest entry of each headword, spelled in the shared forms. */
function chooseEntries(
  entries: DictEntry[],
  respell: (word: string) => string,
): Map<string, DictEntry> {
  const chosen = new Map<string, DictEntry>();
  for (const entry of [...entries].sort(byLikelihood)) {
    if (NOT_WORDS.includes(entry.simplified)) continue;
    const pinyin = WORD_READINGS[entry.simplified]?.split(' ') ?? entry.pinyin;
    for (const word of [entry.simplified, entry.traditional].map(respell)) {
      if (!chosen.has(word)) chosen.set(word, { ...entry, pinyin });
    }
  }
  for (const [word, reading] of Object.entries(WORD_READINGS)) {
    if (chosen.has(word)) continue;
    chosen.set(word, {
      traditional: word,
      simplified: word,
      pinyin: reading.split(' '),
      isName: false,
      senses: [''],
    });
  }
  return chosen;
}

export function compileDictionary(
  entries: DictEntry[],
  unihan: Map<string, UnihanCharacter>,
): PackedDictionary {
  const readings = chooseCharacterReadings(entries, unihan);
  const sharedForms = chooseSharedForms(entries, readings);
  const headwords = chooseEntries(entries, word =>
    [...word]
      .map(character => sharedForms.get(character) ?? character)
      .join(''),
  );

  const words: Record<string, string> = {};
  for (const [word, entry] of [...headwords].sort(byKey)) {
    const [first = '', ...rest] = word;
    const verb = isVerb(entry) ? MARK.verb : '';
    words[first] ??=
      rarity(unihan.get(first)?.uses ?? 0) +
      (rest.length === 0 ? verb : '') +
      readings.get(first);
    if (rest.length === 0) continue;
    const unusual = [first, ...rest].map((character, index) =>
      entry.pinyin[index] === readings.get(character)
        ? ''
        : entry.pinyin[index],
    );
    words[first] +=
      MARK.word +
      rest.join('') +
      (isEveryday(entry) ? '' : MARK.rare) +
      verb +
      (unusual.some(Boolean)
        ? MARK.syllable + unusual.join(MARK.syllable).replace(/,+$/, '')
        : '');
  }

  const otherCharacters: Record<string, string> = {};
  for (const [character, reading] of [...readings].sort(byKey)) {
    if (character in words || sharedForms.has(character)) continue;
    otherCharacters[reading] = (otherCharacters[reading] ?? '') + character;
  }

  return {
    sharedForms: Object.fromEntries([...sharedForms].sort(byKey)),
    words,
    otherCharacters,
  };
}
