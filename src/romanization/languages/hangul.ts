// The letters of a syllable, in the order in which Unicode numbers syllables.
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
const FIRST_SYLLABLE = 0xac00;
const PER_INITIAL = VOWELS.length * FINALS.length;

/** Spells syllables out, with a hyphen after each: 닭이 is ㄷㅏㄹㄱ-ㅇㅣ-. */
export function toLetters(text: string): string {
  return text.replace(/[가-힣]/g, syllable => {
    const index = syllable.charCodeAt(0) - FIRST_SYLLABLE;
    const initial = INITIALS.charAt(index / PER_INITIAL);
    const vowel = VOWELS.charAt((index % PER_INITIAL) / FINALS.length);
    return `${initial}${vowel}${FINALS[index % FINALS.length]}-`;
  });
}

/** The reverse of `toLetters`. */
export function toSyllables(letters: string): string {
  return letters.replace(
    /(.)(.)(.*?)-/g,
    (_, initial: string, vowel: string, final: string) =>
      String.fromCharCode(
        FIRST_SYLLABLE +
          INITIALS.indexOf(initial) * PER_INITIAL +
          VOWELS.indexOf(vowel) * FINALS.length +
          FINALS.indexOf(final),
      ),
  );
}
