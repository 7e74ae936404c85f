import { hasChanges } from '@/phrasebook/draft/draft';
import { EN_RU, EN_ZH, phrase } from '@/test/book';
import { expectSaves, savedPhrases, startEditing, wait } from '@/test/editing';

beforeEach(() => jest.useFakeTimers());

const shown = editor => editor.draft().reading.typed;
const chip = editor => editor.chip('reading');
const expectStores = (editor, romanization, romanizationOrigin) =>
  expectSaves(editor, { romanization, romanizationOrigin });

async function translated(pair, translation) {
  const editor = await startEditing({ pair, availability: 'unsupported' });
  editor.typeSource('Hello');
  editor.typeTranslation(translation);
  await wait(0);
  return editor;
}

describe('Pinyin', () => {
  test.each([
    ['zh-Hans', '谢谢', 'xiè xie'],
    ['zh-Hant', '謝謝', 'xiè xie'],
    ['zh-Hans', '你好', 'nǐ hǎo'],
  ])('in %s, %s fills the field at once', async (secondLang, text, reading) => {
    const editor = await translated({ firstLang: 'en', secondLang }, text);
    expect([shown(editor), chip(editor)]).toEqual([reading, reading]);
    expect(editor.readings).toEqual([]);
    await expectStores(editor, reading, 'suggested');
  });

  test('follows a machine translation that Save waited for', async () => {
    const editor = await startEditing({ pair: EN_ZH });
    await editor.suggest('Thanks', '谢谢');
    editor.typeSource('Hello');
    await editor.save();
    await editor.translations[1].answer('你好');
    await expectStores(editor, 'nǐ hǎo', 'suggested');
  });

  test('reads the source when the translation is Latin', async () => {
    const pair = { firstLang: 'zh-Hans', secondLang: 'en' };
    const editor = await translated(pair, 'Hello');
    editor.typeSource('你好');
    await expectStores(editor, 'nǐ hǎo', 'suggested');
  });

  test.each([
    ['ni hao', 'ni hao', 'edited'],
    ['', null, 'none'],
    [' \u200b', null, 'none'],
  ])('retyped as %j it is not replaced', async (typed, stored, origin) => {
    const editor = await translated(EN_ZH, '你好');
    editor.typeReading(typed);
    editor.typeTranslation('谢谢');
    await wait(0);
    expect([shown(editor), chip(editor)]).toEqual([typed, 'xiè xie']);
    if (stored) await editor.save();
    await expectStores(editor, stored, origin);
  });

  test('Use replaces an edited reading, which then follows again', async () => {
    const editor = await translated(EN_ZH, '谢谢');
    editor.typeReading('shieh shieh');
    editor.useReading();
    editor.typeTranslation('你好');
    await expectStores(editor, 'nǐ hǎo', 'suggested');
  });

  test.each([
    ['has no Han characters', 'OK'],
    ['would run over the limit', '你好'.repeat(200)],
  ])('is cleared when its text %s', async (_, text) => {
    const editor = await translated(EN_ZH, '你好');
    editor.typeTranslation(text);
    await expectStores(editor, null, 'none');
  });

  describe.each([
    ['nǐ hào', 'suggested', 'xiè xie', 'suggested'],
    ['nee how', 'edited', 'nee how', 'edited'],
    [null, 'none', 'xiè xie', 'suggested'],
  ])('saved as %j (%s)', (romanization, romanizationOrigin, ...afterChange) => {
    const saved = phrase('Hello', {
      translation: '你好',
      romanization,
      romanizationOrigin,
    });

    test('is not changed by opening', async () => {
      const editor = await startEditing({ pair: EN_ZH, saved });
      expect(chip(editor)).toBe('nǐ hǎo');
      expect(hasChanges(editor.draft())).toBe(false);
      await expectSaves(editor, saved);
    });

    test(`is ${afterChange[0]} once its text changes`, async () => {
      const editor = await startEditing({ pair: EN_ZH, saved });
      editor.typeTranslation('谢谢');
      if (romanizationOrigin === 'edited') await editor.save();
      await expectStores(editor, ...afterChange);
    });
  });
});

describe('device transliteration', () => {
  async function taken() {
    const editor = await translated(EN_RU, 'Да');
    await editor.answerReading('Da');
    editor.useReading();
    return editor;
  }

  test('waits in the chip until taken', async () => {
    const editor = await translated(EN_RU, 'Да');
    await editor.answerReading('Da');
    expect([shown(editor), chip(editor)]).toEqual(['', 'Da']);
    await expectStores(editor, null, 'none');
  });

  test('typed from nothing is edited, and Save waits for no device', async () => {
    const editor = await translated(EN_RU, 'Да');
    editor.typeReading(' da ');
    await expectStores(editor, 'da', 'edited');
  });

  test('once taken it follows its text, and Save waits for it', async () => {
    const editor = await taken();
    editor.typeTranslation('Нет');
    expect(chip(editor)).toBeNull();
    await editor.save();
    expect(editor.book.stored()).toEqual([]);
    await editor.readings.at(-1).answer('Nyet');
    await expectStores(editor, 'Nyet', 'suggested');
  });

  test.each([
    ['a throw', call => call.refuse()],
    ['an empty answer', call => call.answer('')],
    ['its own input', call => call.answer(call.text)],
    ['501 characters', call => call.answer('a'.repeat(501))],
    ['silence', () => wait(5000)],
  ])('after %s the stale reading is not saved', async (_, fail) => {
    const editor = await taken();
    editor.typeTranslation('Нет');
    await editor.save();
    await fail(editor.readings.at(-1));
    expect(chip(editor)).toBeNull();
    await expectStores(editor, null, 'none');
  });

  test('an edit calls off a Save that awaits the reading', async () => {
    const editor = await taken();
    editor.typeTranslation('Нет');
    await editor.save();
    editor.typeSource('No');
    await editor.readings.at(-1).answer('Nyet');
    expect([editor.step(), editor.book.stored()]).toEqual(['editing', []]);
  });

  test('an answer for earlier text is dropped', async () => {
    const editor = await translated(EN_RU, 'Да');
    await wait(250);
    editor.typeTranslation('Нет');
    await editor.answerReading('Nyet');
    await editor.readings[0].answer('Da');
    expect(chip(editor)).toBe('Nyet');
  });

  test('a translation that lands while Save waits gets its own reading', async () => {
    const editor = await startEditing({ pair: EN_RU });
    await editor.suggest('No', 'Нет');
    await editor.answerReading('Nyet');
    editor.useReading();
    editor.typeSource('Yes');
    await editor.save();
    await editor.translations.at(-1).answer('Да');
    await editor.readings.at(-1).answer('Da');
    expect(await savedPhrases(editor)).toMatchObject([
      { translation: 'Да', romanization: 'Da' },
    ]);
  });

  test('kanji are never read as Mandarin', async () => {
    const editor = await translated(
      { firstLang: 'en', secondLang: 'ja' },
      '出口',
    );
    await editor.answerReading('');
    expect([shown(editor), chip(editor)]).toEqual(['', null]);
  });
});

test('two Latin scripts get no reading', async () => {
  const editor = await translated(undefined, 'Hola');
  await wait(1000);
  expect([editor.draft().readingSide, editor.readings]).toEqual([null, []]);
  await expectStores(editor, null, 'none');
});
