import { isChinese, type LangCode } from '@/phrasebook/languages';
import { MAX_CHARACTERS } from '@/phrasebook/phraseText';

import { foldText } from './foldText';
import { joinSyllables } from './joinSyllables';
import { splitAtTones } from './pinyinSpelling';
import { respellText } from './respellText';
import { romajiSpellings } from './romajiSpelling';
import type { KeyTest } from './searchKey';
import { unfinishedInputTests } from './unfinishedInput';

/** In UTF-16 units, of which a decomposed character takes up to four. */
const LONGEST_QUERY = 4 * MAX_CHARACTERS;

const NO_MATCH: KeyTest = () => false;

const inText =
  (needle: string): KeyTest =>
  key =>
    key.text.includes(needle);

const inSounds =
  (needle: string): KeyTest =>
  key =>
    key.sounds.includes(needle);

const unlike = (spelling: string, others: string[]) =>
  [...new Set(others)].filter(other => other !== spelling);

const escapeRegExp = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Each digit that may be a tone is either ignored or matched as a number. */
function pinyinTests(query: string, sounds: string): KeyTest[] {
  const parts = splitAtTones(query);
  const runs = parts.filter((_, index) => index % 2 === 0);
  if (runs.length === 1) return unlike(sounds, runs).map(inSounds);

  const pattern = new RegExp(
    parts
      .map((part, index) => (index % 2 === 0 ? escapeRegExp(part) : `${part}?`))
      .join(''),
  );
  // A plain scan rules out most rows faster than the pattern can.
  const longest = runs.reduce((a, b) => (b.length > a.length ? b : a));
  return [key => key.sounds.includes(longest) && pattern.test(key.sounds)];
}

function otherSpellingTests(
  query: string,
  sounds: string,
  lang: LangCode | null,
): KeyTest[] {
  if (lang !== null && isChinese(lang)) return pinyinTests(query, sounds);
  if (lang !== 'ja') return [];
  return unlike(sounds, romajiSpellings(query)).map(inSounds);
}

/** Null for a paste that no phrase can hold. Reads no more than it must. */
function withinLimit(query: string): string | null {
  if (query.length <= LONGEST_QUERY) return query;
  const spaced = query.split(/\s+/, LONGEST_QUERY).join(' ');
  return spaced.length > LONGEST_QUERY ? null : spaced;
}

/** Does a query's own work once, and leaves each row only plain scans. */
export function matcherFor(
  typed: string,
  readingLang: LangCode | null,
): KeyTest {
  const query = foldText(withinLimit(typed) ?? '');
  if (query === '') return NO_MATCH;

  const sounds = joinSyllables(query);
  if (sounds === '') {
    return key => key.text.includes(query) || key.reading.includes(query);
  }

  const asTyped: KeyTest = key =>
    key.text.includes(query) || key.sounds.includes(sounds);
  return [
    ...unlike(query, [respellText(query)]).map(inText),
    ...otherSpellingTests(query, sounds, readingLang),
    ...unfinishedInputTests(query),
  ].reduce((first, second) => key => first(key) || second(key), asTyped);
}
