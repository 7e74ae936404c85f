import { CLASS } from './wordClasses';
import { BACKWARD, fits, FORWARD, parsePattern } from './wordPattern';

const CLASSES = { 我: CLASS.pronoun, 书: CLASS.noun, '，': CLASS.edge };
const wordsOf = text =>
  Array.from(text, each => ({ text: each, classes: CLASSES[each] ?? 0 }));

test.each([
  ['pronoun', '我', true],
  ['noun 我', '我', true],
  ['noun', '我', false],
  ['edge', '', true],
  ['pronoun+的+noun', '我的书', true],
  ['pronoun+的+noun', '我的', false],
  ['把+…+noun', '把书', true],
  ['把+…+noun', '把我的书', true],
  ['把+…+noun', '把，书', false],
  ['把+…+noun', `把${'的'.repeat(20)}书`, false],
])('%s on %j is %s from either end', (source, text, expected) => {
  const words = wordsOf(text);
  const from = (at, direction) =>
    fits(parsePattern(source, direction), words, at, direction);

  expect(from(0, FORWARD)).toBe(expected);
  expect(from(words.length - 1, BACKWARD)).toBe(expected);
});
