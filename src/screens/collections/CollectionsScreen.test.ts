import { screen } from '@testing-library/react-native';

import { LANG_CODES } from '@/phrasebook/languages';
import { failStatement } from '@/test/databaseFile';
import {
  alerts,
  button,
  launchApp,
  screenReaderAction,
  tap,
} from '@/test/launchApp';
import { CHINA, SPAIN } from '@/test/samples';

const SPANISH = 'English to Spanish, 5 phrases';
const PHRASE_COUNT = 'SELECT count(*) AS n FROM phrases';

async function askToDelete(collections) {
  const app = await launchApp({ collections });
  await tap('Back');
  await screenReaderAction(button(SPANISH), 'delete');
  return app;
}

test('10. Cascade delete', async () => {
  const app = await askToDelete([SPAIN, CHINA]);
  expect(screen.getByText(/This also deletes 5 phrases/)).toBeOnTheScreen();
  await tap('Delete');
  expect(app.stored(PHRASE_COUNT)).toEqual([{ n: CHINA.phrases.length }]);
  await tap('New pair');
  await tap(/^Second language/);
  await tap('Spanish', 'radio');
  await tap('Continue');
  expect(alerts()).toEqual(['No phrases yet. Tap + to add one']);
});

test('deleting the last collection stays on the empty state', async () => {
  await askToDelete([SPAIN]);
  await tap('Delete');
  expect(alerts()).toEqual(['No collections yet']);
});

test('Cancel deletes nothing', async () => {
  const app = await askToDelete([SPAIN]);
  await tap('Cancel');
  expect(app.stored(PHRASE_COUNT)).toEqual([{ n: 5 }]);
});

test('a failed delete is reported and keeps the collection', async () => {
  const app = await askToDelete([SPAIN]);
  failStatement(app.sqlite, 0, { matching: /COMMIT/ });
  await tap('Delete');
  expect(alerts()).toEqual(["Couldn't save. Try again"]);
  expect(button(SPANISH)).toBeOnTheScreen();
});

test('a failed read offers Retry and never looks empty', async () => {
  const app = await launchApp({ collections: [SPAIN] });
  failStatement(app.sqlite, 0);
  await tap('Back');
  expect(alerts()).toEqual(["Couldn't load your phrases"]);
  await tap('Retry');
  expect(button(SPANISH)).toBeOnTheScreen();
});

test('only the cards near the screen are drawn', async () => {
  const pairs = LANG_CODES.flatMap(first =>
    LANG_CODES.filter(second => second !== first).map(second => [
      first,
      second,
    ]),
  );
  await launchApp({ collections: pairs.map(pair => ({ pair, phrases: [] })) });
  await tap('Back');
  expect(screen.getAllByRole('button', { name: /0 phrases/ })).toHaveLength(10);
});

test('deleting an empty collection speaks of no phrases', async () => {
  await launchApp({ collections: [{ ...SPAIN, phrases: [] }] });
  await tap('Back');
  await screenReaderAction(button(/Spanish/), 'delete');
  expect(screen.getByText("This can't be undone.")).toBeOnTheScreen();
});
