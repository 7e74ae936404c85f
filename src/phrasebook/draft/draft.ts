import type { LanguagePair } from '../languages';
import type { PhraseContent } from '../model';
import { fitsField, isTooLong } from '../phraseText';
import { type ReadingSide, readingSideOf } from '../readingSide';
import {
  type Answer,
  blankField,
  type Field,
  type FieldName,
  storedField,
} from './field';

export interface Draft extends Record<FieldName, Field> {
  saved: PhraseContent | null;
  readingSide: ReadingSide | null;
  /** The last answer for each field, which may be for an earlier text. */
  answers: Partial<Record<FieldName, Answer>>;
}

export function openDraft(
  pair: LanguagePair,
  saved: PhraseContent | null,
): Draft {
  const readingSide = readingSideOf(pair);
  const readText = saved && readingSide ? saved[readingSide.field] : '';
  // Pinyin is good enough to fill a blank field; rougher readings wait for Use.
  const reading = blankField(readingSide?.isPinyin ?? false, readText);
  const draft = {
    saved,
    readingSide,
    answers: {},
    sourceText: blankField(false),
    translation: blankField(true),
    reading,
  };
  if (!saved) return draft;

  const { sourceText, translation, romanization } = saved;
  const readingOrigin =
    saved.romanizationOrigin === 'suggested' ? 'machine' : 'edited';
  return {
    ...draft,
    sourceText: storedField(sourceText, 'manual', translation),
    translation: storedField(translation, saved.translationOrigin, sourceText),
    reading: romanization
      ? storedField(romanization, readingOrigin, readText)
      : reading,
  };
}

/** The text that a field translates or reads. */
export function basisOf(draft: Draft, name: FieldName): string {
  if (name === 'sourceText') return draft.translation.clean;
  if (name === 'translation') return draft.sourceText.clean;
  return draft.readingSide ? draft[draft.readingSide.field].clean : '';
}

/** Translation runs backwards while the user has written no source. */
export function translatedField({ sourceText }: Draft) {
  return sourceText.clean === '' || sourceText.follows
    ? 'sourceText'
    : 'translation';
}

/** The text that a field wants an answer for; empty if it wants none. */
export function questionFor(draft: Draft, name: FieldName): string {
  const isAsked = name === 'reading' || name === translatedField(draft);
  return isAsked ? basisOf(draft, name) : '';
}

/** The answer for the text now on screen, once it has come. */
export function answerFor(draft: Draft, name: FieldName): Answer | null {
  const answer = draft.answers[name];
  return answer?.madeFor === questionFor(draft, name) ? answer : null;
}

/** What the field's chip offers. */
export function suggestionFor(draft: Draft, name: FieldName): Answer | null {
  const answer = answerFor(draft, name);
  return answer && fitsField(answer.text) ? answer : null;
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
  const { sourceText, translation, reading } = draft;
  const readingOrigin = reading.origin === 'machine' ? 'suggested' : 'edited';
  return {
    sourceText: sourceText.clean,
    translation: translation.clean,
    romanization: reading.clean || null,
    translationOrigin: translation.origin,
    romanizationOrigin: reading.clean ? readingOrigin : 'none',
  };
}
