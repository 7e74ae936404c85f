/** Three-letter codes from Android browsers, and Java's old one for Indonesian. */
const ALIASES: Record<string, string> = {
  ara: 'ar',
  cmn: 'zh',
  deu: 'de',
  eng: 'en',
  fra: 'fr',
  hin: 'hi',
  in: 'id',
  ind: 'id',
  ita: 'it',
  jpn: 'ja',
  kor: 'ko',
  nld: 'nl',
  pol: 'pl',
  por: 'pt',
  rus: 'ru',
  spa: 'es',
  tha: 'th',
  tur: 'tr',
  ukr: 'uk',
  vie: 'vi',
  zho: 'zh',
};

/** A tag as a device reports it, such as `en_us` or `cmn-Hant-TW`, in lower case. */
export function parseLanguageTag(reported: string) {
  const [code = '', ...subtags] = reported.toLowerCase().split(/[-_]/);
  return { language: ALIASES[code] ?? code, subtags };
}
