import { screen } from '@testing-library/react-native';

import { failStatement } from '@/test/databaseFile';
import {
  alerts,
  launchApp,
  screenReaderAction,
  tap,
  wait,
} from '@/test/launchApp';
import { SPAIN } from '@/test/samples';

const slider = () => screen.getByRole('adjustable', { name: 'Speech rate' });

async function openSettings(voices = ['es-ES']) {
  const app = await launchApp({ collections: [SPAIN], voices });
  await tap('Settings');
  return app;
}

test('the rate stops at 0.7, survives a relaunch and is spoken with', async () => {
  const app = await openSettings();
  for (let step = 0; step < 6; step++)
    await screenReaderAction(slider(), 'increment');
  await app.relaunch();
  await tap('Play: Thank you');
  expect(app.speechEngine.spoken).toMatchObject([{ rate: 0.7 }]);
});

test('a rate that cannot be stored is taken back and reported', async () => {
  const app = await openSettings();
  failStatement(app.sqlite, 1);
  await screenReaderAction(slider(), 'decrement');
  expect(slider()).toHaveAccessibilityValue({ text: '0.5 (normal)' });
  expect(alerts()).toEqual(["Couldn't save. Try again"]);
});

test('Check voices lists all 20, and looks again on return to the app', async () => {
  const voices = ['pt-BR', 'zh-HK'];
  const app = await openSettings(voices);
  await tap('Check voices');
  expect(screen.getAllByText('Not installed')).toHaveLength(19);
  voices.push('ja-JP');
  await app.moveAppTo('active');
  expect(screen.getAllByText('Installed')).toHaveLength(2);
});

test('a slow voice list is said to be unchecked, and shows when it comes', async () => {
  const app = await launchApp({ url: '/settings' });
  app.speechEngine.voices = () =>
    new Promise(answer => setTimeout(answer, 5000, [{ tag: 'ja-JP' }]));
  await tap('Check voices');
  await wait(3000);
  expect(alerts()).toEqual(["Couldn't check this device's voices"]);
  expect(screen.queryByText('Not installed')).toBeNull();
  await wait(2000);
  expect(alerts()).toEqual([]);
  expect(screen.getAllByText('Not installed')).toHaveLength(19);
});

test('About credits the dictionary and the font', async () => {
  await openSettings();
  await tap('About');
  expect(screen.getByText(/CC-CEDICT.*Unihan.*Noto Sans/)).toBeOnTheScreen();
});
