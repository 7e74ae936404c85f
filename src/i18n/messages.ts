import {
  LANG_CODES,
  type LangCode,
  type LanguagePair,
} from '@/phrasebook/languages';

import type { PluralKey, Placeholders, PluralForm, TextKey } from './Catalog';
import { directionOf } from './direction';
import { type Locale, LOCALES } from './locales';

type Values = Record<string, string | number>;

type ValuesFor<Key extends TextKey> = [Placeholders<Key>] extends [never]
  ? []
  : [Record<Placeholders<Key>, string | number>];

export type Messages = ReturnType<typeof messagesFor>;

export function messagesFor(locale: Locale) {
  const { catalog, pluralForm } = LOCALES[locale];
  // Slow to make, and no first screen shows a number.
  let numbers: Intl.NumberFormat | undefined;

  function fill(template: string, values: Values = {}): string {
    return template.replace(/\{(\w+)\}/g, (_, name: string) => {
      const value = values[name] ?? '';
      if (typeof value === 'string') return value;
      return (numbers ??= new Intl.NumberFormat(locale)).format(value);
    });
  }

  function t<Key extends TextKey>(key: Key, ...[values]: ValuesFor<Key>) {
    return fill(catalog.text[key], values);
  }

  /** A language's name on its own, as in a list or a title. */
  function languageTitle(lang: LangCode): string {
    const name = catalog.languages[lang];
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  return {
    locale,
    direction: directionOf(locale),
    ownName: catalog.ownName,
    t,
    languageTitle,

    /** A language's name inside a sentence. */
    languageName: (lang: LangCode): string => catalog.languages[lang],

    plural(key: PluralKey, count: number): string {
      const forms: Partial<Record<PluralForm, string>> = catalog.plural[key];
      return fill(forms[pluralForm(count)] ?? catalog.plural[key].other, {
        count,
      });
    },

    pairName: (
      { firstLang, secondLang }: LanguagePair,
      key: 'pairName' | 'pairNameSpoken' = 'pairName',
    ) =>
      t(key, {
        first: languageTitle(firstLang),
        second: languageTitle(secondLang),
      }),

    languagesByName(): LangCode[] {
      const { compare } = new Intl.Collator(locale);
      return [...LANG_CODES].sort((a, b) =>
        compare(catalog.languages[a], catalog.languages[b]),
      );
    },
  };
}
