import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANG_CODES } from '@/phrasebook/languages';

import appConfig from '../../app.config';
import { en } from './catalogs/en';
import { LOCALES } from './locales';

const ALL = Object.keys(LOCALES);
const TRANSLATED = ALL.filter(locale => locale !== 'en');
const COUNTS = [
  ...Array(1201).keys(),
  ...[100_000, 999_999, 1_000_000, 1_000_001, 1_000_011, 1_500_000],
  ...[2_000_000, 21_000_000, 1_000_000_000],
];

/** Where its names clash in gender, are dated, or are in another language. */
const BETTER_THAN_CLDR = {
  ru: {
    'zh-Hans': 'китайский (упрощённый)',
    'zh-Hant': 'китайский (традиционный)',
  },
  id: { pl: 'Polandia' },
  bn: { nl: 'ডাচ' },
};

const PLACEHOLDER = /\{\w+\}/g;
const placeholdersOf = text => (text.match(PLACEHOLDER) ?? []).sort();
const wordsOf = text => text.replace(PLACEHOLDER, '');

/** Every message as `[key, text]`, a counted one once for each form. */
const entriesOf = ({ text, plural }) => [
  ...Object.entries(text),
  ...Object.entries(plural).flatMap(([key, forms]) =>
    Object.values(forms).map(form => [key, form]),
  ),
];
const keysWhere = (catalog, matches) => [
  ...new Set(
    entriesOf(catalog)
      .filter(([key, text]) => matches(text, key))
      .map(([key]) => key),
  ),
];

test('the ten interface languages are the ones declared to phones', () => {
  const [, { supportedLocales }] = appConfig.plugins.find(
    ([name]) => name === 'expo-localization',
  );
  expect(ALL).toEqual('en zh-Hans hi es ar fr bn pt ru id'.split(' '));
  expect(supportedLocales).toEqual(ALL);
});

describe.each(ALL)('%s', locale => {
  const { catalog, pluralForm } = LOCALES[locale];

  test('names the 20 languages as CLDR does', () => {
    const names = new Intl.DisplayNames(locale, {
      type: 'language',
      languageDisplay: 'standard',
    });
    expect(catalog.languages).toEqual({
      ...Object.fromEntries(LANG_CODES.map(lang => [lang, names.of(lang)])),
      ...BETTER_THAN_CLDR[locale],
    });
  });

  test('picks plural forms as CLDR does', () => {
    const rules = new Intl.PluralRules(locale);
    expect(
      COUNTS.filter(count => pluralForm(count) !== rules.select(count)),
    ).toEqual(locale === 'pt' ? [0] : []);
  });

  test('has a text for each plural form, and for no other', () => {
    // A Bengali noun keeps its form after a number.
    const needed = new Set(locale === 'bn' ? [] : COUNTS.map(pluralForm));
    needed.add('other');
    for (const forms of Object.values(catalog.plural)) {
      expect(new Set(Object.keys(forms))).toEqual(needed);
    }
  });

  // The types let `one` leave the number out, but in Russian it also means 21.
  test('leaves the number out only of a form that means one number', () => {
    for (const forms of Object.values(catalog.plural)) {
      const ambiguous = Object.keys(forms).filter(
        form =>
          !forms[form].includes('{count}') &&
          COUNTS.filter(count => pluralForm(count) === form).length !== 1,
      );
      expect(ambiguous).toEqual([]);
    }
  });

  test('has no empty text, stray space or stray brace', () => {
    expect(
      keysWhere(
        catalog,
        text => /^$|^\s|\s$|\s\s/.test(text) || /[{}]/.test(wordsOf(text)),
      ),
    ).toEqual([]);
  });

  // Voice control finds a control by the word that it shows.
  test('keeps the word on the Use chip in its spoken labels', () => {
    const { use, useTranslation, useReading } = catalog.text;
    expect(useTranslation).toContain(use);
    expect(useReading).toContain(use);
  });
});

describe.each(TRANSLATED)('%s against English', locale => {
  const { catalog } = LOCALES[locale];

  test('has the same keys and placeholders', () => {
    const shapeOf = ({ text }) =>
      Object.fromEntries(
        Object.keys(text).map(key => [key, placeholdersOf(text[key])]),
      );
    expect(shapeOf(catalog)).toEqual(shapeOf(en));
    expect(Object.keys(catalog.plural)).toEqual(Object.keys(en.plural));
    expect(
      keysWhere({ ...catalog, text: {} }, text =>
        placeholdersOf(text).some(name => name !== '{count}'),
      ),
    ).toEqual([]);
  });

  test('leaves nothing in English', () => {
    const spelledAlike = {
      es: ['general', 'normalRate'],
      fr: ['collections', 'normalRate', 'version', 'phraseCount'],
      pt: ['normalRate'],
      id: ['normalRate'],
    };
    const spaced = text => text.replace(/\s/g, ' ');
    const english = new Set(entriesOf(en).map(([, text]) => text));
    expect(
      keysWhere(
        catalog,
        text => english.has(spaced(text)) && /\p{L}/u.test(wordsOf(text)),
      ),
    ).toEqual(spelledAlike[locale] ?? []);
  });

  test.each([
    ...['CC-CEDICT', 'MDBG', 'CC BY-SA 4.0'],
    ...['Unihan Database', '© Unicode, Inc.', 'Unicode License'],
    ...['jieba', '© Sun Junyi', 'MIT License'],
    ...['Noto Sans', '© The Noto Project Authors', 'SIL Open Font License 1.1'],
    ...['Lucide', 'ISC License'],
  ])('credits %s by name', name => {
    expect(en.text.aboutCredits).toContain(name);
    expect(catalog.text.aboutCredits).toContain(name);
  });
});

test.each([
  ['French has a no-break space before ? and :', 'fr', /[^\u00a0][?!:;»]|'/],
  ['Arabic has its own comma and question mark', 'ar', /[?;]|[^a-z],/],
  ['Chinese has full-width marks', 'zh-Hans', /[?!:;()]|\p{sc=Han}[,.]/u],
  ['Hindi ends a sentence with a danda', 'hi', /\p{sc=Deva}\./u],
  ['Bengali ends a sentence with a danda', 'bn', /\p{sc=Beng}\./u],
  ['Spanish opens its questions', 'es', /^[^¿]*\?/],
])('%s', (_, locale, mistake) => {
  const { catalog } = LOCALES[locale];
  expect(keysWhere(catalog, text => mistake.test(text))).toEqual([]);
});

describe('English', () => {
  test('has no key that the app never uses', () => {
    const src = path.join(__dirname, '..');
    const code = globSync('**/*.{ts,tsx}', { cwd: src })
      .filter(file => !/\.test\.|^test\b|\bcatalogs\b/.test(file))
      .map(file => readFileSync(path.join(src, file), 'utf8'))
      .join('\n');
    expect(
      keysWhere(en, (_, key) => !new RegExp(`['"]${key}['"]`).test(code)),
    ).toEqual([]);
  });

  test("keeps the product's fixed wording", () => {
    expect(en.text).toMatchObject({
      pairName: '{first} → {second}',
      newPair: 'New pair',
      noCollections: 'No collections yet',
      noPhrases: 'No phrases yet. Tap + to add one',
      noMatches: 'No matches',
      use: 'Use',
      translationUnsupported:
        "Automatic translation isn't available for this pair on this device",
      packNeeded: 'Language pack needed',
      download: 'Download',
      suggestionUnavailable: 'Suggestion unavailable',
      noVoice: 'No voice installed for {language}',
      checkVoices: 'Check voices',
      saveFailed: "Couldn't save. Try again",
    });
  });
});
