import type { Catalog, PluralForm } from './Catalog';
import { ar } from './catalogs/ar';
import { bn } from './catalogs/bn';
import { en } from './catalogs/en';
import { es } from './catalogs/es';
import { fr } from './catalogs/fr';
import { hi } from './catalogs/hi';
import { id } from './catalogs/id';
import { pt } from './catalogs/pt';
import { ru } from './catalogs/ru';
import { zhHans } from './catalogs/zh-Hans';

type PluralRule = (count: number) => PluralForm;

interface LocaleData {
  catalog: Catalog;
  /** CLDR's rule for whole numbers; Hermes has no `Intl.PluralRules`. */
  pluralForm: PluralRule;
}

const noPlural: PluralRule = () => 'other';
const singularAtOne: PluralRule = count => (count === 1 ? 'one' : 'other');
const singularUpToOne: PluralRule = count => (count <= 1 ? 'one' : 'other');

/** Round millions take a preposition: “1 000 000 de frases”. */
function withMillions(rule: PluralRule): PluralRule {
  return count => (count > 0 && count % 1_000_000 === 0 ? 'many' : rule(count));
}

function arabicPlural(count: number): PluralForm {
  if (count === 0) return 'zero';
  if (count === 1) return 'one';
  if (count === 2) return 'two';
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 11) return 'many';
  return lastTwoDigits >= 3 ? 'few' : 'other';
}

function russianPlural(count: number): PluralForm {
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 11 && lastTwoDigits <= 14) return 'many';
  const lastDigit = count % 10;
  if (lastDigit === 1) return 'one';
  return lastDigit >= 2 && lastDigit <= 4 ? 'few' : 'many';
}

export const LOCALES = {
  en: { catalog: en, pluralForm: singularAtOne },
  'zh-Hans': { catalog: zhHans, pluralForm: noPlural },
  hi: { catalog: hi, pluralForm: singularUpToOne },
  es: { catalog: es, pluralForm: withMillions(singularAtOne) },
  ar: { catalog: ar, pluralForm: arabicPlural },
  fr: { catalog: fr, pluralForm: withMillions(singularUpToOne) },
  bn: { catalog: bn, pluralForm: singularUpToOne },
  // CLDR has “0 frase”, which nobody says.
  pt: { catalog: pt, pluralForm: withMillions(singularAtOne) },
  ru: { catalog: ru, pluralForm: russianPlural },
  id: { catalog: id, pluralForm: noPlural },
} satisfies Record<string, LocaleData>;

export type Locale = keyof typeof LOCALES;
