import type { Catalog } from '../Catalog';

export const hi: Catalog<'one'> = {
  ownName: 'हिन्दी',

  languages: {
    ar: 'अरबी',
    'zh-Hans': 'चीनी (सरलीकृत)',
    'zh-Hant': 'चीनी (पारंपरिक)',
    nl: 'डच',
    en: 'अंग्रेज़ी',
    fr: 'फ़्रेंच',
    de: 'जर्मन',
    hi: 'हिन्दी',
    id: 'इंडोनेशियाई',
    it: 'इतालवी',
    ja: 'जापानी',
    ko: 'कोरियाई',
    pl: 'पोलिश',
    'pt-BR': 'पुर्तगाली (ब्राज़ील)',
    ru: 'रूसी',
    es: 'स्पेनिश',
    th: 'थाई',
    tr: 'तुर्की',
    uk: 'यूक्रेनियाई',
    vi: 'वियतनामी',
  },

  plural: {
    phraseCount: {
      one: '{count} वाक्य',
      other: '{count} वाक्य',
    },
    deleteCollectionWarning: {
      one: 'इसके साथ {count} वाक्य भी मिट जाएगा। इसे पहले जैसा नहीं किया जा सकता।',
      other: 'इसके साथ {count} वाक्य भी मिट जाएँगे। इसे पहले जैसा नहीं किया जा सकता।',
    },
  },

  text: {
    // Everywhere
    back: 'वापस जाएँ',
    cancel: 'रद्द करें',
    close: 'बंद करें',
    delete: 'मिटाएँ',
    retry: 'फिर से कोशिश करें',
    loading: 'लोड हो रहा है',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} से {second}',

    // Failures
    saveFailed: 'सेव नहीं हो सका। फिर से कोशिश करें',
    openFailed: 'आपकी फ़्रेज़बुक नहीं खुल सकी',
    openUnreachable: 'इस डिवाइस के स्टोरेज से जवाब नहीं मिला। कुछ भी नहीं बदला गया।',
    openInOtherTab:
      'हो सकता है कि यह किसी दूसरे टैब में खुली हो। उस टैब को बंद करके फिर से कोशिश करें। कुछ भी नहीं बदला गया।',
    openUnreadable:
      'इसकी फ़ाइल खराब हो गई है और कोई वाक्य पढ़ा नहीं जा सकता। आप जो भी चुनें, फ़ाइल रखी रहेगी।',
    openNewer:
      'इसे इस ऐप के नए वर्ज़न से सेव किया गया था। इसे खोलने के लिए ऐप अपडेट करें। कुछ भी नहीं बदला गया।',
    openUnwritable:
      'हो सकता है कि डिवाइस में जगह न बची हो। कुछ जगह खाली करके फिर से कोशिश करें। कुछ भी नहीं खोया है।',
    startAfresh: 'नए सिरे से शुरू करें',
    repairInstead: 'कोई अपडेट नहीं है? फ़ाइल ठीक करें',
    recoveredAll: 'आपकी फ़्रेज़बुक खराब हो गई थी। सब कुछ वापस मिल गया: {phrases}।',
    recoveredSome:
      'आपकी फ़्रेज़बुक खराब हो गई थी। अब इसमें हैं: {phrases}। हो सकता है कि कुछ खो गए हों।',
    noRoomToRepair:
      'जब तक आप कुछ जगह खाली करके ऐप फिर से नहीं खोलते, कुछ भी सेव नहीं होगा।',
    readFailed: 'आपके वाक्य लोड नहीं हो सके',
    nothingChanged: 'कुछ भी नहीं बदला गया।',
    screenFailed: 'कुछ गड़बड़ हो गई',
    screenFailedDetail: 'आपके सेव किए हुए वाक्य सुरक्षित हैं।',
    backToCollections: 'संग्रहों पर वापस जाएँ',

    // Choose pair
    choosePair: 'भाषाएँ चुनें',
    choosePairIntro: 'पहली भाषा में वाक्य लिखें और दूसरी भाषा में उनके अनुवाद रखें।',
    firstLanguage: 'पहली भाषा',
    secondLanguage: 'दूसरी भाषा',
    chooseLanguage: 'कोई भाषा चुनें',
    sameLanguage: 'दो अलग-अलग भाषाएँ चुनें',
    continue: 'जारी रखें',

    // Collections
    collections: 'संग्रह',
    noCollections: 'अभी कोई संग्रह नहीं है',
    newPair: 'नई भाषा जोड़ी',
    deleteCollectionTitle: '“{pair}” संग्रह मिटाएँ?',
    deleteCollectionHint: 'किसी संग्रह को मिटाने के लिए उसे स्वाइप करें या दबाकर रखें।',

    // Phrase list
    search: 'वाक्य खोजें',
    clearSearch: 'खोज साफ़ करें',
    noMatches: 'कोई नतीजा नहीं मिला',
    noPhrases: 'अभी कोई वाक्य नहीं है। जोड़ने के लिए + पर टैप करें',
    addPhrase: 'वाक्य जोड़ें',
    showPhraseHint: 'इस वाक्य को बड़ा करके दिखाता है',
    play: 'चलाएँ: {phrase}',
    stopPlaying: 'रोकें: {phrase}',
    reorder: 'क्रम बदलें: {phrase}',
    reorderHint: 'दबाकर रखें, फिर खींचें',
    reorderOffInSearch: 'वाक्यों का क्रम बदलने के लिए खोज साफ़ करें',
    moveUp: 'ऊपर ले जाएँ',
    moveDown: 'नीचे ले जाएँ',
    moveToTop: 'सबसे ऊपर रखें',
    atTop: 'सबसे ऊपर है',
    edit: 'बदलें',
    movedTo: '{total} में से स्थान {position} पर ले जाया गया',
    noVoice: '{language} के लिए कोई आवाज़ इंस्टॉल नहीं है',
    speechFailed: 'यह वाक्य चलाया नहीं जा सका',

    // Phrase editor
    newPhrase: 'नया वाक्य',
    editPhrase: 'वाक्य बदलें',
    save: 'सेव करें',
    sourceLabel: '{language} में वाक्य',
    translationLabel: '{language} में अनुवाद',
    readingLabel: '{language} का उच्चारण',
    readingPlaceholder: 'वैकल्पिक, रोमन अक्षरों में',
    sourceTooLong: 'वाक्य बहुत लंबा है। सीमा {limit} वर्णों की है।',
    translationTooLong: 'अनुवाद बहुत लंबा है। सीमा {limit} वर्णों की है।',
    readingTooLong: 'उच्चारण बहुत लंबा है। सीमा {limit} वर्णों की है।',
    characterCount: '{count}/{limit}',
    use: 'उपयोग करें',
    useSource: 'सुझाए गए वाक्य का उपयोग करें',
    useTranslation: 'सुझाए गए अनुवाद का उपयोग करें',
    useReading: 'सुझाए गए उच्चारण का उपयोग करें',
    suggested: 'सुझाव से लिया गया',
    checkSource: 'अनुवाद बदल गया है। वाक्य जाँच लें',
    checkTranslation: 'वाक्य बदल गया है। अनुवाद जाँच लें',
    checkReading: 'टेक्स्ट बदल गया है। उच्चारण जाँच लें',
    saveAgainToKeep: 'सेव नहीं हुआ। ऐसे ही रखने के लिए फिर से सेव करें',
    noReadingTooLong: 'उच्चारण नहीं बना: यह बहुत लंबा हो जाता',
    noReadingMade: 'इस टेक्स्ट का उच्चारण नहीं बन सकता',
    readingMayBeOff: 'सुधार की ज़रूरत हो सकती है',
    translationUnsupported:
      'इस डिवाइस पर इस भाषा जोड़ी के लिए स्वचालित अनुवाद उपलब्ध नहीं है',
    packNeeded: 'भाषा पैक ज़रूरी है',
    download: 'डाउनलोड करें',
    downloading: 'डाउनलोड जारी है…',
    downloadFailed: 'पैक डाउनलोड नहीं हो सका। इंटरनेट कनेक्शन ज़रूरी है।',
    downloadInSettings:
      'अपने फ़ोन की सेटिंग खोलें, “अनुवाद” खोजें और वहाँ दोनों भाषाएँ डाउनलोड करें।',
    suggestionUnavailable: 'सुझाव उपलब्ध नहीं है',
    deletePhrase: 'वाक्य मिटाएँ',
    deletePhraseTitle: 'यह वाक्य मिटाएँ?',
    cannotBeUndone: 'इसे पहले जैसा नहीं किया जा सकता।',
    discardTitle: 'बदलाव खारिज करें?',
    discardDetail: 'आपके बदलाव सेव नहीं हुए हैं।',
    discard: 'खारिज करें',
    keepEditing: 'बदलाव जारी रखें',

    // Settings
    settings: 'सेटिंग',
    general: 'सामान्य',
    interfaceLanguage: 'ऐप की भाषा',
    interfaceLanguageDetail: 'आपके डिवाइस के अनुसार। इसे सिस्टम सेटिंग में बदलें।',
    speech: 'आवाज़',
    speechRate: 'बोलने की गति',
    slower: 'धीमी',
    faster: 'तेज़',
    normalRate: '{rate} (सामान्य)',
    otherRate: '{rate}',
    checkVoices: 'आवाज़ें जाँचें',
    voiceInstalled: 'इंस्टॉल है',
    voiceMissing: 'इंस्टॉल नहीं है',
    voicesUnknown: 'इस डिवाइस की आवाज़ें जाँची नहीं जा सकीं',
    voicesStepsIos:
      'आवाज़ जोड़ने के लिए “सेटिंग” खोलें, फिर “ऐक्सेसिबिलिटी”, फिर “बोला गया कॉन्टेंट” (या “पढ़ें और बोलें”), फिर “आवाज़ें” पर जाएँ।',
    voicesStepsAndroid:
      'आवाज़ जोड़ने के लिए “लिखाई को बोली में बदलने” (टेक्स्ट-टू-स्पीच) की सेटिंग खोलें और उस भाषा की आवाज़ का डेटा इंस्टॉल करें।',
    voicesStepsWeb:
      'आवाज़ जोड़ने के लिए उसे इस डिवाइस की आवाज़ की सेटिंग में इंस्टॉल करें, फिर ब्राउज़र रीस्टार्ट करें।',
    openSystemSettings: 'सिस्टम सेटिंग खोलें',
    backup: 'बैकअप',
    saveBackup: 'बैकअप सेव करें',
    restoreBackup: 'बैकअप वापस लाएँ',
    restoreBackupDetail: 'जो नहीं है उसे जोड़ता है, कुछ मिटाता नहीं',
    backupSaved: 'बैकअप सेव हो गया: {phrases}',
    backupRestored: 'बैकअप से जोड़ा गया: {phrases}',
    backupTooLarge: 'फ़ाइल बहुत बड़ी है। बैकअप {limit} MB तक का हो सकता है।',
    backupForeign: 'यह फ़ाइल इस ऐप का बैकअप नहीं है।',
    backupNotUtf8:
      'यह फ़ाइल UTF-8 टेक्स्ट वाला बैकअप नहीं है। अगर आपने इसे बदला है, तो UTF-8 में फिर से सेव करें।',
    backupIncomplete: 'यह बैकअप अधूरा या खराब है।',
    backupNewer: 'यह बैकअप नए वर्ज़न का है। इसे वापस लाने के लिए ऐप अपडेट करें।',
    backupBadCollection:
      'इस बैकअप के संग्रह {collection} में मान्य भाषाएँ या वाक्य नहीं हैं।',
    backupBadPhrase:
      'इस बैकअप के संग्रह {collection} का वाक्य {phrase} खाली या बहुत लंबा है।',
    backupUnreadable: 'यह फ़ाइल पढ़ी नहीं जा सकी। फिर से कोशिश करें',

    // About
    about: 'ऐप के बारे में',
    version: 'वर्ज़न {version}',
    aboutOfflineTitle: 'ऑफ़लाइन काम करता है',
    aboutOffline:
      'आपके वाक्य इसी डिवाइस पर सेव रहते हैं। सूचियों, खोज, बदलाव और उच्चारण के लिए इंटरनेट नहीं चाहिए। उसकी ज़रूरत सिर्फ़ भाषा पैक या आवाज़ डाउनलोड करने के लिए होती है।',
    aboutPrivacyTitle: 'निजता',
    aboutPrivacy:
      'इसमें कोई खाता नहीं होता, और ऐप न कोई डेटा इकट्ठा करता है, न भेजता है। अगर आपके फ़ोन का बैकअप चालू है, तो उसमें आपके वाक्य शामिल होते हैं। इसके अलावा कॉपी सिर्फ़ आपके सेव किए हुए बैकअप में रहती है, जिसे फ़ाइल पाने वाला कोई भी पढ़ सकता है। iPhone पर Apple यह दर्ज कर सकता है कि कोई ऐप किन भाषाओं में अनुवाद करता है, लेकिन टेक्स्ट दर्ज नहीं करता।',
    aboutTranslationTitle: 'अनुवाद',
    aboutTranslation:
      'सुझाव आपके डिवाइस की अपनी अनुवाद सुविधा से आते हैं। ये डिवाइस, उसके सिस्टम, भाषा जोड़ी और डाउनलोड किए गए पैक पर निर्भर करते हैं और गलत भी हो सकते हैं।',
    aboutVoicesTitle: 'आवाज़ें',
    aboutVoices:
      'वाक्य सिर्फ़ इस डिवाइस पर इंस्टॉल की गई आवाज़ों में बोले जाते हैं, ऑनलाइन आवाज़ों में कभी नहीं।',
    aboutReadingsTitle: 'उच्चारण',
    aboutReadings:
      'उच्चारण में किसी लिपि को रोमन अक्षरों में लिखा जाता है, और यह असल बोलचाल से अलग हो सकता है। पिनयिन में शब्दकोश वाले टोन दिखते हैं, पर 一 और 不 के टोन बोलने के हिसाब से होते हैं। आप उच्चारण को कभी भी सुधार सकते हैं।',
    aboutCreditsTitle: 'आभार',
    aboutCredits:
      'पिनयिन को MDBG द्वारा प्रकाशित CC-CEDICT (CC BY-SA 4.0) और Unihan Database, © Unicode, Inc. (Unicode License) से रूपांतरित किया गया है। शब्दों की आवृत्ति jieba, © Sun Junyi (MIT License) से ली गई है। उच्चारण का फ़ॉन्ट Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1) है। आइकॉन Lucide (ISC License) के हैं।',
  },
};
