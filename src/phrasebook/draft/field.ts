import type { TranslationOrigin } from '../model';
import { cleanText } from '../phraseText';

export const FIELD_NAMES = ['sourceText', 'translation', 'reading'] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

/** What the device made of a text. Empty text means that it made nothing. */
export interface Answer {
  madeFor: string;
  text: string;
}

/** One of the editor's fields. Each can be made from another, its basis. */
export interface Field {
  /** Exactly what is on screen. Rewriting it would break CJK keyboards. */
  typed: string;
  /** What would be stored. */
  clean: string;
  origin: TranslationOrigin;
  /** Whether an answer may change it without a tap on Use. */
  follows: boolean;
  /** Its basis when it was last filled, typed in or loaded. */
  madeFor: string;
  /** The suggestion that its text came from. */
  taken: Answer | null;
}

export function blankField(follows: boolean, madeFor = ''): Field {
  return {
    typed: '',
    clean: '',
    origin: 'manual',
    follows,
    madeFor,
    taken: null,
  };
}

export function suggestedField(taken: Answer): Field {
  const { text, madeFor } = taken;
  return {
    ...blankField(true, madeFor),
    typed: text,
    clean: text,
    origin: 'machine',
    taken,
  };
}

export function typedField(before: Field, typed: string, basis: string): Field {
  const clean = cleanText(typed);
  const field = { ...blankField(false, basis), typed, clean };
  if (clean === '' || before.origin === 'manual') return field;
  const origin = clean === before.taken?.text ? 'machine' : 'edited';
  return { ...field, origin, taken: before.taken };
}

export function storedField(
  text: string,
  origin: TranslationOrigin,
  madeFor: string,
): Field {
  return origin === 'machine'
    ? suggestedField({ madeFor, text })
    : { ...blankField(false, madeFor), typed: text, clean: text, origin };
}
