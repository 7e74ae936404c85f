import type { Rule } from './Rule';

const SUBJECT = 'edge pronoun adverb time conjunction demonstrative 人 了';
const NUMBER = 'number number+edge';
const PREDICATE = 'verb modal negative adverb preposition';
const END = 'edge final+edge final+final';

/** The first rule that fits decides. With none, the dictionary does. */
export const GRAMMAR: Rule[] = [
  // 一 keeps its own tone as a digit.
  {
    role: 'laterDigit',
    precededBy: 'numeral 百 千 万 第',
    example: '二十一杯 yī',
  },
  { role: 'firstDigit', followedBy: 'numeral', example: '一九八四 yī' },

  // Names.
  { role: 'surname', precededBy: '姓 贵姓 叫 小 老 阿', example: '姓单 shàn' },
  { role: 'givenName', precededBy: 'fragment', example: '刘华先生 huá' },
  { role: 'surname', followedBy: 'title', example: '区先生 ōu' },
  {
    role: 'fullName',
    precededBy: 'edge 是 找 title',
    followedBy: 'fragment 小',
    example: '我是曾伟 zēng',
  },
  {
    role: 'foreign',
    precededBy: 'fragment',
    followedBy: 'fragment',
    example: '哈得逊河 dé',
  },

  // Measure words and adjectives.
  {
    role: 'only',
    precededBy: '这 那',
    followedBy: 'verb modal preposition 可能',
    example: '这只对你有效 zhǐ',
  },
  {
    role: 'measure',
    precededBy: `${NUMBER} demonstrative / ／ /+edge`,
    example: '5元/只就好 zhī',
  },
  { role: 'counted', precededBy: `${NUMBER} 哪 每`, example: '322弄 lòng' },
  { role: 'adjective', precededBy: 'degree', example: '太勒 lēi' },

  // A word by itself, as in a vocabulary list.
  { role: 'alone', precededBy: 'edge', followedBy: 'edge', example: '塞 sāi' },

  // After a verb. By itself, 不了 is "no, thanks".
  {
    role: 'reply',
    precededBy: 'edge pronoun adverb',
    followedBy: END,
    example: '不了，谢谢 le',
  },
  {
    role: 'potential',
    precededBy: 'verb+不 verb+得',
    example: '买得着 zháo',
  },
  { role: 'particle', precededBy: 'shortVerb', example: '吃得了吗 liǎo' },

  // After a subject, 得 is "get" if no verb can follow, and otherwise "must".
  {
    role: 'transitive',
    precededBy: `${SUBJECT} modal negative`,
    followedBy: 'edge 的 过 number',
    example: '他得过 dé',
  },
  { role: 'modal', precededBy: SUBJECT, example: '我得走了 děi' },
  {
    role: 'modal',
    precededBy: 'noun measure',
    followedBy: 'verb modal preposition time number measure noun 还',
    example: '这件事得告诉他 děi',
  },
  { role: 'modal', followedBy: '有', example: '做事得有计划 děi' },

  // 为 is "for" while its clause has a verb to come, and otherwise "as" or "is".
  { role: 'copula', precededBy: '以+…', example: '以磅为单位出售 wéi' },
  { role: 'copula', followedBy: 'noun+所', example: '为世人所喜爱 wéi' },
  {
    role: 'preposition',
    followedBy: '此 …+verb',
    example: '大家都为健康干杯 wèi',
  },
  {
    role: 'copula',
    precededBy: 'noun verb adverb time',
    example: '学费为两万 wéi',
  },

  // Nouns, dishes and verbs, by their surest signs.
  { role: 'afterObject', precededBy: '把+… 拿+…', example: '把我当朋友 dàng' },
  { role: 'noun', precededBy: 'measure 的', example: '一条缝 fèng' },
  { role: 'dish', precededBy: 'food', example: '麻辣肚 dǔ' },
  { role: 'dish', followedBy: 'food', example: '肚炒辣椒 dǔ' },
  {
    role: 'adverb',
    followedBy: `${PREDICATE} 得`,
    example: '你去还得买票 hái',
  },
  {
    role: 'verb',
    followedBy: 'aspect 得 一下 一下儿 不了 不上 不+complement',
    example: '老人种了 zhòng',
  },
  {
    role: 'verb',
    precededBy: 'modal 把+pronoun 把+…+noun',
    example: '我来种 zhòng',
  },
  {
    role: 'mainVerb',
    followedBy: `${END} 的 pronoun+edge pronoun+的 pronoun+measure pronoun+number`,
    example: '明天还你 huán',
  },

  // Weaker signs.
  { role: 'name', precededBy: 'fragment', example: '沙涌 chōng' },
  { role: 'name', followedBy: 'fragment', example: '柏斯 bó' },
  {
    role: 'predicate',
    precededBy: 'pronoun adverb negative 在 地',
    example: '怎么调 tiáo',
  },
  {
    role: 'predicate',
    followedBy: 'complement pronoun',
    example: '调给我 tiáo',
  },
  { role: 'last', followedBy: 'edge final', example: '按一，再按二 yī' },
  { role: 'prefix', followedBy: 'verb', example: '请重讲 chóng' },
  { role: 'suffix', precededBy: 'noun', example: '窗户缝 fèng' },
  {
    role: 'diminutive',
    precededBy: 'noun verb adjective measure',
    example: '小碗儿 wǎnr',
  },

  // 地 is "ground" where a noun is due, and otherwise makes an adverb.
  {
    role: 'afterManner',
    precededBy: 'doubled adjective',
    example: '开心地上楼梯 de',
  },
  {
    role: 'place',
    precededBy: 'edge number 满 preposition shortVerb demonstrative aspect',
    example: '满地都是 dì',
  },
  {
    role: 'adverbial',
    followedBy: `${PREDICATE} adjective degree pronoun noun`,
    example: '慢慢地走 de',
  },
];
