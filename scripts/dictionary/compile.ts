import {
  HIGHEST_RARITY,
  MARK,
  type PackedDictionary,
} from '@/romanization/pinyin/packedDictionary';

import type { DictEntry } from './cedict';
import { chooseCharacterReadings, chooseSharedForms } from './characters';
import { BOUND_CHARACTERS, FREE_CHARACTERS } from './corrections';
import { chooseHeadwords, type Headword } from './headwords';
import type { UnihanCharacter } from './unihan';

const TONE_MARK = /[^a-zü]/;

const sorted = <Value>(map: Map<string, Value>) =>
  [...map].sort(([a], [b]) => (a < b ? -1 : 1));

/** How unlikely a character is to stand alone: one step for a third of the uses. */
function characterRarity(character: string, uses = 0): number {
  if (FREE_CHARACTERS.includes(character)) return 0;
  if (BOUND_CHARACTERS.includes(character)) return HIGHEST_RARITY;
  const steps = Math.floor(Math.log(1 + uses) / Math.log(3));
  return Math.max(2, HIGHEST_RARITY - steps);
}

/** Of two words that overlap, the one that changes no tone is safer. */
function wordRarity({ isRare }: Headword, unusual: string[]): number {
  return (
    (isRare ? 2 : 0) +
    (unusual.some(syllable => TONE_MARK.test(syllable)) ? 1 : 0)
  );
}

function packDetails(
  rarity: number,
  headword: Headword | undefined,
  syllables: string[],
): string {
  const marks = [
    rarity,
    headword?.isVerb && MARK.verb,
    headword?.isNoun && MARK.noun,
  ]
    .filter(Boolean)
    .join('');
  const needed = syllables.slice(0, syllables.findLastIndex(Boolean) + 1);
  return [marks, ...needed].join(MARK.part);
}

export function compileDictionary(
  entries: DictEntry[],
  unihan: Map<string, UnihanCharacter>,
): PackedDictionary {
  const readings = chooseCharacterReadings(entries, unihan);
  const sharedForms = chooseSharedForms(entries, readings);

  const lines = new Map<string, string>();
  for (const [word, headword] of sorted(
    chooseHeadwords(entries, sharedForms),
  )) {
    const [first = '', ...rest] = word;
    // A character sorts before the words that it begins.
    let line =
      lines.get(first) ??
      first +
        packDetails(
          characterRarity(first, unihan.get(first)?.uses),
          rest.length === 0 ? headword : undefined,
          [readings.get(first) ?? ''],
        );
    if (rest.length > 0) {
      const unusual = Array.from(word, (character, index) => {
        const syllable = headword.pinyin[index] ?? '';
        return syllable === readings.get(character) ? '' : syllable;
      });
      const details = packDetails(
        wordRarity(headword, unusual),
        headword,
        unusual,
      );
      line += MARK.field + rest.join('') + details;
    }
    lines.set(first, line);
  }

  const others = sorted(readings).filter(
    ([character]) => !lines.has(character) && !sharedForms.has(character),
  );
  return {
    sharedForms: sorted(sharedForms)
      .map(pair => MARK.field + pair.join(MARK.part))
      .join(''),
    words: [...lines.values()],
    otherCharacters: sorted(Map.groupBy(others, ([, reading]) => reading))
      .map(
        ([reading, group]) =>
          MARK.field +
          reading +
          MARK.part +
          group.map(([character]) => character).join(''),
      )
      .join(''),
  };
}
