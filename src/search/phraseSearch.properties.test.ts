import * as fc from 'fast-check';

import { LANG_CODES } from '@/phrasebook/languages';

import { filterByQuery, searchKeyOf } from './phraseSearch';

fc.configureGlobal({ seed: 20, numRuns: 500 });

function finds(content, query, lang) {
  const phrase = { sourceText: '#', translation: '#', romanization: null };
  const rows = [{ searchKey: searchKeyOf({ ...phrase, ...content }, lang) }];
  return filterByQuery(rows, query, lang).length === 1;
}

const prefixesOf = text =>
  [...text].map((_, last, all) => all.slice(0, last + 1).join(''));

const oneOf = list => fc.constantFrom(...list.split(' '));
const someOf = item => fc.array(item, { minLength: 1, maxLength: 8 });

/** A list, and a run of its items. */
const withPiece = items =>
  fc.tuple(items, fc.nat(), fc.nat()).map(([all, from, length]) => {
    const rest = all.slice(from % all.length);
    return { all, piece: rest.slice(0, 1 + (length % rest.length)) };
  });

const anyLang = fc.constantFrom(null, ...LANG_CODES);
const anyField = oneOf('sourceText translation romanization');

/** Whole characters, a script at a time, so that they meet their neighbours. */
const ALPHABETS = [
  "a e i o u h n l r v ō ū ǚ ǎ ü 0 3 5 : - ' · ʹ",
  'a s I i İ ı ß ẞ ł đ Ð œ æ ø ệ ư ñ ĳ ﬁ Ａ Σ ς ’ ´ % _ . * \\ ( ?',
  'и й і ї е ё о\u0301 ї\u0301 м ʼ a ó i',
  'ا أ إ آ ي ی ى ك ک ة بَ نّ ئ ﻻ ﺷ ٣',
  'क कि क् ज़ \u095b हूँ हं हॉ हॉं ३',
  'น น้ำ นํ้า นำ า เ แ ที่ ท่ี ยู่',
  'か が カ ガ ｶ ｶﾞ は ぱ つ っ ー ヴ 駅 你 k a',
  '가 감 값 과 의 않 있 까 ㄱ ㅄ ㅘ',
  '😀 ❤\ufe0f 👍🏽 👨\u200d👩\u200d👧 🇯🇵 1\ufe0f\u20e3',
];
const characters = fc
  .constantFrom(...ALPHABETS)
  .chain(alphabet => someOf(fc.constantFrom(' ', ...alphabet.split(' '))));

const anyCase = fc.constantFrom(
  text => text,
  text => text.toUpperCase(),
  text => text.toLowerCase(),
  text => text.toLocaleUpperCase('tr'),
  text => text.toLocaleLowerCase('tr'),
);
const anyForm = oneOf('NFC NFD NFKC NFKD');

test('any piece finds its phrase, whatever its case or normal form', () => {
  fc.assert(
    fc.property(
      fc.record({
        text: withPiece(characters),
        field: anyField,
        lang: anyLang,
      }),
      fc.record({ recase: anyCase, stored: anyForm, typed: anyForm }),
      ({ text, field, lang }, { recase, stored, typed }) => {
        const content = { [field]: text.all.join('').normalize(stored) };
        const query = recase(text.piece.join('')).normalize(typed);
        expect(finds(content, query, lang)).toBe(true);
      },
    ),
    { numRuns: 5000 },
  );
});

test('no phrase or query throws', () => {
  const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
  const anyText = fc.oneof(
    fc.string({ unit: codeUnit }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: oneOf('a3 n1 \\ ( ) [ ] { } * + ? | ^ $ \0 \ud800 あ') }),
  );
  fc.assert(
    fc.property(anyField, anyText, anyText, anyLang, (field, text, q, lang) => {
      expect(() => finds({ [field]: text }, q, lang)).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});

test('every letter of Latin-1 and Latin Extended-A is found from a to z', () => {
  const letters = Array.from({ length: 0x180 - 0xc0 }, (_, index) =>
    String.fromCharCode(0xc0 + index),
  ).filter(character => /\p{L}/u.test(character));
  const keys = [...'abcdefghijklmnopqrstuvwxyz'];
  const unreachable = letters.filter(
    translation => !keys.some(key => finds({ translation }, key, null)),
  );
  expect(unreachable).toEqual([]);
});

test('no unvoiced kana finds its voiced form', () => {
  const voiced = Array.from({ length: 0xc0 }, (_, index) =>
    String.fromCharCode(0x3040 + index),
  ).filter(kana => kana.normalize('NFD').length === 2);
  const confused = voiced.filter(translation =>
    finds({ translation }, translation.normalize('NFD')[0], 'ja'),
  );
  expect(voiced).toContain('パ');
  expect(confused).toEqual([]);
});

describe('a row stays listed at every keystroke', () => {
  const INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
  const VOWELS =
    'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
      ' ',
    );
  const FINALS =
    ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
      ' ',
    );
  const longestOf = keys =>
    keys.toSorted((a, b) => b.length - a.length).join('|');
  const SYLLABLE = new RegExp(
    `(${longestOf(INITIALS)})(${longestOf(VOWELS)})(${longestOf(FINALS)})(?![ㅏ-ㅣ])`,
    'g',
  );

  /** What a two-set keyboard shows after these keys. */
  const composeHangul = keys =>
    keys.replace(SYLLABLE, (_, initial, vowel, final) =>
      String.fromCharCode(
        0xac00 +
          (INITIALS.indexOf(initial) * 21 + VOWELS.indexOf(vowel)) * 28 +
          FINALS.indexOf(final),
      ),
    );

  test('of Korean', () => {
    const syllable = fc
      .tuple(
        ...[INITIALS, VOWELS, FINALS].map(keys => fc.constantFrom(...keys)),
      )
      .map(keys => keys.join(''));
    expect(prefixesOf('ㅇㅓㄹㅁㅏ').map(composeHangul)).toEqual([
      'ㅇ',
      '어',
      '얼',
      '얾',
      '얼마',
    ]);
    fc.assert(
      fc.property(withPiece(someOf(syllable)), ({ all, piece }) => {
        const translation = composeHangul(all.join(''));
        const lost = prefixesOf(piece.join(''))
          .map(composeHangul)
          .filter(query => !finds({ translation }, query, 'ko'));
        expect(lost).toEqual([]);
      }),
    );
  });

  /** Each entry is a syllable as it is stored, then the ways to type it. */
  const READINGS = {
    'zh-Hans':
      'nǐ/ni/ni3 hǎo/hao/hao3 ma/ma5/ma0 lǚ/lv/lv3/lu:/lu:3/lu nüè/nve4/nu:e xué/xue2/xve ān/an1 ér/er2 zhōng/zhong1 302/302 3/3',
    ja: 'tō/tou/too/to/toh kyū/kyuu/kyu kā/kaa nī/nii sē/see/sei sei/sē dou/dō/doo no/no shi/shi',
  };

  test.each(Object.entries(READINGS))('of a %s reading', (lang, entries) => {
    const syllable = fc
      .tuple(oneOf(entries), fc.nat(), fc.constantFrom('', ' ', "'", '-'))
      .map(([entry, choice, gap]) => {
        const ways = entry.split('/');
        return { stored: ways[0], typed: ways[choice % ways.length] + gap };
      });
    fc.assert(
      fc.property(withPiece(someOf(syllable)), ({ all, piece }) => {
        const romanization = all.map(({ stored }) => stored).join(' ');
        const lost = prefixesOf(
          piece.map(({ typed }) => typed).join(''),
        ).filter(query => !finds({ romanization }, query, lang));
        expect(lost).toEqual([]);
      }),
    );
  });
});
