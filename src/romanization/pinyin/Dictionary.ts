import { MARK, type PackedDictionary } from './packedDictionary';

export interface Word {
  text: string;
  /** Empty for anything that has no reading. */
  syllables: readonly string[];
  /** From 0 to 9. Decides between words that overlap. */
  rarity: number;
  isVerb: boolean;
}

const RARITY = { everydayWord: 0, rareWord: 3, unlisted: 9 };
const FIRST_HAN_CODE = 0x3005;

export class Dictionary {
  private readonly characters = new Map<string, Word>();

  constructor(private readonly packed: PackedDictionary) {}

  /** The spelling under which both scripts are filed. */
  sharedForm(character: string): string {
    return this.packed.sharedForms[character] ?? character;
  }

  character(character: string): Word {
    let word = this.characters.get(character);
    if (!word) {
      word = this.unpackCharacter(character);
      this.characters.set(character, word);
    }
    return word;
  }

  /** The words of two or more characters that `text` has at `start`. */
  wordsAt(text: string, start: number, first: string): Word[] {
    const found: Word[] = [];
    const list = this.packed.words[first];
    const restStart = start + first.length;
    const second = text[restStart];
    if (!list || !second || second.charCodeAt(0) < FIRST_HAN_CODE) return found;

    for (
      let at = list.indexOf(second);
      at >= 0;
      at = list.indexOf(second, at + 1)
    ) {
      if (list[at - 1] !== MARK.word) continue;
      let length = 1;
      while (
        list.charCodeAt(at + length) >= FIRST_HAN_CODE &&
        list[at + length] === text[restStart + length]
      ) {
        length++;
      }
      if (list.charCodeAt(at + length) >= FIRST_HAN_CODE) continue;
      found.push(
        this.unpackWord(
          text.slice(start, restStart + length),
          fieldAt(list, at + length),
        ),
      );
    }
    return found;
  }

  private unpackWord(text: string, details: string): Word {
    const [marks = '', ...unusual] = details.split(MARK.syllable);
    return {
      text,
      syllables: [...text].map(
        (character, index) =>
          unusual[index] || (this.character(character).syllables[0] ?? ''),
      ),
      rarity: marks.includes(MARK.rare) ? RARITY.rareWord : RARITY.everydayWord,
      isVerb: marks.includes(MARK.verb),
    };
  }

  private unpackCharacter(text: string): Word {
    const list = this.packed.words[text];
    if (list) {
      const isVerb = list[1] === MARK.verb;
      const syllables = [fieldAt(list, isVerb ? 2 : 1)];
      return { text, syllables, rarity: Number(list[0]), isVerb };
    }
    const { otherCharacters } = this.packed;
    const syllables = Object.keys(otherCharacters).filter(reading =>
      otherCharacters[reading]?.includes(text),
    );
    return { text, syllables, rarity: RARITY.unlisted, isVerb: false };
  }
}

function fieldAt(list: string, start: number): string {
  const end = list.indexOf(MARK.word, start);
  return list.slice(start, end < 0 ? undefined : end);
}
