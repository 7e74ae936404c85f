import type { Word } from './Word';
import { CLASS } from './wordClasses';

const RISEN: Record<string, string> = { yì: 'yí', bù: 'bú' };
// 个 counts although it has lost its tone, and 一 does not, having borrowed its.
const STARTS_FALLING = /^(?:[a-zü]*[àèìòùǜ]|ge\b)/;

/** How the yì of 一 and the bù of 不 are said before the text that follows. */
export function saidBefore(
  syllable: string,
  next: Pick<Word, 'text' | 'reading'>,
): string {
  const rises =
    STARTS_FALLING.test(next.reading) && !next.text.startsWith('一');
  return (rises && RISEN[syllable]) || syllable;
}

/** Marks 一 and 不 where they end a word. The dictionary has the others marked. */
export function changeTones(words: Word[]): Word[] {
  return words.map((word, at) => {
    const next = word.classes & CLASS.rising && words[at + 1];
    if (!next) return word;
    const { reading } = word;
    return {
      ...word,
      reading: reading.slice(0, -2) + saidBefore(reading.slice(-2), next),
    };
  });
}
