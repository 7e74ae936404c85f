let translator;

function installBrowserTranslator(state) {
  globalThis.Translator = {
    availability: jest.fn(async () => state),
    create: jest.fn(async ({ targetLanguage }) => ({
      translate: async text => `${targetLanguage}: ${text}`,
    })),
  };
  return globalThis.Translator;
}

beforeEach(() => {
  jest.resetModules();
  translator = jest.requireActual('./systemTranslator.web').systemTranslator;
});

afterEach(() => delete globalThis.Translator);

test('a browser without the API supports no pair', async () => {
  expect(await translator.availability('en', 'es')).toBe('unsupported');
  expect(await translator.downloadPack('en', 'es')).toBe('noScreen');
});

test.each([
  ['available', 'installed'],
  ['downloadable', 'needsPack'],
  ['downloading', 'needsPack'],
  ['unavailable', 'unsupported'],
])('the state %s means %s', async (state, expected) => {
  const browser = installBrowserTranslator(state);
  expect(await translator.availability('en', 'zh-Hant')).toBe(expected);
  expect(browser.availability).toHaveBeenCalledWith({
    sourceLanguage: 'en',
    targetLanguage: 'zh-Hant',
  });
});

test('keeps one session for each direction', async () => {
  const browser = installBrowserTranslator('available');
  expect(await translator.translate('one', 'en', 'es')).toBe('es: one');
  expect(await translator.translate('two', 'en', 'es')).toBe('es: two');
  expect(await translator.translate('tres', 'es', 'en')).toBe('en: tres');
  expect(browser.create).toHaveBeenCalledTimes(2);
});

test('translating never starts a download', async () => {
  const browser = installBrowserTranslator('downloadable');
  await expect(translator.translate('one', 'en', 'es')).rejects.toThrow(
    'not installed',
  );
  expect(browser.create).not.toHaveBeenCalled();
});

test('a download starts within the tap, and its session is kept', async () => {
  const browser = installBrowserTranslator('downloadable');
  const download = translator.downloadPack('en', 'es');
  expect(browser.create).toHaveBeenCalledTimes(1);
  expect(await download).toBe('opened');
  expect(await translator.translate('one', 'en', 'es')).toBe('es: one');
  expect(browser.create).toHaveBeenCalledTimes(1);
});

test('a failed download rejects, and can be tried again', async () => {
  const browser = installBrowserTranslator('downloadable');
  browser.create.mockRejectedValueOnce(new Error('offline'));
  await expect(translator.downloadPack('en', 'es')).rejects.toThrow('offline');
  expect(await translator.downloadPack('en', 'es')).toBe('opened');
});

test('a session that failed is replaced', async () => {
  installBrowserTranslator('available').create.mockResolvedValueOnce({
    translate: () => Promise.reject(new Error('evicted')),
  });
  await expect(translator.translate('one', 'en', 'es')).rejects.toThrow(
    'evicted',
  );
  expect(await translator.translate('one', 'en', 'es')).toBe('es: one');
});
