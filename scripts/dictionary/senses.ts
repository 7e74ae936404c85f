import type { DictEntry } from './cedict';

const UNUSUAL_SENSE =
  /^(\((literary|archaic|old|classical|dialect|cantonese|onom|buddhism|tcm|[a-z ]*slang)|(\S+ )?variant of|see |used in|surname |abbr\. )|\((literary|archaic|old|dialect)\)$/i;
const SMALL_PLACE = /county|district|township|village/i;
const FOOD =
  /\b(bean|beef|berry|bread|bun|cabbage|cake|chicken|dumpling|edible|fish|fruit|meat|mushroom|mutton|noodle|pork|rice|sauce|sausage|shrimp|soup|tofu|vegetable)s?\b/;

function everydaySenses(entry: DictEntry): string[] {
  return entry.isName
    ? []
    : entry.senses.filter(sense => !UNUSUAL_SENSE.test(sense));
}

/** A name such as 中文 or 上海 is an everyday word, and that of a county is not. */
export function isRare(entry: DictEntry): boolean {
  return entry.isName
    ? entry.senses.every(
        sense => UNUSUAL_SENSE.test(sense) || SMALL_PLACE.test(sense),
      )
    : everydaySenses(entry).length === 0;
}

/** CC-CEDICT names no parts of speech, but glosses verbs with "to". */
export function isVerb(entry: DictEntry): boolean {
  return everydaySenses(entry).some(sense =>
    /(^|; )(\([^)]*\) )*to /.test(sense),
  );
}

export const isFood = ({ senses: [first = ''], isName }: DictEntry) =>
  !isName && FOOD.test(first);

/** Orders the entries of one headword, the likeliest first. */
export function byLikelihood(a: DictEntry, b: DictEntry): number {
  return (
    everydaySenses(b).length - everydaySenses(a).length ||
    b.senses.length - a.senses.length
  );
}
