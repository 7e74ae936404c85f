import type { Choices, Word } from './Word';
import { CLASS } from './wordClasses';
import { BACKWARD, FORWARD, type Direction } from './wordPattern';

const REACH = 4;

/** A verb reaches its object across 了, numbers and owners, but not these. */
const STOPS_FORWARD =
  CLASS.edge |
  CLASS.verb |
  CLASS.adjective |
  CLASS.modal |
  CLASS.adverb |
  CLASS.negative |
  CLASS.degree |
  CLASS.preposition |
  CLASS.conjunction;
/** Its subject or topic may stand before any number of adverbs. */
const STOPS_BACKWARD = CLASS.edge | CLASS.verb | CLASS.conjunction;

function search(
  partners: Map<string, Word>,
  words: Word[],
  from: number,
  direction: Direction,
  stops: number,
): Word | undefined {
  for (let step = 1; partners.size > 0 && step <= REACH; step++) {
    const word = words[from + step * direction];
    if (!word) break;
    // The last character names the kind: 自行车 is a 车, and 几天 counts 天.
    const choice =
      partners.get(word.text) ??
      (word.classes & (CLASS.noun | CLASS.measure)
        ? partners.get(word.text.slice(-1))
        : undefined);
    if (choice || word.classes & stops) return choice;
  }
  return undefined;
}

/** The reading that a word nearby calls for, as 钥匙 does in 还你的钥匙. */
export function readByPartner(
  { before, after }: Choices,
  words: Word[],
  at: number,
): Word | undefined {
  return (
    search(before, words, at, FORWARD, STOPS_FORWARD) ??
    search(after, words, at, BACKWARD, STOPS_BACKWARD)
  );
}
