import type { WordClass } from '@/romanization/pinyin/wordClasses';

import type { DictEntry } from './cedict';
import type { Usage } from './jieba';
import { isFood, isVerb } from './senses';
import { readLines, readStatements } from './vocabulary';

const NUMBER = '第?[〇零一二两三四五六七八九十百千万亿]+';
const WHOLE_NUMBER = new RegExp(`^${NUMBER}$`);
const DETERMINER = new RegExp(`^(${NUMBER}|[这那哪每某各几半])`);
/** These multiply a 一 before them, which is then no digit: 一百, 一两个. */
const STARTS_WITH_UNIT = /^[两百千万亿]/;

/** A character is a fragment if names are this share of the words that hold it, */
const SHARE_OF_NAMES = 0.3;
/** or if the corpus has it alone fewer times than this. */
const FEW_USES = 300;

export const LISTED_CLASSES = new Map<string, WordClass[]>();
for (const line of readLines('classes')) {
  const [name, ...words] = line.split(' ');
  for (const word of words) {
    const known = LISTED_CLASSES.get(word) ?? [];
    LISTED_CLASSES.set(word, [...known, name as WordClass]);
  }
}
const isListed = (word: string, name: WordClass) =>
  LISTED_CLASSES.get(word)?.includes(name);

const DISHES = new Set(readStatements('menus').flatMap(({ words }) => words));

function findNameCharacters(entries: Map<string, DictEntry[]>): Set<string> {
  const uses = [...entries]
    .filter(([word]) => word.length > 1)
    .flatMap(([word, [likeliest]]) =>
      Array.from(word, character => ({ character, isName: likeliest?.isName })),
    );
  return new Set(
    [...Map.groupBy(uses, use => use.character)]
      .filter(
        ([, all]) =>
          all.filter(use => use.isName).length >= all.length * SHARE_OF_NAMES,
      )
      .map(([character]) => character),
  );
}

/** jieba gives each word one tag, often a wrong one, so the glosses vote too. */
function openClass(entries: DictEntry[], tag: string): WordClass {
  const [likeliest] = entries;
  if (/^(a|ad|an|b|z)$/.test(tag)) return 'adjective';
  if (tag.startsWith('v')) {
    return !likeliest || entries.some(isVerb) ? 'verb' : 'adjective';
  }
  if (likeliest && isVerb(likeliest) && !likeliest.isCounted) return 'verb';
  if (tag === 't') return 'time';
  if (tag === 'c') return 'conjunction';
  if (tag === 'p') return 'preposition';
  return tag === 'd' ? 'adverb' : 'noun';
}

/** Returns a function that gives the classes of a word in simplified spelling. */
export function createClassifier(
  entries: Map<string, DictEntry[]>,
  usage: Map<string, Usage>,
) {
  const nameCharacters = findNameCharacters(entries);

  function unlistedClasses(word: string): WordClass[] {
    if (WHOLE_NUMBER.test(word)) {
      return STARTS_WITH_UNIT.test(word) ? ['number'] : ['number', 'numeral'];
    }
    if (isListed(word.replace(DETERMINER, ''), 'measure')) return ['measure'];
    // A word that only our vocabulary has is tagged like its first character.
    const { count = 0, tag = '' } =
      usage.get(entries.has(word) || usage.has(word) ? word : word.charAt(0)) ??
      {};
    const open = openClass(entries.get(word) ?? [], tag);
    if (word.length === 1) {
      const isFragment = nameCharacters.has(word) || count < FEW_USES;
      return isFragment ? [open, 'fragment'] : [open];
    }
    // The tags f and s are for places, such as 前面, which is no noodle.
    const endsInFood = !/^[fs]$/.test(tag) && isListed(word.slice(-1), 'food');
    const isEaten =
      open === 'noun' && (endsInFood || entries.get(word)?.some(isFood));
    return isEaten || DISHES.has(word) ? ['food'] : [open];
  }

  return (word: string): WordClass[] => {
    const classes = new Set(LISTED_CLASSES.get(word) ?? unlistedClasses(word));
    if (classes.has('food')) classes.add('noun');
    if (classes.has('verb') && word.length === 1) classes.add('shortVerb');
    if (/(.)\1$/.test(word)) classes.add('doubled');
    if (/^一$|不$/.test(word)) classes.add('rising');
    return [...classes];
  };
}
