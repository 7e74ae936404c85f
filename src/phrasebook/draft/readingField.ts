import type { PhraseContent, RomanizationOrigin } from '../model';
import { type Field, fieldOf, type Suggestion } from './field';

export interface ReadingField extends Field {
  origin: RomanizationOrigin;
  /** Whether suggestions may change it without a tap on Use. */
  follows: boolean;
  /** The text that a following field last caught up with. */
  madeFor: string | null;
}

/** Pinyin is good enough to fill a blank field; rougher readings wait for Use. */
export function blankReading(follows: boolean): ReadingField {
  return { ...fieldOf(''), origin: 'none', follows, madeFor: null };
}

export function takenReading({ madeFor, text }: Suggestion): ReadingField {
  return { ...fieldOf(text), origin: 'suggested', follows: true, madeFor };
}

export function typedReading(
  before: ReadingField,
  typed: string,
): ReadingField {
  const field = fieldOf(typed);
  const origin = field.clean === '' ? 'none' : 'edited';
  // A stray space at the end leaves a suggested reading what it was.
  return before.origin === 'suggested' && field.clean === before.clean
    ? { ...before, ...field }
    : { ...field, origin, follows: false, madeFor: null };
}

export function storedReading(
  { romanization, romanizationOrigin }: PhraseContent,
  readText: string,
  blank: ReadingField,
): ReadingField {
  // Marked as settled for this text, so that merely opening fills nothing.
  if (romanization === null) return { ...blank, madeFor: readText };
  return romanizationOrigin === 'suggested'
    ? takenReading({ madeFor: readText, text: romanization })
    : typedReading(blank, romanization);
}
