// Unicode files ʹ and ʿ under Common, and the kana length mark ー as well.
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}|ー/u;

export function holdsNonLatin(text: string): boolean {
  return NON_LATIN_LETTER.test(text);
}
