import type { Dictionary, Word } from './Dictionary';

/** Outweighs rarity, so that a longer match always beats its own parts. */
const COST_OF_A_WORD = 20;

interface Split {
  word: Word;
  rest: Split | undefined;
  cost: number;
}

/**
 * Longest match over a run of Han characters. Where two matches overlap, as
 * 人参 and 参加 do in 有人参加, it takes the split with the fewest words, and
 * then the one with the commonest.
 */
export function segment(run: string, dictionary: Dictionary): Word[] {
  const bestFrom = new Array<Split | undefined>(run.length + 1);
  let start = run.length;
  for (const character of [...run].reverse()) {
    start -= character.length;
    const candidates = dictionary.wordsAt(run, start, character);
    let best: Split | undefined;
    for (const word of [dictionary.character(character), ...candidates]) {
      const rest = bestFrom[start + word.text.length];
      const cost = COST_OF_A_WORD + word.rarity + (rest?.cost ?? 0);
      if (!best || cost <= best.cost) best = { word, rest, cost };
    }
    bestFrom[start] = best;
  }

  const words: Word[] = [];
  for (let split = bestFrom[0]; split; split = split.rest) {
    words.push(split.word);
  }
  return words;
}
