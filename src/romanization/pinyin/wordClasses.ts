/** The kinds of word that grammar tells apart, and their letters in the data. */
export const CLASS_LETTERS = {
  verb: 'v',
  /** A verb of one character, which a particle clings to. */
  shortVerb: 's',
  adjective: 'a',
  noun: 'n',
  food: 'f',
  /** A character that is seldom a word by itself, so it hints at a name. */
  fragment: 'x',
  /** Ends in a repeated character, as 慢慢 does. */
  doubled: 'w',
  title: 'h',
  pronoun: 'p',
  demonstrative: 'z',
  number: 'm',
  /** A number written in characters. */
  numeral: 'u',
  measure: 'q',
  time: 't',
  degree: 'g',
  adverb: 'd',
  negative: 'b',
  modal: 'o',
  preposition: 'i',
  conjunction: 'c',
  aspect: 'l',
  /** Joins a modifier to what it modifies: 的, 地. */
  link: 'j',
  /** Follows a verb to give its result, direction or length. */
  complement: 'r',
  /** Closes a clause, as 吗 does. */
  final: 'y',
  /** Its last syllable may rise: 一, 不, 从不. */
  rising: 'k',
  /** Punctuation, a space, or either end of the text. */
  edge: 'e',
} as const;

export type WordClass = keyof typeof CLASS_LETTERS;

/** One bit for each class, since a word can be in several. */
export const CLASS = Object.fromEntries(
  Object.keys(CLASS_LETTERS).map((name, index) => [name, 1 << index]),
) as Record<WordClass, number>;

const LETTERS = Object.values(CLASS_LETTERS).join('');

export function classesOf(letters: string): number {
  let classes = 0;
  for (const letter of letters) classes |= 1 << LETTERS.indexOf(letter);
  return classes;
}
