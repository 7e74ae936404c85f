export type Direction = 'ltr' | 'rtl';

/** Arabic is the only right-to-left language, of phrases and of the interface. */
export function directionOf(language: string): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
