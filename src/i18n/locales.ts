import type { Catalog, PluralForm } from './Catalog';
import { en } from './catalogs/en';

interface LocaleData {
  catalog: Catalog;
  /** CLDR's rule for whole numbers; Hermes has no `Intl.PluralRules`. */
  pluralForm(count: number): PluralForm;
}

export const LOCALES = {
  en: { catalog: en, pluralForm: count => (count === 1 ? 'one' : 'other') },
} satisfies Record<string, LocaleData>;

export type Locale = keyof typeof LOCALES;
