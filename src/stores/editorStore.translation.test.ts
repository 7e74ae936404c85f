import { contentOf, hasChanges } from '@/phrasebook/draft/draft';
import { noticesFor } from '@/screens/phrase-editor/hints';
import { phrase } from '@/test/book';
import { expectSaves, startEditing, wait } from '@/test/editing';

beforeEach(() => jest.useFakeTimers());

const shown = editor => editor.draft().translation.typed;
const chip = editor => editor.chip('translation');
const asked = editor => editor.translations.map(call => call.text);
const notice = editor =>
  noticesFor(editor.draft(), editor.state().packs, 'translation').at(-1) ??
  null;
const expectStores = (editor, translation, translationOrigin) =>
  expectSaves(editor, { translation, translationOrigin });

async function filled() {
  const editor = await startEditing();
  await editor.suggest('Hello', 'Hola');
  return editor;
}

describe('text and origin', () => {
  test('a suggestion fills an untouched field, and stays in the chip', async () => {
    const editor = await filled();
    expect(chip(editor)).toBe('Hola');
    await expectStores(editor, 'Hola', 'machine');
  });

  test('a newer suggestion replaces an untouched fill', async () => {
    const editor = await filled();
    await editor.suggest('Goodbye', 'Adiós');
    await expectStores(editor, 'Adiós', 'machine');
  });

  test.each([
    [['Buenas'], 'edited'],
    [['Hol', 'Hola'], 'machine'],
    [['Hola '], 'machine'],
    [['', 'Buenas'], 'manual'],
    [[' ', 'Hola'], 'manual'],
  ])(
    'a fill retyped as %j is %s and is never replaced',
    async (keys, origin) => {
      const editor = await filled();
      keys.forEach(editor.typeTranslation);
      await editor.suggest('Goodbye', 'Adiós');
      expect([shown(editor), chip(editor)]).toEqual([keys.at(-1), 'Adiós']);
      expect(contentOf(editor.draft()).translationOrigin).toBe(origin);
    },
  );

  test('text typed from nothing is manual, even where the device agrees', async () => {
    const editor = await startEditing();
    editor.typeTranslation('Hola');
    await editor.suggest('Hello', 'Hola');
    await expectStores(editor, 'Hola', 'manual');
  });

  test('a field cleared by hand never refills itself', async () => {
    const editor = await filled();
    editor.typeTranslation('');
    await editor.suggest('Goodbye', 'Adiós');
    expect([shown(editor), chip(editor)]).toEqual(['', 'Adiós']);
  });

  test('Use replaces typed text, which then follows the source again', async () => {
    const editor = await filled();
    editor.typeTranslation('Buenas');
    editor.useTranslation();
    expect(shown(editor)).toBe('Hola');
    await editor.suggest('Goodbye', 'Adiós');
    await expectStores(editor, 'Adiós', 'machine');
  });

  test('a field that reports its own text again is not touched', async () => {
    const editor = await filled();
    editor.typeTranslation('Hola');
    await editor.suggest('Goodbye', 'Adiós');
    expect(shown(editor)).toBe('Adiós');
  });

  test('clearing the source clears an untouched fill', async () => {
    const editor = await filled();
    editor.typeSource(' ');
    await wait(600);
    expect([shown(editor), chip(editor)]).toEqual(['', null]);
    expect(asked(editor)).toEqual(['Hello']);
  });

  test('clearing the source keeps typed text', async () => {
    const editor = await filled();
    editor.typeTranslation('Buenas');
    editor.typeSource('');
    expect(shown(editor)).toBe('Buenas');
  });

  describe.each([
    ['machine', 'edited', 'Adiós'],
    ['edited', 'edited', 'Hola'],
    ['manual', 'manual', 'Hola'],
  ])('a saved %s translation', (translationOrigin, onceTyped, afterChange) => {
    const saved = phrase('Hello', { translation: 'Hola', translationOrigin });

    test('is neither changed nor translated by opening', async () => {
      const editor = await startEditing({ saved });
      await editor.store.checkPacks();
      await wait(10_000);
      expect(asked(editor)).toEqual([]);
      expect(hasChanges(editor.draft())).toBe(false);
      await expectSaves(editor, saved);
    });

    test(`is ${afterChange} once the source changes`, async () => {
      const editor = await startEditing({ saved });
      await editor.suggest('Goodbye', 'Adiós');
      expect(chip(editor)).toBe('Adiós');
      await expectStores(editor, afterChange, translationOrigin);
    });

    test(`is ${onceTyped} once typed in`, async () => {
      const editor = await startEditing({ saved });
      editor.typeTranslation('Hola!');
      await expectStores(editor, 'Hola!', onceTyped);
    });
  });
});

describe('asking', () => {
  test('waits for 600 ms without a key', async () => {
    const editor = await startEditing();
    editor.typeSource('He');
    await wait(599);
    editor.typeSource('Hello');
    await wait(599);
    expect(asked(editor)).toEqual([]);
    await wait(1);
    expect(asked(editor)).toEqual(['Hello']);
  });

  test('a change in outer whitespace asks nothing and keeps the chip', async () => {
    const editor = await filled();
    editor.typeSource(' Hello\u3000\n');
    await wait(600);
    expect([asked(editor), chip(editor)]).toEqual([['Hello'], 'Hola']);
  });

  test('a changed source withdraws the chip, so Use takes nothing', async () => {
    const editor = await filled();
    editor.typeTranslation('Buenas');
    editor.typeSource('Hello you');
    editor.useTranslation();
    expect([shown(editor), chip(editor)]).toEqual(['Buenas', null]);
  });

  test('late answers and late failures are dropped', async () => {
    const editor = await startEditing();
    for (const source of ['One', 'Two']) {
      editor.typeSource(source);
      await wait(600);
    }
    await editor.suggest('Three', 'Tres');
    await editor.translations[1].answer('Dos');
    await editor.translations[0].refuse();
    expect([shown(editor), chip(editor)]).toEqual(['Tres', 'Tres']);
    expect(notice(editor)).toBeNull();
  });

  test('a closed editor hears no answer and leaves no timer', async () => {
    const editor = await startEditing();
    editor.typeSource('Hello');
    await wait(600);
    editor.store.stop();
    await editor.translations[0].answer('Hola');
    expect(shown(editor)).toBe('');
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['a throw', call => call.refuse()],
    ['an empty answer', call => call.answer(' \u200b')],
    ['501 characters', call => call.answer('a'.repeat(501))],
    ['silence', () => wait(5000)],
  ])(
    '%s gives the notice, and the next change tries again',
    async (_, fail) => {
      const editor = await startEditing();
      editor.typeSource('Hello');
      await wait(600);
      await fail(editor.translations[0]);
      await editor.translations[0].answer('Too late');
      expect([shown(editor), chip(editor)]).toEqual(['', null]);
      expect(notice(editor)).toBe('suggestionUnavailable');

      await editor.suggest('Goodbye', 'Adiós');
      expect([shown(editor), notice(editor)]).toEqual(['Adiós', null]);
    },
  );

  test('an answer just inside five seconds counts', async () => {
    const editor = await startEditing();
    editor.typeSource('Hello');
    await wait(600 + 4999);
    await editor.translations[0].answer('Hola');
    expect(shown(editor)).toBe('Hola');
  });

  test('back in the foreground, a failed source is asked for again', async () => {
    const editor = await startEditing();
    await editor.suggest('Hello', '');
    await editor.store.checkPacks();
    await wait(0);
    expect(asked(editor)).toEqual(['Hello', 'Hello']);
    await editor.translations[1].refuse();
    await wait(60_000);
    expect([asked(editor).length, notice(editor)]).toEqual([
      2,
      'suggestionUnavailable',
    ]);
  });
});

describe('backwards, while the source is empty', () => {
  async function offered() {
    const editor = await startEditing();
    editor.typeTranslation('Hola');
    await wait(599);
    expect(asked(editor)).toEqual([]);
    await wait(1);
    await editor.translations[0].answer('Hello');
    return editor;
  }

  test('the source is offered by chip only, and the translation stays manual', async () => {
    const editor = await offered();
    expect(editor.translations[0].direction).toEqual(['es', 'en']);
    expect(editor.draft().sourceText.typed).toBe('');
    editor.useSource();
    await wait(600);
    expect(asked(editor)).toEqual(['Hola']);
    await expectSaves(editor, {
      sourceText: 'Hello',
      translation: 'Hola',
      translationOrigin: 'manual',
    });
  });

  test('a changed translation or a typed source withdraws the chip', async () => {
    const editor = await offered();
    editor.typeSource('H');
    expect(editor.chip('sourceText')).toBeNull();
    editor.typeSource('');
    editor.typeTranslation('Adiós');
    expect(editor.chip('sourceText')).toBeNull();
  });

  test('once taken it follows the translation, and Save waits for it', async () => {
    const editor = await offered();
    editor.useSource();
    editor.typeTranslation('Adiós');
    await editor.save();
    await editor.translations[1].answer('Goodbye');
    expect(editor.book.stored()).toEqual(['Goodbye']);
  });

  test('one that could not follow holds the first Save', async () => {
    const editor = await offered();
    editor.useSource();
    editor.typeTranslation('Adiós');
    await editor.save();
    await editor.translations[1].refuse();
    expect(editor.book.stored()).toEqual([]);
    await expectSaves(editor, { sourceText: 'Hello', translation: 'Adiós' });
  });

  test('it goes with the translation, and does not come back unasked', async () => {
    const editor = await offered();
    editor.useSource();
    editor.typeTranslation('');
    editor.typeTranslation('Adiós');
    await wait(600);
    await editor.translations[1].answer('Goodbye');
    expect(editor.draft().sourceText.typed).toBe('');
  });
});

describe('Save while the fill lags', () => {
  async function saving() {
    const editor = await filled();
    editor.typeSource('Hello you');
    await editor.save();
    return editor;
  }

  test('asks at once and stores the new answer', async () => {
    const editor = await saving();
    await editor.save();
    expect(asked(editor)).toEqual(['Hello', 'Hello you']);
    expect(editor.book.stored()).toEqual([]);
    await editor.translations[1].answer('Hola tú');
    await expectStores(editor, 'Hola tú', 'machine');
  });

  test('joins a request that is under way', async () => {
    const editor = await filled();
    editor.typeSource('Hello you');
    await wait(600);
    await editor.save();
    await editor.translations[1].answer('Hola tú');
    expect(asked(editor)).toHaveLength(2);
    expect(editor.book.stored()).toEqual(['Hello you']);
  });

  test('stays open if that fails; a second Save stores what is on screen', async () => {
    const editor = await saving();
    await wait(5000);
    expect(editor.step()).toBe('confirming');
    await expectSaves(editor, { sourceText: 'Hello you', translation: 'Hola' });
  });

  test('waits again for a source changed after that failure', async () => {
    const editor = await saving();
    await editor.translations[1].refuse();
    editor.typeSource('Hello you all');
    await editor.save();
    expect(editor.step()).toBe('awaitingTranslation');
  });

  test.each([
    ['typing', editor => editor.typeTranslation('Buenas')],
    ['Cancel', editor => editor.store.dispatch({ type: 'leave' })],
    ['closing', editor => editor.store.stop()],
  ])('is called off by %s', async (_, interrupt) => {
    const editor = await saving();
    interrupt(editor);
    await editor.translations[1].answer('Hola tú');
    expect(editor.book.stored()).toEqual([]);
  });

  test('is not called off by a keyboard that repeats the text as it closes', async () => {
    const editor = await saving();
    editor.typeSource('Hello you');
    await editor.translations[1].answer('Hola tú');
    expect(editor.book.stored()).toEqual(['Hello you']);
  });
});

describe('availability', () => {
  const hangs = () => new Promise(() => {});
  const throws = () => Promise.reject(new Error('Refused'));

  async function waitingForPack() {
    const editor = await startEditing({ availability: 'needsPack' });
    editor.typeSource('Hello');
    await wait(600);
    return editor;
  }

  test.each([
    ['unsupported', 'translationUnsupported'],
    ['needsPack', 'packNeeded'],
    [hangs, 'suggestionUnavailable'],
    [throws, 'suggestionUnavailable'],
  ])('%p shows %s and leaves manual entry', async (availability, expected) => {
    const editor = await startEditing({ availability });
    editor.typeSource('Hello');
    await wait(5000);
    expect(notice(editor)).toBe(expected);
    expect([asked(editor), editor.downloads]).toEqual([[], []]);
    editor.typeTranslation('Hola');
    await expectStores(editor, 'Hola', 'manual');
  });

  test('the next change asks again after a failed check', async () => {
    const editor = await startEditing({ availability: throws });
    editor.translator.availability.mockResolvedValue('installed');
    await editor.suggest('Hello', 'Hola');
    expect([shown(editor), notice(editor)]).toEqual(['Hola', null]);
  });

  test('a missing pack is polled for, and the waiting source translated', async () => {
    const editor = await waitingForPack();
    editor.translator.availability.mockRejectedValueOnce(new Error());
    await wait(6000);
    expect(notice(editor)).toBe('packNeeded');

    editor.translator.availability.mockResolvedValue('installed');
    await wait(3000);
    await editor.translations[0].answer('Hola');
    expect([shown(editor), notice(editor)]).toEqual(['Hola', null]);
    await wait(250);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('polling ends with the editor', async () => {
    const editor = await waitingForPack();
    editor.store.stop();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the sheet opens once, has no time-out, and is followed by a check', async () => {
    const editor = await waitingForPack();
    void editor.store.downloadPack('translation');
    void editor.store.downloadPack('translation');
    expect(editor.downloads).toHaveLength(1);
    await wait(60_000);
    expect(editor.state().packs.translation).toBe('downloading');

    editor.translator.availability.mockResolvedValue('installed');
    await editor.downloads[0].answer('opened');
    expect(asked(editor)).toEqual(['Hello']);
  });

  test.each([
    ['downloadFailed', call => call.refuse()],
    ['downloadInSettings', call => call.answer('noScreen')],
    ['packNeeded', call => call.answer('opened')],
  ])(
    'a download ending in %s keeps the draft and can be repeated',
    async (expected, end) => {
      const editor = await waitingForPack();
      const before = editor.draft();
      void editor.store.downloadPack('translation');
      await end(editor.downloads[0]);
      await wait(3000);
      expect(notice(editor)).toBe(expected);
      expect(editor.draft()).toBe(before);
      void editor.store.downloadPack('translation');
      expect(editor.downloads).toHaveLength(2);
    },
  );

  test('a pack removed meanwhile is noticed', async () => {
    const editor = await startEditing();
    editor.translator.availability.mockResolvedValue('needsPack');
    await editor.suggest('Hello', '');
    editor.typeSource('Goodbye');
    await wait(600);
    expect(notice(editor)).toBe('packNeeded');
  });
});
