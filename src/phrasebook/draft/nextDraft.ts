import { fitsField } from '../phraseText';
import { basisOf, type Draft, questionFor, suggestionFor } from './draft';
import {
  type Answer,
  blankField,
  FIELD_NAMES,
  type FieldName,
  suggestedField,
  typedField,
} from './field';
import { isBehind } from './staleness';

export type DraftEvent =
  | { type: 'typed'; field: FieldName; text: string }
  | { type: 'used'; field: FieldName }
  | { type: 'answered'; field: FieldName; answer: Answer };

/** Returns `draft` itself for an event that changes nothing. */
export function nextDraft(draft: Draft, event: DraftEvent): Draft {
  return FIELD_NAMES.reduce(withoutOrphan, applyEvent(draft, event));
}

function applyEvent(draft: Draft, event: DraftEvent): Draft {
  switch (event.type) {
    case 'typed':
      return withTyping(draft, event.field, event.text);
    case 'used': {
      const suggestion = suggestionFor(draft, event.field);
      return suggestion ? withTaken(draft, event.field, suggestion) : draft;
    }
    case 'answered':
      return withAnswer(draft, event.field, event.answer);
  }
}

function withTyping(draft: Draft, name: FieldName, text: string): Draft {
  const before = draft[name];
  if (text === before.typed) return draft;
  const field = typedField(before, text, basisOf(draft, name));
  // A reading that is stored as suggested always follows its text.
  const isStillSuggested = name === 'reading' && field.origin === 'machine';
  return {
    ...draft,
    [name]: isStillSuggested
      ? { ...suggestedField(field.taken!), typed: text }
      : field,
  };
}

function withTaken(draft: Draft, name: FieldName, suggestion: Answer): Draft {
  const next = { ...draft, [name]: suggestedField(suggestion) };
  if (name !== 'sourceText') return next;
  // The translation is now the original, and the user's own.
  const { typed } = draft.translation;
  const translation = typedField(blankField(false), typed, suggestion.text);
  return { ...next, translation };
}

function withAnswer(draft: Draft, name: FieldName, answer: Answer): Draft {
  const { madeFor, text } = answer;
  if (madeFor === '' || madeFor !== questionFor(draft, name)) return draft;
  const next = { ...draft, answers: { ...draft.answers, [name]: answer } };
  if (!isBehind(draft, name)) return next;
  if (fitsField(text)) return withTaken(next, name, answer);
  // A translation stays for the user to judge. A reading is optional, so it goes.
  const { taken } = draft.reading;
  return name === 'reading'
    ? { ...next, reading: { ...blankField(true, madeFor), taken } }
    : next;
}

/** A fill goes with the text that it was made from. */
function withoutOrphan(draft: Draft, name: FieldName): Draft {
  if (!isBehind(draft, name) || basisOf(draft, name) !== '') return draft;
  return { ...draft, [name]: blankField(name !== 'sourceText') };
}
