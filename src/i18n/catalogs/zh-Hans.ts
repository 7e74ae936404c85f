import type { Catalog } from '../Catalog';

export const zhHans: Catalog = {
  ownName: '简体中文',

  languages: {
    ar: '阿拉伯语',
    'zh-Hans': '中文（简体）',
    'zh-Hant': '中文（繁体）',
    nl: '荷兰语',
    en: '英语',
    fr: '法语',
    de: '德语',
    hi: '印地语',
    id: '印度尼西亚语',
    it: '意大利语',
    ja: '日语',
    ko: '韩语',
    pl: '波兰语',
    'pt-BR': '葡萄牙语（巴西）',
    ru: '俄语',
    es: '西班牙语',
    th: '泰语',
    tr: '土耳其语',
    uk: '乌克兰语',
    vi: '越南语',
  },

  counted: {
    phraseCount: {
      other: '{count} 条短语',
    },
    deleteCollectionWarning: {
      other: '其中的 {count} 条短语也将一并删除。此操作无法撤销。',
    },
  },

  text: {
    // Everywhere
    back: '返回',
    cancel: '取消',
    close: '关闭',
    delete: '删除',
    retry: '重试',
    loading: '正在加载',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first}到{second}',

    // Failures
    saveFailed: '无法保存，请重试',
    openFailed: '无法打开你的短语手册',
    openUnreachable: '此设备的存储没有响应。未做任何更改。',
    openInOtherTab:
      '它可能已在另一个标签页中打开。请关闭该标签页后重试。未做任何更改。',
    openUnreadable:
      '文件已损坏，其中的短语都无法读取。无论如何选择，该文件都会保留。',
    openNewer: '它由此应用的较新版本保存。请更新应用后再打开。未做任何更改。',
    openUnwritable:
      '设备的存储空间可能不足。请释放一些空间后重试。未丢失任何内容。',
    startAfresh: '重新开始',
    repairInstead: '没有更新？修复文件',
    recoveredAll: '你的短语手册曾损坏。已找回 {phrases}，没有丢失。',
    recoveredSome: '你的短语手册曾损坏。已找回 {phrases}，但可能有部分丢失。',
    noRoomToRepair: '请释放一些空间并重新启动应用，在此之前无法保存。',
    readFailed: '无法加载你的短语',
    nothingChanged: '未做任何更改。',
    screenFailed: '出了点问题',
    screenFailedDetail: '已保存的短语不受影响。',
    backToCollections: '返回短语集',

    // Choose pair
    choosePair: '选择语言',
    choosePairIntro: '用第一种语言写下短语，并保存第二种语言的译文。',
    firstLanguage: '第一种语言',
    secondLanguage: '第二种语言',
    chooseLanguage: '选择一种语言',
    sameLanguage: '请选择两种不同的语言',
    continue: '继续',

    // Collections
    collections: '短语集',
    noCollections: '还没有短语集',
    newPair: '新建语言对',
    deleteCollectionTitle: '要删除“{pair}”吗？',
    deleteCollectionHint: '滑动或长按短语集即可将其删除。',

    // Phrase list
    search: '搜索短语',
    clearSearch: '清除搜索内容',
    noMatches: '无匹配结果',
    noPhrases: '还没有短语。点按 + 即可添加',
    addPhrase: '添加短语',
    editPhraseHint: '编辑此短语',
    play: '播放：{phrase}',
    stopPlaying: '停止播放：{phrase}',
    reorder: '调整顺序：{phrase}',
    reorderHint: '长按后拖动',
    reorderOffInSearch: '清除搜索内容后可调整短语顺序',
    moveUp: '上移',
    moveDown: '下移',
    movedTo: '已移到第 {position} 位，共 {total} 条',
    noVoice: '未安装{language}语音',
    speechFailed: '无法播放此短语',

    // Phrase editor
    newPhrase: '新建短语',
    editPhrase: '编辑短语',
    save: '保存',
    sourceLabel: '{language}短语',
    translationLabel: '{language}译文',
    readingLabel: '{language}读音',
    readingPlaceholder: '选填，使用拉丁字母',
    sourceTooLong: '短语过长，最多 {limit} 个字符。',
    translationTooLong: '译文过长，最多 {limit} 个字符。',
    readingTooLong: '读音过长，最多 {limit} 个字符。',
    characterCount: '{count}/{limit}',
    use: '使用',
    useSource: '使用建议的原文',
    useTranslation: '使用建议的译文',
    useReading: '使用建议的读音',
    suggested: '来自建议',
    checkSource: '译文已更改，请检查原文',
    checkTranslation: '原文已更改，请检查译文',
    checkReading: '文字已更改，请检查读音',
    saveAgainToKeep: '尚未保存。如无需修改，请再次保存',
    noReadingTooLong: '没有读音：读音会超出长度限制',
    noReadingMade: '无法为这段文字生成读音',
    readingMayBeOff: '可能需要修正',
    translationUnsupported: '此设备不支持该语言对的自动翻译',
    packNeeded: '需要语言包',
    download: '下载',
    downloading: '正在下载…',
    downloadFailed: '无法下载语言包。需要网络连接。',
    downloadInSettings: '请打开手机的“设置”，搜索“翻译”，然后下载这两种语言。',
    suggestionUnavailable: '暂时无法提供建议',
    deletePhrase: '删除短语',
    deletePhraseTitle: '要删除此短语吗？',
    cannotBeUndone: '此操作无法撤销。',
    discardTitle: '要放弃更改吗？',
    discardDetail: '你的更改尚未保存。',
    discard: '放弃',
    keepEditing: '继续编辑',

    // Settings
    settings: '设置',
    general: '通用',
    interfaceLanguage: '界面语言',
    interfaceLanguageDetail: '跟随系统，可在系统设置中更改。',
    speech: '朗读',
    speechRate: '语速',
    slower: '较慢',
    faster: '较快',
    normalRate: '{rate}（正常）',
    otherRate: '{rate}',
    checkVoices: '检查语音',
    voiceInstalled: '已安装',
    voiceMissing: '未安装',
    voicesStepsIos:
      '要添加语音，请依次打开“设置”“辅助功能”“朗读内容”（或“阅读与朗读”）和“声音”。',
    voicesStepsAndroid:
      '要添加语音，请打开“文字转语音”设置，然后安装相应语言的语音数据。',
    voicesStepsWeb:
      '要添加语音，请在此设备的语音设置中安装，然后重新启动浏览器。',
    openSystemSettings: '打开系统设置',
    backup: '备份',
    saveBackup: '保存备份',
    restoreBackup: '从备份恢复',
    restoreBackupDetail: '只添加缺少的内容，不会删除任何内容',
    backupSaved: '已备份 {phrases}',
    backupRestored: '已从备份添加 {phrases}',
    backupTooLarge: '文件过大，备份最大为 {limit} MB。',
    backupForeign: '此文件不是本应用的备份。',
    backupNotUtf8:
      '此文件不是 UTF-8 编码的备份。如果编辑过，请以 UTF-8 重新保存。',
    backupIncomplete: '此备份不完整或已损坏。',
    backupNewer: '此备份来自较新的版本，请更新应用后再恢复。',
    backupBadCollection: '此备份中第 {collection} 个短语集的语言或内容无效。',
    backupBadPhrase:
      '此备份中第 {collection} 个短语集的第 {phrase} 条为空或过长。',
    backupUnreadable: '无法读取此文件，请重试',

    // About
    about: '关于',
    version: '版本 {version}',
    aboutOfflineTitle: '离线可用',
    aboutOffline:
      '你的短语保存在此设备上。列表、搜索、编辑和读音均无需联网，只有下载语言包或语音时才需要。',
    aboutPrivacyTitle: '隐私',
    aboutPrivacy:
      '无需账户，此应用不会收集或发送任何数据。如果手机开启了系统备份，备份中会包含你的短语。除此之外，只有你自己保存的备份文件，任何拿到该文件的人都能读取。在 iPhone 上，Apple 可能会记录应用翻译了哪些语言，但不会记录文本。',
    aboutTranslationTitle: '翻译',
    aboutTranslation:
      '建议来自设备自带的翻译功能，取决于设备、系统、语言对和已下载的语言包，可能有误。',
    aboutVoicesTitle: '语音',
    aboutVoices: '短语只会由此设备上已安装的语音朗读，绝不使用在线语音。',
    aboutReadingsTitle: '读音',
    aboutReadings:
      '读音是将其他文字转写为拉丁字母的结果，可能与实际发音不同。拼音标注的是词典中的声调。你可以随时修正读音。',
    aboutCreditsTitle: '致谢',
    aboutCredits:
      '拼音改编自 MDBG 发布的 CC-CEDICT（CC BY-SA 4.0）以及 Unihan Database，© Unicode, Inc.（Unicode License）。读音使用 Noto Sans 字体，© The Noto Project Authors（SIL Open Font License 1.1）。图标来自 Lucide（ISC License）。',
  },
};
