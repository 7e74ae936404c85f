import type { DictEntry } from './cedict';
import { NOT_WORDS, WORD_READINGS } from './corrections';
import { byLikelihood, isRare, isVerb } from './senses';

export interface Headword {
  pinyin: string[];
  isRare: boolean;
  isVerb: boolean;
  isNoun: boolean;
}

function describe(entry: DictEntry): Headword {
  const { pinyin, isCounted, isName } = entry;
  const verb = isVerb(entry);
  return {
    pinyin,
    isRare: isRare(entry),
    isVerb: verb,
    isNoun: !verb && (isCounted || (isName && pinyin.length > 1)),
  };
}

/** One reading for each headword of either script, in the shared spelling. */
export function chooseHeadwords(
  entries: DictEntry[],
  sharedForms: Map<string, string>,
): Map<string, Headword> {
  const headwords = new Map<string, Headword>();
  for (const [word, pinyin] of WORD_READINGS) {
    headwords.set(word, {
      pinyin,
      isRare: false,
      isVerb: false,
      isNoun: false,
    });
  }

  // The likeliest entry comes last, and so replaces the others.
  for (const entry of [...entries].sort(byLikelihood).reverse()) {
    if (NOT_WORDS.has(entry.simplified)) continue;
    const pinyin = WORD_READINGS.get(entry.simplified) ?? entry.pinyin;
    for (const spelling of [entry.simplified, entry.traditional]) {
      const word = Array.from(
        spelling,
        character => sharedForms.get(character) ?? character,
      ).join('');
      headwords.set(word, describe({ ...entry, pinyin }));
    }
  }
  return headwords;
}
