import { respell, type Respelling } from '../respell';

const VIRAMA = '\u094d';
/** A consonant or a vowel, with the marks that it carries. */
const LETTER = /.[\u0901-\u0903\u093c\u093e-\u094d]*/g;
/** With no mark but a nukta, a consonant is spelled with an a. */
const BARE_CONSONANT = /^[क-ह]\u093c?$/;
/** The last a is said after a cluster ending in y, r or v (mitra), and in -iya. */
const SAYS_LAST_A = /(?:\u094d[यरव]|[\u093f\u0940]य)$/;

const hasVowel = (letter = VIRAMA) => !letter.endsWith(VIRAMA);

/**
 * From the end of the word backwards: the a is silent at the end, and between
 * a vowel and a consonant that has a vowel of its own (kamarā is kamrā).
 */
function silenceA(word: string) {
  const letters: string[] = word.match(LETTER) ?? [];
  for (let index = letters.length - 1; index > 0; index--) {
    const [before = '', letter = '', after] = letters.slice(index - 1);
    const isSilent =
      after === undefined
        ? letters.slice(0, index).some(hasVowel) && !SAYS_LAST_A.test(word)
        : hasVowel(before) &&
          !before.endsWith('\u0902') &&
          /^[क-ह]/.test(after) &&
          hasVowel(after);
    if (isSilent && BARE_CONSONANT.test(letter)) letters[index] += VIRAMA;
  }
  return letters.join('');
}

/** Signs, written as the letters that a reader hears. */
const AS_LETTERS: Respelling[] = [
  [/ॐ/g, 'ओम्'],
  [/ऽ/g, ''],
  [/ज्ञ/g, 'ग्य'],
  [/\u0903/g, 'ह्'],
  // में is mein, and स्वयं is svayam.
  [/(?<=[\u0947ए])[\u0901\u0902]$/, 'इन्'],
  [/[\u0901\u0902](?=[प-म])|(?<=[क-ह])\u0902$/g, 'म्'],
  [/[\u0901\u0902]/g, 'न्'],
];

/** Marks that look right on screen but were typed another way. */
const MISTYPED: Respelling[] = [
  [/([\u0901\u0902])([\u093e-\u094c])/g, '$2$1'],
  [/([\u093e-\u094d])\u093c/g, '\u093c$1'],
  [/([\u0901\u0902\u093c\u093e-\u094d])\1+/g, '$1'],
  [/(?<![कखगजडढफ])\u093c/g, ''],
  [/\u093e\u0947/g, '\u094b'],
  [/\u093e\u0948/g, '\u094c'],
  [/अ\u093e/g, 'आ'],
  [/अ\u0949/g, 'ऑ'],
  [/अ\u094b/g, 'ओ'],
  [/अ\u094c/g, 'औ'],
  [/ए\u0947/g, 'ऐ'],
  [/\u0945\u0902/g, '\u0901'],
  [/\u0949\u0902/g, '\u093e\u0901'],
];

/** Respells one word in Devanagari as it is said. */
export function spellHindiAsSaid(word: string): string {
  const written = respell(word.normalize('NFD'), MISTYPED);
  return respell(silenceA(written), AS_LETTERS);
}
