import type { Character, Dictionary, Prefix } from './Dictionary';
import type { Word } from './Word';

/** Outweighs rarity, so that a longer match always beats its own parts. */
const COST_OF_A_WORD = 20;

/** The best split of the text from one character onwards. */
interface Split {
  character: Character;
  /** The same from the next character. */
  next: Split | undefined;
  word: Word;
  afterWord: Split | undefined;
  cost: number;
}

const costOf = (word: Word, rest: Split | undefined) =>
  COST_OF_A_WORD + word.rarity + (rest?.cost ?? 0);

function bestSplit(
  character: Character,
  next: Split | undefined,
  dictionary: Dictionary,
): Split {
  let word = character.word;
  let afterWord = next;
  let cost = costOf(word, next);
  let prefix: Prefix | undefined = character;
  for (let last = next; last; last = last.next) {
    prefix = dictionary.extend(prefix, last.character);
    if (!prefix) break;
    if (prefix.word && costOf(prefix.word, last.next) <= cost) {
      word = prefix.word;
      afterWord = last.next;
      cost = costOf(word, afterWord);
    }
  }
  return { character, next, word, afterWord, cost };
}

/**
 * Longest match. Where two matches overlap, as 人参 and 参加 do in 三人参加, it
 * takes the split with the fewest words, and then the one with the commonest.
 */
export function segment(text: string, dictionary: Dictionary): Word[] {
  let split: Split | undefined;
  for (let at = text.length - 1; at >= 0; at--) {
    // Step over the second half of a surrogate pair.
    if ((text.codePointAt(at - 1) ?? 0) > 0xffff) at--;
    const character = dictionary.character(text.codePointAt(at) ?? 0);
    split = bestSplit(character, split, dictionary);
  }
  const words: Word[] = [];
  for (; split; split = split.afterWord) words.push(split.word);
  return words;
}
