import type { JapaneseToken } from '../../../modules/system-language';
import { joinWords } from '../joinWords';
import { holdsNonLatin } from '../nonLatin';
import { resolveSmallTsu, toHepburn } from './romaji';

const PARTICLES: Record<string, string> = { へ: 'e', を: 'o' };
/** The second, third and fourth tones: rōmaji has none of these marks. */
const PINYIN_TONE = /[\u0300\u0301\u030c]/;

function readToken(word: string, reading: string) {
  const isRomaji = reading && !PINYIN_TONE.test(reading.normalize('NFD'));
  if (!isRomaji) return word;
  const romaji = PARTICLES[word] ?? toHepburn(reading);
  // Closing a word, は is the particle (では, こんにちは), except in はは.
  return /(?<!は)は$/.test(word) ? romaji.replace(/ha$/, 'wa') : romaji;
}

/** One reading from the tokens of iOS. What they cannot read stays as it is. */
export function joinJapaneseTokens(
  text: string,
  tokens: JapaneseToken[],
): string {
  const pieces: string[] = [];
  let position = 0;
  for (const { start, end, reading } of tokens) {
    const word = text.slice(start, end);
    if (!holdsNonLatin(word)) continue;
    pieces.push(text.slice(position, start), readToken(word, reading));
    position = end;
  }
  return resolveSmallTsu(joinWords([...pieces, text.slice(position)]));
}
