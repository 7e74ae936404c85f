import * as fc from 'fast-check';

import { contentOf, openDraft, questionFor, translatedField } from './draft';
import { nextEditorState } from './editorState';
import { FIELD_NAMES } from './field';
import { isBehind, isStale } from './staleness';

// A made text names what it was made from, so staleness shows without the app's help.
const made = text => `<${text}>`;
const words = text => text.toLowerCase().replace(/[\s!]/g, '');
const isMadeFrom = (text, basis) => words(text) === words(made(basis));

const field = fc.constantFrom(...FIELD_NAMES);
const of = (weight, type, rest = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...rest }),
});
const action = fc.oneof(
  of(8, 'typed', {
    field: fc.constantFrom('sourceText', 'sourceText', ...FIELD_NAMES),
    text: fc.constantFrom('left', 'Left!', 'right', 'right ', 'stop', ''),
  }),
  of(2, 'spaceAdded', { field }),
  of(4, 'used', { field }),
  of(14, 'answered', {
    field,
    outcome: fc.constantFrom('good', 'good', 'good', 'fails', 'long', 'late'),
  }),
  of(8, 'save'),
  ...['delete', 'leave', 'confirm'].map(type => of(1, type)),
  ...['decline', 'written', 'writeFailed'].map(type => of(3, type)),
);

function eventFor(draft, next) {
  if (next.type === 'spaceAdded') {
    return { ...next, type: 'typed', text: `${draft[next.field].typed} ` };
  }
  if (next.type !== 'answered') return next;
  const madeFor =
    next.outcome === 'late' ? 'earlier' : questionFor(draft, next.field);
  const text = { fails: '', long: 'a'.repeat(501) }[next.outcome];
  return { ...next, answer: { madeFor, text: text ?? made(madeFor) } };
}

const SAVED = {
  sourceText: 'left',
  translation: made('left'),
  romanization: made(made('left')),
  translationOrigin: 'machine',
  romanizationOrigin: 'suggested',
};
const editor = fc.constantFrom(
  [{ firstLang: 'en', secondLang: 'zh-Hans' }, null],
  [{ firstLang: 'en', secondLang: 'zh-Hans' }, SAVED],
  [{ firstLang: 'en', secondLang: 'ru' }, SAVED],
  [{ firstLang: 'ru', secondLang: 'en' }, null],
);

/** Every transition of many runs. A closed editor is followed by a new one. */
const TRANSITIONS = fc
  .sample(
    fc.tuple(editor, fc.array(action, { minLength: 300, maxLength: 300 })),
    {
      seed: 1,
      numRuns: 150,
    },
  )
  .flatMap(([opening, actions]) => {
    const open = () => ({
      draft: openDraft(...opening),
      step: { name: 'editing' },
    });
    let state = open();
    let seen = {};
    return actions.map(next => {
      const before = state;
      const event = eventFor(before.draft, next);
      const after = nextEditorState(before, event);
      // What the user had in view when last typing in each field.
      if (event.type === 'typed' && after.draft !== before.draft) {
        seen = { ...seen, [event.field]: contentOf(after.draft) };
      }
      const transition = { before, event, after, seen };
      state = after;
      if (before.step.name === 'closed') [state, seen] = [open(), {}];
      return transition;
    });
  });

/** The rule holds wherever it applies, and it applies often. */
function expectAlways(applies, holds) {
  const cases = TRANSITIONS.filter(applies);
  expect(cases.length).toBeGreaterThan(20);
  expect(cases.find(each => !holds(each))).toBeUndefined();
}

const enters =
  (name, action) =>
  ({ before, after }) =>
    before.step !== after.step &&
    after.step.name === name &&
    after.step.action === action;
const isFirstSave = each =>
  enters('writing', 'save')(each) && each.before.step.name !== 'confirming';

test('one Save stores a machine translation only for the source that it was made or seen for', () =>
  expectAlways(
    each =>
      isFirstSave(each) && each.after.draft.translation.origin === 'machine',
    ({ after, seen }) => {
      const { sourceText, translation } = contentOf(after.draft);
      return (
        isMadeFrom(translation, sourceText) ||
        [words(sourceText), ''].includes(
          seen.translation && words(seen.translation.sourceText),
        )
      );
    },
  ));

test("one Save stores the user's reading only for the text that it was typed for", () =>
  expectAlways(
    each =>
      isFirstSave(each) &&
      contentOf(each.after.draft).romanizationOrigin === 'edited',
    ({ after: { draft }, seen }) => {
      const { field } = draft.readingSide;
      const typedFor = words(seen.reading[field]);
      return typedFor === '' || typedFor === words(draft[field].clean);
    },
  ));

test('no Save stores a suggested reading of other text', () =>
  expectAlways(
    each =>
      enters('writing', 'save')(each) &&
      contentOf(each.after.draft).romanizationOrigin === 'suggested',
    ({ after: { draft } }) =>
      draft.reading.clean === made(draft[draft.readingSide.field].clean),
  ));

test('a held Save shows why', () =>
  expectAlways(enters('confirming', 'save'), ({ after }) =>
    FIELD_NAMES.some(name => isStale(after.draft, name)),
  ));

test('a Save stays held only while the screen stays as it was', () =>
  expectAlways(
    ({ before, after }) =>
      [before, after].every(
        ({ step }) => step.name === 'confirming' && step.action === 'save',
      ),
    ({ before, after }) =>
      FIELD_NAMES.every(name => before.draft[name] === after.draft[name]),
  ));

test('Save waits only for an answer that has been asked for', () =>
  expectAlways(
    ({ after }) => after.step.name.startsWith('awaiting'),
    ({ after: { draft, step } }) => {
      const name =
        step.name === 'awaitingReading' ? 'reading' : translatedField(draft);
      return isBehind(draft, name) && questionFor(draft, name) !== '';
    },
  ));

test("an answer never changes the user's own text", () =>
  expectAlways(
    ({ event }) => event.type === 'answered',
    ({ before, after }) =>
      FIELD_NAMES.every(
        name =>
          before.draft[name].follows ||
          before.draft[name].typed === after.draft[name].typed,
      ),
  ));

test('a field shows exactly what was typed, and then no longer follows', () =>
  expectAlways(
    ({ before, event, after }) =>
      event.type === 'typed' && before.draft !== after.draft,
    ({ event, after }) => {
      const { typed, follows } = after.draft[event.field];
      return typed === event.text && (!follows || event.field === 'reading');
    },
  ));

test('typing gives a translation the origin that the rules name', () =>
  expectAlways(
    ({ before, event, after }) =>
      event.type === 'typed' &&
      event.field === 'translation' &&
      before.draft !== after.draft,
    ({ before, event, after }) => {
      const { origin, taken } = before.draft.translation;
      const text = event.text.trim();
      const fromSuggestion = text === taken?.text ? 'machine' : 'edited';
      return (
        contentOf(after.draft).translationOrigin ===
        (origin === 'manual' || text === '' ? 'manual' : fromSuggestion)
      );
    },
  ));

test('a write takes no input and no question, and ends only with its outcome', () =>
  expectAlways(
    ({ before }) => before.step.name === 'writing',
    ({ before, event, after }) =>
      after.draft === before.draft &&
      after.step.name ===
        ({ written: 'closed', writeFailed: 'editing' }[event.type] ??
          'writing'),
  ));

test('changes are left behind only by a write or an answer to the question', () =>
  expectAlways(enters('closed'), ({ before: { draft, step }, event }) => {
    const { sourceText, translation, romanization } = contentOf(draft);
    const isAsOpened =
      sourceText === (draft.saved?.sourceText ?? '') &&
      translation === (draft.saved?.translation ?? '') &&
      romanization === (draft.saved?.romanization ?? null);
    return (
      isAsOpened ||
      step.name === 'writing' ||
      (step.action === 'discard' && event.type === 'confirm')
    );
  }));

test('a phrase is deleted only by an answer to the question', () =>
  expectAlways(
    enters('writing', 'delete'),
    ({ before, event }) =>
      before.step.action === 'delete' && event.type === 'confirm',
  ));
