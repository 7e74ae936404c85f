import type { Word } from '../Word';

/** A pattern for any one of the space-separated words. */
export const anyOf = (words: string) =>
  `(?:${words.trim().split(/\s+/).join('|')})`;

const LETTER = '[\\u3400-\\u9fff\\w０-９]';
export const START = `(?<!${LETTER})`;
export const END = `(?!${LETTER})`;
export const MORE = `(?=${LETTER})`;
/** A few characters of the same clause. Bounded, to keep reading linear. */
export const GAP = `${LETTER}{0,10}`;
export const FINAL = `[了吗呢吧啊呀啦嘛]{0,2}${END}`;

export const NUMBER = '(?:[\\d０-９一二两三四五六七八九十百千万几半]{1,6}\\s?)';
export const DETERMINER = `(?:${NUMBER}|[这那哪每某各]|多少)`;
export const PRONOUN = anyOf('[我你您他她它牠咱]们? 谁 大家 自己 别人');
export const DEGREE = anyOf(
  '[很太真挺最更够超较蛮极] 非常 特别 十分 相当 [这那多]么 有点儿? 越来越',
);
export const MODAL = anyOf(
  '[要想会能该肯敢] 可以 必须 愿意 打算 喜欢 正在 开始',
);
export const ADVERB =
  anyOf(`[也都就还才又再先总可却只] 已经 一定 肯定 可能 大概 恐怕
  也许 至少 最少 起码 必须 还是 真的 确实 实在 到底 马上 迟早 早晚 首先`);
export const TIME =
  anyOf(`[今明后每][天年晚早] 现在 以后 然后 之前 以前 最后 时候 [早晚]上
  [上中下]午 周末 (?:周|星期)[一二三四五六日天] [这那下每]次 点钟?`);

export const isNoVerb = (word: Word) => !word.isVerb;
export const isNoun = (word: Word) => word.isNoun;
export const isOneCharacter = (word: Word) => word.text.length === 1;
export const isDoubled = (word: Word) => /(.)\1$/.test(word.text);

/** These have a verb sense in the dictionary, but seldom take a complement. */
const HELPERS =
  '要想会能该可就都也还才又再先总只得在是有没不和跟给把被让对为的了着过地好我你他她人';
export const isActionVerb = (word: Word) =>
  word.isVerb && !HELPERS.includes(word.text);
export const isShortVerb = (word: Word) =>
  isOneCharacter(word) && isActionVerb(word);
