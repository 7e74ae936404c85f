import type { Catalog } from '../Catalog';

/** Names are in the nominative, so sentences set them after a colon. */
export const ru: Catalog<'one' | 'few' | 'many'> = {
  ownName: 'Русский',

  languages: {
    ar: 'арабский',
    'zh-Hans': 'китайский (упрощенная)',
    'zh-Hant': 'китайский (традиционная)',
    nl: 'нидерландский',
    en: 'английский',
    fr: 'французский',
    de: 'немецкий',
    hi: 'хинди',
    id: 'индонезийский',
    it: 'итальянский',
    ja: 'японский',
    ko: 'корейский',
    pl: 'польский',
    'pt-BR': 'португальский (Бразилия)',
    ru: 'русский',
    es: 'испанский',
    th: 'тайский',
    tr: 'турецкий',
    uk: 'украинский',
    vi: 'вьетнамский',
  },

  counted: {
    phraseCount: {
      one: '{count} фраза',
      few: '{count} фразы',
      many: '{count} фраз',
      other: '{count} фразы',
    },
    deleteCollectionWarning: {
      one: 'Вместе с ней будет удалена {count} фраза. Это действие нельзя отменить.',
      few: 'Вместе с ней будут удалены {count} фразы. Это действие нельзя отменить.',
      many: 'Вместе с ней будет удалено {count} фраз. Это действие нельзя отменить.',
      other:
        'Вместе с ней будет удалено {count} фразы. Это действие нельзя отменить.',
    },
  },

  text: {
    // Everywhere
    back: 'Назад',
    cancel: 'Отмена',
    close: 'Закрыть',
    delete: 'Удалить',
    retry: 'Повторить',
    loading: 'Загрузка',
    pairName: '{first} → {second}',
    pairNameSpoken: 'Язык фраз: {first}, язык перевода: {second}',

    // Failures
    saveFailed: 'Не удалось сохранить. Повторите попытку',
    openFailed: 'Не удалось открыть разговорник',
    openUnreachable: 'Хранилище устройства не отвечает. Ничего не изменено.',
    openInOtherTab:
      'Возможно, он открыт в другой вкладке. Закройте её и повторите попытку. Ничего не изменено.',
    openUnreadable:
      'Его файл не читается и, возможно, повреждён. Ничего не изменено.',
    openNewer:
      'Он сохранён в более новой версии приложения. Чтобы открыть его, обновите приложение. Ничего не изменено.',
    openUnwritable:
      'Возможно, на устройстве закончилось место. Освободите его и повторите попытку. Ничего не потеряно.',
    readFailed: 'Не удалось загрузить фразы',
    nothingChanged: 'Ничего не изменено.',
    screenFailed: 'Что-то пошло не так',
    screenFailedDetail: 'Сохранённые фразы не пострадали.',
    backToCollections: 'Назад к коллекциям',

    // Choose pair
    choosePair: 'Выбор языков',
    choosePairIntro:
      'Записывайте фразы на первом языке и храните их переводы на втором.',
    firstLanguage: 'Первый язык',
    secondLanguage: 'Второй язык',
    chooseLanguage: 'Выберите язык',
    sameLanguage: 'Выберите два разных языка',
    continue: 'Продолжить',

    // Collections
    collections: 'Коллекции',
    noCollections: 'Коллекций пока нет',
    newPair: 'Новая пара языков',
    deleteCollectionTitle: 'Удалить коллекцию «{pair}»?',
    deleteCollectionHint:
      'Чтобы удалить коллекцию, смахните её или нажмите и удерживайте.',

    // Phrase list
    search: 'Поиск фраз',
    clearSearch: 'Очистить поиск',
    noMatches: 'Ничего не найдено',
    noPhrases: 'Фраз пока нет. Нажмите +, чтобы добавить',
    addPhrase: 'Добавить фразу',
    editPhraseHint: 'Открывает фразу для правки',
    play: 'Воспроизвести: {phrase}',
    stopPlaying: 'Остановить: {phrase}',
    reorder: 'Переместить: {phrase}',
    reorderHint: 'Нажмите и удерживайте, затем перетащите',
    reorderOffInSearch: 'Чтобы менять порядок фраз, очистите поиск',
    moveUp: 'Переместить вверх',
    moveDown: 'Переместить вниз',
    movedTo: 'Перемещено на позицию {position} из {total}',
    noVoice: 'Не установлен голос для языка: {language}',
    speechFailed: 'Не удалось воспроизвести фразу',

    // Phrase editor
    newPhrase: 'Новая фраза',
    editPhrase: 'Правка',
    save: 'Сохранить',
    sourceLabel: 'Фраза: {language}',
    translationLabel: 'Перевод: {language}',
    readingLabel: 'Транскрипция: {language}',
    readingPlaceholder: 'Необязательно, латиницей',
    sourceTooLong: 'Фраза слишком длинная. Максимум символов: {limit}.',
    translationTooLong: 'Перевод слишком длинный. Максимум символов: {limit}.',
    readingTooLong: 'Транскрипция слишком длинная. Максимум символов: {limit}.',
    characterCount: '{count}/{limit}',
    use: 'Вставить',
    useSource: 'Вставить предложенную фразу',
    useTranslation: 'Вставить предложенный перевод',
    useReading: 'Вставить предложенную транскрипцию',
    suggested: 'Из подсказки',
    checkSource: 'Перевод изменился. Проверьте фразу',
    checkTranslation: 'Фраза изменилась. Проверьте перевод',
    checkReading: 'Текст изменился. Проверьте транскрипцию',
    saveAgainToKeep: 'Не сохранено. Сохраните ещё раз, чтобы оставить как есть',
    noReadingTooLong: 'Транскрипции нет: она вышла бы слишком длинной',
    noReadingMade: 'Для этого текста нельзя составить транскрипцию',
    readingMayBeOff: 'Возможны неточности',
    translationUnsupported:
      'Автоматический перевод для этой пары языков недоступен на этом устройстве',
    packNeeded: 'Нужен языковой пакет',
    download: 'Скачать',
    downloading: 'Скачивание…',
    downloadFailed: 'Не удалось скачать пакет. Нужно подключение к интернету.',
    downloadInSettings:
      'Откройте настройки телефона, введите в поиске «перевод» и скачайте там оба языка.',
    suggestionUnavailable: 'Подсказка недоступна',
    deletePhrase: 'Удалить фразу',
    deletePhraseTitle: 'Удалить эту фразу?',
    cannotBeUndone: 'Это действие нельзя отменить.',
    discardTitle: 'Не сохранять изменения?',
    discardDetail: 'Внесённые изменения будут потеряны.',
    discard: 'Не сохранять',
    keepEditing: 'Продолжить правку',

    // Settings
    settings: 'Настройки',
    general: 'Основные',
    interfaceLanguage: 'Язык интерфейса',
    interfaceLanguageDetail:
      'Как на устройстве. Его можно изменить в настройках системы.',
    speech: 'Речь',
    speechRate: 'Скорость речи',
    slower: 'Медленнее',
    faster: 'Быстрее',
    normalRate: '{rate} (обычная)',
    otherRate: '{rate}',
    checkVoices: 'Проверка голосов',
    voiceInstalled: 'Установлен',
    voiceMissing: 'Не установлен',
    voicesStepsIos:
      'Чтобы добавить голос, откройте «Настройки», затем «Универсальный доступ», «Устный контент» (или «Чтение и речь») и «Голоса».',
    voicesStepsAndroid:
      'Чтобы добавить голос, откройте настройки синтеза речи и установите голосовые данные для нужного языка.',
    voicesStepsWeb:
      'Чтобы добавить голос, установите его в настройках речи этого устройства и перезапустите браузер.',
    openSystemSettings: 'Открыть настройки системы',

    // About
    about: 'О приложении',
    version: 'Версия {version}',
    aboutOfflineTitle: 'Работает без интернета',
    aboutOffline:
      'Ваши фразы хранятся на этом устройстве. Для списков, поиска, правки и транскрипции интернет не нужен. Он требуется, только чтобы скачать языковой пакет или голос.',
    aboutPrivacyTitle: 'Конфиденциальность',
    aboutPrivacy:
      'Учётной записи нет, приложение не собирает и не отправляет данные. Если на телефоне включено резервное копирование, ваши фразы попадают в резервную копию; других копий нет. На iPhone компания Apple может фиксировать, какие языки переводит приложение, но не сам текст.',
    aboutTranslationTitle: 'Перевод',
    aboutTranslation:
      'Подсказки даёт встроенный переводчик устройства. Они зависят от устройства, его системы, пары языков и скачанных пакетов и могут содержать ошибки.',
    aboutVoicesTitle: 'Голоса',
    aboutVoices:
      'Фразы озвучиваются только голосами, установленными на этом устройстве. Сетевые голоса не используются.',
    aboutReadingsTitle: 'Транскрипция',
    aboutReadings:
      'Транскрипция передаёт текст латинскими буквами и может не совпадать с произношением. В пиньине указаны словарные тоны. Транскрипцию всегда можно исправить.',
    aboutCreditsTitle: 'Благодарности',
    aboutCredits:
      'Пиньинь основан на переработанных данных словаря CC-CEDICT, который публикует MDBG (CC BY-SA 4.0), и Unihan Database, © Unicode, Inc. (Unicode License). Транскрипция набрана шрифтом Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Значки\u00a0— Lucide (ISC License).',
  },
};
