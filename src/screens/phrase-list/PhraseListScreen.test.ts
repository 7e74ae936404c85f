import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { failStatement, statementsOf } from '@/test/databaseFile';
import {
  alerts,
  button,
  editPhrase,
  field,
  launchApp,
  listed,
  screenReaderAction,
  tap,
  type,
  wait,
} from '@/test/launchApp';
import { CHINA, numbered, SPAIN } from '@/test/samples';
import { palette } from '@/theme/palette';

const SEARCH = 'Search phrases';

describe('search', () => {
  test('7. Search by reading', async () => {
    await launchApp({ collections: [CHINA] });
    await type(SEARCH, 'nihao');
    expect(listed()).toEqual(['Hello']);
    await type(SEARCH, 'nihaoma');
    expect(alerts()).toContain('No matches');
    await tap('Clear search');
    expect(listed()).toHaveLength(CHINA.phrases.length);
  });

  test('marks what matched', async () => {
    await launchApp({ collections: [CHINA] });
    await type(SEARCH, 'tiezhan');
    expect(screen.getByText('tiě zhàn')).toHaveStyle({
      backgroundColor: palette.match,
    });
  });

  test('finds a phrase far past the first page', async () => {
    await launchApp({ collections: [numbered(600)] });
    await type(SEARCH, 'frase 599');
    expect(listed()).toEqual(['Phrase 599']);
  });

  test('survives an edit, which reloads nothing, and ends with a new phrase', async () => {
    const app = await launchApp({ collections: [SPAIN] });
    await type(SEARCH, 'the b');
    expect(listed()).toEqual(['The bill, please', 'Where is the beach?']);
    await editPhrase('The bill, please');
    await type(/^Phrase · /, 'The check, please');
    const statements = await statementsOf(app.sqlite, () => tap('Save'));
    expect(statements.filter(sql => /^\s*SELECT/.test(sql))).toEqual([]);
    expect(listed()).toEqual(['Where is the beach?']);

    await tap('Add phrase');
    await type(/^Phrase · /, 'Water');
    await type(/^Translation · /, 'Agua');
    await tap('Save');
    expect(field(SEARCH)).toHaveDisplayValue('');
    expect(listed().at(-1)).toBe('Water');
  });

  test('is cleared on leaving the collection', async () => {
    await launchApp({ collections: [SPAIN] });
    await type(SEARCH, 'beach');
    await tap('Back');
    await tap('English to Spanish, 5 phrases');
    expect(listed()).toHaveLength(5);
  });
});

describe('order', () => {
  const handle = number => button(`Reorder: Phrase ${number}`);

  test('screen readers move rows, and the order survives a relaunch', async () => {
    const app = await launchApp({ collections: [numbered(3)] });
    await screenReaderAction(handle(3), 'moveUp');
    await screenReaderAction(handle(3), 'moveUp');
    await screenReaderAction(handle(3), 'moveUp');
    await screenReaderAction(handle(1), 'moveDown');
    await app.relaunch();
    expect(listed()).toEqual(['Phrase 3', 'Phrase 2', 'Phrase 1']);
  });

  test('a move is announced, after whatever is being said', async () => {
    await launchApp({ collections: [numbered(3)] });
    await screenReaderAction(handle(3), 'moveUp');
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Moved to position 2 of 3', { queue: true });
  });

  test('a failed move is taken back and reported', async () => {
    const app = await launchApp({ collections: [numbered(3)] });
    failStatement(app.sqlite, 0, { matching: /COMMIT/ });
    await screenReaderAction(handle(3), 'moveUp');
    expect(listed()).toEqual(['Phrase 1', 'Phrase 2', 'Phrase 3']);
    expect(alerts()).toEqual(["Couldn't save. Try again"]);
  });

  test.each([
    ['the retry succeeds', () => screenReaderAction(handle(3), 'moveUp')],
    ['the user moves on', () => tap('Settings')],
  ])('the failure shows until %s', async (_, next) => {
    const app = await launchApp({ collections: [numbered(3)] });
    failStatement(app.sqlite, 0, { matching: /COMMIT/ });
    await screenReaderAction(handle(3), 'moveUp');
    await wait(60_000);
    expect(alerts()).toEqual(["Couldn't save. Try again"]);
    await next();
    expect(alerts()).toEqual([]);
  });

  test('a search turns moving off and says why', async () => {
    await launchApp({ collections: [numbered(3)] });
    await type(SEARCH, 'phrase');
    expect(handle(2)).toBeDisabled();
    expect(handle(2).props.accessibilityActions).toBeUndefined();
    expect(alerts()).toEqual(['Clear the search to reorder phrases']);
  });
});

describe('speech', () => {
  const launch = () => launchApp({ collections: [SPAIN], voices: ['es-ES'] });
  const playing = () =>
    screen.queryAllByRole('button', { name: /^Stop playing/ });

  test('plays the translation, switches, and stops at a second tap', async () => {
    const { speechEngine } = await launch();
    await tap('Play: Thank you');
    await tap('Play: Good morning');
    expect(speechEngine.spoken).toEqual([
      { text: 'Gracias', rate: 0.5, language: 'es-ES' },
      { text: 'Buenos días', rate: 0.5, language: 'es-ES' },
    ]);
    expect(playing()).toHaveLength(1);
    await tap('Stop playing: Good morning');
    expect(playing()).toEqual([]);
    expect(alerts()).toEqual([]);
  });

  test.each([
    ['the list', () => tap('Settings')],
    ['the app', app => app.moveAppTo('background')],
  ])('stops on leaving %s', async (_, leave) => {
    const app = await launch();
    await tap('Play: Thank you');
    const { stops } = app.speechEngine;
    await leave(app);
    expect(app.speechEngine.stops).toBe(stops + 1);
  });

  test.each([
    ['speak', "Couldn't play this phrase"],
    ['voices', "Couldn't check this device's voices"],
  ])(
    'a failure of %s is named, and goes with the next try',
    async (call, text) => {
      const app = await launchApp({
        collections: [SPAIN, CHINA],
        url: '/collections',
        voices: ['es-ES'],
      });
      const failing = jest
        .spyOn(app.speechEngine, call)
        .mockRejectedValue(new Error());
      await tap(/Spanish/);
      await tap('Play: Thank you');
      await wait(1000);
      expect(alerts()).toEqual([text]);
      failing.mockRestore();
      await tap('Play: Thank you');
      expect([alerts(), playing().length]).toEqual([[], 1]);
    },
  );

  test('the toast about a voice goes by itself', async () => {
    await launchApp({ collections: [SPAIN], voices: ['en-US'] });
    await tap('Play: Thank you');
    await wait(7000);
    expect(alerts()).toHaveLength(1);
    await wait(1000);
    expect(alerts()).toEqual([]);
  });

  test('9. No voice installed', async () => {
    await launchApp({ collections: [SPAIN] });
    await tap('Play: Thank you');
    await wait(4000);
    expect(alerts()).toEqual(['No voice installed for Spanish']);
    await tap('Check voices', 'link');
    expect(
      screen.getByRole('heading', { name: 'Check voices' }),
    ).toBeOnTheScreen();
    expect(button('Open system settings')).toBeOnTheScreen();
  });
});

test('a failed read offers Retry and never looks empty', async () => {
  const app = await launchApp({ collections: [SPAIN, CHINA] });
  await tap('Back');
  failStatement(app.sqlite, 0, { matching: /source_text AS/ });
  await tap(/Chinese/);
  expect(alerts()).toEqual(["Couldn't load your phrases"]);
  await tap('Retry');
  expect(listed()).toHaveLength(CHINA.phrases.length);
});

test('opening a collection on a full phone reports nothing', async () => {
  const app = await launchApp({ collections: [SPAIN, CHINA] });
  await tap('Back');
  failStatement(app.sqlite, 0, { matching: /COMMIT/, inARow: Infinity });
  await tap(/Chinese/);
  expect([listed()[0], ...alerts()]).toEqual(['Hello']);
});
