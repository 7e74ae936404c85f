import type { LangCode } from '@/phrasebook/languages';

import { ARABIC } from './languages/arabic';
import { RUSSIAN, UKRAINIAN } from './languages/cyrillic';
import { HINDI } from './languages/hindi';
import { KANA } from './languages/kana';
import { KOREAN } from './languages/korean';
import { THAI } from './languages/thai';
import type { ScriptRule } from './ScriptRule';

/** Chinese is absent: ICU misreads it, so it has the dictionary. */
export const SCRIPT_RULES: Partial<Record<LangCode, ScriptRule>> = {
  ar: ARABIC,
  hi: HINDI,
  ja: KANA,
  ko: KOREAN,
  ru: RUSSIAN,
  th: THAI,
  uk: UKRAINIAN,
};
