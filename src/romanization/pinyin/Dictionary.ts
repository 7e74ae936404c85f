import { HAN } from '@/phrasebook/han';
import type { ChineseLang } from '@/phrasebook/languages';

import {
  HIGHEST_RARITY,
  MARK,
  type PackedDictionary,
} from './packedDictionary';
import { unpackWord } from './unpackWord';
import type { Word } from './Word';
import { CLASS_LETTERS } from './wordClasses';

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

  constructor(
    private readonly packed: PackedDictionary,
    private readonly lang: ChineseLang,
  ) {}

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
      word: isHeadword ? this.unpackHeadword(text, details) : undefined,
      packed: packed.slice(start, end),
      depth,
      longer: undefined,
    };
  }

  private unpackHeadword(text: string, details: string): Word {
    const usual = Array.from(
      text,
      character => this.character(codePointOf(character)).word.reading,
    );
    return unpackWord(text, this.forLanguage(details), usual);
  }

  private unpackCharacter(written: string): Character {
    // Half a surrogate pair would otherwise be found inside other characters.
    const isHan = HAN.test(written);
    const text = isHan ? this.simplifiedForm(written) : written;
    const line = isHan ? this.lineOf(text) : '';
    // A spelling can settle the reading, as 髮 does for 发, and then has its own.
    const details = isHan
      ? this.detailsOf(written) ||
        this.detailsOf(text) ||
        this.rareDetails(text)
      : detailsOfOtherScript(text);
    return {
      text,
      word: unpackWord(text, details, ['']),
      packed: line.slice(endOfField(line, 0)),
      depth: 0,
      longer: undefined,
      codePoint: codePointOf(text),
    };
  }

  private forLanguage(details: string): string {
    const [mainland = '', taiwan = mainland] = details.split(MARK.taiwan);
    return this.lang === 'zh-Hant' ? taiwan : mainland;
  }

  private simplifiedForm(character: string): string {
    const { simplifiedForms } = this.packed;
    const at = simplifiedForms.indexOf(character + MARK.part);
    if (at < 0) return character;
    const start = at + character.length + MARK.part.length;
    return simplifiedForms.slice(start, start + character.length);
  }

  private detailsOf(character: string): string {
    const line = this.lineOf(character);
    return this.forLanguage(line.slice(character.length, endOfField(line, 0)));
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

  private rareDetails(character: string): string {
    const { otherCharacters } = this.packed;
    const marks = HIGHEST_RARITY + CLASS_LETTERS.fragment;
    const at = otherCharacters.indexOf(character);
    if (at < 0) return marks;
    const reading = otherCharacters.slice(
      otherCharacters.lastIndexOf(MARK.field, at) + 1,
      otherCharacters.lastIndexOf(MARK.part, at),
    );
    return marks + MARK.part + reading;
  }
}

/** Latin letters are taken for a name or a thing. */
function detailsOfOtherScript(character: string): string {
  const { number, noun, edge } = CLASS_LETTERS;
  if (/[\d０-９]/.test(character)) return HIGHEST_RARITY + number;
  return HIGHEST_RARITY + (/[a-z]/i.test(character) ? noun : edge);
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
