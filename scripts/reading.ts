import { LANGUAGES, type LangCode } from '@/phrasebook/languages';
import { cleanText } from '@/phrasebook/phraseText';
import { readingSideOf } from '@/phrasebook/readingSide';
import { createTransliterator } from '@/romanization/createTransliterator';
import { readingOf } from '@/romanization/readingSuggester';

import { readLines } from './readingLines';

const builtIn = createTransliterator(null);

void readLines({
  command: 'reading',
  description:
    'Prints the reading of each line of standard input, as a device with no\n' +
    'transliteration gets it. The line is empty where there is none.',
  accepts: (lang): lang is LangCode => LANGUAGES[lang].script === 'nonLatin',
  read(line, secondLang) {
    const side = readingSideOf({ firstLang: 'en', secondLang })!;
    return readingOf(cleanText(line), side, builtIn);
  },
});
