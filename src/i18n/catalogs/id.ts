import type { Catalog } from '../Catalog';

/** A name alone is also the country, so sentences put “bahasa” before it. */
export const id: Catalog = {
  ownName: 'Bahasa Indonesia',

  languages: {
    ar: 'Arab',
    'zh-Hans': 'Tionghoa (Sederhana)',
    'zh-Hant': 'Tionghoa (Tradisional)',
    nl: 'Belanda',
    en: 'Inggris',
    fr: 'Prancis',
    de: 'Jerman',
    hi: 'Hindi',
    id: 'Indonesia',
    it: 'Italia',
    ja: 'Jepang',
    ko: 'Korea',
    pl: 'Polandia',
    'pt-BR': 'Portugis (Brasil)',
    ru: 'Rusia',
    es: 'Spanyol',
    th: 'Thai',
    tr: 'Turki',
    uk: 'Ukraina',
    vi: 'Vietnam',
  },

  plural: {
    phraseCount: {
      other: '{count} frasa',
    },
    deleteCollectionWarning: {
      other:
        'Ini juga akan menghapus {count} frasa. Tindakan ini tidak dapat dibatalkan.',
    },
  },

  text: {
    // Everywhere
    back: 'Kembali',
    cancel: 'Batal',
    close: 'Tutup',
    delete: 'Hapus',
    retry: 'Coba lagi',
    loading: 'Memuat',
    pairName: '{first} → {second}',
    pairNameSpoken: '{first} ke {second}',

    // Failures
    saveFailed: 'Tidak dapat menyimpan. Coba lagi',
    openFailed: 'Tidak dapat membuka buku frasa Anda',
    openUnreachable:
      'Penyimpanan perangkat ini tidak merespons. Tidak ada yang diubah.',
    openInOtherTab:
      'Buku frasa mungkin terbuka di tab lain. Tutup tab itu, lalu coba lagi. Tidak ada yang diubah.',
    openUnreadable:
      'Filenya rusak dan tidak ada frasa yang dapat dibaca. Apa pun pilihan Anda, file itu tetap disimpan.',
    openNewer:
      'Buku frasa disimpan oleh versi aplikasi yang lebih baru. Perbarui aplikasi untuk membukanya. Tidak ada yang diubah.',
    openUnwritable:
      'Penyimpanan perangkat mungkin penuh. Kosongkan sebagian, lalu coba lagi. Tidak ada yang hilang.',
    startAfresh: 'Mulai dari awal',
    repairInstead: 'Tidak ada pembaruan? Perbaiki file',
    recoveredAll:
      'Buku frasa Anda sempat rusak. {phrases} dipulihkan, dan tidak ada yang hilang.',
    recoveredSome:
      'Buku frasa Anda sempat rusak. {phrases} dipulihkan, tetapi sebagian mungkin hilang.',
    noRoomToRepair:
      'Tidak ada yang dapat disimpan sampai Anda mengosongkan ruang dan memulai ulang aplikasi.',
    readFailed: 'Tidak dapat memuat frasa Anda',
    nothingChanged: 'Tidak ada yang diubah.',
    screenFailed: 'Terjadi kesalahan',
    screenFailedDetail: 'Frasa yang Anda simpan tetap aman.',
    backToCollections: 'Kembali ke koleksi',

    // Choose pair
    choosePair: 'Pilih pasangan bahasa',
    choosePairIntro:
      'Tulis frasa dalam bahasa pertama dan simpan terjemahannya dalam bahasa kedua.',
    firstLanguage: 'Bahasa pertama',
    secondLanguage: 'Bahasa kedua',
    chooseLanguage: 'Pilih bahasa',
    sameLanguage: 'Pilih dua bahasa yang berbeda',
    continue: 'Lanjutkan',

    // Collections
    collections: 'Koleksi',
    noCollections: 'Belum ada koleksi',
    newPair: 'Pasangan bahasa baru',
    deleteCollectionTitle: 'Hapus “{pair}”?',
    deleteCollectionHint:
      'Untuk menghapus koleksi, geser atau sentuh lama koleksi tersebut.',

    // Phrase list
    search: 'Cari frasa',
    clearSearch: 'Hapus pencarian',
    noMatches: 'Tidak ada hasil',
    noPhrases: 'Belum ada frasa. Ketuk + untuk menambahkan',
    addPhrase: 'Tambah frasa',
    showPhraseHint: 'Menampilkan frasa ini dalam ukuran besar',
    play: 'Putar: {phrase}',
    stopPlaying: 'Hentikan pemutaran: {phrase}',
    reorder: 'Ubah urutan: {phrase}',
    reorderHint: 'Sentuh lama, lalu seret',
    reorderOffInSearch: 'Hapus pencarian untuk mengubah urutan frasa',
    moveUp: 'Pindahkan ke atas',
    moveDown: 'Pindahkan ke bawah',
    moveToTop: 'Pindah ke teratas',
    atTop: 'Sudah teratas',
    edit: 'Ubah',
    movedTo: 'Dipindahkan ke posisi {position} dari {total}',
    noVoice: 'Tidak ada suara yang terinstal untuk bahasa {language}',
    speechFailed: 'Tidak dapat memutar frasa ini',

    // Phrase editor
    newPhrase: 'Frasa baru',
    editPhrase: 'Edit frasa',
    save: 'Simpan',
    sourceLabel: 'Frasa bahasa {language}',
    translationLabel: 'Terjemahan bahasa {language}',
    readingLabel: 'Cara baca bahasa {language}',
    readingPlaceholder: 'Opsional, dalam huruf Latin',
    sourceTooLong: 'Frasa terlalu panjang. Batasnya {limit} karakter.',
    translationTooLong:
      'Terjemahan terlalu panjang. Batasnya {limit} karakter.',
    readingTooLong: 'Cara baca terlalu panjang. Batasnya {limit} karakter.',
    characterCount: '{count}/{limit}',
    use: 'Gunakan',
    useSource: 'Gunakan frasa yang disarankan',
    useTranslation: 'Gunakan terjemahan yang disarankan',
    useReading: 'Gunakan cara baca yang disarankan',
    suggested: 'Dari saran',
    checkSource: 'Terjemahan berubah. Periksa frasanya',
    checkTranslation: 'Frasa berubah. Periksa terjemahannya',
    checkReading: 'Teks berubah. Periksa cara bacanya',
    saveAgainToKeep: 'Belum disimpan. Simpan lagi jika sudah benar',
    noReadingTooLong: 'Tanpa cara baca: akan terlalu panjang',
    noReadingMade: 'Cara baca tidak dapat dibuat untuk teks ini',
    readingMayBeOff: 'Mungkin perlu dikoreksi',
    translationUnsupported:
      'Terjemahan otomatis tidak tersedia untuk pasangan bahasa ini di perangkat ini',
    packNeeded: 'Paket bahasa diperlukan',
    download: 'Unduh',
    downloading: 'Mengunduh…',
    downloadFailed: 'Tidak dapat mengunduh paket. Koneksi internet diperlukan.',
    downloadInSettings:
      'Buka pengaturan ponsel, cari “terjemahan”, lalu unduh kedua bahasa di sana.',
    suggestionUnavailable: 'Saran tidak tersedia',
    deletePhrase: 'Hapus frasa',
    deletePhraseTitle: 'Hapus frasa ini?',
    cannotBeUndone: 'Tindakan ini tidak dapat dibatalkan.',
    discardTitle: 'Buang perubahan?',
    discardDetail: 'Perubahan Anda belum disimpan.',
    discard: 'Buang',
    keepEditing: 'Lanjutkan mengedit',

    // Settings
    settings: 'Pengaturan',
    general: 'Umum',
    interfaceLanguage: 'Bahasa antarmuka',
    interfaceLanguageDetail:
      'Mengikuti perangkat Anda. Ubah di pengaturan sistem.',
    speech: 'Ucapan',
    speechRate: 'Kecepatan ucapan',
    slower: 'Lebih lambat',
    faster: 'Lebih cepat',
    normalRate: '{rate} (normal)',
    otherRate: '{rate}',
    checkVoices: 'Periksa suara',
    voiceInstalled: 'Terinstal',
    voiceMissing: 'Belum terinstal',
    voicesUnknown: 'Tidak dapat memeriksa suara di perangkat ini',
    voicesStepsIos:
      'Untuk menambahkan suara, buka Pengaturan, lalu Aksesibilitas, lalu Konten Lisan (atau Baca & Ucapkan), lalu Suara.',
    voicesStepsAndroid:
      'Untuk menambahkan suara, buka pengaturan text-to-speech (teks ke ucapan), lalu instal data suara untuk bahasanya.',
    voicesStepsWeb:
      'Untuk menambahkan suara, instal suara itu di pengaturan ucapan perangkat ini, lalu mulai ulang browser.',
    openSystemSettings: 'Buka pengaturan sistem',
    backup: 'Cadangan',
    saveBackup: 'Simpan cadangan',
    restoreBackup: 'Pulihkan cadangan',
    restoreBackupDetail: 'Menambahkan yang belum ada, tanpa menghapus apa pun',
    backupSaved: 'Cadangan berisi {phrases} disimpan',
    backupRestored: '{phrases} ditambahkan dari cadangan',
    backupTooLarge: 'File terlalu besar. Batas cadangan adalah {limit} MB.',
    backupForeign: 'File ini bukan cadangan buku frasa.',
    backupNotUtf8:
      'File ini bukan cadangan berupa teks UTF-8. Jika pernah diedit, simpan lagi sebagai UTF-8.',
    backupIncomplete: 'Cadangan ini terpotong atau rusak.',
    backupNewer:
      'Cadangan ini berasal dari versi yang lebih baru. Perbarui aplikasi untuk memulihkannya.',
    backupBadCollection:
      'Koleksi {collection} di cadangan ini tidak memiliki bahasa atau frasa yang valid.',
    backupBadPhrase:
      'Frasa {phrase} dalam koleksi {collection} di cadangan ini kosong atau terlalu panjang.',
    backupUnreadable: 'Tidak dapat membaca file ini. Coba lagi',

    // About
    about: 'Tentang',
    version: 'Versi {version}',
    aboutOfflineTitle: 'Berfungsi tanpa internet',
    aboutOffline:
      'Frasa Anda disimpan di perangkat ini. Daftar, pencarian, pengeditan, dan cara baca tidak memerlukan koneksi. Koneksi hanya diperlukan untuk mengunduh paket bahasa atau suara.',
    aboutPrivacyTitle: 'Privasi',
    aboutPrivacy:
      'Tidak ada akun, dan aplikasi ini tidak mengumpulkan atau mengirim data apa pun. Cadangan bawaan ponsel, jika aktif, menyertakan frasa Anda. Salinan lain hanyalah cadangan yang Anda simpan sendiri, yang dapat dibaca siapa pun yang memiliki filenya. Di iPhone, Apple mungkin mencatat bahasa yang diterjemahkan aplikasi, tetapi tidak mencatat teksnya.',
    aboutTranslationTitle: 'Terjemahan',
    aboutTranslation:
      'Saran berasal dari penerjemah bawaan perangkat Anda. Hasilnya bergantung pada perangkat, sistemnya, pasangan bahasa, dan paket yang diunduh, serta bisa saja keliru.',
    aboutVoicesTitle: 'Suara',
    aboutVoices:
      'Frasa hanya diucapkan oleh suara yang terinstal di perangkat ini, tidak pernah oleh suara online.',
    aboutReadingsTitle: 'Cara baca',
    aboutReadings:
      'Cara baca mengubah suatu aksara menjadi huruf Latin dan mungkin tidak sesuai dengan pengucapannya. Pinyin menampilkan nada menurut kamus, kecuali 一 dan 不 yang mengikuti ucapan. Anda selalu dapat mengoreksi cara baca.',
    aboutCreditsTitle: 'Atribusi',
    aboutCredits:
      'Pinyin diadaptasi dari CC-CEDICT, terbitan MDBG (CC BY-SA 4.0), dan Unihan Database, © Unicode, Inc. (Unicode License), dengan frekuensi kata dari jieba, © Sun Junyi (MIT License). Cara baca ditampilkan dengan Noto Sans, © The Noto Project Authors (SIL Open Font License 1.1). Ikon dibuat oleh Lucide (ISC License).',
  },
};
