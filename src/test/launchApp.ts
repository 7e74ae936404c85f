import { readFileSync, writeFileSync } from 'node:fs';

import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { device } from '@/startup/device';

import { failStatement, scratchPaths, select } from './databaseFile';
import { createSqliteDevice } from './nodeSqlite';
import { seed } from './seed';
import { createFilePickerStandIn } from './standIns/filePicker';
import { createSpeechEngineStandIn } from './standIns/speechEngine';
import { createTranslatorStandIn } from './standIns/translator';
import { createTransliteratorStandIn } from './standIns/transliterator';

const newPath = scratchPaths();

// React recovers from many faults, and says so only here.
beforeEach(() => jest.spyOn(console, 'error'));
afterEach(() => {
  const { calls } = console.error.mock;
  console.error.mockRestore();
  if (calls.length > 0) throw new Error(`Logged an error: ${calls[0]}`);
});

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the real screens over real SQLite and stand-ins for the rest of the device. */
export async function launchApp({
  collections = [],
  pairs = {},
  answers,
  voices = [],
  locale = 'en-US',
  url = '/',
  beforeLaunch = () => {},
  spoil,
} = {}) {
  const path = newPath();
  const sqlite = createSqliteDevice(path);
  const storage = await seed(sqlite, collections);
  beforeLaunch(sqlite);
  await storage.close();
  if (spoil) writeFileSync(path, spoil(readFileSync(path)));

  const standIns = {
    translator: createTranslatorStandIn(pairs, answers),
    transliterator: createTransliteratorStandIn(),
    speechEngine: createSpeechEngineStandIn(voices),
    filePicker: createFilePickerStandIn(),
  };
  Object.assign(device, sqlite, standIns);
  getLocales.mockReturnValue([{ languageTag: locale }]);
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function start() {
    await renderRouter('./src/routes', { initialUrl: url });
    await wait();
  }
  await start();

  return {
    ...standIns,
    sqlite,
    close: () => screen.unmount(),
    stored: sql => select(sqlite.file(), sql),
    moveAppTo: state =>
      act(async () => appStateListeners.forEach(listener => listener(state))),
    /** As after a kill: nothing that the app does from now on is stored. */
    async relaunch() {
      failStatement(sqlite, 0, { matching: /BEGIN/, inARow: Infinity });
      await screen.unmount();
      await wait();
      sqlite.beforeStatement = () => {};
      await start();
    },
  };
}

export const button = name => screen.getByRole('button', { name });
export const field = label => screen.getByLabelText(label);
export const alerts = () => screen.queryAllByRole('alert').map(textOf);

export async function tap(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await wait();
}

/** A finger's tap at a point, which anything around the control may take first. */
export async function tapAt(name, point, role = 'button') {
  const control = screen.getByRole(role, { name });
  const event = { nativeEvent: { ...point, timestamp: Date.now() } };
  for (let view = control; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.(event)) return;
  }
  await fireEvent.press(control, event);
  await wait();
}

export async function type(label, text) {
  await fireEvent.changeText(field(label), text);
  await wait();
}

export async function screenReaderAction(element, actionName) {
  await fireEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await wait();
}

export const textOf = node =>
  typeof node === 'string'
    ? node.replace(/[\u200e\u200f]/g, '')
    : node.children.map(textOf).join('');

/** Each row's first line, which is its source text. */
const sourceLines = () =>
  screen.queryAllByTestId('phrase-text').map(row => row.children[0]);

export const listed = () => sourceLines().map(textOf);

export async function showPhrase(source) {
  await userEvent.press(sourceLines()[listed().indexOf(source)]);
  await wait();
}

export async function editPhrase(source) {
  await showPhrase(source);
  await tap('Edit');
}
