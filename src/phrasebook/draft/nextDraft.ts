import { type Draft, readingLags, textToRead } from './draft';
import { fieldOf, type Suggestion } from './field';
import { blankReading, takenReading, typedReading } from './readingField';
import {
  BLANK_TRANSLATION,
  takenTranslation,
  typedTranslation,
} from './translationField';

export type UserEdit =
  | { type: 'sourceTyped' | 'translationTyped' | 'readingTyped'; text: string }
  | { type: 'translationUsed' | 'readingUsed' };

export type DraftEvent =
  | UserEdit
  | { type: 'translationArrived'; suggestion: Suggestion }
  /** Empty text means that there is no reading to suggest. */
  | { type: 'readingArrived'; suggestion: Suggestion };

/** Returns `draft` itself when a field reports the text that it already held. */
export function nextDraft(draft: Draft, event: DraftEvent): Draft {
  const next = applyEvent(draft, event);
  return textToRead(next) === textToRead(draft)
    ? next
    : { ...next, readingOffer: null };
}

function applyEvent(draft: Draft, event: DraftEvent): Draft {
  const { sourceText, translation, reading, translationOffer, readingOffer } =
    draft;
  switch (event.type) {
    case 'sourceTyped':
      return event.text === sourceText.typed
        ? draft
        : withSource(draft, event.text);
    case 'translationTyped':
      return event.text === translation.typed
        ? draft
        : { ...draft, translation: typedTranslation(translation, event.text) };
    case 'readingTyped':
      return event.text === reading.typed
        ? draft
        : { ...draft, reading: typedReading(reading, event.text) };
    case 'translationUsed':
      return translationOffer
        ? { ...draft, translation: takenTranslation(translationOffer) }
        : draft;
    case 'readingUsed':
      return readingOffer
        ? { ...draft, reading: takenReading(readingOffer) }
        : draft;
    case 'translationArrived':
      return withTranslationOffer(draft, event.suggestion);
    case 'readingArrived':
      return withReadingOffer(draft, event.suggestion);
  }
}

function withSource(draft: Draft, typed: string): Draft {
  const sourceText = fieldOf(typed);
  if (sourceText.clean === draft.sourceText.clean) {
    return { ...draft, sourceText };
  }
  const dropsFill = sourceText.clean === '' && draft.translation.follows;
  return {
    ...draft,
    sourceText,
    translation: dropsFill ? BLANK_TRANSLATION : draft.translation,
    translationOffer: null,
  };
}

function withTranslationOffer(draft: Draft, offer: Suggestion): Draft {
  if (offer.madeFor !== draft.sourceText.clean) return draft;
  const { translation } = draft;
  return {
    ...draft,
    translationOffer: offer,
    translation: translation.follows ? takenTranslation(offer) : translation,
  };
}

function withReadingOffer(draft: Draft, offer: Suggestion): Draft {
  if (offer.madeFor !== textToRead(draft)) return draft;
  const readingOffer = offer.text === '' ? null : offer;
  if (!readingLags(draft)) return { ...draft, readingOffer };
  const reading = readingOffer
    ? takenReading(readingOffer)
    : { ...blankReading(true), madeFor: offer.madeFor };
  return { ...draft, readingOffer, reading };
}
