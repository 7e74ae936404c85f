import { Platform } from 'react-native';

import { inLanguage, withBaseDirection } from './inLanguage';

afterEach(() => jest.restoreAllMocks());

test('on iOS, text carries its direction, glyphs and voice', () => {
  expect(inLanguage('ja', 'body')).toMatchObject({
    accessibilityLanguage: 'ja',
    style: { fontFamily: 'Hiragino Sans', writingDirection: 'ltr' },
  });
  expect(inLanguage('ar', 'body').style.writingDirection).toBe('rtl');
  expect(withBaseDirection('Wi-Fi مجاني!', 'ar')).toBe('Wi-Fi مجاني!');
});

test("on Android, every line starts with its language's direction mark", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(withBaseDirection('Wi-Fi\nمجاني!', 'ar')).toBe(
    '\u200fWi-Fi\n\u200fمجاني!',
  );
  expect(withBaseDirection('مرحبا means hello', 'en')).toBe(
    '\u200eمرحبا means hello',
  );
});
