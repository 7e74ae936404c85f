import { respell, swapLetters, type Respelling } from '../respell';
import type { ScriptRule } from '../ScriptRule';

// prettier-ignore
const SHARED_LETTERS = {
  а: 'a', б: 'b', в: 'v', д: 'd', е: 'e', ж: 'zh', з: 'z', й: 'y', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u',
  ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ь: 'ʹ', ю: 'yu',
  я: 'ya',
};
// prettier-ignore
const RUSSIAN_LETTERS = {
  ...SHARED_LETTERS, г: 'g', ё: 'ë', и: 'i', ъ: 'ʺ', ы: 'y', э: 'e',
};
// prettier-ignore
const UKRAINIAN_LETTERS = {
  ...SHARED_LETTERS, г: 'h', ґ: 'g', є: 'ye', и: 'y', і: 'i', ї: 'yi',
};

/** The Russian е that is said ye. */
const OPENING_E = /(?<=^|[аеёиоуыэюяйъь])е/g;

/** Stress is often typed as a Latin á or ó, and Ukrainian і as a Latin i. */
// prettier-ignore
const LOOKALIKES = {
  a: 'а', á: 'а', c: 'с', e: 'е', é: 'е', ë: 'ё', o: 'о', ó: 'о', p: 'р',
  x: 'х', y: 'у', ý: 'у',
};
const UKRAINIAN_LOOKALIKES = { ...LOOKALIKES, i: 'і', í: 'і', ï: 'ї' };
const LONE_LATIN_LETTER =
  /(?<=[Ѐ-ӿ])[a-zà-ý](?![a-zà-ý])|(?<![A-Za-zà-ý])[a-zà-ý](?=[Ѐ-ӿ])/g;

/** Drops stress marks, and puts right a Latin letter typed inside a word. */
function plainCyrillic(text: string, lookalikes: Record<string, string>) {
  return text
    .replace(/[ЀЍѐѝ]/g, stressed => stressed.normalize('NFD'))
    .replace(/(?<=[Ѐ-ӿ])[\u0300\u0301]+/g, '')
    .replace(LONE_LATIN_LETTER, letter => swapLetters(letter, lookalikes));
}

const PLAIN_LETTERS: Respelling[] = [
  [/y?ë/g, 'yo'],
  // The soft sign is heard as y before a vowel: бульон, сьогодні.
  [/ʹ(?=[io])/g, 'y'],
  // Ukrainian зг is not the zh of ж, and Київ is Kyiv.
  [/z·h/g, 'zgh'],
  [/yyi/g, 'yi'],
  [/[ʹʺ·]/g, ''],
];

/** Capitals follow the word, since ICU would write a lone Я as YA. */
function tidy(spelled: string, word: string) {
  const small = respell(spelled.toLowerCase(), PLAIN_LETTERS);
  if (/^[Ѐ-ЯҐ]{2,}$/.test(word)) return small.toUpperCase();
  return /^[Ѐ-ЯҐ]/.test(word)
    ? small.charAt(0).toUpperCase() + small.slice(1)
    : small;
}

const WORD = /([Ѐ-ӿ]+)/;

export const RUSSIAN: ScriptRule = {
  word: WORD,
  prepare: text => plainCyrillic(text, LOOKALIKES),
  transformId: 'Russian-Latin/BGN',
  builtIn: word =>
    swapLetters(word.toLowerCase().replace(OPENING_E, 'ye'), RUSSIAN_LETTERS),
  tidy,
};

/** It only says that a y follows, which the next letter's spelling shows. */
const APOSTROPHE = /(?<=[Ѐ-ӿ])['`’ʼ](?=[яюєї])/gi;

export const UKRAINIAN: ScriptRule = {
  word: WORD,
  prepare: text =>
    plainCyrillic(text, UKRAINIAN_LOOKALIKES).replace(APOSTROPHE, ''),
  transformId: 'Ukrainian-Latin/BGN',
  builtIn: word =>
    swapLetters(word.toLowerCase().replace(/зг/g, 'з·г'), UKRAINIAN_LETTERS),
  tidy,
};
