import {
  answerFor,
  type Draft,
  questionFor,
  suggestionFor,
  translatedField,
} from '@/phrasebook/draft/draft';
import type { EditorState } from '@/phrasebook/draft/editorState';
import type { FieldName } from '@/phrasebook/draft/field';
import type { DraftEvent } from '@/phrasebook/draft/nextDraft';
import {
  fieldHoldingSave,
  isStale,
  whyNoReading,
} from '@/phrasebook/draft/staleness';
import { isTooLong } from '@/phrasebook/phraseText';
import { markToneDigits } from '@/romanization/pinyin/toneMarks';
import type { Packs } from '@/stores/editorStore';

const PACK_NOTICES = {
  installed: [],
  unsupported: ['translationUnsupported'],
  needsPack: ['packNeeded'],
  downloading: ['packNeeded'],
  downloadFailed: ['packNeeded', 'downloadFailed'],
  noScreen: ['packNeeded', 'downloadInSettings'],
} as const;

const NO_READING = {
  tooLong: 'noReadingTooLong',
  noneMade: 'noReadingMade',
} as const;

/** The text under a field's chip, and what a tap on the chip does. */
export function chipFor(
  draft: Draft,
  field: FieldName,
): { text: string; event: DraftEvent } | null {
  const { clean } = draft.reading;
  if (field === 'reading' && draft.readingSide?.isPinyin && !isTooLong(clean)) {
    // Marking the tones leaves the reading the user's own.
    const text = markToneDigits(clean);
    if (text !== clean) return { text, event: { type: 'typed', field, text } };
  }
  const suggestion = suggestionFor(draft, field);
  return (
    suggestion && { text: suggestion.text, event: { type: 'used', field } }
  );
}

/** The pack that a field speaks of. The reverse one waits its turn, as one usually serves both. */
function packFor(draft: Draft, packs: Packs, field: FieldName) {
  const isInTheWay =
    field === 'translation' ||
    (field === translatedField(draft) &&
      draft.translation.clean !== '' &&
      packs.translation === 'installed');
  return (isInTheWay && packs[field]) || 'installed';
}

/** Why a field has no suggestion. */
export function noticesFor(draft: Draft, packs: Packs, field: FieldName) {
  if (field === 'reading') {
    const why = whyNoReading(draft);
    return why ? [NO_READING[why]] : [];
  }
  const answer = answerFor(draft, field);
  const hasFailed =
    answer &&
    !isTooLong(answer.madeFor) &&
    !suggestionFor(draft, field) &&
    (packs[field] ?? 'installed') === 'installed';
  return hasFailed
    ? (['suggestionUnavailable'] as const)
    : PACK_NOTICES[packFor(draft, packs, field)];
}

/** All that stands under a field, as plain values that are cheap to compare. */
export function hintsFor(
  { draft, step, packs }: EditorState & { packs: Packs },
  field: FieldName,
) {
  const suggestion = chipFor(draft, field)?.text ?? null;
  const [notice, advice] =
    suggestion === null ? noticesFor(draft, packs, field) : [];
  return {
    suggestion,
    notice,
    advice,
    isInField: suggestion === draft[field].clean,
    isRough: field === 'reading' && !draft.readingSide?.isPinyin,
    pack: packFor(draft, packs, field),
    isStale: isStale(draft, field),
    isHoldingSave:
      step.name === 'confirming' &&
      step.action === 'save' &&
      fieldHoldingSave(draft) === field,
    isWaiting: questionFor(draft, field) !== '' && !answerFor(draft, field),
  };
}
