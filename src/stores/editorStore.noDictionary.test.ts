import { EN_ZH, phrase } from '@/test/book';
import { expectSaves, startEditing, wait } from '@/test/editing';

jest.mock('@/romanization/pinyin/loadDictionary', () => ({
  loadDictionary() {
    throw new Error('Out of memory');
  },
}));

beforeEach(() => jest.useFakeTimers());

const saved = phrase('Hello', {
  translation: '你好',
  romanization: 'nǐ hǎo',
  romanizationOrigin: 'suggested',
});

describe('with a Pinyin dictionary that fails to load', () => {
  test.each([
    ['nee how', 'nee how'],
    ['', null],
  ])('a phrase saves with the reading %j', async (typed, romanization) => {
    const editor = await startEditing({ pair: EN_ZH });
    await editor.suggest('Hello', '你好');
    expect(editor.chip('reading')).toBeNull();
    editor.typeReading(typed);
    await expectSaves(editor, { translation: '你好', romanization });
  });

  test('a saved reading outlives opening and saving', async () => {
    const editor = await startEditing({ pair: EN_ZH, saved });
    await wait(5000);
    await expectSaves(editor, saved);
  });

  test('a saved reading is not kept for other text', async () => {
    const editor = await startEditing({ pair: EN_ZH, saved });
    editor.typeTranslation('谢谢');
    await expectSaves(editor, { translation: '谢谢', romanization: null });
  });
});
