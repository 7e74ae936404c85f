import { createEditorStore } from '@/stores/editorStore';

import { loadBook } from './book';

export const wait = ms => jest.advanceTimersByTimeAsync(ms);

/** A device call that hangs until the test answers or refuses it. */
function heldCall(calls) {
  return text =>
    new Promise((resolve, reject) => {
      const settle = how => async value => {
        how(value);
        await wait(0);
      };
      calls.push({ text, answer: settle(resolve), refuse: settle(reject) });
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
    translator,
    transliterator: { transliterate: heldCall(readings) },
    persist: content =>
      saved ? book.store.update(id, content) : book.store.add(content),
  });
  store.start();
  await wait(0);

  const edit = type => text => store.edit({ type, text });
  const editor = {
    ...{ book, store, translator, translations, readings, downloads },
    state: store.getState,
    draft: () => store.getState().draft,
    typeSource: edit('sourceTyped'),
    typeTranslation: edit('translationTyped'),
    typeReading: edit('readingTyped'),
    useTranslation: edit('translationUsed'),
    useReading: edit('readingUsed'),
    /** Taps Save, without waiting for any answer that Save may wait for. */
    async save() {
      void store.save();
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
  expect(editor.state().phase).toBe('done');
  expect(await savedPhrases(editor)).toMatchObject([content]);
}
