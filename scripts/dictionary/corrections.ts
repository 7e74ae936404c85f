const list = (text: string) => text.trim().split(/\s+/);

/** Reads `银行 yín háng` pairs, separated by commas. */
function readings(text: string): Map<string, string[]> {
  return new Map(
    text.split(',').map(pair => {
      const [word = '', ...syllables] = list(pair);
      return [word, syllables];
    }),
  );
}

/**
 * Characters whose commonest reading comes from inside words, with the reading
 * they have alone. A traditional form follows if it is read the same way.
 */
export const CHARACTER_READINGS = readings(`
  地 dì, 长長 cháng, 著 zhe, 乾 gān, 儿兒 ér, 谁誰 shéi, 妳 nǐ, 麽 me,
  尽 jìn, 脏 zāng, 切 qiē, 曲 qǔ, 弹彈 tán, 调調 tiáo, 待 dāi, 划 huá,
  露 lòu, 铺鋪舖 pū, 炸 zhá, 缝縫 féng, 盛 chéng, 咳 ké, 漂 piāo, 挣掙 zhèng,
  哄 hǒng, 泊 bó, 匙 chí, 茄 qié, 仆 pú, 杠 gàng, 拽 zhuài, 帖 tiě,
  幢 zhuàng, 遛 liù, 靓靚 liàng, 耶 yē, 椎 zhuī, 蛤 gé, 罢罷 bà, 呵 hē,
  甚 shèn, 削 xiāo, 剥剝 bāo, 撒 sǎ, 闷悶 mēn, 哦 ò, 徵 zhēng, 藉 jiè,
  教 jiāo, 嗯 en, 閤 hé
`);

/** Headwords whose everyday reading is not the one with the most senses. */
export const WORD_READINGS = readings(`
  大夫 dài fu, 教学 jiào xué, 教授 jiào shòu, 教会 jiào huì, 中式 zhōng shì,
  穿着 chuān zhe, 打的 dǎ de, 多重 duō zhòng, 看好 kàn hǎo, 省事 shěng shì,
  落空 luò kōng, 背着 bēi zhe, 明朝 míng cháo, 憎恶 zēng wù, 下咽 xià yàn,
  大汗 dà hàn, 公差 gōng chāi, 受累 shòu lèi, 卷子 juàn zi, 所长 suǒ zhǎng,
  播种 bō zhǒng, 疏散 shū sàn, 标识 biāo zhì, 重名 chóng míng, 铺面 pù miàn,
  便便 biàn bian, 上色 shàng sè, 呱呱 guā guā, 出圈 chū quān, 下调 xià tiáo,
  转头 zhuǎn tóu, 当天 dàng tiān, 当晚 dàng wǎn, 发卡 fà qiǎ, 一行 yī xíng,
  干嘛 gàn má, 电线杆 diàn xiàn gān, 露点 lù diǎn,
  告诉 gào su, 地方 dì fang, 多少 duō shao, 故事 gù shi, 生意 shēng yi,
  妻子 qī zi, 本事 běn shi, 起来 qǐ lai, 老公 lǎo gōng, 裁缝 cái feng,
  干干净净 gān gān jìng jìng, 花儿 huā r, 狗狗 gǒu gou, 煮熟 zhǔ shú, 磨碎 mó suì, 剥掉 bāo diào, 难处理 nán chǔ lǐ, 做作业 zuò zuò yè, 得了 dé le, 不公平 bù gōng píng
`);

/**
 * Rare headwords that are spelled like two everyday words side by side, and
 * would give one of them the wrong reading.
 */
export const NOT_WORDS = new Set(
  list(`
  中的 美的 面的 端的 破的 准的 寻的 标的 多目的
  到了 了了 了事 了局 了得 了无 了当 了知 公了 临了
  得看 得要 到得 过得 要得 得着 得气 得无 得直 得文 得中 得数 得令 得色
  得道 得便 得法 得荣 标得 照得 路得 利得 安得 万事得
  着花 着边 着紧 着忙 着数 着法 花着 失着 引着 正着 吸着 水着 无着 着劲 着意
  着然 着笔 着处 着衣 要着 要著 点着 找着 王著
  都会 上都 中都 于都 信都 商都 新都 曾都 望都 乐都 武都 江都 留都 旧都 花都
  计都 都安 三都 都护 国都
  回还 往还 放还 还报 还本 还口 还席 还阳
  为上 为夫 为师 为父 比为 敢为 色长 长机 长开 长男 道长
  人行 中行 世行 行会 行语 道行 国行 行商
  干等 干叶 干号 干儿 干面 天干 十干 比干 干宝 射干 干证
  在教 教子 从教 生教 见教 帮教 教长 教法 教安 教本 
  一更 二更 三更 四更 五更 初更 更博 更动 更代 更次 更深 更张 更楼
  便难 安难 山难 急难 死难 留难 难经 质难
  几米 几希 几微 几至 条几 香几 点将 爱将 将令 将才 运将 偏将 将伯
  发小 直发 发网 结发 接发 须发 发式 发脚 分当 才分 月分 应分 定分 守分
  地和 天和 应和 没药 日没 查没 要约 要功 要击 高要 吧主 吧务 摸吧 爆吧
  言中 料中 中举 间作 间使 用间 少间 少府 去重 重五 重又 
  倒蛋 倒把 倒木 倒阳 官倒 转去 转文 转游 空日 空子 只当 死当 过当 了当
  手把 西打 那知 吗哪 上声 号叫 呼号 家什 什菜 什器 篇什 班什 阿家 化子 工口
  猫只 牛只 犬只 确是 太过 个数 发白 发黄 发黑 发亮
  大只 处子 周处 并处 给事 来朝 有朝 朝日 半拉 别嘴 落忍 称多 看家 处在 那是 这不 可不 的款 在那儿 老到 去得 来得 干了
  地推 地接 地调 地保 地动 地力 地史 地台 地市 地书 地积 地级 地脚 地速 地钱 地头
  对地 性地 开地 要地 重地 见地 边地 熟地 敌地 整地 收地 抓地 飞地 局地 站地
  了却 请调 给水 给药 前调 后调
  天长 慢长 见长 子长 包长 保长 长多 长三 长毛 长针 长草区 得可以 倒着 家儿 老儿 可儿
`),
);

/**
 * Filed under their simplified forms although they read differently, because
 * software that converts between the scripts often writes them by mistake
 * (發明瞭, 這是隻給你的). The context rules take their spelling as a hint.
 */
export const MISCONVERTED_FORMS = '隻髮彆揹瞭';

/** Characters that are most often a word by themselves. */
export const FREE_CHARACTERS =
  '的了着地得是在不我你他她它很也都就还要会能和为给把被从到有没这那个吗呢吧中里请';

/** Frequent in the corpus, but hardly ever a word by themselves. */
export const BOUND_CHARACTERS = '么什子儿';
