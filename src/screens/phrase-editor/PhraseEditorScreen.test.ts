import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failStatement } from '@/test/databaseFile';
import { READING, SOURCE, TRANSLATION } from '@/test/fieldLabels';
import {
  alerts,
  button,
  editPhrase,
  field,
  launchApp,
  listed,
  tap,
  type,
  wait,
} from '@/test/launchApp';
import { SPAIN } from '@/test/samples';

const INSTALLED = { 'en>es': 'installed' };
const NEWEST = 'SELECT * FROM phrases ORDER BY sort_index DESC LIMIT 1';

async function openNewPhrase(pair, pairs = {}) {
  const app = await launchApp({ collections: [{ pair, phrases: [] }], pairs });
  await tap('Add phrase');
  return app;
}

async function openSaved(source) {
  const app = await launchApp({ collections: [SPAIN], pairs: INSTALLED });
  await editPhrase(source);
  return app;
}

describe('translation', () => {
  test('3. Suggestion fills translation', async () => {
    const app = await openNewPhrase(['en', 'es'], INSTALLED);
    await type(SOURCE, 'Where is the station?');
    await wait(599);
    expect(field(TRANSLATION)).toHaveDisplayValue('');
    await wait(1);
    expect(field(TRANSLATION)).toHaveDisplayValue('¿Dónde está la estación?');
    expect(button('Use suggested translation')).toBeSelected();
    expect(screen.queryByText('¿Dónde está la estación?')).toBeNull();
    expect(screen.getByText('Suggested')).toBeOnTheScreen();
    await tap('Save');
    expect(app.stored(NEWEST)).toMatchObject([
      {
        translation: '¿Dónde está la estación?',
        translation_origin: 'machine',
      },
    ]);
  });

  test('4. Manual edit protected', async () => {
    const app = await openNewPhrase(['en', 'es'], INSTALLED);
    await type(SOURCE, 'Where is the station?');
    await wait(600);
    await type(TRANSLATION, '¿Y la estación?');
    await type(SOURCE, 'Where is the hotel?');
    await wait(600);
    expect(field(TRANSLATION)).toHaveDisplayValue('¿Y la estación?');
    expect(screen.getByText('¿Dónde está el hotel?')).toBeOnTheScreen();
    expect(button('Use suggested translation')).not.toBeSelected();
    await tap('Save');
    expect(app.stored(NEWEST)).toMatchObject([
      { translation: '¿Y la estación?', translation_origin: 'edited' },
    ]);
  });

  test('5. Missing pack', async () => {
    const app = await openNewPhrase(['en', 'es'], { 'en>es': 'needsPack' });
    await type(SOURCE, 'Where is the station?');
    await wait(600);
    expect(alerts()).toEqual(['Language pack needed']);
    await type(TRANSLATION, '¿Y la estación?');
    await tap('Save');
    expect(app.translator.asked).toEqual([]);
    expect(app.stored(NEWEST)).toMatchObject([
      { translation_origin: 'manual' },
    ]);
  });

  test('a pack fetched in system settings is used on return', async () => {
    const app = await openNewPhrase(['en', 'es'], { 'en>es': 'needsPack' });
    app.translator.downloadPack = async () => 'noScreen';
    await type(SOURCE, 'Where is the hotel?');
    await wait(600);
    await tap('Download');
    expect(alerts()[1]).toMatch(/phone's settings/);
    app.translator.pairs['en>es'] = 'installed';
    await app.moveAppTo('active');
    expect(field(TRANSLATION)).toHaveDisplayValue('¿Dónde está el hotel?');
    expect(alerts()).toEqual([]);
  });

  test('an unsupported pair says so, and two Latin scripts have no reading', async () => {
    await openNewPhrase(['en', 'es']);
    expect(alerts()).toEqual([
      "Automatic translation isn't available for this pair on this device",
    ]);
    expect(screen.queryByLabelText(READING)).toBeNull();
  });

  test('Save waits for a lagging translation, and a second Save does not', async () => {
    const app = await openNewPhrase(['en', 'es'], INSTALLED);
    await type(SOURCE, 'Where is');
    await wait(600);
    app.translator.mode = 'hang';
    await type(SOURCE, 'Where is the hotel?');
    await tap('Save');
    expect(button('Save')).toBeBusy();
    await wait(5000);
    expect(alerts()).toContain('Suggestion unavailable');
    expect(app.stored(NEWEST)).toEqual([]);
    await tap('Save');
    expect(listed()).toEqual(['Where is the hotel?']);
  });
});

test('a typed translation gets a suggested source', async () => {
  const app = await launchApp({
    collections: [{ pair: ['en', 'es'], phrases: [] }],
    pairs: { ...INSTALLED, 'es>en': 'needsPack' },
    answers: { Vale: 'All right' },
  });
  await tap('Add phrase');
  await type(TRANSLATION, 'Vale');
  await wait(600);
  expect(alerts()).toEqual(['Language pack needed']);
  app.translator.pairs['es>en'] = 'installed';
  await tap('Download');
  await tap('Use suggested phrase');
  await tap('Save');
  expect(app.stored(NEWEST)).toMatchObject([
    { source_text: 'All right', translation_origin: 'manual' },
  ]);
});

test('the translation can be heard before it is saved', async () => {
  const app = await launchApp({ collections: [SPAIN], voices: ['es-ES'] });
  await tap('Add phrase');
  expect(button(/^Play/)).toBeDisabled();
  await type(TRANSLATION, ' Vale ');
  await tap('Play: Vale');
  expect(app.speechEngine.spoken).toEqual([
    { text: 'Vale', rate: 0.5, language: 'es-ES' },
  ]);
});

describe('reading', () => {
  test('a rough reading waits in the chip, with a hint, until it is taken', async () => {
    const app = await openNewPhrase(['ru', 'en']);
    await type(SOURCE, 'Спасибо');
    await type(TRANSLATION, 'Thanks');
    await wait(300);
    expect(field('Reading · Russian')).toHaveDisplayValue('');
    expect(screen.getByText('May need correction')).toBeOnTheScreen();
    await tap('Use suggested reading');
    await tap('Save');
    expect(app.stored(NEWEST)).toMatchObject([
      { romanization: 'Spasibo', romanization_origin: 'suggested' },
    ]);
    // The reading stands under the text that it reads.
    expect(screen.getByTestId('phrase-text')).toHaveTextContent(
      'СпасибоSpasiboThanks',
    );
  });

  test('tone digits are offered as marks, and the reading stays the user’s own', async () => {
    const app = await openNewPhrase(['en', 'zh-Hans']);
    await type(SOURCE, 'Tasty');
    await type(TRANSLATION, '好吃');
    await type(READING, 'Hao4 chi1');
    expect(field(READING)).toHaveDisplayValue('Hao4 chi1');
    await tap('Use suggested reading');
    await tap('Save');
    expect(app.stored(NEWEST)).toMatchObject([
      { romanization: 'Hào chī', romanization_origin: 'edited' },
    ]);
  });

  test('Pinyin follows a machine translation', async () => {
    await openNewPhrase(['en', 'zh-Hans'], { 'en>zh-Hans': 'installed' });
    await type(SOURCE, 'Hello');
    await wait(600);
    expect(field(READING)).toHaveDisplayValue('nǐ hǎo');
    expect(screen.queryByText('May need correction')).toBeNull();
  });
});

describe('saving', () => {
  test('blank text cannot be saved, and long text is counted and refused', async () => {
    await openNewPhrase(['en', 'ja']);
    await type(SOURCE, ' \u3000\u200b');
    await type(TRANSLATION, '😀'.repeat(449));
    expect(button('Save')).toBeDisabled();
    expect(screen.queryByText(/\/500/)).toBeNull();
    await type(SOURCE, 'Smiles');
    await type(TRANSLATION, '😀'.repeat(500));
    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(button('Save')).toBeEnabled();
    await type(READING, 'a'.repeat(501));
    expect(alerts()).toContain(
      'The reading is too long. The limit is 500 characters.',
    );
    expect(button('Save')).toBeDisabled();
  });

  test.each([0, 1, 2, 3])(
    'a failure at statement %i keeps the input',
    async nth => {
      const app = await openSaved('Thank you');
      await type(TRANSLATION, ' Mil gracias ');
      failStatement(app.sqlite, nth);
      await tap('Save');
      expect(alerts()).toEqual(["Couldn't save. Try again"]);
      expect(field(TRANSLATION)).toHaveDisplayValue(' Mil gracias ');
      expect(app.stored(NEWEST)).toMatchObject([{ translation: 'Gracias' }]);
      await tap('Save');
      expect(screen.getByText('Mil gracias')).toBeOnTheScreen();
    },
  );

  test('a phrase that no longer exists does not report success', async () => {
    const app = await openSaved('Thank you');
    app.sqlite.file().exec('DELETE FROM phrases');
    await type(TRANSLATION, 'Mil gracias');
    await tap('Save');
    expect(alerts()).toEqual(["Couldn't save. Try again"]);
  });

  test('deleting asks first, and a failed delete keeps the editor open', async () => {
    const app = await openSaved('Thank you');
    await tap('Delete phrase');
    failStatement(app.sqlite, 1);
    await tap('Delete');
    expect(alerts()).toEqual(["Couldn't save. Try again"]);
    await tap('Delete phrase');
    await tap('Delete');
    expect(listed()).toHaveLength(4);
    expect(app.stored('SELECT id FROM phrases')).toHaveLength(4);
  });
});

describe('leaving', () => {
  test('an unchanged phrase translates nothing and leaves at once', async () => {
    const app = await openSaved('Thank you');
    await wait(1000);
    await tap('Cancel');
    expect(listed()).toHaveLength(5);
    expect(app.translator.asked).toEqual([]);
  });

  test('changes are discarded only when asked, and the next editor is fresh', async () => {
    await openNewPhrase(['en', 'es']);
    await type(SOURCE, 'Half a thought');
    await act(async () => router.back());
    await tap('Keep editing');
    expect(field(SOURCE)).toHaveDisplayValue('Half a thought');
    await tap('Cancel');
    await tap('Discard');
    await tap('Add phrase');
    expect(field(SOURCE)).toHaveDisplayValue('');
  });
});
