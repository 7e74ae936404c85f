export const en = {
  /** This language's name for itself. */
  ownName: 'English',

  languages: {
    ar: 'Arabic',
    'zh-Hans': 'Chinese (Simplified)',
    'zh-Hant': 'Chinese (Traditional)',
    nl: 'Dutch',
    en: 'English',
    fr: 'French',
    de: 'German',
    hi: 'Hindi',
    id: 'Indonesian',
    it: 'Italian',
    ja: 'Japanese',
    ko: 'Korean',
    pl: 'Polish',
    'pt-BR': 'Portuguese (Brazil)',
    ru: 'Russian',
    es: 'Spanish',
    th: 'Thai',
    tr: 'Turkish',
    uk: 'Ukrainian',
    vi: 'Vietnamese',
  },

  plural: {
    phraseCount: { one: '{count} phrase', other: '{count} phrases' },
    deleteCollectionWarning: {
      one: "This also deletes {count} phrase. It can't be undone.",
      other: "This also deletes {count} phrases. It can't be undone.",
    },
  },

  text: {
    // Everywhere
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    retry: 'Retry',
    loading: 'Loading',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} to {second}',

    // Failures
    saveFailed: "Couldn't save. Try again",
    openFailed: "Couldn't open your phrasebook",
    openUnreachable:
      "This device's storage didn't answer. Nothing was changed.",
    openInOtherTab:
      'It may be open in another tab. Close that tab, then retry. Nothing was changed.',
    openUnreadable:
      'Its file is damaged, and no phrase in it can be read. The file is kept, whichever you choose.',
    openNewer:
      'It was saved by a newer version of this app. Update the app to open it. Nothing was changed.',
    openUnwritable:
      'The device may be out of space. Free some, then retry. Nothing was lost.',
    startAfresh: 'Start afresh',
    repairInstead: 'No update? Repair the file',
    recoveredAll:
      'Your phrasebook was damaged. Recovered {phrases}, and none is missing.',
    recoveredSome:
      'Your phrasebook was damaged. Recovered {phrases}, but some may be missing.',
    noRoomToRepair:
      'Nothing can be saved until you free some space and restart the app.',
    readFailed: "Couldn't load your phrases",
    nothingChanged: 'Nothing was changed.',
    screenFailed: 'Something went wrong',
    screenFailedDetail: 'Your saved phrases are safe.',
    backToCollections: 'Back to collections',

    // Choose pair
    choosePair: 'Choose languages',
    choosePairIntro:
      'Write phrases in the first language and keep their translations in the second.',
    firstLanguage: 'First language',
    secondLanguage: 'Second language',
    chooseLanguage: 'Choose a language',
    sameLanguage: 'Choose two different languages',
    continue: 'Continue',

    // Collections
    collections: 'Collections',
    noCollections: 'No collections yet',
    newPair: 'New pair',
    deleteCollectionTitle: 'Delete {pair}?',
    deleteCollectionHint: 'To delete a collection, swipe it or touch and hold.',

    // Phrase list
    search: 'Search phrases',
    clearSearch: 'Clear search',
    noMatches: 'No matches',
    noPhrases: 'No phrases yet. Tap + to add one',
    addPhrase: 'Add phrase',
    showPhraseHint: 'Shows this phrase large',
    play: 'Play: {phrase}',
    stopPlaying: 'Stop playing: {phrase}',
    reorder: 'Reorder: {phrase}',
    reorderHint: 'Touch and hold, then drag',
    reorderOffInSearch: 'Clear the search to reorder phrases',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToTop: 'Move to top',
    atTop: 'At the top',
    edit: 'Edit',
    movedTo: 'Moved to position {position} of {total}',
    noVoice: 'No voice installed for {language}',
    speechFailed: "Couldn't play this phrase",

    // Phrase editor
    newPhrase: 'New phrase',
    editPhrase: 'Edit phrase',
    save: 'Save',
    sourceLabel: 'Phrase · {language}',
    translationLabel: 'Translation · {language}',
    readingLabel: 'Reading · {language}',
    readingPlaceholder: 'Optional, in Latin letters',
    sourceTooLong: 'The phrase is too long. The limit is {limit} characters.',
    translationTooLong:
      'The translation is too long. The limit is {limit} characters.',
    readingTooLong: 'The reading is too long. The limit is {limit} characters.',
    characterCount: '{count}/{limit}',
    use: 'Use',
    useSource: 'Use suggested phrase',
    useTranslation: 'Use suggested translation',
    useReading: 'Use suggested reading',
    suggested: 'Suggested',
    checkSource: 'The translation changed. Check the phrase',
    checkTranslation: 'The phrase changed. Check the translation',
    checkReading: 'The text changed. Check the reading',
    saveAgainToKeep: 'Not saved. Save again to keep it',
    noReadingTooLong: 'No reading: it would be too long',
    noReadingMade: 'No reading can be made for this text',
    readingMayBeOff: 'May need correction',
    translationUnsupported:
      "Automatic translation isn't available for this pair on this device",
    packNeeded: 'Language pack needed',
    download: 'Download',
    downloading: 'Downloading…',
    downloadFailed: "Couldn't download the pack. A connection is needed.",
    downloadInSettings:
      "Open your phone's settings, search for “translation” and download both languages there.",
    suggestionUnavailable: 'Suggestion unavailable',
    deletePhrase: 'Delete phrase',
    deletePhraseTitle: 'Delete this phrase?',
    cannotBeUndone: "This can't be undone.",
    discardTitle: 'Discard changes?',
    discardDetail: "What you changed hasn't been saved.",
    discard: 'Discard',
    keepEditing: 'Keep editing',

    // Settings
    settings: 'Settings',
    general: 'General',
    interfaceLanguage: 'Interface language',
    interfaceLanguageDetail:
      'Follows your device. Change it in system settings.',
    speech: 'Speech',
    speechRate: 'Speech rate',
    slower: 'Slower',
    faster: 'Faster',
    normalRate: '{rate} (normal)',
    otherRate: '{rate}',
    checkVoices: 'Check voices',
    voiceInstalled: 'Installed',
    voiceMissing: 'Not installed',
    voicesUnknown: "Couldn't check this device's voices",
    voicesStepsIos:
      'To add a voice, open Settings, then Accessibility, then Spoken Content (or Read & Speak), then Voices.',
    voicesStepsAndroid:
      'To add a voice, open the text-to-speech settings and install the voice data for its language.',
    voicesStepsWeb:
      "To add a voice, install it in this device's speech settings, then restart the browser.",
    openSystemSettings: 'Open system settings',

    // Backups
    backup: 'Backup',
    saveBackup: 'Save a backup',
    restoreBackup: 'Restore a backup',
    restoreBackupDetail: 'Adds what is missing, and deletes nothing',
    backupSaved: 'Saved a backup of {phrases}',
    backupRestored: 'Added {phrases} from the backup',
    backupTooLarge: 'The file is too large. A backup holds up to {limit} MB.',
    backupForeign: "This file isn't a phrasebook backup.",
    backupNotUtf8:
      "This file isn't a backup in UTF-8 text. If you edited it, save it again as UTF-8.",
    backupIncomplete: 'This backup is cut short or damaged.',
    backupNewer:
      'This backup is from a newer version. Update the app to restore it.',
    backupBadCollection:
      'Collection {collection} in this backup has no usable languages or phrases.',
    backupBadPhrase:
      'Phrase {phrase} of collection {collection} in this backup is empty or too long.',
    backupUnreadable: "Couldn't read this file. Try again",

    // About
    about: 'About',
    version: 'Version {version}',
    aboutOfflineTitle: 'Works offline',
    aboutOffline:
      'Your phrases are stored on this device. Lists, search, editing and readings need no connection. Only downloading a language pack or a voice does.',
    aboutPrivacyTitle: 'Privacy',
    aboutPrivacy:
      "There is no account, and the app collects and sends no data. Your phone's own backup, if it is on, includes your phrases. The only other copies are backups that you save yourself, which anyone who has the file can read. On iPhone, Apple may record which languages an app translates, but not the text.",
    aboutTranslationTitle: 'Translation',
    aboutTranslation:
      "Suggestions come from your device's own translation. They depend on the device, its system, the language pair and the downloaded packs, and they can be wrong.",
    aboutVoicesTitle: 'Voices',
    aboutVoices:
      'Phrases are spoken only by voices installed on this device, never by online ones.',
    aboutReadingsTitle: 'Readings',
    aboutReadings:
      'A reading converts a script to Latin letters and may not match how the words are said. Pinyin shows dictionary tones, except that 一 and 不 are marked as said. You can always correct a reading.',
    aboutCreditsTitle: 'Credits',
    aboutCredits:
      'Pinyin is adapted from CC-CEDICT, published by MDBG (CC BY-SA 4.0), and the Unihan Database, © Unicode, Inc. (Unicode License), with word counts from jieba, © Sun Junyi (MIT License). Readings are set in Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Icons are by Lucide (ISC License).',
  },
} as const;
