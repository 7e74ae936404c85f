import { fieldsOf } from '../copiedRecords';
import { cleanText } from '../phraseText';
import { type Draft, hasChanges } from './draft';
import { type Answer, type Field, FIELD_NAMES } from './field';

/** What is kept of a draft between launches; null if there is nothing to lose. */
export function encodeDraft(draft: Draft): string | null {
  if (!hasChanges(draft)) return null;
  const kept = FIELD_NAMES.map(name => {
    const answer = draft.answers[name];
    return [name, { ...draft[name], clean: undefined, answer }];
  });
  return JSON.stringify(Object.fromEntries(kept));
}

function answerFrom(value: unknown): Answer | null {
  const { madeFor, text } = fieldsOf(value);
  return typeof madeFor === 'string' && typeof text === 'string'
    ? { madeFor, text }
    : null;
}

function fieldFrom(value: unknown): Field {
  const { typed, origin, follows, madeFor, taken } = fieldsOf(value);
  if (typeof typed !== 'string') throw new Error('The draft is damaged');
  return {
    typed,
    clean: cleanText(typed),
    origin: origin === 'machine' || origin === 'edited' ? origin : 'manual',
    follows: follows === true,
    madeFor: typeof madeFor === 'string' ? madeFor : '',
    taken: answerFrom(taken),
  };
}

/** A freshly opened draft with what was kept of it. Damage leaves it fresh. */
export function resumeDraft(opened: Draft, kept: string | null): Draft {
  if (kept === null) return opened;
  try {
    const fields = fieldsOf(JSON.parse(kept));
    const draft = { ...opened, answers: { ...opened.answers } };
    for (const name of FIELD_NAMES) {
      draft[name] = fieldFrom(fields[name]);
      draft.answers[name] =
        answerFrom(fieldsOf(fields[name]).answer) ?? undefined;
    }
    return draft;
  } catch {
    return opened;
  }
}
