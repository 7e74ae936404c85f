import * as fc from 'fast-check';

import { LANG_CODES, LANGUAGES } from '@/phrasebook/languages';

import { chooseVoice } from './voiceMatching';

const voice = (tag, quality = 'standard') => ({ id: tag, tag, quality });
const chosenTag = (tags, lang) =>
  chooseVoice(
    tags.map(tag => voice(tag)),
    lang,
  )?.tag;

test.each([
  ['pt-BR', ['pt-PT', 'pt-BR'], 'pt-BR'],
  ['pt-BR', ['en-US', 'pt-PT'], 'pt-PT'],
  ['en', ['en_GB', 'en_us'], 'en_us'],
  ['en', ['eng-GB-f000', 'eng-US-f000'], 'eng-US-f000'],
  ['ar', ['ar-001'], 'ar-001'],
  ['id', ['in-ID'], 'in-ID'],
  ['zh-Hans', ['zh-CN-liaoning', 'zh-TW', 'zh-CN'], 'zh-CN'],
  ['zh-Hans', ['yue', 'cmn'], 'cmn'],
  ['zh-Hant', ['cmn-CN', 'cmn-TW'], 'cmn-TW'],
  ['zh-Hant', ['zh-CN', 'zh_TW_#Hant'], 'zh_TW_#Hant'],
  ['zh-Hant', ['zh-HK', 'zh-CN'], 'zh-CN'],
])('%s among %j is %s', (lang, tags, expected) => {
  expect(chosenTag(tags, lang)).toBe(expected);
});

test.each(['zh-HK', 'yue-HK', 'zh-Hant-HK', 'zho-HKG', 'zh-MO', 'zh-yue'])(
  'Cantonese (%s) never speaks Mandarin',
  tag => {
    expect(chosenTag([tag], 'zh-Hant')).toBeUndefined();
  },
);

test('a code is not matched by its first letters', () => {
  expect(chosenTag(['kok-IN'], 'ko')).toBeUndefined();
});

test('among equal tags, enhanced voices come first and novelty ones last', () => {
  const [novelty, standard, enhanced] = ['novelty', 'standard', 'enhanced'].map(
    quality => voice('en-US', quality),
  );
  expect(chooseVoice([novelty, standard, enhanced], 'en')).toBe(enhanced);
  expect(chooseVoice([novelty, standard], 'en')).toBe(standard);
});

test('a language gets its own tag, whatever else is listed and in any order', () => {
  const tags = [
    ...LANG_CODES.map(lang => LANGUAGES[lang].voiceTag),
    ...['en-GB', 'es-MX', 'fr-CA', 'nl-BE', 'pt-PT', 'zh-HK', 'cmn', 'de'],
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(tags, { minLength: tags.length }),
      fc.constantFrom(...LANG_CODES),
      (listed, lang) => {
        expect(chosenTag(listed, lang)).toBe(LANGUAGES[lang].voiceTag);
      },
    ),
    { seed: 7 },
  );
});
