import type { LangCode } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';

import { foldText } from './foldText';
import { readingSpellingOf } from './readingSpelling';
import { respellText } from './respellText';
import { type Signature, signatureOf } from './signature';

export type Field = 'sourceText' | 'translation' | 'romanization';
export type SearchedContent = Pick<PhraseContent, Field>;

/** One field, folded. A query may match either spelling. */
export interface FieldKey extends Signature {
  readonly plain: string;
  /** As long as `plain`, letter for letter, and most often the same string. */
  readonly respelled: string;
}

/** A phrase folded for searching. Make it once and keep it with the row. */
export type SearchKey = Readonly<Record<Field, FieldKey>>;

export interface Keyed {
  searchKey: SearchKey;
}

function fieldKey(plain: string, spelling = plain): FieldKey {
  const respelled = respellText(spelling);
  const { letters, pairs, morePairs } = signatureOf(
    respelled === plain ? plain : plain + respelled,
  );
  return { letters, pairs, morePairs, plain, respelled };
}

const NO_READING = fieldKey('');

function readingKey(reading: string, lang: LangCode | null): FieldKey {
  const plain = foldText(reading);
  return fieldKey(plain, readingSpellingOf(lang)?.respell(plain, reading));
}

export function searchKeyOf(
  { sourceText, translation, romanization }: SearchedContent,
  readingLang: LangCode | null,
): SearchKey {
  return {
    sourceText: fieldKey(foldText(sourceText)),
    translation: fieldKey(foldText(translation)),
    romanization: romanization
      ? readingKey(romanization, readingLang)
      : NO_READING,
  };
}
