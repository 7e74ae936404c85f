import { suggestionFor } from '@/phrasebook/draft/draft';
import { createEditorStore } from '@/stores/editorStore';

import { loadBook } from './book';

export const wait = ms => jest.advanceTimersByTimeAsync(ms);

/** A device call that hangs until the test answers or refuses it. */
function heldCall(calls) {
  return (text, ...direction) =>
    new Promise((resolve, reject) => {
      const settle = how => async value => {
        how(value);
        await wait(0);
      };
      calls.push({
        text,
        direction,
        answer: settle(resolve),
        refuse: settle(reject),
      });
    });
}

/** Opens an editor over a book, as its screen does. Needs fake timers. */
export async function openEditor(
  book,
  { id, availability = 'installed' } = {},
) {
  const { collection, phrases } = book.store.getState();
  const saved = phrases.find(row => row.id === id) ?? null;
  const [translations, readings, downloads] = [[], [], []];
  const translator = {
    availability: jest.fn(
      typeof availability === 'string'
        ? async () => availability
        : availability,
    ),
    translate: heldCall(translations),
    downloadPack: heldCall(downloads),
  };
  const store = createEditorStore({
    pair: collection,
    saved,
    kept: book.store.drafts.get(id ?? null),
    keep: draft => book.store.drafts.keep(id ?? null, draft),
    translator,
    transliterator: { transliterate: heldCall(readings) },
    remove: () => book.store.remove(id),
    save: content =>
      saved ? book.store.update(id, content) : book.store.add(content),
  });
  store.start();
  await wait(100);

  const type = field => text => store.dispatch({ type: 'typed', field, text });
  const take = field => () => store.dispatch({ type: 'used', field });
  const editor = {
    ...{ book, store, translator, translations, readings, downloads },
    state: store.getState,
    draft: () => store.getState().draft,
    step: () => store.getState().step.name,
    /** What the field's chip offers. */
    chip: field => suggestionFor(editor.draft(), field)?.text ?? null,
    typeSource: type('sourceText'),
    typeTranslation: type('translation'),
    typeReading: type('reading'),
    useSource: take('sourceText'),
    useTranslation: take('translation'),
    useReading: take('reading'),
    /** Taps Save, without waiting for any answer that Save may wait for. */
    async save() {
      store.dispatch({ type: 'save' });
      await wait(0);
    },
    /** Types a source, pauses, and has the device answer. */
    async suggest(source, answer) {
      editor.typeSource(source);
      await wait(600);
      await translations.at(-1).answer(answer);
    },
    async answerReading(answer) {
      await wait(250);
      await readings.at(-1).answer(answer);
    },
  };
  return editor;
}

/** An editor in a book of its own, on the phrase `saved` or on a new one. */
export async function startEditing({ pair, saved, availability } = {}) {
  const book = await loadBook({ pair });
  if (saved) await book.store.add(saved);
  return openEditor(book, { id: book.store.getState().addedId, availability });
}

/** What the file holds, read as the app reads it. */
export const savedPhrases = ({ book }) =>
  book.storage.phrases.readPage(book.id, null, 1000);

export async function expectSaves(editor, content) {
  await editor.save();
  expect(editor.step()).toBe('closed');
  expect(await savedPhrases(editor)).toMatchObject([content]);
}
