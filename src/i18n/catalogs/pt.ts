import type { Catalog } from '../Catalog';

/** Brazilian Portuguese. */
export const pt: Catalog<'one' | 'many'> = {
  ownName: 'Português (Brasil)',

  languages: {
    ar: 'árabe',
    'zh-Hans': 'chinês (simplificado)',
    'zh-Hant': 'chinês (tradicional)',
    nl: 'holandês',
    en: 'inglês',
    fr: 'francês',
    de: 'alemão',
    hi: 'hindi',
    id: 'indonésio',
    it: 'italiano',
    ja: 'japonês',
    ko: 'coreano',
    pl: 'polonês',
    'pt-BR': 'português (Brasil)',
    ru: 'russo',
    es: 'espanhol',
    th: 'tailandês',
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
      one: 'Isso também exclui {count} frase. Esta ação não pode ser desfeita.',
      many: 'Isso também exclui {count} de frases. Esta ação não pode ser desfeita.',
      other:
        'Isso também exclui {count} frases. Esta ação não pode ser desfeita.',
    },
  },

  text: {
    // Everywhere
    back: 'Voltar',
    cancel: 'Cancelar',
    close: 'Fechar',
    delete: 'Excluir',
    retry: 'Tentar novamente',
    loading: 'Carregando',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} para {second}',

    // Failures
    saveFailed: 'Não foi possível salvar. Tente novamente',
    openFailed: 'Não foi possível abrir seu livro de frases',
    openUnreachable:
      'O armazenamento deste dispositivo não respondeu. Nada foi alterado.',
    openInOtherTab:
      'Ele pode estar aberto em outra aba. Feche essa aba e tente novamente. Nada foi alterado.',
    openUnreadable:
      'O arquivo está danificado e nenhuma frase pode ser lida. Seja qual for a sua escolha, o arquivo será mantido.',
    openNewer:
      'Ele foi salvo por uma versão mais recente deste app. Atualize o app para abri-lo. Nada foi alterado.',
    openUnwritable:
      'O dispositivo pode estar cheio. Libere espaço e tente novamente. Nada foi perdido.',
    startAfresh: 'Começar do zero',
    repairInstead: 'Não há atualização? Repare o arquivo',
    recoveredAll:
      'Seu livro de frases estava danificado. Tudo foi recuperado: {phrases}.',
    recoveredSome:
      'Seu livro de frases estava danificado. Agora ele tem {phrases}, mas pode faltar alguma.',
    noRoomToRepair:
      'Nada poderá ser salvo até você liberar espaço e reiniciar o app.',
    readFailed: 'Não foi possível carregar suas frases',
    nothingChanged: 'Nada foi alterado.',
    screenFailed: 'Algo deu errado',
    screenFailedDetail: 'Suas frases salvas estão seguras.',
    backToCollections: 'Voltar às coleções',

    // Choose pair
    choosePair: 'Escolher idiomas',
    choosePairIntro:
      'Escreva frases no primeiro idioma e guarde as traduções no segundo.',
    firstLanguage: 'Primeiro idioma',
    secondLanguage: 'Segundo idioma',
    chooseLanguage: 'Escolha um idioma',
    sameLanguage: 'Escolha dois idiomas diferentes',
    continue: 'Continuar',

    // Collections
    collections: 'Coleções',
    noCollections: 'Nenhuma coleção ainda',
    newPair: 'Novo par de idiomas',
    deleteCollectionTitle: 'Excluir “{pair}”?',
    deleteCollectionHint:
      'Para excluir uma coleção, deslize-a ou mantenha-a pressionada.',

    // Phrase list
    search: 'Buscar frases',
    clearSearch: 'Limpar busca',
    noMatches: 'Nenhum resultado',
    noPhrases: 'Nenhuma frase ainda. Toque em + para adicionar uma',
    addPhrase: 'Adicionar frase',
    showPhraseHint: 'Mostra esta frase em tamanho grande',
    play: 'Reproduzir: {phrase}',
    stopPlaying: 'Parar a reprodução: {phrase}',
    reorder: 'Reordenar: {phrase}',
    reorderHint: 'Mantenha pressionado e arraste',
    reorderOffInSearch: 'Limpe a busca para reordenar as frases',
    moveUp: 'Mover para cima',
    moveDown: 'Mover para baixo',
    moveToTop: 'Mover para o topo',
    atTop: 'Já está no topo',
    edit: 'Editar',
    movedTo: 'Movida para a posição {position} de {total}',
    noVoice: 'Nenhuma voz instalada para {language}',
    speechFailed: 'Não foi possível reproduzir esta frase',

    // Phrase editor
    newPhrase: 'Nova frase',
    editPhrase: 'Editar frase',
    save: 'Salvar',
    sourceLabel: 'Frase em {language}',
    translationLabel: 'Tradução em {language}',
    readingLabel: 'Transcrição do {language}',
    readingPlaceholder: 'Opcional, em letras latinas',
    sourceTooLong: 'A frase é longa demais. O limite é de {limit} caracteres.',
    translationTooLong:
      'A tradução é longa demais. O limite é de {limit} caracteres.',
    readingTooLong:
      'A transcrição é longa demais. O limite é de {limit} caracteres.',
    characterCount: '{count}/{limit}',
    use: 'Usar',
    useSource: 'Usar a frase sugerida',
    useTranslation: 'Usar a tradução sugerida',
    useReading: 'Usar a transcrição sugerida',
    suggested: 'Sugestão',
    checkSource: 'A tradução mudou. Confira a frase',
    checkTranslation: 'A frase mudou. Confira a tradução',
    checkReading: 'O texto mudou. Confira a transcrição',
    saveAgainToKeep: 'Não foi salvo. Salve de novo para mantê-la',
    noReadingTooLong: 'Sem transcrição: ficaria longa demais',
    noReadingMade: 'Não é possível transcrever este texto',
    readingMayBeOff: 'Pode precisar de correção',
    translationUnsupported:
      'A tradução automática não está disponível para este par de idiomas neste dispositivo',
    packNeeded: 'Pacote de idioma necessário',
    download: 'Baixar',
    downloading: 'Baixando…',
    downloadFailed: 'Não foi possível baixar o pacote. É preciso ter conexão.',
    downloadInSettings:
      'Abra as configurações do celular, busque “tradução” e baixe os dois idiomas por lá.',
    suggestionUnavailable: 'Sugestão indisponível',
    deletePhrase: 'Excluir frase',
    deletePhraseTitle: 'Excluir esta frase?',
    cannotBeUndone: 'Esta ação não pode ser desfeita.',
    discardTitle: 'Descartar alterações?',
    discardDetail: 'Suas alterações não foram salvas.',
    discard: 'Descartar',
    keepEditing: 'Continuar editando',

    // Settings
    settings: 'Configurações',
    general: 'Geral',
    interfaceLanguage: 'Idioma da interface',
    interfaceLanguageDetail:
      'Segue o do dispositivo. Altere-o nas configurações do sistema.',
    speech: 'Fala',
    speechRate: 'Velocidade da fala',
    slower: 'Mais lenta',
    faster: 'Mais rápida',
    normalRate: '{rate} (normal)',
    otherRate: '{rate}',
    checkVoices: 'Verificar vozes',
    voiceInstalled: 'Instalada',
    voiceMissing: 'Não instalada',
    voicesUnknown: 'Não foi possível verificar as vozes do dispositivo',
    voicesStepsIos:
      'Para adicionar uma voz, abra Ajustes e toque em Acessibilidade, em Conteúdo Falado (ou Leitura e Fala) e depois em Vozes.',
    voicesStepsAndroid:
      'Para adicionar uma voz, abra as configurações de conversão de texto em voz e instale os dados de voz do idioma.',
    voicesStepsWeb:
      'Para adicionar uma voz, instale-a nas configurações de fala deste dispositivo e reinicie o navegador.',
    openSystemSettings: 'Abrir configurações do sistema',
    backup: 'Cópia de segurança',
    saveBackup: 'Salvar um backup',
    restoreBackup: 'Restaurar um backup',
    restoreBackupDetail: 'Adiciona o que falta e não exclui nada',
    backupSaved: 'Backup salvo com {phrases}',
    backupRestored: 'Adicionado do backup: {phrases}',
    backupTooLarge:
      'O arquivo é grande demais. Um backup pode ter até {limit} MB.',
    backupForeign: 'Este arquivo não é um backup do livro de frases.',
    backupNotUtf8:
      'Este arquivo não é um backup em texto UTF-8. Se você o editou, salve-o de novo como UTF-8.',
    backupIncomplete: 'Este backup está incompleto ou danificado.',
    backupNewer:
      'Este backup é de uma versão mais recente. Atualize o app para restaurá-lo.',
    backupBadCollection:
      'A coleção {collection} deste backup não tem idiomas ou frases válidos.',
    backupBadPhrase:
      'A frase {phrase} da coleção {collection} deste backup está vazia ou é longa demais.',
    backupUnreadable: 'Não foi possível ler este arquivo. Tente novamente',

    // About
    about: 'Sobre',
    version: 'Versão {version}',
    aboutOfflineTitle: 'Funciona off-line',
    aboutOffline:
      'Suas frases ficam armazenadas neste dispositivo. As listas, a busca, a edição e as transcrições não precisam de conexão. Ela só é necessária para baixar um pacote de idioma ou uma voz.',
    aboutPrivacyTitle: 'Privacidade',
    aboutPrivacy:
      'Não há conta, e o app não coleta nem envia dados. O backup do próprio celular, se estiver ativado, inclui suas frases. As únicas outras cópias são os backups que você salvar, e qualquer pessoa com o arquivo pode lê-los. No iPhone, a Apple pode registrar quais idiomas um app traduz, mas não o texto.',
    aboutTranslationTitle: 'Tradução',
    aboutTranslation:
      'As sugestões vêm do tradutor do próprio dispositivo. Elas dependem do dispositivo, do sistema, do par de idiomas e dos pacotes baixados, e podem conter erros.',
    aboutVoicesTitle: 'Vozes',
    aboutVoices:
      'As frases são faladas apenas por vozes instaladas neste dispositivo, nunca por vozes on-line.',
    aboutReadingsTitle: 'Transcrições',
    aboutReadings:
      'Uma transcrição converte outra escrita em letras latinas e pode não corresponder à pronúncia. O pinyin mostra os tons do dicionário, exceto em 一 e 不, marcados como são ditos. Você sempre pode corrigir uma transcrição.',
    aboutCreditsTitle: 'Créditos',
    aboutCredits:
      'O pinyin é adaptado do CC-CEDICT, publicado pela MDBG (CC BY-SA 4.0), e do Unihan Database, © Unicode, Inc. (Unicode License), com frequências de palavras do jieba, © Sun Junyi (MIT License). As transcrições usam a fonte Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Os ícones são do Lucide (ISC License).',
  },
};
