import { respell, type Respelling } from '../respell';

/** For decomposed letters. ICU writes a small kana with a tilde: ヴァ is vu~a. */
const HEPBURN: Respelling[] = [
  // ヂ and ヅ are said as ジ and ズ.
  [/dd(?=([jz]))/g, '$1'],
  [/d(?=[jz])/g, ''],
  // A small vowel lengthens the same vowel, and replaces or glides from another.
  [/(?<=[kgnhbpmr])yi/g, 'ii'],
  [/(sh|ch|j)i~(?:y|(?=e))/g, '$1'],
  [/([aiueo])~\1(?!\u0304)/g, '$1$1'],
  [/(?<![b-df-hj-np-tv-z])u~(?=[aieo])/g, 'w'],
  [/(?<![b-df-hj-np-tv-z])i~(?=e)/g, 'y'],
  [/(?<=[kg])u~(?=[aieo])/g, 'w'],
  [/(?<=[kgnhbpmr])i~(?=e)/g, 'y'],
  [
    /(?<=[fvtd]|ts|[sz](?=u~i))[aiueo]~(?=[aiueo])|(?<=[b-df-hj-np-tv-z])[aiueo]~(?=y)/g,
    '',
  ],
  [/~(?!tsu)/g, ''],
  // An apostrophe keeps ん from a vowel, and only a vowel can be long.
  [/n'(?![aiueoy])/g, 'n'],
  [/(?<![aiueo])\u0304/g, ''],
];

/** One word as ICU or the tokenizer of iOS spells it, in Hepburn's letters. */
export function toHepburn(spelled: string): string {
  return respell(spelled.normalize('NFD'), HEPBURN).normalize();
}

const SMALL_TSU: Respelling[] = [
  [/~tsu *ch/g, 'tch'],
  [/~tsu *([b-df-hj-np-tv-z])/g, '$1$1'],
  [/~tsu/g, ''],
];

/** A small っ doubles the next consonant, even one in the next word. */
export function resolveSmallTsu(romaji: string): string {
  return respell(romaji, SMALL_TSU);
}
