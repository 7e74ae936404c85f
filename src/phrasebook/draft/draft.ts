import { isChinese, type LanguagePair } from '../languages';
import type { PhraseContent } from '../model';
import { fitsField, isTooLong } from '../phraseText';
import { type ReadingSide, readingSideOf } from '../readingSide';
import { type Field, fieldOf, type Suggestion } from './field';
import { blankReading, type ReadingField, storedReading } from './readingField';
import {
  BLANK_TRANSLATION,
  storedTranslation,
  type TranslationField,
} from './translationField';

export interface Draft {
  saved: PhraseContent | null;
  readingSide: ReadingSide | null;
  sourceText: Field;
  translation: TranslationField;
  reading: ReadingField;
  /** What the chips offer. Each is always for the text now on screen. */
  translationOffer: Suggestion | null;
  readingOffer: Suggestion | null;
}

export function openDraft(
  pair: LanguagePair,
  saved: PhraseContent | null,
): Draft {
  const readingSide = readingSideOf(pair);
  const blank = blankReading(!!readingSide && isChinese(readingSide.lang));
  return {
    saved,
    readingSide,
    sourceText: fieldOf(saved?.sourceText ?? ''),
    translation: saved ? storedTranslation(saved) : BLANK_TRANSLATION,
    reading:
      saved && readingSide
        ? storedReading(saved, saved[readingSide.field], blank)
        : blank,
    translationOffer: null,
    readingOffer: null,
  };
}

/** The text that the reading belongs to; empty when the pair has no readings. */
export function textToRead(draft: Draft): string {
  return draft.readingSide ? draft[draft.readingSide.field].clean : '';
}

/** Whether the field holds a machine translation of an earlier source. */
export function translationLags({ translation, sourceText }: Draft): boolean {
  const { follows, taken } = translation;
  return follows && taken !== null && taken.madeFor !== sourceText.clean;
}

/** Whether an answer yet to come would change the reading. */
export function readingLags(draft: Draft): boolean {
  return draft.reading.follows && draft.reading.madeFor !== textToRead(draft);
}

export function hasChanges(draft: Draft): boolean {
  return (
    draft.sourceText.clean !== (draft.saved?.sourceText ?? '') ||
    draft.translation.clean !== (draft.saved?.translation ?? '') ||
    draft.reading.clean !== (draft.saved?.romanization ?? '')
  );
}

export function canSave({ sourceText, translation, reading }: Draft): boolean {
  return (
    fitsField(sourceText.clean) &&
    fitsField(translation.clean) &&
    !isTooLong(reading.clean)
  );
}

export function contentOf(draft: Draft): PhraseContent {
  return {
    sourceText: draft.sourceText.clean,
    translation: draft.translation.clean,
    romanization: draft.reading.clean || null,
    translationOrigin: draft.translation.origin,
    romanizationOrigin: draft.reading.origin,
  };
}
