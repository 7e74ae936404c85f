import type { DictEntry } from './cedict';

const UNUSUAL_SENSE =
  /^(\((literary|archaic|old|classical|dialect|cantonese|onom|buddhism|tcm|[a-z ]*slang)|(\S+ )?variant of|see |used in|surname |abbr\. )|\((literary|archaic|old|dialect)\)$/i;

function everydaySenses(entry: DictEntry): string[] {
  return entry.isName
    ? []
    : entry.senses.filter(sense => !UNUSUAL_SENSE.test(sense));
}

export function isEveryday(entry: DictEntry): boolean {
  return everydaySenses(entry).length > 0;
}

/** CC-CEDICT names no parts of speech, but glosses verbs with "to". */
export function isVerb(entry: DictEntry): boolean {
  return everydaySenses(entry).some(sense =>
    /(^|; )(\([^)]*\) )*to /.test(sense),
  );
}

/** Orders the entries of one headword, the likeliest first. */
export function byLikelihood(a: DictEntry, b: DictEntry): number {
  return (
    everydaySenses(b).length - everydaySenses(a).length ||
    b.senses.length - a.senses.length
  );
}
