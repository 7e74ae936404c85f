import {
  failStatement,
  slowStatements,
  statementsOf,
} from '@/test/databaseFile';
import { READING, SOURCE, TRANSLATION } from '@/test/fieldLabels';
import {
  alerts,
  editPhrase,
  field,
  launchApp,
  listed,
  screenReaderAction,
  button,
  tap,
  type,
  wait,
} from '@/test/launchApp';
import { CHINA } from '@/test/samples';

const DRAFTS = 'SELECT * FROM drafts';

async function typeNewPhrase() {
  const app = await launchApp({
    collections: [CHINA],
    pairs: { 'en>zh-Hans': 'installed' },
    answers: { Left: '左', Right: '右' },
  });
  await tap('Add phrase');
  await type(SOURCE, 'Left');
  await wait(1000);
  return app;
}

async function typeInSavedPhrase() {
  const app = await launchApp({ collections: [CHINA] });
  await editPhrase('Hello');
  await type(SOURCE, 'Hello there ');
  await wait(1000);
  expect(app.stored(DRAFTS)).toHaveLength(1);
  return app;
}

test('a draft returns after a kill, with its origins and notices', async () => {
  const app = await typeNewPhrase();
  await type(READING, 'dzwo');
  await type(SOURCE, 'Not left');
  await wait(1000);
  const notices = alerts();
  expect(notices).toContain('The phrase changed. Check the translation');

  await app.relaunch();
  await tap('Add phrase');
  expect(alerts()).toEqual(notices);
  await tap('Save');
  await tap('Save');
  expect(app.stored('SELECT * FROM phrases').at(-1)).toMatchObject({
    source_text: 'Not left',
    translation_origin: 'machine',
    romanization: 'dzwo',
    romanization_origin: 'edited',
  });
  expect(app.stored(DRAFTS)).toEqual([]);
});

test('it returns only to its own editor', async () => {
  const app = await typeInSavedPhrase();
  await app.relaunch();
  await tap('Add phrase');
  expect(field(SOURCE)).toHaveDisplayValue('');
  await tap('Cancel');
  await editPhrase('Hello');
  expect(field(SOURCE)).toHaveDisplayValue('Hello there ');
});

test('leaving the app keeps the last keystroke at once', async () => {
  const app = await typeNewPhrase();
  await type(TRANSLATION, '往左');
  await app.moveAppTo('background');
  await app.relaunch();
  await tap('Add phrase');
  expect(field(TRANSLATION)).toHaveDisplayValue('往左');
});

test.each([
  ['Save', ['Save']],
  ['Discard', ['Cancel', 'Discard']],
  ['deleting its phrase', ['Delete phrase', 'Delete']],
])('%s removes it', async (_, buttons) => {
  const app = await typeInSavedPhrase();
  await type(SOURCE, 'Hello again');
  for (const name of buttons) await tap(name);
  await wait(1000);
  expect(app.stored(DRAFTS)).toEqual([]);
});

test('the editor after a Save is fresh', async () => {
  await typeNewPhrase();
  await tap('Save');
  await tap('Add phrase');
  expect(field(SOURCE)).toHaveDisplayValue('');
});

test('a fill that a kill left behind its source catches up', async () => {
  const app = await typeNewPhrase();
  await type(SOURCE, 'Right');
  await wait(300);
  await app.relaunch();
  await tap('Add phrase');
  expect(field(TRANSLATION)).toHaveDisplayValue('右');
});

test('what a slow Save failed to store is kept, also when keeping was behind', async () => {
  const app = await typeNewPhrase();
  app.sqlite.beforeStatement = async sql => {
    if (sql === 'COMMIT') await new Promise(resume => setTimeout(resume, 1000));
    if (sql.includes('INTO phrases')) throw new Error('Injected fault');
  };
  for (const text of ['zu', 'zuo']) {
    await type(READING, text);
    await wait(300);
  }
  await tap('Save');
  await wait(5000);
  expect(app.stored(DRAFTS)[0].content).toContain('"zuo"');

  await type(READING, 'dzwo');
  app.sqlite.beforeStatement = async sql => {
    if (!sql.includes('INTO phrases')) return;
    await new Promise((_, fail) => setTimeout(fail, 1000));
  };
  await tap('Save');
  await wait(1000);
  expect(app.stored(DRAFTS)[0].content).toContain('"dzwo"');
});

test('undoing the change removes it', async () => {
  const app = await typeInSavedPhrase();
  await type(SOURCE, 'Hello');
  await tap('Cancel');
  expect(app.stored(DRAFTS)).toEqual([]);
});

test('deleting its collection removes it', async () => {
  const app = await typeNewPhrase();
  await app.relaunch();
  await tap('Back');
  await screenReaderAction(button(/Chinese/), 'delete');
  await tap('Delete');
  expect(app.stored(DRAFTS)).toEqual([]);
});

test('no keystroke waits for a write, and a slow disk gathers no pile of them', async () => {
  const app = await typeNewPhrase();
  expect(await statementsOf(app.sqlite, () => type(READING, 'z'))).toEqual([]);
  slowStatements(app.sqlite, 2000);
  for (const text of ['zu', 'zuo', 'zuo3', 'zuǒ!']) {
    await type(READING, text);
    await wait(300);
  }
  await tap('Save');
  await wait(4000);
  expect(listed()).toContain('Left');
  await wait(4000);
  expect(app.stored(DRAFTS)).toEqual([]);
});

test('a failure to keep it shows nothing and blocks no Save', async () => {
  const app = await typeNewPhrase();
  failStatement(app.sqlite, 0, { matching: /INTO drafts/, inARow: Infinity });
  await type(READING, 'dzwo');
  await wait(1000);
  expect(alerts()).toEqual([]);
  await tap('Save');
  expect(listed()).toContain('Left');
});

test('a damaged draft opens a fresh editor', async () => {
  const app = await typeNewPhrase();
  app.sqlite
    .file()
    .exec(`UPDATE drafts SET content = replace(content, 'typed', 'tyqed')`);
  await app.relaunch();
  await tap('Add phrase');
  expect(field(SOURCE)).toHaveDisplayValue('');
});
