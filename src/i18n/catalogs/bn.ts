import type { Catalog } from '../Catalog';

/** A noun after a number keeps its form, so `other` serves for `one` too. */
export const bn: Catalog = {
  ownName: 'বাংলা',

  languages: {
    ar: 'আরবি',
    'zh-Hans': 'চীনা (সরলীকৃত)',
    'zh-Hant': 'চীনা (ঐতিহ্যবাহী)',
    nl: 'ডাচ',
    en: 'ইংরেজি',
    fr: 'ফরাসি',
    de: 'জার্মান',
    hi: 'হিন্দি',
    id: 'ইন্দোনেশীয়',
    it: 'ইতালীয়',
    ja: 'জাপানি',
    ko: 'কোরিয়ান',
    pl: 'পোলিশ',
    'pt-BR': 'পর্তুগিজ (ব্রাজিল)',
    ru: 'রুশ',
    es: 'স্প্যানিশ',
    th: 'থাই',
    tr: 'তুর্কি',
    uk: 'ইউক্রেনীয়',
    vi: 'ভিয়েতনামী',
  },

  plural: {
    phraseCount: {
      other: '{count}টি বাক্য',
    },
    deleteCollectionWarning: {
      other: 'এর সঙ্গে {count}টি বাক্যও মুছে যাবে। এটি আর ফেরানো যাবে না।',
    },
  },

  text: {
    // Everywhere
    back: 'ফিরে যান',
    cancel: 'বাতিল করুন',
    close: 'বন্ধ করুন',
    delete: 'মুছুন',
    retry: 'আবার চেষ্টা করুন',
    loading: 'লোড হচ্ছে',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} থেকে {second}',

    // Failures
    saveFailed: 'সেভ করা যায়নি। আবার চেষ্টা করুন',
    openFailed: 'আপনার ফ্রেজবুক খোলা যায়নি',
    openUnreachable: 'এই ডিভাইসের স্টোরেজ সাড়া দেয়নি। কিছুই বদলানো হয়নি।',
    openInOtherTab:
      'এটি হয়তো অন্য ট্যাবে খোলা আছে। সেই ট্যাব বন্ধ করে আবার চেষ্টা করুন। কিছুই বদলানো হয়নি।',
    openUnreadable:
      'এর ফাইলটি নষ্ট হয়ে গেছে, কোনো বাক্য পড়া যাচ্ছে না। যা-ই বেছে নিন, ফাইলটি রাখা থাকবে।',
    openNewer:
      'এটি এই অ্যাপের আরও নতুন ভার্সনে সেভ করা হয়েছিল। খুলতে অ্যাপটি আপডেট করুন। কিছুই বদলানো হয়নি।',
    openUnwritable:
      'ডিভাইসে হয়তো জায়গা নেই। কিছু জায়গা খালি করে আবার চেষ্টা করুন। কিছুই হারায়নি।',
    startAfresh: 'নতুন করে শুরু করুন',
    repairInstead: 'আপডেট নেই? ফাইলটি মেরামত করুন',
    recoveredAll:
      'আপনার ফ্রেজবুক নষ্ট হয়েছিল। {phrases} উদ্ধার হয়েছে, কিছুই হারায়নি।',
    recoveredSome:
      'আপনার ফ্রেজবুক নষ্ট হয়েছিল। {phrases} উদ্ধার হয়েছে, তবে কিছু হারিয়ে থাকতে পারে।',
    noRoomToRepair:
      'কিছু জায়গা খালি করে অ্যাপটি আবার চালু না করা পর্যন্ত কিছু সেভ করা যাবে না।',
    readFailed: 'আপনার বাক্যগুলো লোড করা যায়নি',
    nothingChanged: 'কিছুই বদলানো হয়নি।',
    screenFailed: 'কোনো সমস্যা হয়েছে',
    screenFailedDetail: 'আপনার সেভ করা বাক্যগুলো নিরাপদ আছে।',
    backToCollections: 'সংগ্রহে ফিরে যান',

    // Choose pair
    choosePair: 'ভাষা বেছে নিন',
    choosePairIntro: 'প্রথম ভাষায় বাক্য লিখুন এবং দ্বিতীয় ভাষায় সেগুলোর অনুবাদ রাখুন।',
    firstLanguage: 'প্রথম ভাষা',
    secondLanguage: 'দ্বিতীয় ভাষা',
    chooseLanguage: 'একটি ভাষা বেছে নিন',
    sameLanguage: 'দুটি আলাদা ভাষা বেছে নিন',
    continue: 'এগিয়ে যান',

    // Collections
    collections: 'সংগ্রহ',
    noCollections: 'এখনও কোনো সংগ্রহ নেই',
    newPair: 'নতুন ভাষা-জোড়া',
    deleteCollectionTitle: '“{pair}” সংগ্রহটি মুছবেন?',
    deleteCollectionHint: 'কোনো সংগ্রহ মুছতে সেটি সোয়াইপ করুন বা চেপে ধরে রাখুন।',

    // Phrase list
    search: 'বাক্য খুঁজুন',
    clearSearch: 'সার্চ মুছুন',
    noMatches: 'কোনো মিল পাওয়া যায়নি',
    noPhrases: 'এখনও কোনো বাক্য নেই। যোগ করতে + চিহ্নে ট্যাপ করুন',
    addPhrase: 'বাক্য যোগ করুন',
    showPhraseHint: 'এই বাক্যটি বড় করে দেখায়',
    play: 'চালান: {phrase}',
    stopPlaying: 'থামান: {phrase}',
    reorder: 'ক্রম বদলান: {phrase}',
    reorderHint: 'চেপে ধরে রাখুন, তারপর টানুন',
    reorderOffInSearch: 'বাক্যের ক্রম বদলাতে সার্চ মুছুন',
    moveUp: 'উপরে সরান',
    moveDown: 'নিচে সরান',
    moveToTop: 'সবার উপরে নিন',
    atTop: 'সবার উপরে আছে',
    edit: 'এডিট করুন',
    movedTo: '{total}টির মধ্যে {position} নম্বর স্থানে সরানো হয়েছে',
    noVoice: '{language} ভাষার কোনো ভয়েস ইনস্টল করা নেই',
    speechFailed: 'এই বাক্যটি চালানো যায়নি',

    // Phrase editor
    newPhrase: 'নতুন বাক্য',
    editPhrase: 'বাক্য এডিট',
    save: 'সেভ করুন',
    sourceLabel: '{language} বাক্য',
    translationLabel: '{language} অনুবাদ',
    readingLabel: '{language} উচ্চারণ',
    readingPlaceholder: 'ঐচ্ছিক, রোমান হরফে',
    sourceTooLong: 'বাক্যটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    translationTooLong: 'অনুবাদটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    readingTooLong: 'উচ্চারণটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    characterCount: '{count}/{limit}',
    use: 'ব্যবহার করুন',
    useSource: 'প্রস্তাবিত বাক্য ব্যবহার করুন',
    useTranslation: 'প্রস্তাবিত অনুবাদ ব্যবহার করুন',
    useReading: 'প্রস্তাবিত উচ্চারণ ব্যবহার করুন',
    suggested: 'প্রস্তাবিত',
    checkSource: 'অনুবাদ বদলেছে। বাক্যটি দেখে নিন',
    checkTranslation: 'বাক্য বদলেছে। অনুবাদটি দেখে নিন',
    checkReading: 'লেখা বদলেছে। উচ্চারণটি দেখে নিন',
    saveAgainToKeep: 'সেভ হয়নি। এভাবেই রাখতে আবার সেভ করুন',
    noReadingTooLong: 'উচ্চারণ নেই: খুব বড় হয়ে যেত',
    noReadingMade: 'এই লেখার উচ্চারণ তৈরি করা যাচ্ছে না',
    readingMayBeOff: 'সংশোধন লাগতে পারে',
    translationUnsupported:
      'এই ডিভাইসে এই ভাষা-জোড়ার জন্য স্বয়ংক্রিয় অনুবাদের সুবিধা নেই',
    packNeeded: 'ভাষার প্যাক দরকার',
    download: 'ডাউনলোড',
    downloading: 'ডাউনলোড হচ্ছে…',
    downloadFailed: 'প্যাকটি ডাউনলোড করা যায়নি। ইন্টারনেট সংযোগ দরকার।',
    downloadInSettings:
      'ফোনের সেটিংস খুলে “অনুবাদ” খুঁজুন এবং সেখান থেকে দুটি ভাষাই ডাউনলোড করুন।',
    suggestionUnavailable: 'প্রস্তাব পাওয়া যাচ্ছে না',
    deletePhrase: 'বাক্য মুছুন',
    deletePhraseTitle: 'এই বাক্যটি মুছবেন?',
    cannotBeUndone: 'এটি আর ফেরানো যাবে না।',
    discardTitle: 'পরিবর্তনগুলো বাদ দেবেন?',
    discardDetail: 'আপনার পরিবর্তনগুলো সেভ করা হয়নি।',
    discard: 'বাদ দিন',
    keepEditing: 'এডিট চালিয়ে যান',

    // Settings
    settings: 'সেটিংস',
    general: 'সাধারণ',
    interfaceLanguage: 'অ্যাপের ভাষা',
    interfaceLanguageDetail:
      'আপনার ডিভাইসের ভাষা অনুযায়ী। সিস্টেম সেটিংসে গিয়ে বদলান।',
    speech: 'স্পিচ',
    speechRate: 'কথা বলার গতি',
    slower: 'ধীরে',
    faster: 'দ্রুত',
    normalRate: '{rate} (স্বাভাবিক)',
    otherRate: '{rate}',
    checkVoices: 'ভয়েস যাচাই করুন',
    voiceInstalled: 'ইনস্টল করা আছে',
    voiceMissing: 'ইনস্টল করা নেই',
    voicesUnknown: 'এই ডিভাইসের ভয়েস যাচাই করা যায়নি',
    // Older iPhones have no Bengali menus, so the English names are given too.
    voicesStepsIos:
      'ভয়েস যোগ করতে সেটিংস খুলুন, তারপর অ্যাক্সেসিবিলিটি, তারপর কথ্য কনটেন্ট (Spoken Content বা Read & Speak), তারপর ভয়েস বেছে নিন।',
    voicesStepsAndroid:
      'ভয়েস যোগ করতে টেক্সট-টু-স্পিচ সেটিংস খুলুন এবং সেই ভাষার ভয়েস ডেটা ইনস্টল করুন।',
    voicesStepsWeb:
      'ভয়েস যোগ করতে এই ডিভাইসের স্পিচ সেটিংস থেকে সেটি ইনস্টল করুন, তারপর ব্রাউজার আবার চালু করুন।',
    openSystemSettings: 'সিস্টেম সেটিংস খুলুন',
    backup: 'ব্যাকআপ',
    saveBackup: 'ব্যাকআপ সেভ করুন',
    restoreBackup: 'ব্যাকআপ ফিরিয়ে আনুন',
    restoreBackupDetail: 'যা নেই তা যোগ করে, কিছু মোছে না',
    backupSaved: 'ব্যাকআপ সেভ হয়েছে: {phrases}',
    backupRestored: 'ব্যাকআপ থেকে {phrases} যোগ হয়েছে',
    backupTooLarge: 'ফাইলটি খুব বড়। ব্যাকআপ সর্বোচ্চ {limit} MB হতে পারে।',
    backupForeign: 'এই ফাইলটি এই অ্যাপের ব্যাকআপ নয়।',
    backupNotUtf8:
      'এই ফাইলটি UTF-8-এ লেখা ব্যাকআপ নয়। এডিট করে থাকলে UTF-8 হিসেবে আবার সেভ করুন।',
    backupIncomplete: 'এই ব্যাকআপটি অসম্পূর্ণ বা নষ্ট।',
    backupNewer: 'এই ব্যাকআপটি আরও নতুন ভার্সনের। ফিরিয়ে আনতে অ্যাপটি আপডেট করুন।',
    backupBadCollection:
      'এই ব্যাকআপের {collection} নম্বর সংগ্রহে ব্যবহারযোগ্য ভাষা বা বাক্য নেই।',
    backupBadPhrase:
      'এই ব্যাকআপের {collection} নম্বর সংগ্রহের {phrase} নম্বর বাক্যটি ফাঁকা বা খুব বড়।',
    backupUnreadable: 'এই ফাইলটি পড়া যায়নি। আবার চেষ্টা করুন',

    // About
    about: 'অ্যাপ সম্পর্কে',
    version: 'ভার্সন {version}',
    aboutOfflineTitle: 'অফলাইনে কাজ করে',
    aboutOffline:
      'আপনার বাক্যগুলো এই ডিভাইসেই সেভ থাকে। তালিকা, সার্চ, এডিট ও উচ্চারণের জন্য ইন্টারনেট লাগে না। শুধু ভাষার প্যাক বা ভয়েস ডাউনলোড করতে লাগে।',
    aboutPrivacyTitle: 'গোপনীয়তা',
    aboutPrivacy:
      'কোনো অ্যাকাউন্ট নেই, আর অ্যাপটি কোনো ডেটা নেয় না বা পাঠায় না। ফোনের নিজস্ব ব্যাকআপ চালু থাকলে তাতে আপনার বাক্যগুলো থাকে। এ ছাড়া শুধু আপনার নিজের সেভ করা ব্যাকআপেই কপি থাকে, আর ফাইলটি যার কাছে থাকবে সে তা পড়তে পারবে। iPhone-এ কোনো অ্যাপ কোন কোন ভাষায় অনুবাদ করে তা Apple রেকর্ড করতে পারে, তবে লেখাটি নয়।',
    aboutTranslationTitle: 'অনুবাদ',
    aboutTranslation:
      'প্রস্তাবগুলো আসে আপনার ডিভাইসের নিজস্ব অনুবাদ-সুবিধা থেকে। এগুলো ডিভাইস, তার সিস্টেম, ভাষা-জোড়া ও ডাউনলোড করা প্যাকের উপর নির্ভর করে এবং ভুলও হতে পারে।',
    aboutVoicesTitle: 'ভয়েস',
    aboutVoices:
      'বাক্য শুধু এই ডিভাইসে ইনস্টল করা ভয়েসেই শোনানো হয়, অনলাইন ভয়েসে কখনও নয়।',
    aboutReadingsTitle: 'উচ্চারণ',
    aboutReadings:
      'উচ্চারণে কোনো লিপি রোমান হরফে লেখা হয়, তা মুখের কথার সঙ্গে নাও মিলতে পারে। পিনইনে অভিধানের টোন দেখানো হয়, তবে 一 ও 不-এর টোন যেমন বলা হয় তেমন। আপনি যেকোনো সময় উচ্চারণ সংশোধন করতে পারেন।',
    aboutCreditsTitle: 'কৃতজ্ঞতা',
    aboutCredits:
      'পিনইন তৈরি হয়েছে MDBG প্রকাশিত CC-CEDICT (CC BY-SA 4.0) এবং Unihan Database, © Unicode, Inc. (Unicode License) অবলম্বনে। শব্দের ব্যবহারের হার jieba, © Sun Junyi (MIT License) থেকে নেওয়া। উচ্চারণের ফন্ট Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1)। আইকনগুলো Lucide (ISC License) থেকে নেওয়া।',
  },
};
