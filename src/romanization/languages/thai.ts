import { respell, type Respelling } from '../respell';
import type { ScriptRule } from '../ScriptRule';
import { readThaiWord } from './thaiSyllables';

/** Marks that look right on screen but were typed another way. */
const MISTYPED: Respelling[] = [
  [/เเ/g, 'แ'],
  [/([\u0e31\u0e34-\u0e3a\u0e47-\u0e4d])\1+/g, '$1'],
  [/([\u0e48-\u0e4c])([\u0e31\u0e34-\u0e39])/g, '$2$1'],
  [/\u0e4d([\u0e48-\u0e4b]?)า/g, '$1ำ'],
  [/ำ([\u0e48-\u0e4b])/g, '$1ำ'],
  [/ +ๆ/g, 'ๆ'],
];

/** One Thai letter in ICU's spelling, decomposed. An h with a mark is ห or ฮ. */
const SPELLED_LETTER =
  /[kctp][\u0300-\u036fʹ]*h(?![\u0304\u0323])|ng|[^\u0300-\u036fʹ]/g;
/** With its tone mark and the like, which ICU spells as accents. */
const WRITTEN_LETTER = /.[\u0e47-\u0e4e]*/g;

/**
 * ICU spells Thai letter for letter, which no one can say: ขอบ is k̄hxb. But it
 * puts spaces between the words, and this cuts the Thai at the same places.
 */
function wordsOf(written: string, spelled: string) {
  const letters = written.match(WRITTEN_LETTER) ?? [];
  const words = spelled
    .normalize('NFD')
    .split(' ')
    .slice(0, -1)
    .map(word => word.match(SPELLED_LETTER)?.length ?? 0)
    .map(length => letters.splice(0, length).join(''));
  return [...words, letters.join('')];
}

export const THAI: ScriptRule = {
  word: /([\u0e01-\u0e3a\u0e40-\u0e4e]+)/,
  prepare: text => respell(text, MISTYPED),
  transformId: 'Thai-Latin',
  tidy: (spelled, written) =>
    wordsOf(written, spelled)
      .join(' ')
      // ๆ repeats the word before it.
      .replace(/([^ ๆ]+) ?ๆ+ ?/g, '$1 $1 ')
      .replace(/\S+/g, readThaiWord)
      .trim(),
};
