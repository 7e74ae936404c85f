import { LANG_CODES } from '@/phrasebook/languages';

import { LOCALES } from './locales';
import { messagesFor } from './messages';

const ALL = Object.keys(LOCALES);
const PAIR = { firstLang: 'en', secondLang: 'es' };

test('only Arabic runs right to left', () => {
  expect(ALL.filter(locale => messagesFor(locale).direction !== 'ltr')).toEqual(
    ['ar'],
  );
  expect(messagesFor('ar').direction).toBe('rtl');
});

describe('placeholders', () => {
  test.each([
    ['en', '0.5 (normal)'],
    ['ru', '0,5 (обычная)'],
    ['bn', '০.৫ (স্বাভাবিক)'],
    ['zh-Hans', '0.5（正常）'],
  ])('%s writes a number its own way', (locale, expected) => {
    expect(messagesFor(locale).t('normalRate', { rate: 0.5 })).toBe(expected);
  });

  test('a rate shows no floating-point noise', () => {
    expect(messagesFor('en').t('otherRate', { rate: 0.1 + 0.2 })).toBe('0.3');
  });

  test('are filled by name, in any order', () => {
    expect(messagesFor('hi').t('movedTo', { position: 2, total: 9 })).toBe(
      '9 में से स्थान 2 पर ले जाया गया',
    );
  });

  test.each(['{phrase} {count}', "$& $1 $'", '1000'])(
    'the phrase %j goes in as typed',
    phrase => {
      expect(messagesFor('en').t('play', { phrase })).toBe(`Play: ${phrase}`);
    },
  );
});

describe('counts', () => {
  test.each([
    ['en', 0, '0 phrases'],
    ['en', 1, '1 phrase'],
    ['en', 5000, '5,000 phrases'],
    ['ru', 0, '0 фраз'],
    ['ru', 2, '2 фразы'],
    ['ru', 11, '11 фраз'],
    ['ru', 21, '21 фраза'],
    ['ar', 0, 'لا توجد عبارات'],
    ['ar', 1, 'عبارة واحدة'],
    ['ar', 2, 'عبارتان'],
    ['ar', 3, '3 عبارات'],
    ['ar', 11, '11 عبارة'],
    ['ar', 101, '101 عبارة'],
    ['fr', 0, '0\u00a0phrase'],
    ['fr', 1_000_000, '1\u202f000\u202f000 de phrases'],
    ['es', 1_000_000, '1.000.000 de frases'],
    ['pt', 0, '0 frases'],
    ['pt', 1_000_001, '1.000.001 frases'],
    ['id', 1200, '1.200 frasa'],
  ])('%s for %d is %s', (locale, count, expected) => {
    expect(messagesFor(locale).plural('phraseCount', count)).toBe(expected);
  });

  test('a form that a catalog leaves out falls back to `other`', () => {
    expect(messagesFor('bn').plural('phraseCount', 1)).toBe('১টি বাক্য');
  });

  test.each([
    [1, 'будет удалена 1 фраза.'],
    [2, 'будут удалены 2 фразы.'],
    [11, 'будет удалено 11 фраз.'],
    [101, 'будет удалена 101 фраза.'],
  ])('the Russian verb agrees with %d', (count, expected) => {
    expect(
      messagesFor('ru').plural('deleteCollectionWarning', count),
    ).toContain(expected);
  });
});

describe('language names', () => {
  test('have a capital on their own and none inside a sentence', () => {
    const { t, languageName, languageTitle } = messagesFor('fr');
    expect(languageTitle('pt-BR')).toBe('Portugais (Brésil)');
    expect(t('noVoice', { language: languageName('uk') })).toBe(
      'Aucune voix installée en ukrainien',
    );
  });

  test.each([
    ['en', 'English → Spanish', 'English to Spanish'],
    ['es', 'Inglés → Español', 'De Inglés a Español'],
    ['ar', 'الإنجليزية ← الإسبانية', 'من الإنجليزية إلى الإسبانية'],
  ])('%s points from the first to the second', (locale, shown, spoken) => {
    const { pairName } = messagesFor(locale);
    expect(pairName(PAIR)).toBe(shown);
    expect(pairName(PAIR, 'pairNameSpoken')).toBe(spoken);
  });

  test.each([
    ['en', ['ar', 'zh-Hans', 'zh-Hant', 'nl']],
    // By code point, “árabe” would come last.
    ['es', ['de', 'ar', 'zh-Hans', 'zh-Hant']],
    ['ru', ['en', 'ar', 'vi', 'id']],
    // By Pinyin: ā, bō, dé, é.
    ['zh-Hans', ['ar', 'pl', 'de', 'ru']],
  ])('%s lists them starting with %j', (locale, first) => {
    expect(messagesFor(locale).languagesByName().slice(0, 4)).toEqual(first);
  });

  test.each(ALL)('%s lists each of the 20 once', locale => {
    expect(messagesFor(locale).languagesByName().sort()).toEqual(
      [...LANG_CODES].sort(),
    );
  });
});
