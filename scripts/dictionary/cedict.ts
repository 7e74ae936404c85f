import { withToneMark } from '@/romanization/pinyin/toneMarks';

export interface DictEntry {
  traditional: string;
  simplified: string;
  /** One syllable for each character. */
  pinyin: string[];
  isName: boolean;
  /** Whether it names a measure word, as only nouns do. */
  isCounted: boolean;
  senses: string[];
}

const LINE = /^(\S+) (\S+) \[(.+?)\] \/(.*)\/\r?$/gm;
const ALL_HAN = /^[\p{Unified_Ideograph}〇]+$/u;
const NUMBERED_SYLLABLE = /^(?!xx)[a-zê:]+[1-5]$/i;

/**
 * Proverbs and foreign names are cut at their commas and dots. Headwords with
 * digits or Latin letters are left out: 110 would rewrite prices.
 */
export function parseCedict(source: string): DictEntry[] {
  return [...source.matchAll(LINE)].flatMap(
    ([, traditional = '', simplified = '', pinyin = '', senses = '']) => {
      const traditionalParts = traditional.split(/[，、·]/);
      const simplifiedParts = simplified.split(/[，、·]/);
      return pinyin.split(/ [,·] /).flatMap((part, index, parts) => {
        const syllables = part.split(' ');
        const spellings = {
          traditional: traditionalParts[index] ?? '',
          simplified: simplifiedParts[index] ?? '',
        };
        const isUsable =
          (parts.length === 1 || syllables.length > 2) &&
          syllables.every(syllable => NUMBERED_SYLLABLE.test(syllable)) &&
          Object.values(spellings).every(
            word => ALL_HAN.test(word) && [...word].length === syllables.length,
          );
        if (!isUsable) return [];
        return {
          ...spellings,
          pinyin: syllables.map(withToneMark),
          isName: /^[A-Z]/.test(part),
          isCounted: senses.includes('CL:'),
          senses: senses.split('/').filter(sense => !sense.startsWith('CL:')),
        };
      });
    },
  );
}
