import type { Catalog } from '../Catalog';

export const fr: Catalog<'one' | 'many'> = {
  ownName: 'Français',

  languages: {
    ar: 'arabe',
    'zh-Hans': 'chinois (simplifié)',
    'zh-Hant': 'chinois (traditionnel)',
    nl: 'néerlandais',
    en: 'anglais',
    fr: 'français',
    de: 'allemand',
    hi: 'hindi',
    id: 'indonésien',
    it: 'italien',
    ja: 'japonais',
    ko: 'coréen',
    pl: 'polonais',
    'pt-BR': 'portugais (Brésil)',
    ru: 'russe',
    es: 'espagnol',
    th: 'thaï',
    tr: 'turc',
    uk: 'ukrainien',
    vi: 'vietnamien',
  },

  plural: {
    phraseCount: {
      one: '{count}\u00a0phrase',
      many: '{count} de phrases',
      other: '{count}\u00a0phrases',
    },
    deleteCollectionWarning: {
      one: 'Cela supprimera aussi {count}\u00a0phrase. Cette action est irréversible.',
      many: 'Cela supprimera aussi {count} de phrases. Cette action est irréversible.',
      other:
        'Cela supprimera aussi {count}\u00a0phrases. Cette action est irréversible.',
    },
  },

  text: {
    // Everywhere
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    retry: 'Réessayer',
    loading: 'Chargement',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} vers {second}',

    // Failures
    saveFailed: 'Impossible d’enregistrer. Réessayez',
    openFailed: 'Impossible d’ouvrir votre carnet de phrases',
    openUnreachable:
      'Le stockage de cet appareil n’a pas répondu. Rien n’a été modifié.',
    openInOtherTab:
      'Il est peut-être ouvert dans un autre onglet. Fermez cet onglet, puis réessayez. Rien n’a été modifié.',
    openUnreadable:
      'Son fichier est endommagé et aucune phrase n’y est lisible. Quel que soit votre choix, le fichier est conservé.',
    openNewer:
      'Il a été enregistré par une version plus récente de l’application. Mettez-la à jour pour l’ouvrir. Rien n’a été modifié.',
    openUnwritable:
      'L’appareil manque peut-être d’espace. Libérez-en, puis réessayez. Rien n’a été perdu.',
    startAfresh: 'Repartir de zéro',
    repairInstead: 'Pas de mise à jour\u00a0? Réparer le fichier',
    recoveredAll:
      'Votre carnet de phrases était endommagé. Tout a été récupéré\u00a0: {phrases}.',
    recoveredSome:
      'Votre carnet de phrases était endommagé. Il contient maintenant {phrases}, mais il peut en manquer.',
    noRoomToRepair:
      'Rien ne pourra être enregistré avant de libérer de l’espace et de relancer l’application.',
    readFailed: 'Impossible de charger vos phrases',
    nothingChanged: 'Rien n’a été modifié.',
    screenFailed: 'Une erreur s’est produite',
    screenFailedDetail: 'Vos phrases enregistrées sont intactes.',
    backToCollections: 'Retour aux collections',

    // Choose pair
    choosePair: 'Choisir les langues',
    choosePairIntro:
      'Écrivez des phrases dans la première langue et gardez leur traduction dans la seconde.',
    firstLanguage: 'Première langue',
    secondLanguage: 'Seconde langue',
    chooseLanguage: 'Choisir une langue',
    sameLanguage: 'Choisissez deux langues différentes',
    continue: 'Continuer',

    // Collections
    collections: 'Collections',
    noCollections: 'Aucune collection pour l’instant',
    newPair: 'Nouvelle paire de langues',
    deleteCollectionTitle: 'Supprimer «\u00a0{pair}\u00a0»\u00a0?',
    deleteCollectionHint:
      'Pour supprimer une collection, balayez-la ou appuyez longuement dessus.',

    // Phrase list
    search: 'Rechercher une phrase',
    clearSearch: 'Effacer la recherche',
    noMatches: 'Aucun résultat',
    noPhrases: 'Aucune phrase pour l’instant. Touchez + pour en ajouter une',
    addPhrase: 'Ajouter une phrase',
    showPhraseHint: 'Affiche cette phrase en grand',
    play: 'Écouter\u00a0: {phrase}',
    stopPlaying: 'Arrêter la lecture\u00a0: {phrase}',
    reorder: 'Déplacer\u00a0: {phrase}',
    reorderHint: 'Appuyez longuement, puis faites glisser',
    reorderOffInSearch: 'Effacez la recherche pour déplacer les phrases',
    moveUp: 'Déplacer vers le haut',
    moveDown: 'Déplacer vers le bas',
    moveToTop: 'Placer en premier',
    atTop: 'Déjà en premier',
    edit: 'Modifier',
    movedTo: 'Déplacée en position {position} sur {total}',
    noVoice: 'Aucune voix installée en {language}',
    speechFailed: 'Impossible de lire cette phrase',

    // Phrase editor
    newPhrase: 'Nouvelle phrase',
    editPhrase: 'Modification',
    save: 'Enregistrer',
    sourceLabel: 'Phrase en {language}',
    translationLabel: 'Traduction en {language}',
    // “Du” would have to elide before “arabe” and “ukrainien”.
    readingLabel: 'Transcription\u00a0: {language}',
    readingPlaceholder: 'Facultative, en lettres latines',
    sourceTooLong:
      'La phrase est trop longue. La limite est de {limit}\u00a0caractères.',
    translationTooLong:
      'La traduction est trop longue. La limite est de {limit}\u00a0caractères.',
    readingTooLong:
      'La transcription est trop longue. La limite est de {limit}\u00a0caractères.',
    characterCount: '{count}/{limit}',
    use: 'Utiliser',
    useSource: 'Utiliser la phrase suggérée',
    useTranslation: 'Utiliser la traduction suggérée',
    useReading: 'Utiliser la transcription suggérée',
    suggested: 'Suggestion automatique',
    checkSource: 'La traduction a changé. Vérifiez la phrase',
    checkTranslation: 'La phrase a changé. Vérifiez la traduction',
    checkReading: 'Le texte a changé. Vérifiez la transcription',
    saveAgainToKeep: 'Non enregistré. Enregistrez à nouveau pour la garder',
    noReadingTooLong: 'Pas de transcription\u00a0: elle serait trop longue',
    noReadingMade: 'Impossible de transcrire ce texte',
    readingMayBeOff: 'À corriger si nécessaire',
    translationUnsupported:
      'La traduction automatique n’est pas disponible pour cette paire de langues sur cet appareil',
    packNeeded: 'Pack de langue requis',
    download: 'Télécharger',
    downloading: 'Téléchargement…',
    downloadFailed:
      'Impossible de télécharger le pack. Une connexion est nécessaire.',
    downloadInSettings:
      'Ouvrez les paramètres du téléphone, recherchez «\u00a0traduction\u00a0» et téléchargez-y les deux langues.',
    suggestionUnavailable: 'Suggestion indisponible',
    deletePhrase: 'Supprimer la phrase',
    deletePhraseTitle: 'Supprimer cette phrase\u00a0?',
    cannotBeUndone: 'Cette action est irréversible.',
    discardTitle: 'Abandonner les modifications\u00a0?',
    discardDetail: 'Vos modifications n’ont pas été enregistrées.',
    discard: 'Abandonner',
    keepEditing: 'Continuer à modifier',

    // Settings
    settings: 'Paramètres',
    general: 'Général',
    interfaceLanguage: 'Langue de l’interface',
    interfaceLanguageDetail:
      'Suit celle de l’appareil. Modifiez-la dans les paramètres système.',
    speech: 'Synthèse vocale',
    speechRate: 'Vitesse de lecture',
    slower: 'Plus lent',
    faster: 'Plus rapide',
    normalRate: '{rate} (normal)',
    otherRate: '{rate}',
    checkVoices: 'Vérifier les voix',
    voiceInstalled: 'Installée',
    voiceMissing: 'Non installée',
    voicesUnknown: 'Impossible de vérifier les voix de cet appareil',
    voicesStepsIos:
      'Pour ajouter une voix, ouvrez Réglages, puis Accessibilité, puis Contenu énoncé (ou Lire et énoncer), puis Voix.',
    voicesStepsAndroid:
      'Pour ajouter une voix, ouvrez les paramètres de synthèse vocale et installez les données vocales de sa langue.',
    voicesStepsWeb:
      'Pour ajouter une voix, installez-la dans les paramètres de synthèse vocale de cet appareil, puis redémarrez le navigateur.',
    openSystemSettings: 'Ouvrir les paramètres système',
    backup: 'Sauvegarde',
    saveBackup: 'Enregistrer une sauvegarde',
    restoreBackup: 'Restaurer une sauvegarde',
    restoreBackupDetail: 'Ajoute ce qui manque, sans rien supprimer',
    backupSaved: 'Sauvegarde enregistrée\u00a0: {phrases}',
    backupRestored: 'Ajout depuis la sauvegarde\u00a0: {phrases}',
    backupTooLarge:
      'Le fichier est trop volumineux. Une sauvegarde est limitée à {limit}\u00a0Mo.',
    backupForeign: 'Ce fichier n’est pas une sauvegarde du carnet de phrases.',
    backupNotUtf8:
      'Ce fichier n’est pas une sauvegarde en texte UTF-8. Si vous l’avez modifié, réenregistrez-le en UTF-8.',
    backupIncomplete: 'Cette sauvegarde est incomplète ou endommagée.',
    backupNewer:
      'Cette sauvegarde provient d’une version plus récente. Mettez l’application à jour pour la restaurer.',
    backupBadCollection:
      'La collection {collection} de cette sauvegarde n’a pas de langues ou de phrases valides.',
    backupBadPhrase:
      'La phrase {phrase} de la collection {collection} de cette sauvegarde est vide ou trop longue.',
    backupUnreadable: 'Impossible de lire ce fichier. Réessayez',

    // About
    about: 'À propos',
    version: 'Version {version}',
    aboutOfflineTitle: 'Fonctionne hors ligne',
    aboutOffline:
      'Vos phrases sont stockées sur cet appareil. Les listes, la recherche, la modification et les transcriptions fonctionnent sans connexion. Seul le téléchargement d’un pack de langue ou d’une voix en demande une.',
    aboutPrivacyTitle: 'Confidentialité',
    aboutPrivacy:
      'Il n’y a pas de compte, et l’application ne collecte ni n’envoie aucune donnée. La sauvegarde de votre téléphone, si elle est activée, inclut vos phrases. Les seules autres copies sont les sauvegardes que vous enregistrez, lisibles par quiconque a le fichier. Sur iPhone, Apple peut enregistrer les langues qu’une application traduit, mais pas le texte.',
    aboutTranslationTitle: 'Traduction',
    aboutTranslation:
      'Les suggestions proviennent de la traduction intégrée à votre appareil. Elles dépendent de l’appareil, de son système, de la paire de langues et des packs téléchargés, et peuvent être erronées.',
    aboutVoicesTitle: 'Voix',
    aboutVoices:
      'Les phrases ne sont lues que par les voix installées sur cet appareil, jamais par des voix en ligne.',
    aboutReadingsTitle: 'Transcriptions',
    aboutReadings:
      'Une transcription convertit une écriture en lettres latines et ne reflète pas toujours la prononciation. Le pinyin indique les tons du dictionnaire, sauf pour 一 et 不, notés comme ils se disent. Vous pouvez corriger une transcription à tout moment.',
    aboutCreditsTitle: 'Crédits',
    aboutCredits:
      'Le pinyin est adapté de CC-CEDICT, publié par MDBG (CC BY-SA 4.0), et de la base Unihan Database, © Unicode, Inc. (Unicode License), avec les fréquences de mots de jieba, © Sun Junyi (MIT License). Les transcriptions sont composées en Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Les icônes proviennent de Lucide (ISC License).',
  },
};
