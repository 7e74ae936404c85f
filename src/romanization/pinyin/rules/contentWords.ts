import type { RuleTable } from './Rule';
import {
  ADVERB,
  DEGREE,
  DETERMINER,
  END,
  FINAL,
  GAP,
  isOneCharacter,
  isShortVerb,
  MODAL,
  NUMBER,
  PRONOUN,
  START,
} from './wordClasses';

/** What stands before a verb, and seldom before a noun or an adjective. */
const VERB_LEAD = `(?:${PRONOUN}|${MODAL}|[请别再先在去来没地]|怎么|帮)`;

/** Verbs, adjectives and nouns. Comments give the dictionary's reading first. */
export const CONTENT_WORD_RULES: RuleTable = {
  // cháng long, zhǎng grow
  长: [
    {
      read: 'cháng',
      in: '长 长得 长大 长出',
      after: `${DEGREE}|[变多加拉延留]`,
    },
    { read: 'cháng', in: '长得', after: `比${GAP}`, before: '多' },
    { read: 'cháng', before: `了(?:一?[点些]|就|${FINAL})|着呢` },
    {
      read: 'zhǎng',
      before: `[了着在到胖痘草树满成]|的(?:${DEGREE}|像)|${NUMBER}岁|不[大高出胖好]|个[子儿]|[什甚]么|[这那]样|[这那]么[大高]|身体|越|知识|见识|胡子|叶子|起来|有[^多\\d]`,
    },
    {
      read: 'zhǎng',
      after: '[会能]|[正还]在|开始|容易',
      before: '(?!时间|时期|距离|[达长])',
    },
    {
      read: 'zhǎng',
      after: '[校市部班队局组厂院村镇省县]|护士|列车|乘务|厨师',
      before: `(?!${NUMBER}|时间)`,
    },
  ],
  // xíng go, all right; háng row, trade
  行: [
    { read: 'xíng', in: '行 一行', before: `不行|${NUMBER}?人|[吗吧么了]` },
    {
      read: 'háng',
      in: '行 一行',
      after: '[这那哪每第上下前后干做]',
      before: '字|代码|诗|的',
    },
    { read: 'háng', after: `${NUMBER}|[每哪各]|[干做][这那]|多少` },
    { read: 'háng', in: '一行' },
    { read: 'xíng', in: '同行', after: `[与和跟]${GAP}|结伴|一[路起]|人` },
  ],
  // gàn do, gān dry
  干: [
    { read: 'gān', spelled: '干', lang: 'zh-Hant', after: START, before: END },
    { read: 'gān', after: '[晒擦吹烘晾烤烧榨拧甩抽吸流哭喝变口未]|又.又' },
    {
      read: 'gān',
      after: `(?:${DEGREE})(?<![这那]么)|[条件块双]`,
      before: `的|${FINAL}`,
    },
    {
      read: 'gān',
      after:
        '(?:衣服|[袜裤]子|[水漆河井唇肤发地]|嗓子|毛巾)(?:已经|还没有?|[都还会就不没])*',
      before: `[了的得透]|${FINAL}`,
    },
    { read: 'gān', before: '毛巾|衣服|[布柴花锅红煸辣]|又|了?这杯|一杯' },
    { read: 'gān', after: '是|保持', before: `的${FINAL}` },
  ],
  乾: [
    { read: 'qián', lang: 'zh-Hans', after: START, before: END },
    { read: 'gàn', before: '什么|啥|活' },
  ],
  // zhǒng kind, zhòng to plant
  种: [
    {
      read: 'zhǒng',
      in: '种 种花 种树 种菜 种草 种地',
      after: `${DETERMINER}|[多有此同种]`,
    },
    {
      read: 'zhòng',
      before: '[了着过在下上满些点出]|一[些棵点]|[玉小水蔬土粮]',
    },
    { read: 'zhòng', after: `${VERB_LEAD}|${ADVERB}|里` },
  ],
  // zhòng heavy, chóng again
  重: [
    { read: 'zhòng', in: '重 重来 重做 重开 重装 重回', after: `${DEGREE}|多` },
    {
      read: 'chóng',
      before: '[写说拍发读看考打选订填画洗放念录买订办学走输拨]',
    },
    { read: 'chóng', in: '多重', before: '人格|身份|选择|国籍|性|含义' },
    { read: 'zhòng zhòng', in: '重重', before: '[地的]' },
  ],
  // shù number, shǔ to count
  数: [
    {
      read: 'shǔ',
      before: '[到了着得过完错钱羊]|一[数下遍]|不[清过完]|星星|[一1]',
      after: `(?<!${DETERMINER}个?|[个位])`,
    },
    { read: 'shǔ', before: `到${NUMBER}` },
    { read: 'shǔ', after: '数一|数了|就' },
    {
      read: 'shǔ',
      after: VERB_LEAD,
      before: '(?![十百千万年月日天周个次小分秒])',
    },
  ],
  // dào pour, reverse; dǎo fall
  倒: [
    {
      read: 'dào',
      before: `[了上]?(?:${NUMBER})?[杯点些碗]|[掉出满进入]|了(?!下|一[地片]|${FINAL})`,
    },
    { read: 'dào', after: '(?:垃圾|[水茶酒汤])[都全]?|[拿贴挂]' },
    { read: 'dào', after: `把${GAP}`, before: '[在进到入]' },
    {
      read: 'dǎo',
      before: `[了在向]|时差|[得不][了下]|地铁|公交|${NUMBER}[次趟]车`,
    },
    { read: 'dǎo', previous: isShortVerb, after: '(?<![帮请来去说])' },
    { read: 'dǎo', after: '[累醉滑不]', before: FINAL },
  ],
  // kōng empty, kòng free time
  空: [
    { read: 'kōng', in: '空 有空', before: '的?[房座位瓶杯盒箱车桌]' },
    {
      read: 'kòng',
      after: '[有没抽点个]',
      before: `[儿的就再来去吗时跟和陪]|一起|${FINAL}`,
    },
    { read: 'kòng', after: '没有?' },
    { read: 'kòng', before: '出|儿' },
  ],
  // jiào sleep, jué feel
  觉: [{ read: 'jiào', after: `睡${GAP}|[一午懒个]` }],
  // bèi back, recite; bēi carry
  背: [
    {
      read: 'bèi',
      in: '背 背着',
      before: `着?(?:手|${PRONOUN}[^走去回上下过到])`,
      after: `(?<!${MODAL}|[来我])`,
    },
    {
      read: 'bēi',
      before: `[起我你他她]|[得不]动|了?一?个|[书背]包|孩子|行李|黑锅`,
    },
    { read: 'bēi', spelled: '揹' },
  ],
  // tiáo adjust, diào transfer or key
  调: [
    {
      read: 'diào',
      before: '[走来去往职离]|[到回](?!.{0,3}[点度档音式台道]|最)',
    },
    { read: 'tiáo', in: '音调', after: '声' },
    { read: 'diào', after: '[A-G被大小个的跑走]' },
  ],
  // zhuǎn turn, zhuàn spin
  转: [
    {
      read: 'zhuàn',
      before: `了?(?:${NUMBER}|个)圈|[一了]转|个不停|得|起来|了半天`,
    },
    {
      read: 'zhuàn',
      after: `[绕围]${GAP}|转[一了]|到处|随便|(?:轮子|风扇|地球)[在不]?`,
    },
  ],
  // dāng be, when; dàng treat as
  当: [
    { read: 'dàng', after: `[把拿]${GAP}|上[了过]${GAP}|上${PRONOUN}的` },
    {
      read: 'dàng',
      after: `${PRONOUN}|[就只别]`,
      before: `${PRONOUN}(?:是|没)|没`,
    },
    { read: 'dàng', before: '饭吃' },
    { read: 'dāng', in: '不当 正当', before: `${PRONOUN}|[兵官]|老师|医生|个` },
  ],
  // zhōng middle, zhòng hit
  中: [
    { read: 'zhòng', before: '了(?!解)|过?(?:大|头|.等)?奖|过?彩票' },
    {
      read: 'zhōng',
      in: '看中 考中 说中 选中 打中',
      before: '[文国学医餐药午间心]',
    },
    { read: 'zhòng', after: '[猜射击砸]|[猜打射]不' },
  ],
  // fā send, fà hair
  发: [
    {
      read: 'fà',
      after: '[理剪染烫][了个过]|[棕红褐灰秀护]',
      previous: isOneCharacter,
    },
    { read: 'fà', after: '[剪烫]' },
    { read: 'fa', after: '[白黑长短过洗]头' },
    { read: 'fà', spelled: '髮' },
  ],
  // jiāo teach, jiào teaching or religion
  教: [
    { read: 'jiāo', in: '请教', after: START, before: '我' },
    { read: 'jiāo', in: '教学', before: '生' },
    { read: 'jiāo', in: '家教', after: '[在大回]' },
    { read: 'jiāo', in: '教会', before: `${PRONOUN}|了|孩子` },
    { read: 'jiào', after: '信(?:什么|[了过])' },
  ],
  // jiǎ false, jià leave
  假: [
    {
      read: 'jià',
      after: `[请放休]${GAP}(?<!是)|[天周月]的?`,
      before: '(?![的装])',
    },
  ],
  // liàng amount, liáng to measure
  量: [
    { read: 'liáng', before: '[了过量]|一[下量]|体[温重]|血压|尺寸|身高' },
    { read: 'liáng', after: `${VERB_LEAD}|量[一了]?` },
  ],
  // dāi stay, dài treat or await
  待: [{ read: 'dài', before: `${PRONOUN}|[人售定办机]|处理|解决` }],
  // chù place, chǔ get along
  处: [
    { read: 'chǔ', after: `${PRONOUN}|${ADVERB}|[正仍]|一直`, before: '在' },
    {
      read: 'chǔ',
      before: '[得以]|不[来好]|好|对象',
      after: `(?<!${DETERMINER})`,
    },
  ],
  // xì department, jì to tie
  系: [
    {
      read: 'jì',
      before:
        '[好紧着了]|一?[下条]|鞋带|安全带|领带|围[巾裙]|皮带|腰带|在.{0,3}上',
      after: '(?<![文学语理律史])',
    },
  ],
  // luò fall, là leave behind
  落: [
    {
      read: 'là',
      in: '落 落下',
      after: `把${GAP}|东西|手机|钱包|钥匙|护照|行李|[包伞书]`,
      before: `[在了]|.{1,4}[上里]|${FINAL}`,
    },
    { read: 'là', in: '落 落下', before: '了?(?:什么|东西)' },
  ],
  // tù vomit, tǔ spit
  吐: [{ read: 'tù', before: `了?${FINAL}|[得过]|了${NUMBER}次` }],
  // zhá fry, zhà explode
  炸: [{ read: 'zhà', before: `[掉死毁开伤飞]|了${FINAL}` }],
  // xiāng mutually, xiàng likeness
  相: [{ read: 'xiàng', after: `照${GAP}[张个了过的]|照[张个了过]` }],
  间: [{ read: 'jiān', in: '间隔 间接', after: '[之中房时]' }],
  应: [{ read: 'yīng', in: '应对', before: `${GAP}负责` }],
  冲: [{ read: 'chòng', before: `着|${PRONOUN}(?:[笑喊叫来]|发|点头)` }],
  散: [{ read: 'sǎn', after: '鞋带|头发' }],
  扎: [{ read: 'zā', before: `[着了个]?(?:头发|辫子|马尾)` }],
  晕: [{ read: 'yùn', before: '飞机|[高血针]' }],
  闷: [{ read: 'mèn', after: `心[里情]${GAP}` }],
  分: [{ read: 'fèn', in: '分子', after: '[怖识极罪法]|危险|极端|激进|一' }],
  差: [{ read: 'chāi', after: '出[了过个趟次]{1,2}|出了?一[趟次]' }],
  卷: [{ read: 'juàn', after: `第${GAP}|[上下考]` }],
  宿: [{ read: 'xiǔ', after: `${NUMBER}|整` }],
  缝: [{ read: 'fèng', after: '[条道个门墙]' }],
  钉: [{ read: 'dìng', before: '[在上到住了好着]|[钉扣]子' }],
  扇: [{ read: 'shān', before: `了|${PRONOUN}|扇子|耳光` }],
  挨: [{ read: 'ái', before: '[了过打骂饿批揍冻]' }],
  撒: [{ read: 'sā', before: `${GAP}[谎尿娇]` }],
  铺: [{ read: 'pù', after: '[上中下的个家间]', before: '(?![了着上满床])' }],
  弹: [{ read: 'dàn', after: '[颗枚]' }],
  曾: [
    { read: 'zēng', after: '姓' },
    { read: 'zēng', before: '先生|女士|小姐|老师' },
  ],
  粘: [{ read: 'nián', after: DEGREE }],
  好: [{ read: 'hǎo', in: '好学', after: `[语文](?:${DEGREE}|不)?|不` }],
  斗: [{ read: 'dǒu', spelled: '斗', lang: 'zh-Hant' }],
};
