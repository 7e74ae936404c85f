import { systemLanguage } from '../../modules/system-language';
import { createTransliterator } from './createTransliterator';
import type { Transliterator } from './Transliterator';

export const systemTransliterator: Transliterator = systemLanguage
  ? createTransliterator(systemLanguage)
  : { transliterate: async () => '' };
