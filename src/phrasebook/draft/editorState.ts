import { canSave, type Draft, hasChanges, translatedField } from './draft';
import { FIELD_NAMES } from './field';
import { type DraftEvent, nextDraft } from './nextDraft';
import { fieldHoldingSave, isBehind } from './staleness';

export type Step =
  | { name: 'editing'; after?: 'failedWrite' }
  | { name: 'awaitingTranslation' | 'awaitingReading' | 'closed' }
  /** A second Save confirms `save`; a dialog asks the other two. */
  | { name: 'confirming'; action: 'save' | 'delete' | 'discard' }
  | { name: 'writing'; action: 'save' | 'delete' };

export interface EditorState {
  draft: Draft;
  step: Step;
}

export type EditorEvent =
  | DraftEvent
  | { type: 'save' | 'delete' | 'leave' | 'confirm' | 'decline' }
  | { type: 'written' | 'writeFailed' };

const EDITING: Step = { name: 'editing' };
const CLOSED: Step = { name: 'closed' };
const SAVING: Step = { name: 'writing', action: 'save' };

export function nextEditorState(
  { draft, step }: EditorState,
  event: EditorEvent,
): EditorState {
  if (step.name === 'closed') return { draft, step };
  if (step.name === 'writing') return { draft, step: afterWrite(step, event) };
  if (!('field' in event)) return { draft, step: afterTap(draft, step, event) };
  const next = nextDraft(draft, event);
  return { draft: next, step: afterChange(draft, next, step, event) };
}

/** From the start of a write, or once closed. */
export function takesNoInput({ name }: Step): boolean {
  return name === 'writing' || name === 'closed';
}

/** The question that a dialog is asking. */
export function openQuestion(step: Step): 'delete' | 'discard' | null {
  return step.name === 'confirming' && step.action !== 'save'
    ? step.action
    : null;
}

function afterWrite(step: Step, { type }: EditorEvent): Step {
  if (type === 'writeFailed') return { name: 'editing', after: 'failedWrite' };
  return type === 'written' ? CLOSED : step;
}

function afterTap(draft: Draft, step: Step, { type }: EditorEvent): Step {
  const question = openQuestion(step);
  if (question) {
    if (type === 'decline') return EDITING;
    if (type !== 'confirm') return step;
    return question === 'delete'
      ? { name: 'writing', action: 'delete' }
      : CLOSED;
  }
  if (type === 'delete') return { name: 'confirming', action: 'delete' };
  if (type === 'leave') {
    return hasChanges(draft)
      ? { name: 'confirming', action: 'discard' }
      : CLOSED;
  }
  if (type !== 'save' || !canSave(draft)) return step;
  if (step.name === 'confirming') return SAVING;
  return step.name === 'editing' ? startSave(draft) : step;
}

function afterChange(
  before: Draft,
  draft: Draft,
  step: Step,
  event: DraftEvent,
): Step {
  if (draft === before || step.name === 'editing' || openQuestion(step)) {
    return step;
  }
  // The user has moved on, so a Save that is under way or held is called off.
  if (event.type !== 'answered') return EDITING;
  if (step.name === 'confirming') {
    const isAsSeen = FIELD_NAMES.every(name => draft[name] === before[name]);
    return isAsSeen ? step : EDITING;
  }
  const isAwaited =
    step.name === 'awaitingReading' || event.field !== 'reading';
  return isAwaited ? afterTranslation(draft) : step;
}

function startSave(draft: Draft): Step {
  return isBehind(draft, translatedField(draft))
    ? { name: 'awaitingTranslation' }
    : afterTranslation(draft);
}

/** Staleness is judged last, on the very text that would be written. */
function afterTranslation(draft: Draft): Step {
  if (isBehind(draft, 'reading')) return { name: 'awaitingReading' };
  return fieldHoldingSave(draft)
    ? { name: 'confirming', action: 'save' }
    : SAVING;
}
