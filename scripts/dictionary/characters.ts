import type { DictEntry } from './cedict';
import { CHARACTER_READINGS, MISCONVERTED_FORMS } from './corrections';
import { byLikelihood } from './senses';
import type { UnihanCharacter } from './unihan';

/** The reading of every known character when it stands alone. */
export function chooseCharacterReadings(
  entries: DictEntry[],
  unihan: Map<string, UnihanCharacter>,
): Map<string, string> {
  const listed = new Map<string, string[]>();
  const singleFirst = [...entries].sort(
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

  const chosen = new Map<string, string>();
  for (const character of new Set([...listed.keys(), ...unihan.keys()])) {
    const inCedict = listed.get(character) ?? [];
    const inUnihan = unihan.get(character)?.readings ?? [];
    const reading =
      inUnihan.find(candidate => inCedict.includes(candidate)) ??
      inCedict[0] ??
      inUnihan[0];
    if (reading) chosen.set(character, reading);
  }
  for (const [forms, [reading = '']] of CHARACTER_READINGS) {
    for (const character of forms) chosen.set(character, reading);
  }
  return chosen;
}

/**
 * Pairs each traditional character with its simplified form, unless that would
 * lose its reading: 乾 is gān, while 干 is mostly gàn.
 */
export function chooseSharedForms(
  entries: DictEntry[],
  readings: Map<string, string>,
): Map<string, string> {
  const spellings = new Map<string, string[]>();
  for (const { traditional, simplified } of entries) {
    const simplifiedCharacters = [...simplified];
    [...traditional].forEach((character, index) => {
      const known = spellings.get(character) ?? [];
      known.push(simplifiedCharacters[index] ?? character);
      spellings.set(character, known);
    });
  }

  const forms = new Map<string, string>();
  for (const [character, candidates] of spellings) {
    const [[form] = []] = [...Map.groupBy(candidates, String)].sort(
      ([, a], [, b]) => b.length - a.length,
    );
    if (
      form?.length === character.length &&
      form !== character &&
      (readings.get(form) === readings.get(character) ||
        MISCONVERTED_FORMS.includes(character))
    ) {
      forms.set(character, form);
    }
  }
  return new Map(
    [...forms].map(([character, form]) => [character, forms.get(form) ?? form]),
  );
}
