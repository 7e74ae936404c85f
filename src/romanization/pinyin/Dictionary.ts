import { HAN } from '@/phrasebook/han';

import {
  HIGHEST_RARITY,
  MARK,
  type PackedDictionary,
} from './packedDictionary';
import { ERHUA, type Word } from './Word';

/** The start of one or more headwords. */
export interface Prefix {
  text: string;
  /** Set if it is a headword itself. */
  word: Word | undefined;
  /** The packed words that go on from it, each without its first character. */
  packed: string;
  /** How many code units of each packed word it covers. */
  depth: number;
  /** By the next code point: where those words begin, until they are unpacked. */
  longer: Map<number, number | Prefix> | undefined;
}

export interface Character extends Prefix {
  word: Word;
  codePoint: number;
}

/** A word's details begin with an ASCII character, and its text has none. */
const LAST_ASCII = 0x7f;

/** A tree of prefixes that unpacks only the branches a text asks for. */
export class Dictionary {
  private readonly characters = new Map<number, Character>();

  constructor(private readonly packed: PackedDictionary) {}

  /** Takes a character of either script, or of any other kind. */
  character(codePoint: number): Character {
    let character = this.characters.get(codePoint);
    if (!character) {
      character = this.unpackCharacter(String.fromCodePoint(codePoint));
      this.characters.set(codePoint, character);
    }
    return character;
  }

  /** The prefix one character longer, if any headword begins with it. */
  extend(prefix: Prefix, next: Character): Prefix | undefined {
    prefix.longer ??= indexNextCharacters(prefix);
    const known = prefix.longer.get(next.codePoint);
    if (typeof known !== 'number') return known;
    const longer = this.unpackPrefix(prefix, next, known);
    prefix.longer.set(next.codePoint, longer);
    return longer;
  }

  private unpackPrefix(
    shorter: Prefix,
    next: Character,
    start: number,
  ): Prefix {
    const text = shorter.text + next.text;
    const depth = shorter.depth + next.text.length;
    const { packed } = shorter;
    const lead = packed.slice(start, start + MARK.field.length + depth);
    let end = start;
    while (packed.startsWith(lead, end)) end = endOfField(packed, end + 1);

    const details = packed.slice(
      start + lead.length,
      endOfField(packed, start + 1),
    );
    const isHeadword = codePointOf(details) <= LAST_ASCII;
    return {
      text,
      word: isHeadword ? this.unpackWord(text, details) : undefined,
      packed: packed.slice(start, end),
      depth,
      longer: undefined,
    };
  }

  private unpackWord(text: string, details: string): Word {
    const [marks = '', ...unusual] = details.split(MARK.part);
    const reading = Array.from(
      text,
      (character, index) =>
        unusual[index] || this.character(codePointOf(character)).word.reading,
    ).reduce(
      (line, syllable) => line + (syllable === ERHUA ? '' : ' ') + syllable,
    );
    return createWord(text, marks, reading);
  }

  private unpackCharacter(written: string): Character {
    // Half a surrogate pair would otherwise be found inside other characters.
    const isHan = HAN.test(written);
    const text = isHan ? this.sharedForm(written) : written;
    const line = isHan ? this.lineOf(text) : '';
    const end = endOfField(line, 0);
    const [marks = '', reading = ''] = line
      .slice(text.length, end)
      .split(MARK.part);
    const word = line
      ? createWord(text, marks, reading)
      : createWord(
          text,
          String(HIGHEST_RARITY),
          isHan ? this.otherReading(text) : '',
        );
    return {
      text,
      word,
      packed: line.slice(end),
      depth: 0,
      longer: undefined,
      codePoint: codePointOf(text),
    };
  }

  private sharedForm(character: string): string {
    const { sharedForms } = this.packed;
    const at = sharedForms.indexOf(character + MARK.part);
    if (at < 0) return character;
    const start = at + character.length + MARK.part.length;
    return sharedForms.slice(start, endOfField(sharedForms, start));
  }

  private lineOf(character: string): string {
    const { words } = this.packed;
    let low = 0;
    for (let high = words.length; low < high;) {
      const middle = (low + high) >> 1;
      if ((words[middle] ?? '') < character) low = middle + 1;
      else high = middle;
    }
    const line = words[low];
    return line?.startsWith(character) ? line : '';
  }

  private otherReading(character: string): string {
    const { otherCharacters } = this.packed;
    const at = otherCharacters.indexOf(character);
    if (at < 0) return '';
    return otherCharacters.slice(
      otherCharacters.lastIndexOf(MARK.field, at) + 1,
      otherCharacters.lastIndexOf(MARK.part, at),
    );
  }
}

function indexNextCharacters({ packed, depth }: Prefix): Map<number, number> {
  const starts = new Map<number, number>();
  for (let at = 0; at < packed.length; at = endOfField(packed, at + 1)) {
    const next = codePointOf(packed, at + MARK.field.length + depth);
    if (next > LAST_ASCII && !starts.has(next)) starts.set(next, at);
  }
  return starts;
}

const codePointOf = (text: string, at = 0) => text.codePointAt(at) ?? 0;

function endOfField(packed: string, from: number): number {
  const end = packed.indexOf(MARK.field, from);
  return end < 0 ? packed.length : end;
}

function createWord(text: string, marks: string, reading: string): Word {
  return {
    text,
    reading,
    rarity: parseInt(marks, 10) || 0,
    isVerb: marks.includes(MARK.verb),
    isNoun: marks.includes(MARK.noun),
  };
}
