import { createTransliterator } from './createTransliterator';
import { systemLanguage } from '../../modules/system-language';

export const systemTransliterator = createTransliterator(systemLanguage);
