import type { RuleTable } from './Rule';
import {
  ADVERB,
  anyOf,
  DEGREE,
  DETERMINER,
  END,
  FINAL,
  GAP,
  isActionVerb,
  isDoubled,
  isNoun,
  isNoVerb,
  isOneCharacter,
  isShortVerb,
  MODAL,
  MORE,
  NUMBER,
  PRONOUN,
  START,
  TIME,
} from './wordClasses';

const SUBJECT = `(?:${START}|${PRONOUN}|${ADVERB}|${TIME}|[A-Za-z] ?|[这那哪][儿里个些样]?|[们人但了]|看来|所以|但是|不过|那么|为什么)`;
const PRIZE_OR_ILLNESS = anyOf(
  `第 .{0,3}[奖病癌症炎] 感冒 流感 [冠亚]军 [金银铜]牌 [满高]分 ${NUMBER}分(?!钟) 多少分(?!钟)`,
);
const DUTY =
  anyOf(`[先再去带花等问交付换买用] 赶[紧快] 马上 早点 提前 好好 自己 小心 注意
  排队 预[约订] 有(?![点些的道理意趣]) [今明]天 多[喝吃穿练学读看听说注运休锻]`);
const NO_COMPLEMENT = `(?!${DEGREE}|.不|[不像多让令没跟连快]|无法|要[命死]|厉害|[吓惊]人)`;
const COST = `(?:多少|多久|多长时间|${NUMBER}多?个?(?:小时|分钟|[天年月块元]))`;
const ADVERBIAL = anyOf('不[停断] 小心 高兴 安全 顺利 迅速 飞快 认真');
const BEGINS_WITH_GROUND = '地上 地下 地点 地道 地带 地理';
const ANIMAL =
  '[小大老黑白烤]?[猫狗鸟鸡鸭鹅羊猪兔猴熊虎狼鼠虫蚊蜜蝴蚂苍蜘狐狮青乌袜鞋眼耳脚]';

/** Particles, prepositions, adverbs and measure words. */
export const GRAMMAR_WORD_RULES: RuleTable = {
  // de links a verb to its complement, děi is "must", dé is "get".
  得: [
    { read: 'de', in: '得 得到 得出 得来 不得', previous: isShortVerb },
    { read: 'de', in: '得到', after: '感觉|感受|体会|想象' },
    { read: 'dé', in: '得了', before: PRIZE_OR_ILLNESS },
    { read: 'de le', in: '不得了', after: '[记认]' },
    { read: 'de liǎo', in: '得了', previous: isActionVerb },
    {
      read: 'dé',
      before: `过?${PRIZE_OR_ILLNESS}`,
      after: `${SUBJECT}|${MODAL}|容易|[没不]`,
    },
    { read: 'dé', after: SUBJECT, before: `的|${END}` },
    { read: 'děi', after: SUBJECT },
    { read: 'děi', previous: isNoun, before: NO_COMPLEMENT },
    {
      read: 'děi',
      after: '(?:[这那][个件些]?|的)..?|[子员口]',
      previous: isNoVerb,
      before: NO_COMPLEMENT,
    },
    { read: 'děi', before: `${DUTY}|${COST}` },
    { read: 'děi', in: '得到', after: SUBJECT, before: `${GAP}去(?!年)` },
    {
      read: 'děi',
      in: '得来',
      after: `${PRONOUN}|${ADVERB}`,
      before: `[一开]|${FINAL}`,
    },
  ],
  // de makes an adverb, dì is "ground".
  地: [
    {
      read: 'dì',
      after: `${DETERMINER}|[块片亩此该何把的在到于从扫拖擦种满落倒占买卖有了着]`,
      previous: isOneCharacter,
    },
    { read: 'dì', after: START },
    { read: 'dì', before: `[的是里很都也]|${FINAL}` },
    { read: 'de' },
    { read: 'de', in: BEGINS_WITH_GROUND, after: ADVERBIAL },
    { read: 'de', in: BEGINS_WITH_GROUND, previous: isDoubled },
  ],
  // liǎo is the complement of 吃不了.
  了: [
    { read: 'liǎo', after: `(?<!${START})不` },
    {
      read: 'le',
      in: '不了',
      after: `${START}|${PRONOUN}|[就也还]|还是`,
      before: FINAL,
    },
  ],
  // zhe marks a lasting action, zháo one that succeeds.
  着: [
    { read: 'zhù', spelled: '著', lang: 'zh-Hans', after: START },
    { read: 'zháo', after: '[不得]|没[睡找猜买见]' },
    { read: 'zháo', after: '(?<![正寻])[找猜]|睡', before: '(?!觉|呢)' },
    {
      read: 'zháo',
      after: '[点烧买见碰抓逮够吓烫冻伤]',
      previous: isOneCharacter,
      before: `了|没|${FINAL}`,
    },
    { read: 'zháo', after: `别[累饿]` },
    { read: 'zhe', in: '睡着', before: '呢' },
    {
      read: 'zháo',
      before: '了?[火凉迷魔]|什么急',
      previous: word => !isActionVerb(word),
    },
    {
      read: 'zhe',
      in: '着手 着眼 着想 着重 着地 着色 着装 着实 着名 着作 着书 着称',
      previous: isShortVerb,
    },
    { read: 'zhuó', in: '穿着', before: '打扮|得体|讲究|很|和|方面' },
    { read: 'zhuó', in: '穿着', after: '的|注意|讲究' },
  ],
  的: [
    { read: 'dī', in: '打的', before: '[去回来到过吧]|比较' },
    { read: 'dī', in: '打的', after: `${MODAL}|[们得]`, before: FINAL },
  ],
  // guo marks experience, guò is "across" or "spend".
  过: [
    {
      read: 'guò',
      after: '[走穿越跑游飞跳爬跨翻转绕开驶流路错放胜]',
      before: `(?!${FINAL})`,
    },
    {
      read: 'guo',
      previous: isActionVerb,
      before: '(?![得不着年节夜站头河桥]|日子|生日|春节|周末|马路)',
    },
  ],
  // A suffix, unless it is somebody's son.
  儿: [
    {
      read: 'ér',
      after: `(?<![\\u3400-\\u9fff])|${PRONOUN}|[一两的有无生养妻吾]`,
    },
    { read: 'r' },
  ],
  // wèi is "for", wéi is "as" or "to be".
  为: [
    {
      read: 'wéi',
      after: '[称视选译改变化转定评誉封升降设判立分约均颇尤较极甚]',
      previous: isOneCharacter,
    },
    {
      read: 'wéi',
      after: anyOf(
        '任命 当选 理解 解释 翻译 定义 [规确设]定 描述 表现 缩写 调整 转[变换化] [改演]变 简称 划分 平均 大约',
      ),
    },
    { read: 'wéi', after: `[称视选]${PRONOUN}` },
    { read: 'wèi', before: `${PRONOUN}|[此这那]` },
    { read: 'wéi', after: `(?<![可所难予加得足])以(?![后前及])${GAP}` },
    {
      read: 'wéi',
      after: `(?:[称视选拜]|选举|任命|收)(?:${PRONOUN}|之|其|[^们]{2,3})`,
    },
    {
      read: 'wéi',
      after:
        '[率量数度额积]|[学运]费|意思|人口|价格|时间|期限|日期|地址|号码|比分',
    },
    {
      read: 'wéi',
      before: ` ?${NUMBER}(?:[米元度比%％.:：]|公[里斤]|${END})|${GAP}所(?![有以做作])|${END}`,
    },
    {
      read: 'wèi',
      in: '人为 为人 有为 大为 所为',
      before: `${PRONOUN}|[此这那]|服务`,
    },
  ],
  // hái is "still", huán is "give back".
  还: [
    {
      read: 'huán',
      before: `[钱债款贷车账]|了|[得不][起了上清](?:${FINAL}|[钱债贷房])|不还|[你我他她您]们?(?:钱|的|${NUMBER}|${FINAL})|人情|信用卡|房贷|自行车|[这那]本书|回[去来]了`,
    },
    { read: 'huán', after: `${MORE}(?<!${START})`, before: `的|${FINAL}` },
    {
      read: 'huán',
      after: '[不没去]|[要能会该] ?|必须|忘[了记]|按时',
      before: `(?![是有在要会能没不很])`,
      previous: word => word.text.length === 1 || word.isVerb,
    },
    { read: 'huán', after: `把${GAP}|请|记得`, before: '到|回' },
    { read: 'huán', in: '还给', after: `把${GAP}` },
    {
      read: 'hái',
      in: '还给',
      before: `(?:${PRONOUN}|..)(?:[买做打写送带讲发寄留看唱倒拿]|介绍|准备)|了${PRONOUN}${NUMBER}`,
    },
  ],
  // zhǐ is "only", zhī counts animals and one of a pair.
  只: [
    {
      read: 'zhǐ',
      in: '只 只有 只要 只好 只能 只会',
      after: '(?:星期|礼拜|周|之|唯|万)[一二三四五六]',
    },
    { read: 'zhī', before: ANIMAL },
    { read: 'zhī', after: '[这那]', before: '不(?!过)' },
    { read: 'zhǐ', after: '[这那]', before: '[是会能要有需花用在对适不]|可能' },
    { read: 'zhī', after: `${DETERMINER}|[整好许很]多|整` },
    { read: 'zhī', in: '只有 只要 只好 只能 只会 只是', after: '[一两几哪每]' },
    {
      read: 'zhī',
      in: '只 只有 只好',
      spelled: '隻',
      after: `(?<!${START}|${PRONOUN}|[不就也还]|这是)`,
    },
  ],
  都: [{ read: 'dū', after: '[之古迁定]', previous: isOneCharacter }],
  个: [{ read: 'ge', after: `(?<!${START})` }],
  哦: [{ read: 'o', after: `(?<!${START})` }],
  喔: [{ read: 'o', after: `(?<!${START})` }],
  哪: [{ read: 'na', after: '天', before: `[!！,，]` }],
};
