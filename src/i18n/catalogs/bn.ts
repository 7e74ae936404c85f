import type { Catalog } from '../Catalog';

/** A noun after a number keeps its form, so `other` serves for `one` too. */
export const bn: Catalog = {
  ownName: 'বাংলা',

  languages: {
    ar: 'আরবি',
    'zh-Hans': 'চীনা (সরলীকৃত)',
    'zh-Hant': 'চীনা (ঐতিহ্যবাহী)',
    nl: 'ওলন্দাজ',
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
      other: '{count}টি বাক্যাংশ',
    },
    deleteCollectionWarning: {
      other: 'এর সঙ্গে {count}টি বাক্যাংশও মুছে যাবে। এটি আর ফেরানো যাবে না।',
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
    openFailed: 'আপনার বাক্যাংশের বই খোলা যায়নি',
    openUnreachable: 'এই ডিভাইসের স্টোরেজ সাড়া দেয়নি। কিছুই বদলানো হয়নি।',
    openInOtherTab:
      'এটি হয়তো অন্য ট্যাবে খোলা আছে। সেই ট্যাব বন্ধ করে আবার চেষ্টা করুন। কিছুই বদলানো হয়নি।',
    openUnreadable:
      'এর ফাইলটি নষ্ট হয়ে গেছে, কোনো বাক্যাংশ পড়া যাচ্ছে না। যা-ই বেছে নিন, ফাইলটি রাখা থাকবে।',
    openNewer:
      'এটি এই অ্যাপের আরও নতুন ভার্সনে সেভ করা হয়েছিল। খুলতে অ্যাপটি আপডেট করুন। কিছুই বদলানো হয়নি।',
    openUnwritable:
      'ডিভাইসে হয়তো জায়গা নেই। কিছু জায়গা খালি করে আবার চেষ্টা করুন। কিছুই হারায়নি।',
    startAfresh: 'নতুন করে শুরু করুন',
    repairInstead: 'আপডেট নেই? ফাইলটি মেরামত করুন',
    recoveredAll:
      'আপনার বাক্যাংশের বই নষ্ট হয়েছিল। {phrases} উদ্ধার হয়েছে, কিছুই হারায়নি।',
    recoveredSome:
      'আপনার বাক্যাংশের বই নষ্ট হয়েছিল। {phrases} উদ্ধার হয়েছে, তবে কিছু হারিয়ে থাকতে পারে।',
    noRoomToRepair:
      'কিছু জায়গা খালি করে অ্যাপটি আবার চালু না করা পর্যন্ত কিছু সেভ করা যাবে না।',
    readFailed: 'আপনার বাক্যাংশগুলো লোড করা যায়নি',
    nothingChanged: 'কিছুই বদলানো হয়নি।',
    screenFailed: 'কোনো সমস্যা হয়েছে',
    screenFailedDetail: 'আপনার সেভ করা বাক্যাংশগুলো নিরাপদ আছে।',
    backToCollections: 'সংগ্রহে ফিরে যান',

    // Choose pair
    choosePair: 'ভাষা বেছে নিন',
    choosePairIntro:
      'প্রথম ভাষায় বাক্যাংশ লিখুন এবং দ্বিতীয় ভাষায় সেগুলোর অনুবাদ রাখুন।',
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
    search: 'বাক্যাংশ খুঁজুন',
    clearSearch: 'সার্চ মুছুন',
    noMatches: 'কোনো মিল পাওয়া যায়নি',
    noPhrases: 'এখনও কোনো বাক্যাংশ নেই। যোগ করতে + চিহ্নে ট্যাপ করুন',
    addPhrase: 'বাক্যাংশ যোগ করুন',
    showPhraseHint: 'এই বাক্যাংশটি বড় করে দেখায়',
    play: 'চালান: {phrase}',
    stopPlaying: 'থামান: {phrase}',
    reorder: 'ক্রম বদলান: {phrase}',
    reorderHint: 'চেপে ধরে রাখুন, তারপর টানুন',
    reorderOffInSearch: 'বাক্যাংশের ক্রম বদলাতে সার্চ মুছুন',
    moveUp: 'উপরে সরান',
    moveDown: 'নিচে সরান',
    moveToTop: 'সবার উপরে নিন',
    atTop: 'সবার উপরে আছে',
    edit: 'এডিট করুন',
    movedTo: '{total}টির মধ্যে {position} নম্বর স্থানে সরানো হয়েছে',
    noVoice: '{language} ভাষার কোনো ভয়েস ইনস্টল করা নেই',
    speechFailed: 'এই বাক্যাংশটি চালানো যায়নি',

    // Phrase editor
    newPhrase: 'নতুন বাক্যাংশ',
    editPhrase: 'বাক্যাংশ এডিট',
    save: 'সেভ করুন',
    sourceLabel: '{language} বাক্যাংশ',
    translationLabel: '{language} অনুবাদ',
    readingLabel: '{language} থেকে লিপ্যন্তর',
    readingPlaceholder: 'ঐচ্ছিক, রোমান হরফে',
    sourceTooLong: 'বাক্যাংশটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    translationTooLong: 'অনুবাদটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    readingTooLong: 'লিপ্যন্তরটি খুব বড়। সর্বোচ্চ {limit}টি অক্ষর লেখা যায়।',
    characterCount: '{count}/{limit}',
    use: 'ব্যবহার করুন',
    useSource: 'প্রস্তাবিত বাক্যাংশ ব্যবহার করুন',
    useTranslation: 'প্রস্তাবিত অনুবাদ ব্যবহার করুন',
    useReading: 'প্রস্তাবিত লিপ্যন্তর ব্যবহার করুন',
    suggested: 'প্রস্তাবিত',
    checkSource: 'অনুবাদ বদলেছে। বাক্যাংশটি দেখে নিন',
    checkTranslation: 'বাক্যাংশ বদলেছে। অনুবাদটি দেখে নিন',
    checkReading: 'লেখা বদলেছে। লিপ্যন্তরটি দেখে নিন',
    saveAgainToKeep: 'সেভ হয়নি। এভাবেই রাখতে আবার সেভ করুন',
    noReadingTooLong: 'লিপ্যন্তর নেই: খুব বড় হয়ে যেত',
    noReadingMade: 'এই লেখার লিপ্যন্তর তৈরি করা যাচ্ছে না',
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
    deletePhrase: 'বাক্যাংশ মুছুন',
    deletePhraseTitle: 'এই বাক্যাংশটি মুছবেন?',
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
      'এই ব্যাকআপের {collection} নম্বর সংগ্রহে ব্যবহারযোগ্য ভাষা বা বাক্যাংশ নেই।',
    backupBadPhrase:
      'এই ব্যাকআপের {collection} নম্বর সংগ্রহের {phrase} নম্বর বাক্যাংশটি ফাঁকা বা খুব বড়।',
    backupUnreadable: 'এই ফাইলটি পড়া যায়নি। আবার চেষ্টা করুন',

    // About
    about: 'অ্যাপ সম্পর্কে',
    version: 'ভার্সন {version}',
    aboutOfflineTitle: 'অফলাইনে কাজ করে',
    aboutOffline:
      'আপনার বাক্যাংশগুলো এই ডিভাইসেই সেভ থাকে। তালিকা, সার্চ, এডিট ও লিপ্যন্তরের জন্য ইন্টারনেট লাগে না। শুধু ভাষার প্যাক বা ভয়েস ডাউনলোড করতে লাগে।',
    aboutPrivacyTitle: 'গোপনীয়তা',
    aboutPrivacy:
      'কোনো অ্যাকাউন্ট নেই, আর অ্যাপটি কোনো ডেটা নেয় না বা পাঠায় না। ফোনের নিজস্ব ব্যাকআপ চালু থাকলে তাতে আপনার বাক্যাংশগুলো থাকে। এ ছাড়া শুধু আপনার নিজের সেভ করা ব্যাকআপেই কপি থাকে, আর ফাইলটি যার কাছে থাকবে সে তা পড়তে পারবে। iPhone-এ কোনো অ্যাপ কোন কোন ভাষায় অনুবাদ করে তা Apple রেকর্ড করতে পারে, তবে লেখাটি নয়।',
    aboutTranslationTitle: 'অনুবাদ',
    aboutTranslation:
      'প্রস্তাবগুলো আসে আপনার ডিভাইসের নিজস্ব অনুবাদ-সুবিধা থেকে। এগুলো ডিভাইস, তার সিস্টেম, ভাষা-জোড়া ও ডাউনলোড করা প্যাকের উপর নির্ভর করে এবং ভুলও হতে পারে।',
    aboutVoicesTitle: 'ভয়েস',
    aboutVoices:
      'বাক্যাংশ শুধু এই ডিভাইসে ইনস্টল করা ভয়েসেই শোনানো হয়, অনলাইন ভয়েসে কখনও নয়।',
    aboutReadingsTitle: 'লিপ্যন্তর',
    aboutReadings:
      'লিপ্যন্তর কোনো লিপিকে রোমান হরফে বদলে দেয় এবং তা আসল উচ্চারণের সঙ্গে নাও মিলতে পারে। পিনইনে অভিধানের টোন দেখানো হয়। আপনি যেকোনো সময় লিপ্যন্তর সংশোধন করতে পারেন।',
    aboutCreditsTitle: 'কৃতজ্ঞতা',
    aboutCredits:
      'পিনইন তৈরি হয়েছে MDBG প্রকাশিত CC-CEDICT (CC BY-SA 4.0) এবং Unihan Database, © Unicode, Inc. (Unicode License) অবলম্বনে। লিপ্যন্তরের ফন্ট Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1)। আইকনগুলো Lucide (ISC License) থেকে নেওয়া।',
  },
};
