import { isChinese, type LangCode } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';

import { foldText } from './foldText';
import { joinSyllables } from './joinSyllables';
import { pinyinSpellings } from './pinyinSpelling';
import { respellText } from './respellText';
import { romajiSpellings } from './romajiSpelling';

/**
 * A phrase folded for searching. Make it once and keep it with the row.
 * Each spelling of each field has a line to itself, and a folded query holds
 * no line break, so no match spans two of them.
 */
export interface SearchKey {
  /** The source and the translation. */
  readonly text: string;
  /** The reading, with its syllables joined. */
  readonly sounds: string;
  /** The reading, with its breaks. */
  readonly reading: string;
}

export type KeyTest = (key: SearchKey) => boolean;

const asLines = (spellings: string[]) => [...new Set(spellings)].join('\n');

function otherSpellings(reading: string, lang: LangCode | null): string[] {
  if (reading === '' || lang === null) return [];
  if (isChinese(lang)) return pinyinSpellings(reading);
  return lang === 'ja' ? romajiSpellings(reading) : [];
}

export function searchKeyOf(
  content: Pick<PhraseContent, 'sourceText' | 'translation' | 'romanization'>,
  readingLang: LangCode | null,
): SearchKey {
  const source = foldText(content.sourceText);
  const translation = foldText(content.translation);
  const reading = foldText(content.romanization ?? '');
  return {
    text: asLines([
      source,
      translation,
      respellText(source),
      respellText(translation),
    ]),
    sounds: asLines([
      joinSyllables(reading),
      ...otherSpellings(reading, readingLang),
    ]),
    reading,
  };
}
