function loadWith(nativeModule) {
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: () => nativeModule,
  }));
  return jest.requireActual('./systemTransliterator').systemTransliterator;
}

test('reads with the built-in tables without the native module', async () => {
  expect(await loadWith(null).transliterate('Спасибо', 'ru')).toBe('Spasibo');
});

test('asks the native module for the transform of the language', async () => {
  const transliterate = jest.fn(async () => 'Dyakuyu');
  expect(await loadWith({ transliterate }).transliterate('Дякую', 'uk')).toBe(
    'Dyakuyu',
  );
  expect(transliterate).toHaveBeenCalledWith('Дякую', 'Ukrainian-Latin/BGN');
});
