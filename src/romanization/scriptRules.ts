import type { LangCode } from '@/phrasebook/languages';

import { spellKanaAsSaid, tidyRomaji } from './japaneseReading';

export interface ScriptRule {
  /** The ICU transform. Never `Any-Latin`, which reads kanji as Mandarin. */
  transformId: string;
  prepare?(text: string): string;
  tidy?(reading: string): string;
}

const WORD = /[\p{L}\p{M}]+/gu;

/** BGN's spelling of one capital letter, such as Я, standing alone. */
const LONE_CAPITAL = /^(Y[AEËIU]|[CKSZ]H|TS|SHCH)$/;

function tidyCyrillic(reading: string) {
  return reading
    .replace(/(?<=\p{L})·(?=\p{L})/gu, '')
    .replace(WORD, word =>
      LONE_CAPITAL.test(word)
        ? word.charAt(0) + word.slice(1).toLowerCase()
        : word,
    );
}

/** A stop before n or m is said as a nasal: -bnida is -mnida. */
function tidyKorean(reading: string) {
  return reading.replace(/b(?=[nm])/g, 'm').replace(/(?<!n)g(?=[nm])/g, 'ng');
}

// U+0325 is the ring of the vowel r̥.
const HINDI_VOWELS = 'aāiīuūeēĕoōŏ\u0325';
const ENDS_IN_INHERENT_A = new RegExp(`[${HINDI_VOWELS}].*a$`);
/** The a is said after a cluster ending in y, r or v (mitra), and in -īya. */
const SAYS_FINAL_A = new RegExp(
  `([${HINDI_VOWELS}]|[^${HINDI_VOWELS}][yrv]|[iī]y)a$`,
);

function tidyHindi(reading: string) {
  return (
    reading
      .replace(/(?<=[\p{L}\p{M}])'(?=\p{L})/gu, '')
      // ISO writes च as c, which readers take for k.
      .replace(/c/g, 'ch')
      .replace(WORD, word =>
        ENDS_IN_INHERENT_A.test(word) && !SAYS_FINAL_A.test(word)
          ? word.slice(0, -1)
          : word,
      )
  );
}

/** Chinese is absent: ICU misreads it, so it has the dictionary. */
export const SCRIPT_RULES: Partial<Record<LangCode, ScriptRule>> = {
  ar: { transformId: 'Arabic-Latin' },
  hi: { transformId: 'Devanagari-Latin', tidy: tidyHindi },
  ja: {
    transformId: 'Hiragana-Latin; Katakana-Latin',
    prepare: spellKanaAsSaid,
    tidy: tidyRomaji,
  },
  ko: { transformId: 'Hangul-Latin', tidy: tidyKorean },
  ru: { transformId: 'Russian-Latin/BGN', tidy: tidyCyrillic },
  th: { transformId: 'Thai-Latin' },
  uk: { transformId: 'Ukrainian-Latin/BGN', tidy: tidyCyrillic },
};
