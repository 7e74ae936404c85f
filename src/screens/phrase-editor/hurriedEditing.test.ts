import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';

import { slowStatements } from '@/test/databaseFile';
import { READING, SOURCE, TRANSLATION } from '@/test/fieldLabels';
import {
  alerts,
  button,
  editPhrase,
  field,
  launchApp,
  listed,
  tap,
  tapAt,
  type,
  wait,
} from '@/test/launchApp';

const CHECK_TRANSLATION = 'The phrase changed. Check the translation';
const CHECK_READING = 'The text changed. Check the reading';
const SAVE_AGAIN = 'Not saved. Save again to keep it';
const SPOT = { pageX: 340, pageY: 40 };
const LEFT = ['Turn left', '左', 'zuǒ'];

async function openLeft(origins = {}, availability = 'installed') {
  const app = await launchApp({
    collections: [{ pair: ['en', 'zh-Hans'], origins, phrases: [LEFT] }],
    pairs: { 'en>zh-Hans': availability },
    answers: { 'Turn left': '左', 'Turn right': '右', 'turn left!': '左！' },
  });
  await editPhrase('Turn left');
  const texts = () =>
    app
      .stored('SELECT source_text, translation, romanization FROM phrases')
      .flatMap(Object.values);
  return { ...app, texts };
}
const openMachineLeft = () => openLeft({ translationOrigin: 'machine' });

describe('after the source changes', () => {
  test('a reopened machine translation follows', async () => {
    const app = await openMachineLeft();
    await type(SOURCE, 'Turn right');
    await tap('Save');
    expect(app.texts()).toEqual(['Turn right', '右', 'yòu']);
  });

  test("the user's own stays, under a notice that holds no Save", async () => {
    const app = await openLeft();
    await type(SOURCE, 'Turn right');
    expect(alerts()).toEqual([CHECK_TRANSLATION]);
    await wait(600);
    expect(alerts()).toEqual([CHECK_TRANSLATION]);
    await tap('Save');
    expect(app.texts()).toEqual(['Turn right', '左', 'zuǒ']);
  });

  test.each([
    ['typing there', () => type(TRANSLATION, '往右')],
    ['Use', () => tap('Use suggested translation')],
    ['the old wording', () => type(SOURCE, ' turn  LEFT!')],
  ])('the notice goes with %s', async (_, answer) => {
    await openLeft();
    await type(SOURCE, 'Turn right');
    await wait(600);
    await answer();
    expect(alerts()).toEqual([]);
  });

  test('one that could not follow says so before any Save, and a double tap is one Save', async () => {
    const app = await openMachineLeft();
    app.translator.mode = 'throw';
    await type(SOURCE, 'Do not turn');
    await wait(600);
    await type(SOURCE, 'Do not turn left');
    expect(alerts()).toEqual([CHECK_TRANSLATION]);

    await tapAt('Save', SPOT);
    await wait(150);
    await tapAt('Save', SPOT);
    expect(alerts()).toContain(SAVE_AGAIN);
    expect(app.texts()).toEqual(LEFT);
    await wait(400);
    await tapAt('Save', SPOT);
    expect(app.texts()).toEqual(['Do not turn left', '左', 'zuǒ']);
  });

  test('one that was touched but not changed holds the first Save', async () => {
    const app = await openMachineLeft();
    await type(TRANSLATION, '左 ');
    await type(TRANSLATION, '左');
    await type(SOURCE, 'Turn right');
    expect(alerts()).toEqual([CHECK_TRANSLATION]);
    await tap('Save');
    expect(app.texts()).toEqual(LEFT);
  });

  test('punctuation alone holds no Save, even when nothing can follow', async () => {
    const app = await openLeft({ translationOrigin: 'machine' }, 'unsupported');
    await type(SOURCE, 'turn left!');
    await tap('Save');
    expect(app.texts()).toEqual(['turn left!', '左', 'zuǒ']);
  });
});

describe('a reading', () => {
  test('that was corrected stays under a notice, and holds the first Save', async () => {
    const app = await openLeft({ romanizationOrigin: 'edited' });
    await type(TRANSLATION, '右');
    expect(alerts()).toEqual([CHECK_READING]);
    await tap('Save');
    expect(app.texts()).toEqual(LEFT);
    await tap('Save');
    expect(app.texts()).toEqual(['Turn left', '右', 'zuǒ']);
  });

  test("is judged after Save's wait for the translation", async () => {
    const app = await openMachineLeft();
    await type(READING, 'dzwo');
    await type(SOURCE, 'Turn right');
    await tap('Save');
    expect(field(TRANSLATION)).toHaveDisplayValue('右');
    expect(alerts()).toEqual([CHECK_READING, SAVE_AGAIN]);
    expect(app.texts()).toEqual(LEFT);
  });

  test.each([
    ['左'.repeat(140), 'No reading: it would be too long'],
    ['Left', 'No reading can be made for this text'],
  ])('that is cleared says why', async (text, why) => {
    await openLeft();
    await type(TRANSLATION, text);
    expect(field(READING)).toHaveDisplayValue('');
    expect(alerts()).toEqual([why]);
  });
});

describe('a saved phrase gets a suggestion, by chip,', () => {
  test('when its translation is emptied', async () => {
    await openMachineLeft();
    await type(TRANSLATION, '');
    await wait(600);
    expect(field(TRANSLATION)).toHaveDisplayValue('');
    await tap('Use suggested translation');
    expect(field(TRANSLATION)).toHaveDisplayValue('左');
  });

  test('when a download succeeds', async () => {
    const origins = { translationOrigin: 'machine', translation: '往左' };
    const app = await openLeft(origins, 'needsPack');
    app.translator.pairs['en>zh-Hans'] = 'installed';
    await tap('Download');
    expect(field(TRANSLATION)).toHaveDisplayValue('往左');
    expect(screen.getByText('左')).toBeOnTheScreen();
  });
});

test('a fill that lands in the focused field is selected whole', async () => {
  await launchApp({
    collections: [{ pair: ['en', 'zh-Hans'], phrases: [] }],
    pairs: { 'en>zh-Hans': 'installed' },
  });
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await tap('Add phrase');
  await type(SOURCE, 'Hello');
  TextInput.prototype.isFocused.mockImplementation(function () {
    return this.props.testID === 'translation';
  });
  await wait(600);
  await tap('Use suggested translation');
  TextInput.prototype.isFocused.mockReset();
  expect(setSelection.mock.calls).toEqual([[0, 2]]);
});

describe('during a slow write', () => {
  async function saving() {
    const app = await openLeft();
    await type(TRANSLATION, '右');
    slowStatements(app.sqlite, 2000);
    await tap('Save');
    return app;
  }

  test('the form is busy and takes no input', async () => {
    const app = await saving();
    expect(button('Save')).toBeBusy();
    for (const label of [SOURCE, TRANSLATION, READING]) {
      expect(field(label)).toHaveProp('readOnly', true);
    }
    expect(button('Delete phrase')).toBeDisabled();
    await wait(2000);
    expect(app.texts()).toEqual(['Turn left', '右', 'yòu']);
  });

  test('leaving asks nothing, and waits for the write', async () => {
    await saving();
    expect(button('Cancel')).toBeDisabled();
    await act(async () => router.back());
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(field(TRANSLATION)).toHaveDisplayValue('右');
    await wait(2000);
    expect(listed()).toEqual(['Turn left']);
  });
});

test('Cancel calls off a Save that is waiting', async () => {
  const app = await openMachineLeft();
  app.translator.translate = () =>
    new Promise(answer => setTimeout(answer, 1000, '右'));
  await type(SOURCE, 'Turn right');
  await tap('Save');
  await tap('Cancel');
  await wait(1000);
  await tap('Discard');
  expect(app.texts()).toEqual(LEFT);
});

test('a double tap answers no dialog, but a quick tap elsewhere does', async () => {
  const app = await openLeft();
  await tapAt('Delete phrase', SPOT);
  for (let repeat = 0; repeat < 2; repeat++) {
    await wait(200);
    await tapAt('Delete', { ...SPOT, pageX: SPOT.pageX + 10 });
  }
  expect(app.texts()).toEqual(LEFT);
  await tapAt('Delete', { ...SPOT, pageY: 400 });
  expect(app.texts()).toEqual([]);
});
