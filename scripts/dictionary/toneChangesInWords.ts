import { saidBefore } from '@/romanization/pinyin/toneChanges';

import { mapReadings, type Headword, type Lexicon } from './Lexicon';
import { readStatements } from './vocabulary';

/** 一 keeps its own tone where it ends a word, or names a digit, date or rank. */
const KEEPS_ITS_TONE = new RegExp(
  [
    ...readStatements('firstTone').flatMap(({ words }) => words),
    '^一日$',
    '.一$',
    '[第〇零一二三四五六七八九十]一',
    '一[〇零一二三四五六七八九十]',
  ].join('|'),
  'g',
);

/** The roles in which a leading 一 is a digit after all, besides `laterDigit`. */
const ROLES_AS_DIGIT: Record<string, string[]> = {
  一: ['firstDigit', 'last'],
  一点: ['firstDigit'],
};

function changeTonesInWord(word: string, headword: Headword): Headword {
  const characters = [...word];
  const changing = [
    ...word.replace(KEEPS_ITS_TONE, kept => kept.replaceAll('一', '_')),
  ];
  const changed = mapReadings(headword, pinyin =>
    pinyin.map((syllable, at) => {
      if (!/[一不]/.test(changing[at] ?? '')) return syllable;
      return saidBefore(syllable === 'yī' ? 'yì' : syllable, {
        text: characters[at + 1] ?? '',
        reading: pinyin[at + 1] ?? '',
      });
    }),
  );
  if (changing[0] !== '一') return changed;

  // The 一 of 一个 may turn out to end a number, as in 二十一个.
  const cues = ['laterDigit', ...(ROLES_AS_DIGIT[word] ?? [])];
  const pinyin = changed.pinyin.with(0, 'yī');
  return {
    ...changed,
    choices: [...changed.choices, { kind: 'as', cues, pinyin }],
  };
}

/**
 * Marks 一 and 不 as they are said inside each word. A last one is left falling,
 * for the app to raise once it knows the next word.
 */
export const changeTonesInWords = (lexicon: Lexicon): Lexicon =>
  new Map(
    Array.from(lexicon, ([word, headword]) => [
      word,
      changeTonesInWord(word, headword),
    ]),
  );
