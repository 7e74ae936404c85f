import type { PhraseContent, TranslationOrigin } from '../model';
import { type Field, fieldOf, type Suggestion } from './field';

export interface TranslationField extends Field {
  origin: TranslationOrigin;
  /** Whether suggestions may fill it: not once touched or loaded from storage. */
  follows: boolean;
  /** The suggestion that this text came from. */
  taken: Suggestion | null;
}

export const BLANK_TRANSLATION: TranslationField = {
  ...fieldOf(''),
  origin: 'manual',
  follows: true,
  taken: null,
};

export function storedTranslation(saved: PhraseContent): TranslationField {
  const { sourceText, translation, translationOrigin: origin } = saved;
  const taken =
    origin === 'machine' ? { madeFor: sourceText, text: translation } : null;
  return { ...fieldOf(translation), origin, follows: false, taken };
}

export function takenTranslation(taken: Suggestion): TranslationField {
  return { ...fieldOf(taken.text), origin: 'machine', follows: true, taken };
}

export function typedTranslation(
  before: TranslationField,
  typed: string,
): TranslationField {
  const field = { ...fieldOf(typed), follows: false };
  if (field.clean === '' || before.origin === 'manual') {
    return { ...field, origin: 'manual', taken: null };
  }
  const origin = field.clean === before.taken?.text ? 'machine' : 'edited';
  return { ...field, origin, taken: before.taken };
}
