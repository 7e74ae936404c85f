import {
  MARK,
  type PackedDictionary,
} from '@/romanization/pinyin/packedDictionary';

import type { Lexicon } from './Lexicon';

const sorted = <Value>(map: Map<string, Value>) =>
  [...map].sort(([a], [b]) => (a < b ? -1 : 1));

/** Empty if the lexicon lacks the word. */
function packDetails(word: string, marks: string, lexicon: Lexicon): string {
  const headword = lexicon.get(word);
  if (!headword) return '';
  const characters = [...word];
  const withSyllables = (lead: string, pinyin: string[]) => {
    const unusual = pinyin.map((syllable, at) =>
      pinyin.length > 1 &&
      syllable === lexicon.get(characters[at] ?? '')?.pinyin[0]
        ? ''
        : syllable,
    );
    const needed = unusual.slice(0, unusual.findLastIndex(Boolean) + 1);
    return [lead, ...needed].join(MARK.part);
  };
  return [
    withSyllables(marks, headword.pinyin),
    ...headword.choices.map(({ kind, cues, pinyin }) =>
      withSyllables([kind, ...cues].join(MARK.cue), pinyin),
    ),
  ].join(MARK.choice);
}

interface Contents {
  simplifiedForms: Map<string, string>;
  mainland: Lexicon;
  taiwan: Lexicon;
  /** Every headword that gets a place in `words`, with its rarity and classes. */
  marks: Map<string, string>;
  otherCharacters: Map<string, string>;
}

export function pack(contents: Contents): PackedDictionary {
  const lines = new Map<string, string>();
  // A character sorts before the words that it begins.
  for (const [word, marks] of sorted(contents.marks)) {
    const [first = '', ...rest] = word;
    const details = new Set([
      packDetails(word, marks, contents.mainland),
      packDetails(word, marks, contents.taiwan),
    ]);
    const lead =
      rest.length > 0 ? lines.get(first) + MARK.field + rest.join('') : first;
    lines.set(first, lead + [...details].join(MARK.taiwan));
  }

  const byReading = Map.groupBy(
    sorted(contents.otherCharacters),
    ([, reading]) => reading,
  );
  return {
    simplifiedForms: sorted(contents.simplifiedForms)
      .map(pair => pair.join(MARK.part))
      .join(''),
    words: [...lines.values()],
    otherCharacters: sorted(byReading)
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
