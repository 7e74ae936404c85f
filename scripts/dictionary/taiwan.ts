import { withToneMark } from '@/romanization/pinyin/toneMarks';

import type { DictEntry } from './cedict';
import type { Characters } from './characters';
import { mapReadings, type Lexicon } from './Lexicon';
import { applyStatements, parseStatement, readLines } from './vocabulary';

/** A note that is a sense by itself. Those inside a sense hold for it alone. */
const NOTE = /^Taiwan pr\. \[([^\]]+)\]$/;
const SHIFT = /^(\S+) (.+) for: (.+)$/;

const toneless = (syllable: string) =>
  syllable.normalize('NFD').replace(/[\u0300\u0301\u0304\u030c]/, '');
const isNeutral = (syllable: string) =>
  toneless(syllable) === syllable.normalize('NFD');

/** Taiwan's syllables by a text and its mainland ones: `期 qī` gives qí. */
type Shifts = Map<string, string[]>;
const keyOf = (text: string, pinyin: string[]) => [text, ...pinyin].join(' ');

function notedReading({ senses, pinyin }: DictEntry): string[] | undefined {
  const note = senses.map(sense => NOTE.exec(sense)?.[1]).find(Boolean);
  const syllables = note?.match(/[a-z:]+[1-5]/gi)?.map(withToneMark);
  return syllables?.length === pinyin.length ? syllables : undefined;
}

/** Of the entries with one reading, the likeliest speaks for all. */
function notedShifts(entries: Map<string, DictEntry[]>): Shifts {
  const shifts: Shifts = new Map();
  for (const [word, group] of entries) {
    const byReading = Map.groupBy(group, ({ pinyin }) => keyOf(word, pinyin));
    for (const [key, [likeliest]] of byReading) {
      const noted = likeliest && notedReading(likeliest);
      if (noted) shifts.set(key, noted);
    }
  }
  return shifts;
}

/** The shift of a word outranks those of its characters, also in a longer word. */
function shifted(characters: string[], pinyin: string[], shifts: Shifts) {
  const result = [...pinyin];
  for (let length = 1; length <= characters.length; length++) {
    for (let at = 0; at + length <= characters.length; at++) {
      const text = characters.slice(at, at + length).join('');
      const shift = shifts.get(keyOf(text, pinyin.slice(at, at + length)));
      if (shift) result.splice(at, length, ...shift);
    }
  }
  return result;
}

/**
 * Taiwan says most of the mainland's neutral syllables in full: 朋友 péng yǒu.
 * Suffixes and repeated syllables stay light, as do those whose tone is unsure.
 */
function withFullTones(
  characters: string[],
  pinyin: string[],
  listed: Map<string, string[]>,
) {
  return pinyin.map((syllable, at) => {
    const character = characters[at] ?? '';
    if (at === 0 || !isNeutral(syllable) || character === characters[at - 1]) {
      return syllable;
    }
    const [only, ...others] = new Set(
      listed
        .get(character)
        ?.filter(each => toneless(each) === toneless(syllable)),
    );
    return only && others.length === 0 ? only : syllable;
  });
}

/** The same lexicon as it is read in Taiwan. */
export function readAsInTaiwan(
  mainland: Lexicon,
  entries: Map<string, DictEntry[]>,
  { listed, simplifiedForms }: Characters,
): Lexicon {
  const lines = readLines('taiwan');
  const shifts = notedShifts(entries);
  for (const line of lines) {
    const [, text, taiwan = '', from] = SHIFT.exec(line) ?? [];
    if (text) shifts.set(`${text} ${from}`, taiwan.split(' '));
  }

  const lexicon: Lexicon = new Map();
  for (const [word, headword] of mainland) {
    const characters = [...(simplifiedForms.get(word) ?? word)];
    lexicon.set(
      word,
      mapReadings(headword, pinyin => {
        // A note may be on a light syllable, or on its character's full tone.
        const noted = shifted(characters, pinyin, shifts);
        const full = withFullTones(characters, pinyin, listed);
        return shifted(characters, full, shifts).map((syllable, at) =>
          noted[at] === pinyin[at] ? syllable : (noted[at] ?? syllable),
        );
      }),
    );
  }
  applyStatements(
    lexicon,
    lines.filter(line => !SHIFT.test(line)).map(parseStatement),
  );
  return lexicon;
}
