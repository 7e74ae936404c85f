import * as fc from 'fast-check';

import { toLetters, toSyllables } from './hangul';
import { spellKoreanAsSaid } from './koreanSounds';

const word = fc.string({
  unit: fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode),
  minLength: 1,
  maxLength: 5,
});

test('syllables survive being spelled out', () => {
  fc.assert(
    fc.property(word, text => {
      expect(toSyllables(toLetters(text))).toBe(text);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('as said, a word keeps its vowels and has only the seven finals', () => {
  const vowels = text => toLetters(text).match(/[ㅏ-ㅣ]/g);
  fc.assert(
    fc.property(word, text => {
      const said = spellKoreanAsSaid(text);
      expect(vowels(said)).toEqual(vowels(text));
      expect(toLetters(said)).toMatch(/^(.[ㅏ-ㅣ][ㄱㄴㄷㄹㅁㅂㅇ]?-)+$/);
    }),
    { seed: 4, numRuns: 2000 },
  );
});
