function loadWith(nativeModule) {
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: name =>
      name === 'SystemLanguage' ? nativeModule : null,
  }));
  return jest.requireActual('./systemTranslator').systemTranslator;
}

test('a build without the native module supports no pair', async () => {
  const translator = loadWith(null);
  expect(await translator.availability('en', 'ja')).toBe('unsupported');
  expect(await translator.downloadPack('en', 'ja')).toBe('noScreen');
  await expect(translator.translate('Hello', 'en', 'ja')).rejects.toThrow(
    'cannot translate',
  );
});

test('a build with it asks the phone', async () => {
  const translate = jest.fn(async () => 'こんにちは');
  expect(await loadWith({ translate }).translate('Hello', 'en', 'ja')).toBe(
    'こんにちは',
  );
  expect(translate).toHaveBeenCalledWith('Hello', 'en', 'ja');
});
