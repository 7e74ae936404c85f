import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  button,
  editPhrase,
  field,
  launchApp,
  listed,
  tap,
  wait,
} from '@/test/launchApp';
import { JAPAN_FROM_ARABIC, SPAIN } from '@/test/samples';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: jest.fn(() => ({ top: 0, bottom: 0, left: 0, right: 0 })),
}));

const onThisPhone = (ios, android) => Platform.select({ ios, android });
const viewsWith = prop =>
  screen.root.queryAll(view => view.props[prop] !== undefined);

test('Japanese is set in its own face, and spoken in its own voice', async () => {
  await launchApp({ collections: [JAPAN_FROM_ARABIC] });
  const text = screen.getByText('駅はどこですか？');
  expect(text).toHaveStyle({
    fontFamily: onThisPhone('Hiragino Sans', 'Han-ja'),
  });
  expect(text).toHaveProp('accessibilityLanguage', 'ja');
});

test("a line that starts in the other direction still runs in its language's", async () => {
  const phrases = [['Wi-Fi\nمجاني!', 'مرحبا means hello']];
  await launchApp({ collections: [{ pair: ['ar', 'en'], phrases }] });
  const [arabic, english] = screen.getByTestId('phrase-text').children;
  expect(arabic).toHaveStyle({ writingDirection: 'rtl' });
  expect([...arabic.children, ...english.children]).toEqual(
    onThisPhone(phrases[0], [
      '\u200fWi-Fi\n\u200fمجاني!',
      '\u200eمرحبا means hello',
    ]),
  );
});

test('an Arabic field starts at the right, and no field takes the whole screen', async () => {
  await launchApp({ collections: [JAPAN_FROM_ARABIC] });
  expect(field('Search phrases')).toHaveProp('disableFullscreenUI', true);
  await editPhrase('أين المحطة؟');
  expect(field(/^Phrase · /)).toHaveStyle({
    textAlign: onThisPhone('right', 'start'),
  });
  expect(field(/^Translation · /)).toHaveStyle({ textAlign: 'start' });
  expect(field(/^Phrase · /)).toHaveProp('disableFullscreenUI', true);
});

test("a screen reader's click, which has no place, opens a collection", async () => {
  await launchApp({ collections: [SPAIN], url: '/collections' });
  const card = button(/Spanish/);
  const nativeEvent = { pageX: 0, pageY: 0 };
  await fireEvent(card, 'click', {
    nativeEvent,
    target: card,
    currentTarget: card,
  });
  await wait();
  expect(listed()).toHaveLength(5);
});

test('in landscape, bars, pages and dialogs keep clear of the notch', async () => {
  const insets = { top: 0, bottom: 21, left: 59, right: 0 };
  useSafeAreaInsets.mockReturnValue(insets);
  await launchApp();
  const paddingAround = view =>
    view
      ? paddingAround(view.parent) +
        [view.props.style]
          .flat(Infinity)
          .reduce(
            (sum, style) =>
              sum +
              (style?.paddingHorizontal ?? 0) +
              (style?.marginHorizontal ?? 0),
            0,
          )
      : 0;
  expect(paddingAround(screen.getByRole('heading'))).toBeGreaterThanOrEqual(59);
  expect(paddingAround(button('Continue').parent)).toBeGreaterThanOrEqual(59);
  await tap(/^Second language/);
  const [dialog] = viewsWith('supportedOrientations');
  expect(dialog.props.supportedOrientations).toContain('landscape');
  expect(
    dialog.queryAll(view => paddingAround(view) - paddingAround(dialog) >= 59),
  ).not.toEqual([]);
});

test('swipe back starts only at the edge, and iOS is told the colour of the bar', async () => {
  await launchApp({ collections: [SPAIN] });
  await tap('Settings');
  const screens = viewsWith('fullScreenSwipeEnabled').map(({ props }) => props);
  expect(
    new Set(screens.map(each => `${each.fullScreenSwipeEnabled}`)),
  ).toEqual(new Set(['false']));
  expect(screens.slice(-2).map(each => each.statusBarStyle)).toEqual(
    onThisPhone(['light', 'dark'], [undefined, undefined]),
  );
});
