import { isLangCode, type LanguagePair } from './languages';
import type { CopiedCollection, PhraseContent, Provenance } from './model';
import { cleanText } from './phraseText';

/** Values from outside the app's care: a backup, a draft or a damaged file. */
export type Unchecked = Partial<Record<string, unknown>>;

// Ids go into links, where `new` is taken.
const USABLE_ID = /^[\w-]{4,64}$/;
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]/;

const textFrom = (value: unknown) =>
  typeof value === 'string' ? cleanText(value) : '';

const keywordFrom = (value: unknown) =>
  String(value).normalize('NFKC').toLowerCase().replace(/\W/g, '');

function timeFrom(value: unknown): string | undefined {
  const text = String(value);
  const time = ISO_TIME.test(text) ? Date.parse(text.replace(' ', 'T')) : NaN;
  return Number.isNaN(time) ? undefined : new Date(time).toISOString();
}

export function fieldsOf(value: unknown): Unchecked {
  return typeof value === 'object' && value !== null ? value : {};
}

export function provenanceFrom({
  id,
  createdAt,
  updatedAt,
}: Unchecked): Provenance {
  return {
    id: typeof id === 'string' && USABLE_ID.test(id) ? id : undefined,
    createdAt: timeFrom(createdAt),
    updatedAt: timeFrom(updatedAt),
  };
}

export function pairFrom(record: Unchecked): LanguagePair | null {
  const [firstLang, secondLang] = [record.firstLang, record.secondLang].map(
    textFrom,
  ) as [string, string];
  return isLangCode(firstLang) &&
    isLangCode(secondLang) &&
    firstLang !== secondLang
    ? { firstLang, secondLang }
    : null;
}

/** Text of unknown origin counts as the user's own. Lengths are left to the caller. */
export function contentFrom(record: Unchecked): PhraseContent {
  const origin = keywordFrom(record.translationOrigin);
  const romanization = textFrom(record.romanization) || null;
  const readingOrigin =
    keywordFrom(record.romanizationOrigin) === 'suggested'
      ? 'suggested'
      : 'edited';
  return {
    sourceText: textFrom(record.sourceText),
    translation: textFrom(record.translation),
    romanization,
    translationOrigin:
      origin === 'machine' || origin === 'edited' ? origin : 'manual',
    romanizationOrigin: romanization === null ? 'none' : readingOrigin,
  };
}

export function countPhrases(collections: CopiedCollection[]): number {
  return collections.reduce((sum, { phrases }) => sum + phrases.length, 0);
}
