import { respell, type Respelling } from '../respell';

// The letters follow the Royal Thai General System, which road signs use.

/** Consonants, with their sound at the start of a syllable and at its end. */
const CONSONANTS = [
  ['ก', 'k', 'k'],
  ['ขฃคฅฆ', 'kh', 'k'],
  ['ง', 'ng', 'ng'],
  ['จฉชฌ', 'ch', 't'],
  ['ซศษส', 's', 't'],
  ['ญ', 'y', 'n'],
  ['ฎด', 'd', 't'],
  ['ฏต', 't', 't'],
  ['ฐฑฒถทธ', 'th', 't'],
  ['ณน', 'n', 'n'],
  ['บ', 'b', 'p'],
  ['ป', 'p', 'p'],
  ['ผพภ', 'ph', 'p'],
  ['ฝฟ', 'f', 'p'],
  ['ม', 'm', 'm'],
  ['ย', 'y', 'i'],
  ['ร', 'r', 'n'],
  ['ลฬ', 'l', 'n'],
  ['ว', 'w', 'o'],
  ['หฮ', 'h', ''],
] as const;

/** A hyphen stands for the consonants that the vowel is written around. */
// prettier-ignore
const VOWELS: Record<string, string> = {
  '-ะ': 'a', '-ั': 'a', '-า': 'a', '-ำ': 'am', '-ิ': 'i', '-ี': 'i', '-ึ': 'ue',
  '-ื': 'ue', '-ือ': 'ue', '-ุ': 'u', '-ู': 'u', '-อ': 'o', '-ัว': 'ua', '-ว': 'ua',
  'เ-': 'e', 'เ-า': 'ao', 'เ-าะ': 'o', 'เ-อ': 'oe', 'เ-ิ': 'oe', 'เ-ีย': 'ia',
  'เ-ือ': 'uea', 'เ-ะ': 'e', 'แ-': 'ae', 'แ-ะ': 'ae', 'โ-': 'o', 'โ-ะ': 'o',
  'ไ-': 'ai',
};

/** Spellings that say something else, rewritten as they are said. */
const AS_SAID: Respelling[] = [
  // The mark ์ silences its letters: จันทร์.
  [/(?:[ทตด]ร|[ก-ฮ][\u0e34\u0e38]?)\u0e4c/g, ''],
  // A vowel written before two consonants that belongs to the second: แสดง, เฉพาะ.
  [
    /([เแ])([จฉถส])(?=[งดนพมรลว](?:[ก-ฮ]$|[\u0e48-\u0e4b]?อ$|าะ|ิ[ก-ฮ]$))/g,
    '$2ะ$1',
  ],
  // The ร of จริง and บัตร is silent, and so is the ย of ไทย.
  [
    /(?<=[จซศส])ร(?=[\u0e48-\u0e4b]?[\u0e30-\u0e39\u0e47])|(?<=.[ตทช]|ั.)ร$|(?<=ไ.)ย$/g,
    '',
  ],
  // Rare letters, as their common twins.
  [/ใ/g, 'ไ'],
  [/(?<=[กตทปศส])ฤ/g, 'ริ'],
  [/ฤ/g, 'รึ'],
  [/ฦ/g, 'ลึ'],
  // ทร is s in ทราบ, and รร is a or an.
  [/(?<!โ)ทร(?=[งา\u0e31\u0e38])/g, 'ซ'],
  [/รร(?=[ก-ฮ](?![\u0e30-\u0e39\u0e48-\u0e4b]))/g, 'ั'],
  [/รร/g, 'ัน'],
  // บริ-, โทร- and ก็ have a vowel that is not written.
  [/บริ/g, 'บอริ'],
  [/โทร(?=.)/g, 'โทระ'],
  [/(?<![เแ])ก็(?!อ)/g, 'กอ'],
  // เ-ย is เ-อ with a final: เลย.
  [/(เ[ก-ฮ]{1,2}[\u0e48-\u0e4b]?)ย(?![\u0e30-\u0e39\u0e48-\u0e4b])/g, '$1อย'],
  // A tone mark shows only where a syllable starts, so one kind will do.
  [/(?<=[ก-ฮ])[\u0e47-\u0e4b]/g, '^'],
  [/[\u0e2f\u0e3a\u0e45-\u0e4e]/g, ''],
];

const LEAD = '[เแโไ]';
/** What shows that the consonant before it starts a syllable. */
const SIGN = '[\u0e30-\u0e39^]';
/** Two consonants that can start a syllable together. */
const CLUSTER = `[กขคตปพฟ]ร|[กขคบปผพฟ]ล|ห[งญนมยรล]|อย(?=[าู]|\\^า)|[กขคห]ว(?=${SIGN})`;
const ONSET = `(?<=${LEAD})(?:${CLUSTER}|[ขห]ว)|(?:${CLUSTER})(?!$|${LEAD})|[ก-ฮ]`;
/** The part of the vowel that follows the onset. */
const VOWEL = `าะ|(?<=เ[ก-ฮ^]{1,3})อ(?=ะ)|(?:ีย|ือ|ัว|อ)(?!${SIGN})|[\u0e30-\u0e39]|(?<!${LEAD}.\\^?)ว(?=[ก-ฮ](?!${SIGN}))`;
/** A consonant that is no final, since a vowel or the last consonant needs it. */
const NEXT_SYLLABLE = `.(?:${SIGN}|อ(?!${SIGN})|ว?[ก-ฮ]$)|(?<!ั)(?:${CLUSTER})${SIGN}`;
/** ะ, ำ, ไ- and เ-า close the syllable themselves. */
const FINAL = `(?<![ะำ]|ไ[ก-ฮ]{1,2}\\^?|เ[ก-ฮ]{1,2}\\^?า)(?!${NEXT_SYLLABLE}|[หอ])[ก-ฮ]`;
const SYLLABLE = new RegExp(
  `(${LEAD}?)(${ONSET})\\^?(${VOWEL}|)ะ?(${FINAL}|)`,
  'g',
);

const soundsOf = (consonant: string) =>
  CONSONANTS.find(([letters]) => letters.includes(consonant));

function readSyllable(
  _: string,
  lead: string,
  onset: string,
  vowel: string,
  final: string,
) {
  // Before another consonant, ห and อ only set the tone.
  const start = onset
    .replace(/^[หอ](?=.)/, '')
    .replace(/./g, consonant => soundsOf(consonant)?.[1] ?? '');
  const unwritten = final ? 'o' : 'a';
  const middle = VOWELS[`${lead}-${vowel}`] ?? VOWELS[`-${vowel}`] ?? unwritten;
  return start + middle + (final && soundsOf(final)?.[2]);
}

/** Reads one word, without its tones. A vowel with no consonant is dropped. */
export function readThaiWord(word: string): string {
  return respell(word, AS_SAID)
    .replace(SYLLABLE, readSyllable)
    .replace(/[^a-z]/g, '');
}
