import { fitsField, isTooLong } from '../phraseText';
import { answerFor, basisOf, type Draft } from './draft';
import { FIELD_NAMES, type FieldName } from './field';

// Between digits punctuation makes the number, and these signs stand for words.
const NO_WORDING = /\s|(?![%#&@])(?:(?<!\d)\p{P}|\p{P}(?!\d))/gu;

const wordingOf = (text: string) =>
  text
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(NO_WORDING, '');

/** Whether an answer for the text on screen would change the field. */
export function isBehind(draft: Draft, name: FieldName): boolean {
  const { follows, madeFor } = draft[name];
  return follows && madeFor !== basisOf(draft, name);
}

/** Whether the field should say that it was made for an earlier wording. */
export function isStale(draft: Draft, name: FieldName): boolean {
  const { clean, follows, madeFor } = draft[name];
  const basis = basisOf(draft, name);
  const lastAnswer = draft.answers[name];
  const hasFailed = lastAnswer !== undefined && !fitsField(lastAnswer.text);
  // A reading that can't follow is cleared instead.
  if (follows && (name === 'reading' || !hasFailed)) return false;
  const isReopened = name === 'translation' && draft.saved !== null;
  return (
    (mustMatchBasis(draft, name) || isReopened) &&
    clean !== '' &&
    madeFor !== '' &&
    madeFor !== basis &&
    fitsField(basis) &&
    wordingOf(madeFor) !== wordingOf(basis)
  );
}

/** Users know their own translations, but often can't read the rest. */
function mustMatchBasis(draft: Draft, name: FieldName): boolean {
  return name === 'reading' || draft[name].origin === 'machine';
}

/** The first field that is too likely wrong to store without a second Save. */
export function fieldHoldingSave(draft: Draft): FieldName | undefined {
  return FIELD_NAMES.find(
    name => mustMatchBasis(draft, name) && isStale(draft, name),
  );
}

/** Why the reading is empty, where one was cleared or would not fit. */
export function whyNoReading(draft: Draft): 'tooLong' | 'noneMade' | null {
  const answer = answerFor(draft, 'reading');
  if (!answer || draft.reading.clean !== '') return null;
  if (isTooLong(answer.text) || isTooLong(answer.madeFor)) return 'tooLong';
  return draft.reading.taken ? 'noneMade' : null;
}
