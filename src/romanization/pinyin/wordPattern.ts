import type { Word } from './Word';
import { CLASS, type WordClass } from './wordClasses';

export const BACKWARD = -1;
export const FORWARD = 1;
export type Direction = typeof BACKWARD | typeof FORWARD;

const GAP = '…';
/** Keeps reading linear in a text without punctuation. */
const LONGEST_GAP = 6;

/** What may come next, by class or by text, on the way out from a word. */
export interface WordPattern {
  isComplete: boolean;
  byClass: { classes: number; rest: WordPattern }[];
  byText: Map<string, WordPattern>;
  afterGap: WordPattern | undefined;
}

const emptyPattern = (): WordPattern => ({
  isComplete: false,
  byClass: [],
  byText: new Map(),
  afterGap: undefined,
});

function addStep(pattern: WordPattern, step: string): WordPattern {
  if (step === GAP) return (pattern.afterGap ??= emptyPattern());
  if (step in CLASS) {
    const rest = emptyPattern();
    pattern.byClass.push({ classes: CLASS[step as WordClass], rest });
    return rest;
  }
  const rest = pattern.byText.get(step) ?? emptyPattern();
  pattern.byText.set(step, rest);
  return rest;
}

/**
 * Spaces separate alternatives. Each is a word, the name of a class, or several
 * joined by `+`, where `…` stands for a few words of the same clause. So
 * `pronoun 把+…` fits 我, and also 把这本书.
 */
export function parsePattern(source: string, direction: Direction) {
  const pattern = emptyPattern();
  for (const alternative of source.split(' ')) {
    const steps = alternative.split('+');
    if (direction === BACKWARD) steps.reverse();
    steps.reduce(addStep, pattern).isComplete = true;
  }
  return pattern;
}

/** Whether the pattern fits from the word at `at` outwards. */
export function fits(
  pattern: WordPattern,
  words: Word[],
  at: number,
  direction: Direction,
): boolean {
  if (pattern.isComplete) return true;
  const word = words[at];
  const classes = word?.classes ?? CLASS.edge;
  const next = at + direction;
  for (const step of pattern.byClass) {
    if (classes & step.classes && fits(step.rest, words, next, direction)) {
      return true;
    }
  }
  const rest = word && pattern.byText.get(word.text);
  if (rest && fits(rest, words, next, direction)) return true;

  for (let gap = 0; pattern.afterGap && gap <= LONGEST_GAP; gap++) {
    const end = at + gap * direction;
    if (fits(pattern.afterGap, words, end, direction)) return true;
    if ((words[end]?.classes ?? CLASS.edge) & CLASS.edge) break;
  }
  return false;
}
