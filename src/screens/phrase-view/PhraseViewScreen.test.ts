import { screen } from '@testing-library/react-native';

import { failStatement } from '@/test/databaseFile';
import {
  alerts,
  button,
  field,
  launchApp,
  listed,
  showPhrase,
  tap,
  type,
} from '@/test/launchApp';
import { CHINA } from '@/test/samples';

const SEARCH = 'Search phrases';

test('shows the phrase for copying, and plays it', async () => {
  const app = await launchApp({ collections: [CHINA], voices: ['zh-CN'] });
  await showPhrase('Thank you');
  for (const text of ['谢谢', 'xiè xie', 'Thank you']) {
    expect(screen.getByText(text)).toHaveProp('selectable', true);
  }
  await tap('Play: Thank you');
  expect(app.speechEngine.spoken).toMatchObject([{ text: '谢谢' }]);
});

test('moves a phrase that a search found to the top, and returns to that search', async () => {
  const app = await launchApp({ collections: [CHINA] });
  await type(SEARCH, 'hotel');
  await showPhrase('Is there a hotel nearby?');
  await tap('Move to top');
  expect(button('At the top')).toBeDisabled();
  await tap('Back');
  expect(field(SEARCH)).toHaveDisplayValue('hotel');
  await app.relaunch();
  expect(listed().slice(0, 2)).toEqual(['Is there a hotel nearby?', 'Hello']);
});

test('a move that fails is reported, and can be tried again', async () => {
  const app = await launchApp({ collections: [CHINA] });
  await showPhrase('Thank you');
  failStatement(app.sqlite, 0, { matching: /COMMIT/ });
  await tap('Move to top');
  expect(alerts()).toEqual(["Couldn't save. Try again"]);
  await tap('Move to top');
  expect(alerts()).toEqual([]);
});
