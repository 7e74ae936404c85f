import { readByPartner } from './partners';
import type { Rule } from './rules/Rule';
import type { Choices, Word } from './Word';
import { BACKWARD, fits, FORWARD, parsePattern } from './wordPattern';

/** Returns a function that picks the readings that depend on nearby words. */
export function createContextReader(rules: Rule[]) {
  const parsed = rules.map(({ role, precededBy, followedBy }) => ({
    role,
    precededBy: precededBy && parsePattern(precededBy, BACKWARD),
    followedBy: followedBy && parsePattern(followedBy, FORWARD),
  }));

  function readByRole(choices: Choices, words: Word[], at: number) {
    for (const { role, precededBy, followedBy } of parsed) {
      const choice = choices.as.get(role);
      if (
        choice &&
        (!precededBy || fits(precededBy, words, at - 1, BACKWARD)) &&
        (!followedBy || fits(followedBy, words, at + 1, FORWARD))
      ) {
        return choice;
      }
    }
    return undefined;
  }

  return (words: Word[]): Word[] =>
    words.map(
      (word, at) =>
        (word.choices &&
          (readByPartner(word.choices, words, at) ??
            readByRole(word.choices, words, at))) ??
        word,
    );
}
