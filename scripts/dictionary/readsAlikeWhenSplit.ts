import type { Lexicon } from './Lexicon';

/**
 * Whether a word is read the same however the app splits it.
 */
export function readsAlikeWhenSplit(word: string, lexicon: Lexicon): boolean {
  const characters = [...word];
  const whole = lexicon.get(word)?.pinyin;
  if (!whole || characters.length < 2) return false;
  return characters.every((_, start) =>
    characters.slice(start).every((_, extra) => {
      const part = lexicon.get(
        characters.slice(start, start + extra + 1).join(''),
      );
      return (
        !part ||
        (part.choices.length === 0 &&
          part.pinyin.every((syllable, at) => syllable === whole[start + at]))
      );
    }),
  );
}
