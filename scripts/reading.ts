import { isChinese, LANGUAGES, type LangCode } from '@/phrasebook/languages';
import { cleanText } from '@/phrasebook/phraseText';
import { createTransliterator } from '@/romanization/createTransliterator';
import { toPinyin } from '@/romanization/pinyin/toPinyin';

import { readLines } from './readingLines';

const builtIn = createTransliterator(null);

void readLines({
  command: 'reading',
  description:
    'Prints the reading of each line of standard input, as a device with no\n' +
    'transliteration gets it. The line is empty where there is none.',
  accepts: (lang): lang is LangCode => LANGUAGES[lang].script === 'nonLatin',
  async read(line, lang) {
    const text = cleanText(line);
    const reading = isChinese(lang)
      ? toPinyin(text, lang)
      : await builtIn.transliterate(text, lang);
    return reading === text ? '' : reading;
  },
});
