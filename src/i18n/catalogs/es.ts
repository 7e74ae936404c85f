import type { Catalog } from '../Catalog';

export const es: Catalog<'one' | 'many'> = {
  ownName: 'Español',

  languages: {
    ar: 'árabe',
    'zh-Hans': 'chino (simplificado)',
    'zh-Hant': 'chino (tradicional)',
    nl: 'neerlandés',
    en: 'inglés',
    fr: 'francés',
    de: 'alemán',
    hi: 'hindi',
    id: 'indonesio',
    it: 'italiano',
    ja: 'japonés',
    ko: 'coreano',
    pl: 'polaco',
    'pt-BR': 'portugués (Brasil)',
    ru: 'ruso',
    es: 'español',
    th: 'tailandés',
    tr: 'turco',
    uk: 'ucraniano',
    vi: 'vietnamita',
  },

  plural: {
    phraseCount: {
      one: '{count} frase',
      many: '{count} de frases',
      other: '{count} frases',
    },
    deleteCollectionWarning: {
      one: 'También se eliminará {count} frase. Esta acción no se puede deshacer.',
      many: 'También se eliminarán {count} de frases. Esta acción no se puede deshacer.',
      other:
        'También se eliminarán {count} frases. Esta acción no se puede deshacer.',
    },
  },

  text: {
    // Everywhere
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    retry: 'Reintentar',
    loading: 'Cargando',
    pairName: '{first} → {second}',
    pairNameSpoken: 'De {first} a {second}',

    // Failures
    saveFailed: 'No se pudo guardar. Inténtalo de nuevo',
    openFailed: 'No se pudo abrir tu libro de frases',
    openUnreachable:
      'El almacenamiento de este dispositivo no respondió. No se modificó nada.',
    openInOtherTab:
      'Puede que esté abierto en otra pestaña. Ciérrala e inténtalo de nuevo. No se modificó nada.',
    openUnreadable:
      'El archivo está dañado y no se puede leer ninguna frase. Elijas lo que elijas, el archivo se conserva.',
    openNewer:
      'Se guardó con una versión más reciente de esta app. Actualízala para abrirlo. No se modificó nada.',
    openUnwritable:
      'Puede que el dispositivo esté lleno. Libera espacio e inténtalo de nuevo. No se perdió nada.',
    startAfresh: 'Empezar de cero',
    repairInstead: '¿No hay actualización? Repara el archivo',
    recoveredAll:
      'Tu libro de frases estaba dañado. Se recuperó todo: {phrases}.',
    recoveredSome:
      'Tu libro de frases estaba dañado. Ahora tiene {phrases}, pero puede que falte alguna.',
    noRoomToRepair:
      'No se podrá guardar nada hasta que liberes espacio y reinicies la app.',
    readFailed: 'No se pudieron cargar tus frases',
    nothingChanged: 'No se modificó nada.',
    screenFailed: 'Algo salió mal',
    screenFailedDetail: 'Tus frases guardadas están a salvo.',
    backToCollections: 'Volver a las colecciones',

    // Choose pair
    choosePair: 'Elegir idiomas',
    choosePairIntro:
      'Escribe frases en el primer idioma y guarda sus traducciones en el segundo.',
    firstLanguage: 'Primer idioma',
    secondLanguage: 'Segundo idioma',
    chooseLanguage: 'Elige un idioma',
    sameLanguage: 'Elige dos idiomas distintos',
    continue: 'Continuar',

    // Collections
    collections: 'Colecciones',
    noCollections: 'Aún no hay colecciones',
    newPair: 'Nuevo par de idiomas',
    deleteCollectionTitle: '¿Eliminar “{pair}”?',
    deleteCollectionHint:
      'Para eliminar una colección, deslízala o mantenla pulsada.',

    // Phrase list
    search: 'Buscar frases',
    clearSearch: 'Borrar búsqueda',
    noMatches: 'Sin resultados',
    noPhrases: 'Aún no hay frases. Toca + para añadir una',
    addPhrase: 'Añadir frase',
    showPhraseHint: 'Muestra esta frase en grande',
    play: 'Reproducir: {phrase}',
    stopPlaying: 'Detener la reproducción: {phrase}',
    reorder: 'Reordenar: {phrase}',
    reorderHint: 'Mantén pulsado y arrastra',
    reorderOffInSearch: 'Borra la búsqueda para reordenar las frases',
    moveUp: 'Mover hacia arriba',
    moveDown: 'Mover hacia abajo',
    moveToTop: 'Mover al principio',
    atTop: 'Es la primera',
    edit: 'Editar',
    movedTo: 'Se movió a la posición {position} de {total}',
    noVoice: 'No hay ninguna voz instalada en {language}',
    speechFailed: 'No se pudo reproducir esta frase',

    // Phrase editor
    newPhrase: 'Nueva frase',
    editPhrase: 'Editar frase',
    save: 'Guardar',
    sourceLabel: 'Frase en {language}',
    translationLabel: 'Traducción al {language}',
    readingLabel: 'Transcripción del {language}',
    readingPlaceholder: 'Opcional, en letras latinas',
    sourceTooLong:
      'La frase es demasiado larga. El límite es de {limit} caracteres.',
    translationTooLong:
      'La traducción es demasiado larga. El límite es de {limit} caracteres.',
    readingTooLong:
      'La transcripción es demasiado larga. El límite es de {limit} caracteres.',
    characterCount: '{count}/{limit}',
    use: 'Usar',
    useSource: 'Usar la frase sugerida',
    useTranslation: 'Usar la traducción sugerida',
    useReading: 'Usar la transcripción sugerida',
    suggested: 'Sugerencia',
    checkSource: 'La traducción cambió. Revisa la frase',
    checkTranslation: 'La frase cambió. Revisa la traducción',
    checkReading: 'El texto cambió. Revisa la transcripción',
    saveAgainToKeep: 'No se guardó. Guarda de nuevo para dejarla así',
    noReadingTooLong: 'Sin transcripción: sería demasiado larga',
    noReadingMade: 'No se puede transcribir este texto',
    readingMayBeOff: 'Puede necesitar correcciones',
    translationUnsupported:
      'La traducción automática no está disponible para este par de idiomas en este dispositivo',
    packNeeded: 'Se necesita un paquete de idioma',
    download: 'Descargar',
    downloading: 'Descargando…',
    downloadFailed: 'No se pudo descargar el paquete. Se necesita conexión.',
    downloadInSettings:
      'Abre los ajustes del teléfono, busca “traducción” y descarga allí los dos idiomas.',
    suggestionUnavailable: 'Sugerencia no disponible',
    deletePhrase: 'Eliminar frase',
    deletePhraseTitle: '¿Eliminar esta frase?',
    cannotBeUndone: 'Esta acción no se puede deshacer.',
    discardTitle: '¿Descartar los cambios?',
    discardDetail: 'Tus cambios no se han guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',

    // Settings
    settings: 'Ajustes',
    general: 'General',
    interfaceLanguage: 'Idioma de la interfaz',
    interfaceLanguageDetail:
      'Es el del dispositivo. Cámbialo en los ajustes del sistema.',
    speech: 'Voz',
    speechRate: 'Velocidad de la voz',
    slower: 'Más lenta',
    faster: 'Más rápida',
    normalRate: '{rate} (normal)',
    otherRate: '{rate}',
    checkVoices: 'Comprobar voces',
    voiceInstalled: 'Instalada',
    voiceMissing: 'No instalada',
    voicesUnknown: 'No se pudieron comprobar las voces del dispositivo',
    voicesStepsIos:
      'Para añadir una voz, abre Ajustes (o Configuración) y ve a Accesibilidad, luego a Contenido leído (o Lectura y voz) y después a Voces.',
    voicesStepsAndroid:
      'Para añadir una voz, abre los ajustes de síntesis de voz (texto a voz) e instala los datos de voz de su idioma.',
    voicesStepsWeb:
      'Para añadir una voz, instálala en los ajustes de voz de este dispositivo y reinicia el navegador.',
    openSystemSettings: 'Abrir ajustes del sistema',
    backup: 'Copia de seguridad',
    saveBackup: 'Guardar una copia',
    restoreBackup: 'Restaurar una copia',
    restoreBackupDetail: 'Añade lo que falta y no elimina nada',
    backupSaved: 'Se guardó una copia con {phrases}',
    backupRestored: 'Se añadió de la copia: {phrases}',
    backupTooLarge:
      'El archivo es demasiado grande. Una copia admite hasta {limit} MB.',
    backupForeign: 'Este archivo no es una copia del libro de frases.',
    backupNotUtf8:
      'Este archivo no es una copia en texto UTF-8. Si lo editaste, guárdalo de nuevo como UTF-8.',
    backupIncomplete: 'Esta copia está incompleta o dañada.',
    backupNewer:
      'Esta copia es de una versión más reciente. Actualiza la app para restaurarla.',
    backupBadCollection:
      'La colección {collection} de esta copia no tiene idiomas o frases válidos.',
    backupBadPhrase:
      'La frase {phrase} de la colección {collection} de esta copia está vacía o es demasiado larga.',
    backupUnreadable: 'No se pudo leer este archivo. Inténtalo de nuevo',

    // About
    about: 'Acerca de',
    version: 'Versión {version}',
    aboutOfflineTitle: 'Funciona sin conexión',
    aboutOffline:
      'Tus frases se guardan en este dispositivo. Las listas, la búsqueda, la edición y las transcripciones no necesitan conexión. Solo hace falta para descargar un paquete de idioma o una voz.',
    aboutPrivacyTitle: 'Privacidad',
    aboutPrivacy:
      'No hay ninguna cuenta y la app no recopila ni envía datos. La copia de seguridad del teléfono, si está activada, incluye tus frases. Las únicas otras copias son las que guardes tú, y cualquiera que tenga el archivo puede leerlas. En el iPhone, Apple puede registrar qué idiomas traduce una app, pero no el texto.',
    aboutTranslationTitle: 'Traducción',
    aboutTranslation:
      'Las sugerencias proceden del traductor del propio dispositivo. Dependen del dispositivo, de su sistema, del par de idiomas y de los paquetes descargados, y pueden contener errores.',
    aboutVoicesTitle: 'Voces',
    aboutVoices:
      'Las frases solo se leen con las voces instaladas en este dispositivo, nunca con voces en línea.',
    aboutReadingsTitle: 'Transcripciones',
    aboutReadings:
      'Una transcripción pasa otra escritura a letras latinas y puede no coincidir con la pronunciación. El pinyin muestra los tonos del diccionario, salvo en 一 y 不, que se marcan como se dicen. Siempre puedes corregir una transcripción.',
    aboutCreditsTitle: 'Créditos',
    aboutCredits:
      'El pinyin es una adaptación de CC-CEDICT, publicado por MDBG (CC BY-SA 4.0), y de Unihan Database, © Unicode, Inc. (Unicode License), con frecuencias de palabras de jieba, © Sun Junyi (MIT License). Las transcripciones usan la fuente Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Los iconos son de Lucide (ISC License).',
  },
};
