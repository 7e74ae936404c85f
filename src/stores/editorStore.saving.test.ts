import { canSave, hasChanges } from '@/phrasebook/draft/draft';
import { filterByQuery } from '@/search/phraseSearch';
import { EN_RU, phrase } from '@/test/book';
import { failStatement } from '@/test/databaseFile';
import { expectSaves, startEditing, wait } from '@/test/editing';

beforeEach(() => jest.useFakeTimers());

const MEGABYTE = 2 ** 20;
const FIELDS = ['typeSource', 'typeTranslation', 'typeReading'];

async function typedEverywhere(text) {
  const editor = await startEditing({ pair: EN_RU });
  for (const field of FIELDS) editor[field](text);
  return editor;
}

const onScreen = editor => {
  const { sourceText, translation, reading } = editor.draft();
  return [sourceText.typed, translation.typed, reading.typed];
};

describe('pasted text', () => {
  const kept = (name, text) => [name, text, text];

  test.each([
    ['outer spaces', '\u3000\u00a0\ufeff\t a  b \u2003\u2028\n', 'a  b'],
    ['Windows line ends', 'a\r\nb\r\n\r\nc\r\n', 'a\nb\n\nc'],
    ['other line ends', 'a\rb\u0085c\u0085', 'a\nb\nc'],
    ['NUL', '\0 a\0b \0', 'ab'],
    ['lone surrogates', '\udc00a\ud83d b\udc00\ud83d\0\ude00😀\ud83d', 'a b😀'],
    [
      'a megabyte of spaces around it',
      `${' '.repeat(MEGABYTE)}a${' '.repeat(MEGABYTE)}`,
      'a',
    ],
    kept('direction marks', '\u200fأين \u2066Gate 5\u2069؟\u200e'),
    kept('joiners', 'می\u200cخواهم क्\u200dष'),
    kept('emoji sequences', '👨‍👩‍👧‍👦 🇯🇵 👍🏽 1️⃣ ❤️'),
    kept('decomposed and wide letters', 'e\u0301 é ＡＴＭ ﬁ 𠮷'),
    kept('SQL', "'); DROP TABLE phrases; -- ?1 :id %_"),
    kept('markup', '<script>alert("&amp;")</script> {count} $& \\n'),
    kept('a number', '007.50'),
    kept('500 letters', 'a'.repeat(500)),
    kept('500 code points in 1,000 units', '😀'.repeat(500)),
    [
      '500 once cleaned',
      ` ${'a\r\n'.repeat(249)}bc\0 `,
      `${'a\n'.repeat(249)}bc`,
    ],
  ])('with %s is stored, read back and found', async (_, typed, stored) => {
    const editor = await typedEverywhere(typed);
    await expectSaves(editor, {
      sourceText: stored,
      translation: stored,
      romanization: stored,
    });
    expect(onScreen(editor)).toEqual([typed, typed, typed]);
    const { phrases } = editor.book.store.getState();
    expect(filterByQuery(phrases, stored, 'ru')).toHaveLength(1);
  });

  describe.each(FIELDS)('through %s', field => {
    test.each([
      ['501 letters', 'a'.repeat(501)],
      ['501 emoji', '😀'.repeat(501)],
      ['501 code points in 251 letters', `${'e\u0301'.repeat(250)}e`],
      ['a megabyte', 'я'.repeat(MEGABYTE)],
      ['a megabyte of inner spaces', `a${' '.repeat(MEGABYTE)}b`],
    ])('%s is refused, uncut, and sent to no device', async (_, text) => {
      const editor = await typedEverywhere('ok');
      editor[field](text);
      await wait(600);
      await editor.save();

      expect(canSave(editor.draft())).toBe(false);
      expect(onScreen(editor)).toContain(text);
      expect(editor.book.stored()).toEqual([]);
      const sent = [...editor.translations, ...editor.readings];
      expect(new Set(sent.map(call => call.text))).toEqual(new Set(['ok']));
    });
  });

  test.each([
    ['spaces', ' \t\n\u3000\u00a0'],
    ['zero-width characters', '\u200b\u200c\u200d\u2060\ufeff'],
    ['direction marks', '\u200e \u200f\u202b\u202c'],
    ['NUL and half an emoji', '\0\ud83d'],
    ['a megabyte of spaces', ' '.repeat(MEGABYTE)],
    ['a megabyte of zero-width spaces', '\u200b'.repeat(MEGABYTE)],
  ])('of only %s is empty', async (_, blank) => {
    const editor = await typedEverywhere(blank);
    expect(hasChanges(editor.draft())).toBe(false);
    editor.typeSource('ok');
    expect(canSave(editor.draft())).toBe(false);
    editor.typeSource(blank);
    editor.typeTranslation('ok');
    expect(canSave(editor.draft())).toBe(false);
    editor.typeSource('ok');
    await expectSaves(editor, {
      romanization: null,
      romanizationOrigin: 'none',
    });
  });
});

test.each(FIELDS)('%s makes a change until it is undone', async field => {
  const saved = phrase('a', {
    translation: 'a',
    romanization: 'a',
    romanizationOrigin: 'edited',
  });
  const editor = await startEditing({ pair: EN_RU, saved });
  editor[field]('ab');
  expect(hasChanges(editor.draft())).toBe(true);
  editor[field]('a ');
  expect(hasChanges(editor.draft())).toBe(false);
});

test('any number of taps on Save gives one write', async () => {
  const editor = await typedEverywhere('a');
  await Promise.all([editor.save(), editor.save()]);
  await editor.save();
  expect(editor.book.stored()).toEqual(['a']);
});

test('a failed write keeps the input, and the next Save stores it once', async () => {
  const editor = await typedEverywhere(' a ');
  failStatement(editor.book.device, 0, { matching: /COMMIT/ });
  await editor.save();
  expect(editor.state().step.after).toBe('failedWrite');
  expect(onScreen(editor)).toEqual([' a ', ' a ', ' a ']);
  await expectSaves(editor, { sourceText: 'a' });
});

test.each([
  ['phrase', book => book.store.remove(book.idOf('a'))],
  ['collection', book => book.registry.remove(book.id)],
])('saving does not report success once the %s is gone', async (_, remove) => {
  const editor = await startEditing({ saved: phrase('a') });
  await remove(editor.book);
  await editor.save();
  expect(editor.state().step.after).toBe('failedWrite');
});
