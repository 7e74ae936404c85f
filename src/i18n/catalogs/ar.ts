import type { Catalog } from '../Catalog';

export const ar: Catalog<'zero' | 'one' | 'two' | 'few' | 'many'> = {
  ownName: 'العربية',

  languages: {
    ar: 'العربية',
    'zh-Hans': 'الصينية (المبسطة)',
    'zh-Hant': 'الصينية (التقليدية)',
    nl: 'الهولندية',
    en: 'الإنجليزية',
    fr: 'الفرنسية',
    de: 'الألمانية',
    hi: 'الهندية',
    id: 'الإندونيسية',
    it: 'الإيطالية',
    ja: 'اليابانية',
    ko: 'الكورية',
    pl: 'البولندية',
    'pt-BR': 'البرتغالية (البرازيل)',
    ru: 'الروسية',
    es: 'الإسبانية',
    th: 'التايلاندية',
    tr: 'التركية',
    uk: 'الأوكرانية',
    vi: 'الفيتنامية',
  },

  plural: {
    phraseCount: {
      zero: 'لا توجد عبارات',
      one: 'عبارة واحدة',
      two: 'عبارتان',
      few: '{count} عبارات',
      many: '{count} عبارة',
      other: '{count} عبارة',
    },
    deleteCollectionWarning: {
      zero: 'لا توجد عبارات في هذه المجموعة. لا يمكن التراجع عن هذا الإجراء.',
      one: 'سيؤدي هذا أيضًا إلى حذف عبارة واحدة. لا يمكن التراجع عن هذا الإجراء.',
      two: 'سيؤدي هذا أيضًا إلى حذف عبارتين. لا يمكن التراجع عن هذا الإجراء.',
      few: 'سيؤدي هذا أيضًا إلى حذف {count} عبارات. لا يمكن التراجع عن هذا الإجراء.',
      many: 'سيؤدي هذا أيضًا إلى حذف {count} عبارة. لا يمكن التراجع عن هذا الإجراء.',
      other:
        'سيؤدي هذا أيضًا إلى حذف {count} عبارة. لا يمكن التراجع عن هذا الإجراء.',
    },
  },

  text: {
    // Everywhere
    back: 'رجوع',
    cancel: 'إلغاء',
    close: 'إغلاق',
    delete: 'حذف',
    retry: 'إعادة المحاولة',
    loading: 'جارٍ التحميل',
    // Arrows are not mirrored in right-to-left text.
    pairName: '{first} ← {second}',
    pairNameSpoken: 'من {first} إلى {second}',

    // Failures
    saveFailed: 'تعذّر الحفظ. حاول مرة أخرى',
    openFailed: 'تعذّر فتح دفتر عباراتك',
    openUnreachable: 'لم تستجب وحدة التخزين في هذا الجهاز. لم يتغيّر شيء.',
    openInOtherTab:
      'قد يكون مفتوحًا في علامة تبويب أخرى. أغلقها، ثم أعد المحاولة. لم يتغيّر شيء.',
    openUnreadable:
      'ملفه تالف، وتتعذّر قراءة أي عبارة منه. سيبقى الملف محفوظًا أيًا كان اختيارك.',
    openNewer:
      'حُفظ بإصدار أحدث من هذا التطبيق. حدّث التطبيق لفتحه. لم يتغيّر شيء.',
    openUnwritable:
      'قد تكون مساحة الجهاز ممتلئة. أخلِ بعض المساحة، ثم أعد المحاولة. لم يُفقد شيء.',
    startAfresh: 'البدء من جديد',
    repairInstead: 'لا يوجد تحديث؟ أصلح الملف',
    recoveredAll:
      'تعرّض دفتر عباراتك للتلف. ما تم استرداده: {phrases}. لم يُفقد شيء.',
    recoveredSome:
      'تعرّض دفتر عباراتك للتلف. ما تم استرداده: {phrases}. قد تكون بعض العبارات مفقودة.',
    noRoomToRepair:
      'لا يمكن حفظ أي شيء حتى تُخلي بعض المساحة وتعيد تشغيل التطبيق.',
    readFailed: 'تعذّر تحميل عباراتك',
    nothingChanged: 'لم يتغيّر شيء.',
    screenFailed: 'حدث خطأ ما',
    screenFailedDetail: 'عباراتك المحفوظة في أمان.',
    backToCollections: 'الرجوع إلى المجموعات',

    // Choose pair
    choosePair: 'اختيار اللغتين',
    choosePairIntro:
      'اكتب العبارات باللغة الأولى واحتفظ بترجماتها باللغة الثانية.',
    firstLanguage: 'اللغة الأولى',
    secondLanguage: 'اللغة الثانية',
    chooseLanguage: 'اختر لغة',
    sameLanguage: 'اختر لغتين مختلفتين',
    continue: 'متابعة',

    // Collections
    collections: 'المجموعات',
    noCollections: 'لا توجد مجموعات بعد',
    newPair: 'زوج لغات جديد',
    deleteCollectionTitle: 'هل تريد حذف «{pair}»؟',
    deleteCollectionHint: 'لحذف مجموعة، اسحبها جانبًا أو اضغط عليها مطوّلًا.',

    // Phrase list
    search: 'البحث في العبارات',
    clearSearch: 'مسح البحث',
    noMatches: 'لا توجد نتائج',
    noPhrases: 'لا توجد عبارات بعد. اضغط على + لإضافة عبارة',
    addPhrase: 'إضافة عبارة',
    showPhraseHint: 'لعرض هذه العبارة بحجم كبير',
    play: 'تشغيل: {phrase}',
    stopPlaying: 'إيقاف التشغيل: {phrase}',
    reorder: 'إعادة ترتيب: {phrase}',
    reorderHint: 'اضغط مطوّلًا، ثم اسحب',
    reorderOffInSearch: 'امسح البحث لإعادة ترتيب العبارات',
    moveUp: 'نقل لأعلى',
    moveDown: 'نقل لأسفل',
    moveToTop: 'نقل إلى البداية',
    atTop: 'في البداية',
    edit: 'تعديل',
    movedTo: 'نُقلت إلى الموضع {position} من {total}',
    noVoice: 'لا يوجد صوت مثبّت للغة {language}',
    speechFailed: 'تعذّر تشغيل هذه العبارة',

    // Phrase editor
    newPhrase: 'عبارة جديدة',
    editPhrase: 'تعديل العبارة',
    save: 'حفظ',
    sourceLabel: 'العبارة باللغة {language}',
    translationLabel: 'الترجمة إلى {language}',
    readingLabel: 'نطق {language} بأحرف لاتينية',
    readingPlaceholder: 'اختياري',
    sourceTooLong: 'العبارة طويلة جدًا. الحد الأقصى لعدد الأحرف هو {limit}.',
    translationTooLong:
      'الترجمة طويلة جدًا. الحد الأقصى لعدد الأحرف هو {limit}.',
    readingTooLong: 'النطق طويل جدًا. الحد الأقصى لعدد الأحرف هو {limit}.',
    // A slash would join the numbers into one left-to-right run.
    characterCount: '{count} من {limit}',
    use: 'استخدام',
    useSource: 'استخدام العبارة المقترحة',
    useTranslation: 'استخدام الترجمة المقترحة',
    useReading: 'استخدام النطق المقترح',
    suggested: 'نص مقترح',
    checkSource: 'تغيّرت الترجمة. راجع العبارة',
    checkTranslation: 'تغيّرت العبارة. راجع الترجمة',
    checkReading: 'تغيّر النص. راجع النطق',
    saveAgainToKeep: 'لم يتم الحفظ. احفظ مرة أخرى لإبقاء النص كما هو',
    noReadingTooLong: 'لم يُكتب النطق: سيكون طويلًا جدًا',
    noReadingMade: 'تتعذّر كتابة نطق هذا النص',
    readingMayBeOff: 'قد يحتاج إلى تصحيح',
    translationUnsupported:
      'الترجمة التلقائية غير متاحة لزوج اللغات هذا على هذا الجهاز',
    packNeeded: 'يلزم تنزيل حزمة لغة',
    download: 'تنزيل',
    downloading: 'جارٍ التنزيل…',
    downloadFailed: 'تعذّر تنزيل الحزمة. يلزم الاتصال بالإنترنت.',
    downloadInSettings:
      'افتح إعدادات هاتفك، وابحث عن «الترجمة»، ثم نزّل اللغتين من هناك.',
    suggestionUnavailable: 'الاقتراح غير متاح',
    deletePhrase: 'حذف العبارة',
    deletePhraseTitle: 'هل تريد حذف هذه العبارة؟',
    cannotBeUndone: 'لا يمكن التراجع عن هذا الإجراء.',
    discardTitle: 'هل تريد تجاهل التغييرات؟',
    discardDetail: 'لم تُحفظ التغييرات التي أجريتها.',
    discard: 'تجاهل',
    keepEditing: 'متابعة التعديل',

    // Settings
    settings: 'الإعدادات',
    general: 'عام',
    interfaceLanguage: 'لغة الواجهة',
    interfaceLanguageDetail: 'تتبع لغة جهازك. يمكنك تغييرها من إعدادات النظام.',
    speech: 'الكلام',
    speechRate: 'سرعة الكلام',
    slower: 'أبطأ',
    faster: 'أسرع',
    normalRate: '{rate} (عادية)',
    otherRate: '{rate}',
    checkVoices: 'التحقق من الأصوات',
    voiceInstalled: 'مثبّت',
    voiceMissing: 'غير مثبّت',
    voicesUnknown: 'تعذّر التحقق من أصوات هذا الجهاز',
    voicesStepsIos:
      'لإضافة صوت، افتح «الإعدادات»، ثم «تسهيلات الاستخدام»، ثم «المحتوى المنطوق» (أو «القراءة والتحدث»)، ثم «الأصوات».',
    voicesStepsAndroid:
      'لإضافة صوت، افتح إعدادات «تحويل النص إلى كلام» وثبّت البيانات الصوتية للغته.',
    voicesStepsWeb:
      'لإضافة صوت، ثبّته من إعدادات الكلام في هذا الجهاز، ثم أعد تشغيل المتصفح.',
    openSystemSettings: 'فتح إعدادات النظام',
    backup: 'النسخ الاحتياطي',
    saveBackup: 'حفظ نسخة احتياطية',
    restoreBackup: 'استعادة نسخة احتياطية',
    restoreBackupDetail: 'تضيف الناقص ولا تحذف شيئًا',
    backupSaved: 'حُفظت النسخة الاحتياطية: {phrases}',
    backupRestored: 'ما أُضيف من النسخة الاحتياطية: {phrases}',
    backupTooLarge:
      'الملف كبير جدًا. الحد الأقصى للنسخة الاحتياطية {limit} ميغابايت.',
    backupForeign: 'هذا الملف ليس نسخة احتياطية من دفتر العبارات.',
    backupNotUtf8:
      'هذا الملف ليس نسخة احتياطية بترميز UTF-8. إن كنت قد عدّلته فاحفظه مجددًا بهذا الترميز.',
    backupIncomplete: 'هذه النسخة الاحتياطية ناقصة أو تالفة.',
    backupNewer: 'هذه النسخة الاحتياطية من إصدار أحدث. حدّث التطبيق لاستعادتها.',
    backupBadCollection:
      'المجموعة رقم {collection} في هذه النسخة الاحتياطية ليس فيها لغتان أو عبارات صالحة.',
    backupBadPhrase:
      'العبارة رقم {phrase} من المجموعة رقم {collection} في هذه النسخة الاحتياطية فارغة أو طويلة جدًا.',
    backupUnreadable: 'تعذّرت قراءة هذا الملف. حاول مرة أخرى',

    // About
    about: 'حول التطبيق',
    version: 'الإصدار {version}',
    aboutOfflineTitle: 'يعمل دون اتصال',
    aboutOffline:
      'تُحفظ عباراتك على هذا الجهاز. لا تحتاج القوائم والبحث والتعديل والنطق إلى اتصال بالإنترنت، ولا يلزم الاتصال إلا لتنزيل حزمة لغة أو صوت.',
    aboutPrivacyTitle: 'الخصوصية',
    aboutPrivacy:
      'لا يوجد حساب، ولا يجمع التطبيق أي بيانات ولا يرسلها. يشمل النسخ الاحتياطي لهاتفك عباراتك إذا كان مفعّلًا. ولا توجد نسخ أخرى غير التي تحفظها بنفسك، ويستطيع قراءتها كل من يحصل على الملف. على iPhone، قد تسجّل Apple اللغات التي يترجم بينها التطبيق، لكنها لا تسجّل النص.',
    aboutTranslationTitle: 'الترجمة',
    aboutTranslation:
      'تأتي الاقتراحات من ميزة الترجمة في جهازك. وهي تعتمد على الجهاز ونظامه وزوج اللغات والحزم المنزَّلة، وقد تكون خاطئة.',
    aboutVoicesTitle: 'الأصوات',
    aboutVoices:
      'تُنطق العبارات بالأصوات المثبّتة على هذا الجهاز فقط، ولا تُستخدم أصوات عبر الإنترنت أبدًا.',
    aboutReadingsTitle: 'النطق بأحرف لاتينية',
    aboutReadings:
      'يُكتب النطق بتحويل النص إلى أحرف لاتينية، وقد لا يطابق لفظ الكلمات. يعرض نظام البينيين النغمات كما ترد في القاموس، إلا 一 و不 فكما يُلفظان. يمكنك تصحيح النطق في أي وقت.',
    aboutCreditsTitle: 'شكر وتقدير',
    // Left-to-right marks keep © and the dot of “Inc.” with their Latin names.
    aboutCredits:
      'البينيين مقتبس بتصرّف من قاموس CC-CEDICT الذي تنشره MDBG بترخيص CC BY-SA 4.0، ومن Unihan Database وحقوقها \u200e© Unicode, Inc.\u200e بترخيص Unicode License. تكرار الكلمات من jieba وحقوقه \u200e© Sun Junyi بترخيص MIT License. يُعرض النطق بخط Noto Sans وحقوقه \u200e© The Noto Project Authors بترخيص SIL Open Font License 1.1. الأيقونات من Lucide بترخيص ISC License.',
  },
};
