import { characterWidth } from '@/theme/textMeasures';
import { leadingOf } from '@/theme/textStyles';

// Any larger, and a phone's line holds too few characters to read as words.
const LARGEST = 84;
export const SHRINK = 0.92;

// Bold type runs wider than the usual guess, and a broken word is hard to read.
const WORD_ALLOWANCE = 1.25;
const UNSPACED = /^(zh|ja|th)/;

/** The largest type at which a text should fit a box with no word broken. */
export function fittingSize(
  text: string,
  language: string,
  box: { width: number; height: number },
): number {
  const character = characterWidth(language);
  const longestWord = UNSPACED.test(language)
    ? 1
    : Math.max(...text.split(/[\s-]/).map(word => word.length));
  const heightAt = (size: number) => {
    const perLine = Math.max(1, Math.floor(box.width / (character * size)));
    const lines = text
      .split('\n')
      .reduce((sum, line) => sum + Math.ceil((line.length || 1) / perLine), 0);
    return lines * size * leadingOf(language);
  };

  let size = Math.min(
    LARGEST,
    box.width / (longestWord * character * WORD_ALLOWANCE),
  );
  while (size > 1 && heightAt(size) > box.height) size *= SHRINK;
  return size;
}
