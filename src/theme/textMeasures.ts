/** A character's usual width, as a share of the type size. */
const CHARACTER_WIDTHS: Partial<Record<string, number>> = {
  'zh-Hans': 1,
  'zh-Hant': 1,
  ja: 1,
  ko: 0.8,
  ru: 0.58,
  uk: 0.58,
  hi: 0.42,
  ar: 0.45,
};

export function characterWidth(language: string): number {
  return CHARACTER_WIDTHS[language] ?? 0.5;
}

/** Guesses from its length alone how tall a text will be, which is quick enough for every row. */
export function textHeightGuesser(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  language: string,
  width: number,
  fontScale: number,
) {
  const perLine = Math.floor(
    width / (characterWidth(language) * fontSize * fontScale),
  );
  return (text: string) =>
    Math.ceil(text.length / Math.max(1, perLine)) * lineHeight * fontScale;
}
