import * as fc from 'fast-check';

import { toPinyin } from '@/romanization/pinyin/toPinyin';
import { EN_RU, EN_ZH, loadBook } from '@/test/book';
import { openEditor, savedPhrases, wait } from '@/test/editing';

beforeEach(() => jest.useFakeTimers());

/** The table of translation origins, written without the app's code. */
function createModel(saved) {
  const model = {
    source: saved?.sourceText ?? '',
    text: saved?.translation ?? '',
    origin: saved?.translationOrigin ?? 'manual',
    taken: saved?.translationOrigin === 'machine' ? saved.translation : null,
    takenFor: null,
    isTouched: Boolean(saved),
    chip: null,
    savesOfSource: 0,
    lags: () =>
      !model.isTouched && model.text !== '' && model.takenFor !== model.source,
    typeSource(typed) {
      if (typed.trim() === model.source) return false;
      Object.assign(model, {
        source: typed.trim(),
        chip: null,
        savesOfSource: 0,
      });
      if (model.source === '' && !model.isTouched) {
        Object.assign(model, { text: '', origin: 'manual' });
      }
      return true;
    },
    typeTranslation(text) {
      if (text === model.text) return;
      if (text.trim() === '') model.origin = 'manual';
      if (model.origin !== 'manual') {
        model.origin = text.trim() === model.taken ? 'machine' : 'edited';
      }
      Object.assign(model, { text, isTouched: true });
    },
    useTranslation() {
      if (model.chip === null) return;
      model.text = model.taken = model.chip;
      Object.assign(model, {
        origin: 'machine',
        isTouched: false,
        takenFor: model.source,
      });
    },
    arrive(text) {
      model.chip = text;
      if (!model.isTouched) model.useTranslation();
    },
  };
  return model;
}

const outcome = fc.constantFrom(
  'good',
  'good',
  'good',
  'good',
  'other',
  'other',
  'empty',
  'long',
  'throw',
);
/** Mostly the newest call; one that is never picked has hung. */
const age = fc.constantFrom(0, 0, 0, 0, 0, 1, 2);
const weighted = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const texts = (...choices) => ({ text: fc.constantFrom(...choices) });
const typeSource = weighted(
  12,
  'typeSource',
  texts('一', '一 ', '二', '二', '三', '三', ' '),
);
const translations = weighted(14, 'translations', { age, outcome });
const readings = weighted(8, 'readings', { age, outcome });
const save = weighted(2, 'save', { reopens: fc.boolean() });
const action = fc.oneof(
  typeSource,
  weighted(2, 'typeTranslation', texts('一好', '二好 ', '三好', '手', '', ' ')),
  weighted(1, 'typeReading', texts('mine', 'my own ', '')),
  weighted(4, 'useTranslation'),
  weighted(5, 'useReading'),
  weighted(14, 'pause', {
    ms: fc.constantFrom(100, 250, 600, 600, 600, 600, 5000),
  }),
  translations,
  readings,
  save,
);

/** Single actions seldom line up into a Save that has to wait. */
const burst = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(action) },
  fc.tuple(
    typeSource.arbitrary,
    save.arbitrary,
    translations.arbitrary,
    readings.arbitrary,
  ),
);

const deviceReading = text => `[${encodeURI(text)}]`;

/** One opening of the editor, checked after each action. */
async function openChecked(book, pair, saved) {
  const editor = await openEditor(book, { id: saved?.id });
  const model = createModel(saved);
  const readingOf = text =>
    pair === EN_ZH ? toPinyin(text, 'zh-Hans') : deviceReading(text);
  const readText = () =>
    pair.secondLang === 'en' ? model.source : model.text.trim();
  /** Null while the reading is not the user's own. */
  let typedReading =
    saved?.romanizationOrigin === 'edited' ? saved.romanization : null;
  /** Calls before this one were for an earlier source. */
  let firstCurrentCall = 0;
  const { translate } = editor.translator;
  editor.translator.translate = text => {
    const answer = translate(text);
    editor.translations.at(-1).deadline = Date.now() + 5000;
    return answer;
  };

  const settle = (call, how, good) =>
    how === 'throw'
      ? call.refuse()
      : call.answer({ empty: '', long: 'a'.repeat(501) }[how] ?? good);

  const perform = {
    pause: ({ ms }) => wait(ms),
    typeSource({ text }) {
      if (model.typeSource(text)) firstCurrentCall = editor.translations.length;
      editor.typeSource(text);
    },
    typeTranslation({ text }) {
      model.typeTranslation(text);
      editor.typeTranslation(text);
    },
    useTranslation() {
      model.useTranslation();
      editor.useTranslation();
    },
    typeReading({ text }) {
      if (text !== editor.draft().reading.typed) typedReading = text;
      editor.typeReading(text);
    },
    useReading() {
      if (editor.draft().readingOffer) typedReading = null;
      editor.useReading();
    },
    async translations({ age, outcome }) {
      const index = editor.translations.length - 1 - age;
      const call = editor.translations[index];
      if (!call) return;
      const text = call.text + (outcome === 'good' ? '好' : '吗');
      const counts = index >= firstCurrentCall && Date.now() < call.deadline;
      if (counts && ['good', 'other'].includes(outcome)) model.arrive(text);
      call.deadline = 0;
      await settle(call, outcome, text);
    },
    async readings({ age, outcome }) {
      const call = editor.readings.at(-1 - age);
      if (call) await settle(call, outcome, deviceReading(call.text));
    },
    async save() {
      if (editor.state().phase === 'editing') model.savesOfSource++;
      await editor.save();
    },
  };

  function expectScreen() {
    const { translation, translationOffer, reading, readingOffer } =
      editor.draft();
    expect([translation.typed, translationOffer?.text ?? null]).toEqual([
      model.text,
      model.chip,
    ]);
    if (typedReading !== null) expect(reading.typed).toBe(typedReading);
    if (readingOffer) expect(readingOffer.text).toBe(readingOf(readText()));
  }

  function expectStored(row) {
    expect(row).toMatchObject({
      sourceText: model.source,
      translation: model.text.trim(),
      translationOrigin: model.origin,
    });
    if (model.lags()) expect(model.savesOfSource).toBeGreaterThan(1);

    const allowed = typedReading?.trim()
      ? [[typedReading.trim(), 'edited']]
      : [[null, 'none']];
    if (typedReading === null)
      allowed.push([readingOf(readText()), 'suggested']);
    expect(allowed).toContainEqual([row.romanization, row.romanizationOrigin]);
  }

  /** Resolves to the stored phrase once the editor has saved it. */
  return async function act(next) {
    await perform[next.type](next);
    await wait(0);
    expectScreen();
    if (editor.state().phase !== 'done') return null;

    editor.store.stop();
    const rows = await savedPhrases(editor);
    const row = rows.find(({ id }) => id === saved?.id) ?? rows.at(-1);
    expectStored(row);
    return row;
  };
}

test.each([
  ['a transliterated translation', EN_RU],
  ['a transliterated source', { firstLang: 'ru', secondLang: 'en' }],
  ['Pinyin', EN_ZH],
])('random editing with %s follows the table', async (_, pair) => {
  const count = { saves: 0, delayedSaves: 0, origins: new Set() };

  async function run(bursts) {
    jest.clearAllTimers();
    const book = await loadBook({ pair });
    let act = await openChecked(book, pair, null);
    let reopens = false;
    for (const next of bursts.flat()) {
      reopens = next.reopens ?? reopens;
      const row = await act(next);
      if (!row) continue;
      count.saves++;
      if (next.type !== 'save') count.delayedSaves++;
      count.origins
        .add(row.translationOrigin)
        .add(`reading ${row.romanizationOrigin}`);
      act = await openChecked(book, pair, reopens ? row : null);
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(burst, { maxLength: 120, size: 'max' }), run),
    { seed: 1, numRuns: 120 },
  );
  expect(count.saves).toBeGreaterThan(100);
  expect(count.delayedSaves).toBeGreaterThan(10);
  expect(count.origins.size).toBe(6);
});
