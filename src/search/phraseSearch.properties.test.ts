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

const findsText = (translation, query) => finds({ translation }, query, null);
const shuffled = list =>
  fc.shuffledSubarray(list, { minLength: list.length, maxLength: list.length });

describe('typed in a hurry', () => {
  const word = oneOf('bill Café où straße счёт вокзал فندق कहाँ desk');
  const sign = fc.constantFrom(...',.?!¿;:-–…"«»()/’،؟।、。，？・「」');
  const signs = fc.string({ unit: sign, maxLength: 2 });

  test('punctuation may be added or left out on either side', () => {
    const written = fc.tuple(word, signs, signs, signs, signs);
    fc.assert(
      fc.property(withPiece(someOf(written)), ({ all, piece }) => {
        const text = all.map(([w, before, after]) => before + w + after);
        const query = piece.map(([w, , , before, after]) => before + w + after);
        expect(findsText(text.join(' '), query.join(' '))).toBe(true);
      }),
    );
  });

  test('a sign between words may be a space or nothing', () => {
    const latin = oneOf('check in l où straße');
    const joints = sign.filter(joint => joint !== '’');
    fc.assert(
      fc.property(latin, joints, latin, (first, joint, second) => {
        const joined = first + joint + second;
        for (const other of [first + second, `${first} ${second}`]) {
          expect(findsText(joined, other)).toBe(true);
          expect(findsText(other, joined)).toBe(true);
        }
        expect(findsText(`${first} ${second}`, first + second)).toBe(false);
      }),
    );
  });

  test('a query of signs finds only those signs', () => {
    fc.assert(
      fc.property(word, sign, (text, query) => {
        expect(findsText(text + query, query)).toBe(true);
        expect(findsText(text, query)).toBe(false);
      }),
    );
  });

  test('a sign between digits counts', () => {
    const part = fc.integer({ min: 10, max: 99 });
    fc.assert(
      fc.property(
        part,
        oneOf(', . : / -'),
        part,
        anyField,
        (a, joint, b, field) => {
          const [apart, together] = [`${a}${joint}${b}`, `${a}${b}`];
          expect(finds({ [field]: apart }, together, null)).toBe(false);
          expect(finds({ [field]: together }, apart, null)).toBe(false);
        },
      ),
    );
  });

  test('a number is found however its thousands are separated', () => {
    const locale = oneOf('en de fr de-CH hi ar-EG en-u-nu-fullwide');
    const style = fc.tuple(locale, fc.boolean());
    const format = (number, [tag, useGrouping]) =>
      number.toLocaleString(tag, { useGrouping });
    fc.assert(
      fc.property(
        fc.nat(),
        style,
        style,
        anyField,
        anyLang,
        (n, stored, typed, field, lang) => {
          const content = { [field]: `x ${format(n, stored)} y` };
          expect(finds(content, format(n, typed), lang)).toBe(true);
        },
      ),
    );
  });

  test('words are found in any order, exactly when each starts its own', () => {
    const words = fc.array(
      fc.string({ unit: oneOf('a b'), minLength: 1, maxLength: 3 }),
      {
        minLength: 2,
        maxLength: 4,
      },
    );
    const canPlace = ([first, ...rest], free) =>
      first === undefined ||
      free.some(
        (w, at) => w.startsWith(first) && canPlace(rest, free.toSpliced(at, 1)),
      );
    fc.assert(
      fc.property(words, words, (saved, typed) => {
        const [text, query] = [saved.join(' '), typed.join(' ')];
        expect(findsText(text, query)).toBe(
          text.includes(query) || canPlace(typed, saved),
        );
      }),
      { numRuns: 2000 },
    );
  });

  test('shuffled words keep a row listed at every keystroke', () => {
    const withShuffle = someOf(word).chain(all =>
      fc.tuple(fc.constant(all), shuffled(all)),
    );
    fc.assert(
      fc.property(withShuffle, ([all, typed]) => {
        const lost = prefixesOf(typed.join(' ')).filter(
          query => !findsText(all.join(', '), query),
        );
        expect(lost).toEqual([]);
      }),
      { numRuns: 100 },
    );
  });

  test('spaces and Han forms do not matter in scripts without spaces', () => {
    const spaces = fc.constantFrom('', ' ', '\u3000', '，');
    const written = fc
      .tuple(
        oneOf('車/车 臺/台/颱 灣/湾 裡/裏/里 髮/发 好 が/ガ ん 물 좀 값 น้ำ ดี'),
        fc.tuple(fc.nat(), spaces),
        fc.tuple(fc.nat(), spaces),
      )
      .map(([entry, ...sides]) => {
        const forms = entry.split('/');
        return sides.map(([choice, gap]) => forms[choice % forms.length] + gap);
      });
    fc.assert(
      fc.property(withPiece(someOf(written)), ({ all, piece }) => {
        const text = all.map(([stored]) => stored).join('');
        const query = piece.map(([, typed]) => typed).join('');
        expect(findsText(text, query)).toBe(true);
      }),
    );
  });
});

describe('a respelling that leaves a letter or two', () => {
  test('finds a toned syllable only where it is a whole one', () => {
    const syllable = oneOf(
      'a e ai an ang ma mai man mang ni nin na ge he zhe xi xian',
    );
    fc.assert(
      fc.property(
        someOf(syllable),
        oneOf('a e ai an ma ni na ge he xi'),
        (saved, typed) => {
          const content = { romanization: saved.join(' ') };
          expect(finds(content, `${typed}1`, 'zh-Hans')).toBe(
            saved.includes(typed),
          );
        },
      ),
      { numRuns: 2000 },
    );
  });

  test('finds a long vowel only where a word starts with that long sound', () => {
    const WAYS = { tō: 'tou too', ō: 'ou oo', sē: 'see sei', kā: 'kaa' };
    const word = oneOf('tōka toka katōn ōka kamon sēka seka kasē kāka kaka');
    fc.assert(
      fc.property(someOf(word), oneOf('tō ō sē kā'), (saved, sound) => {
        const content = { romanization: saved.join(' ') };
        const expected = saved.some(w => w.startsWith(sound));
        for (const query of WAYS[sound].split(' ')) {
          expect(finds(content, query, 'ja')).toBe(expected);
        }
      }),
    );
  });
});
