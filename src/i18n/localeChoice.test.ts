import { interfaceLocaleFor, phraseLanguageFor } from './localeChoice';

test.each([
  ['en-US', 'en', 'en'],
  ['en-IN', 'en', 'en'],
  ['hi-IN', 'hi', 'hi'],
  ['es-419', 'es', 'es'],
  ['fr-CA', 'fr', 'fr'],
  ['FR-fr', 'fr', 'fr'],
  ['ru-KZ', 'ru', 'ru'],
  ['ar', 'ar', 'ar'],
  ['ar-EG', 'ar', 'ar'],
  ['ar-SA-u-nu-latn', 'ar', 'ar'],

  ['pt-BR', 'pt', 'pt-BR'],
  ['pt-PT', 'pt', 'pt-BR'],
  ['id-ID', 'id', 'id'],
  ['in-ID', 'id', 'id'],

  ['zh', 'zh-Hans', 'zh-Hans'],
  ['zh_CN', 'zh-Hans', 'zh-Hans'],
  ['zh-SG', 'zh-Hans', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans', 'zh-Hans'],
  ['zh-TW', 'en', 'zh-Hant'],
  ['zh-HK', 'en', 'zh-Hant'],
  ['zh-MO', 'en', 'zh-Hant'],
  ['zh-Hant-CN', 'en', 'zh-Hant'],

  // An interface language only.
  ['bn-BD', 'bn', 'en'],

  // Phrase languages only.
  ['de', 'en', 'de'],
  ['de-CH', 'en', 'de'],
  ['ja-JP', 'en', 'ja'],
  ['uk-UA', 'en', 'uk'],

  // Neither, though some start like one of ours.
  ['he', 'en', 'en'],
  ['iw-IL', 'en', 'en'],
  ['fa', 'en', 'en'],
  ['ur-PK', 'en', 'en'],
  ['yue-Hant-HK', 'en', 'en'],
  ['arn-CL', 'en', 'en'],
  ['kok-IN', 'en', 'en'],

  ['', 'en', 'en'],
  ['-', 'en', 'en'],
  ['und', 'en', 'en'],
  ['not a tag', 'en', 'en'],
])(
  'a device in %j gets the %s interface and starts from %s',
  (deviceTag, locale, lang) => {
    expect(interfaceLocaleFor(deviceTag)).toBe(locale);
    expect(phraseLanguageFor(deviceTag)).toBe(lang);
  },
);
