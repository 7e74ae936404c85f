import type { DictEntry } from './cedict';
import { byLikelihood } from './senses';

/** Their words differ from those of the other form: 儘量 and 盡量 in Taiwan. */
const KEPT_APART = '儘';

export interface Characters {
  /** Each traditional character's usual simplified form. */
  simplifiedForms: Map<string, string>;
  /** The readings in CC-CEDICT, for either script, the likeliest first. */
  listed: Map<string, string[]>;
  /** The commonest reading of every known character. */
  commonest: Map<string, string>;
}

function listReadings(entries: DictEntry[]): Map<string, string[]> {
  const listed = new Map<string, string[]>();
  const singleFirst = entries.toSorted(
    (a, b) => a.pinyin.length - b.pinyin.length || byLikelihood(a, b),
  );
  for (const { traditional, simplified, pinyin } of singleFirst) {
    for (const word of [traditional, simplified]) {
      [...word].forEach((character, index) => {
        const known = listed.get(character) ?? [];
        if (pinyin.length > 1 && known.length > 0) return;
        listed.set(character, [...known, ...pinyin.slice(index, index + 1)]);
      });
    }
  }
  return listed;
}

function chooseCharacterReadings(
  listed: Map<string, string[]>,
  unihan: Map<string, string[]>,
): Map<string, string> {
  const chosen = new Map<string, string>();
  for (const character of new Set([...listed.keys(), ...unihan.keys()])) {
    const inCedict = listed.get(character) ?? [];
    const inUnihan = unihan.get(character) ?? [];
    const reading =
      inUnihan.find(candidate => inCedict.includes(candidate)) ??
      inCedict[0] ??
      inUnihan[0];
    if (reading) chosen.set(character, reading);
  }
  return chosen;
}

function chooseSimplifiedForms(entries: DictEntry[]): Map<string, string> {
  const spellings = new Map<string, string[]>();
  for (const { traditional, simplified } of entries) {
    const simplifiedCharacters = [...simplified];
    // A simplified character votes for itself, or 么 would be filed under 幺.
    for (const word of [traditional, simplified]) {
      [...word].forEach((character, index) => {
        const known = spellings.get(character) ?? [];
        known.push(simplifiedCharacters[index] ?? character);
        spellings.set(character, known);
      });
    }
  }

  for (const character of KEPT_APART) spellings.delete(character);

  const forms = new Map<string, string>();
  for (const [character, candidates] of spellings) {
    const [[form] = []] = [...Map.groupBy(candidates, String)].sort(
      ([, a], [, b]) => b.length - a.length,
    );
    if (form?.length === character.length && form !== character) {
      forms.set(character, form);
    }
  }
  return new Map(
    [...forms].map(([character, form]) => [character, forms.get(form) ?? form]),
  );
}

export function describeCharacters(
  entries: DictEntry[],
  unihan: Map<string, string[]>,
): Characters {
  const listed = listReadings(entries);
  return {
    simplifiedForms: chooseSimplifiedForms(entries),
    listed,
    commonest: chooseCharacterReadings(listed, unihan),
  };
}
