import type { JapaneseToken } from '../../modules/system-language';
import { holdsNonLatin } from './nonLatin';

/** Nearer to Hepburn. ICU writes a small kana with a tilde: ヴァ is vu~a. */
function respell(romaji: string) {
  return romaji
    .replace(/(sh|ch|j)i~y/g, '$1')
    .replace(/([aiueo])~\1/g, '$1$1')
    .replace(/(?<![b-df-hj-np-tv-z])u~(?=[aieo])/g, 'w')
    .replace(/(?<=[b-df-hj-np-tv-z])[aiueo]~(?=[aiueoy])/g, '')
    .replace(/(?<=\p{L})~(?!tsu)(?=\p{L})/gu, '')
    .replace(/n'n/g, 'nn')
    .replace(/d(?=zu|j)/g, '');
}

/** A small っ doubles the next consonant, even one in the next token. */
function resolveSmallTsu(romaji: string) {
  return romaji
    .replace(/~tsu *ch/g, 'tch')
    .replace(/~tsu *([bdfghjkprstz])/g, '$1$1')
    .replace(/~tsu/g, '');
}

function latinPunctuation(romaji: string) {
  return romaji
    .replace(/[「『]/g, ' “')
    .replace(/[」』]/g, '” ')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/・/g, ' ')
    .normalize('NFKC')
    .replace(/([,.!?])(?=\p{L})/gu, '$1 ')
    .replace(/ +(?=[,.!?:)”])|(?<=[(“]) +/g, '');
}

export function tidyRomaji(romaji: string): string {
  return latinPunctuation(resolveSmallTsu(respell(romaji)));
}

/**
 * Respells the particles that show without knowing where words end: を always,
 * and は after a foreign word or a demonstrative, or closing a clause.
 */
export function spellKanaAsSaid(text: string): string {
  return text
    .replace(/を/g, ' お ')
    .replace(/(?<=[ァ-ヺーA-Za-z]|[こそあ]れ)は/g, ' わ ')
    .replace(/(?<=[ぁ-のば-ん])は(?!\p{L})/gu, 'わ');
}

const PARTICLES: Record<string, string> = { へ: 'e', を: 'o' };
/** The second, third and fourth tones: rōmaji has none of these marks. */
const PINYIN_TONE = /[\u0300\u0301\u030c]/;

function readToken(word: string, reading: string) {
  const isRomaji = reading && !PINYIN_TONE.test(reading.normalize('NFD'));
  if (!isRomaji) return word;
  // Closing a word, は is the particle (では, こんにちは), except in はは.
  if (/(?<!は)は$/.test(word)) return reading.replace(/ha$/, 'wa');
  return PARTICLES[word] ?? respell(reading);
}

/** One reading from the tokens of iOS. What they cannot read stays as it is. */
export function joinJapaneseTokens(
  text: string,
  tokens: JapaneseToken[],
): string {
  let joined = '';
  let position = 0;
  for (const { start, end, reading } of tokens) {
    const word = text.slice(start, end);
    if (!holdsNonLatin(word)) continue;
    joined += `${text.slice(position, start)} ${readToken(word, reading)} `;
    position = end;
  }
  return latinPunctuation(resolveSmallTsu(joined + text.slice(position)));
}
