import { MARK } from './packedDictionary';
import { ERHUA, type Choices, type Word } from './Word';
import { classesOf } from './wordClasses';

/** `usual` holds the syllables that the details may leave out. */
export function unpackWord(
  text: string,
  details: string,
  usual: string[],
): Word {
  const readingOf = (unusual: string[]) =>
    usual
      .map((syllable, index) => unusual[index] || syllable)
      .reduce((line, next) => line + (next === ERHUA ? '' : ' ') + next);

  const [main = '', ...others] = details.split(MARK.choice);
  const [marks = '', ...unusual] = main.split(MARK.part);
  const rarity = Number(marks.charAt(0));
  const classes = classesOf(marks.slice(1));
  const wordOf = (syllables: string[], choices?: Choices): Word => ({
    text,
    reading: readingOf(syllables),
    rarity,
    classes,
    choices,
  });
  if (others.length === 0) return wordOf(unusual);

  const choices: Choices = {
    as: new Map(),
    before: new Map(),
    after: new Map(),
  };
  for (const other of others) {
    const [packedCues = '', ...syllables] = other.split(MARK.part);
    const [kind, ...cues] = packedCues.split(MARK.cue);
    const choice = wordOf(syllables);
    for (const cue of cues) choices[kind as keyof Choices].set(cue, choice);
  }
  return wordOf(unusual, choices);
}
