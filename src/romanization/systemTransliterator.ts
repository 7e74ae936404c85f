import { systemLanguage } from '../../modules/system-language';
import { createTransliterator } from './createTransliterator';

export const systemTransliterator = createTransliterator(systemLanguage);
