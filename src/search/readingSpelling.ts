import { isChinese, type LangCode } from '@/phrasebook/languages';

import type { Pattern } from './pattern';
import { pinyinSpelling } from './pinyinSpelling';
import { romajiSpelling } from './romajiSpelling';

/** The rules of a romanization that has several ways to write one sound. */
export interface ReadingSpelling {
  /** A second spelling of a saved reading, as long as its fold. */
  respell(folded: string, saved: string): string;
  /** What else a folded query may mean; null for nothing. */
  patternOf(query: string): Pattern | null;
}

export function readingSpellingOf(
  lang: LangCode | null,
): ReadingSpelling | null {
  if (lang === 'ja') return romajiSpelling;
  return lang !== null && isChinese(lang) ? pinyinSpelling : null;
}
