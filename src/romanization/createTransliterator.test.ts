import * as fc from 'fast-check';

import { LANG_CODES } from '@/phrasebook/languages';
import { createTransliteratorStandIn } from '@/test/standIns/transliterator';

import { createTransliterator } from './createTransliterator';

const builtIn = createTransliterator(null);

test('takes the answer of the device first', async () => {
  const device = { transliterate: async () => 'Spassibo' };
  expect(
    await createTransliterator(device).transliterate('Спасибо', 'ru'),
  ).toBe('Spassibo');
});

test.each([
  ['answers nothing', async () => ''],
  ['fails', () => Promise.reject(new Error('Invalid ID'))],
])('uses the built-in tables when the device %s', async (_, transliterate) => {
  const transliterator = createTransliterator({ transliterate });
  expect(await transliterator.transliterate('Спасибо', 'ru')).toBe('Spasibo');
  expect(await transliterator.transliterate('OK ครับ', 'th')).toBe('');
});

test.each([
  ['kanji', 'ja', '出口'],
  ['kanji among kana', 'ja', '駅はどこですか？'],
  ['a letter of another language', 'ru', 'Дякую, ні'],
  ['text that is already Latin', 'ru', 'Taxi 24'],
  ['Chinese', 'zh-Hans', '银行'],
])('gives no reading for %s', async (_, lang, text) => {
  expect(await createTransliteratorStandIn().transliterate(text, lang)).toBe(
    '',
  );
});

const wordOf = unit => fc.string({ unit, minLength: 1, maxLength: 6 });
const between = (first, last) =>
  fc
    .integer({ min: first.charCodeAt(0), max: last.charCodeAt(0) })
    .map(code => String.fromCharCode(code));
const anyWord = fc.oneof(
  fc.tuple(fc.constant('ko'), wordOf(between('가', '힣'))),
  fc.tuple(fc.constant('ru'), wordOf(between('А', 'я'))),
  fc.tuple(fc.constant('uk'), wordOf(fc.constantFrom(...'Зґгєиіїйьщя'))),
  fc.tuple(fc.constant('hi'), wordOf(between('अ', '\u094d'))),
  fc.tuple(fc.constant('ja'), wordOf(between('ぁ', 'ゖ'))),
);

test('any word gives plain letters, composed or not', async () => {
  await fc.assert(
    fc.asyncProperty(anyWord, async ([lang, word]) => {
      const reading = await builtIn.transliterate(word, lang);
      expect(reading).toMatch(/^[a-zāēīōū' ]*$/i);
      expect(await builtIn.transliterate(word.normalize('NFD'), lang)).toBe(
        reading,
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('Latin words, digits, emoji and punctuation stay whole', async () => {
  const kept = fc.constantFrom(
    ...['Coca-Cola', 'café™', "l'eau", 'example.com', '1,500.50', '«½»…'],
    ...['~tsu', 'ʹa·b', '👨‍👩‍👧', '❤️‍🔥', '1️⃣', '🇰🇷', ':)'],
  );
  const words = fc.constantFrom(
    ['ko', '네', 'ne'],
    ['ru', 'да', 'da'],
    ['uk', 'так', 'tak'],
    ['hi', 'जी', 'jī'],
    ['ja', 'ねこ', 'neko'],
    ['ar', 'شكرا', 'shkra'],
    ['th', 'ถนน', 'thanon'],
  );
  const { transliterate } = createTransliteratorStandIn();
  await fc.assert(
    fc.asyncProperty(words, kept, kept, async ([lang, word, reading], a, b) => {
      expect(await transliterate(`${a} ${word} ${b}`, lang)).toBe(
        `${a} ${reading} ${b}`,
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('whatever the device answers, no other script reaches a reading', async () => {
  const mixed = fc.string({
    unit: fc.constantFrom(...'aY ~\nяは駅ーカ감धشข😀？'),
  });
  await fc.assert(
    fc.asyncProperty(
      mixed,
      mixed,
      fc.constantFrom(...LANG_CODES),
      async (text, answer, lang) => {
        const device = { transliterate: async () => answer };
        const reading = await createTransliterator(device).transliterate(
          text,
          lang,
        );
        expect(reading).toMatch(/^[a-zY ~\n😀？?]*$/u);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
