import type { Phrase, PhraseContent, Provenance } from './model';

// Stored text holds no NUL.
const textsOf = ({ sourceText, translation, romanization }: PhraseContent) =>
  `${sourceText}\0${translation}\0${romanization ?? ''}`;

/**
 * The copies that a collection lacks. Each of its phrases stands for one copy:
 * the one with its id, however it was edited since, or else one with its texts.
 */
export function missingPhrases<Copy extends PhraseContent & Provenance>(
  present: readonly Phrase[],
  copies: readonly Copy[],
): Copy[] {
  const unmatched = new Map(present.map(phrase => [phrase.id, phrase]));
  const unknown = copies.filter(({ id = '' }) => !unmatched.delete(id));

  const spare = new Map<string, number>();
  for (const phrase of unmatched.values()) {
    const texts = textsOf(phrase);
    spare.set(texts, (spare.get(texts) ?? 0) + 1);
  }
  return unknown.filter(copy => {
    const texts = textsOf(copy);
    const count = spare.get(texts) ?? 0;
    if (count > 0) spare.set(texts, count - 1);
    return count === 0;
  });
}
