const KANA_RUN = /[\u3041-\u30ff]+/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

const toHiragana = (katakana: string) =>
  String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);

/**
 * Decomposed text with its kana as hiragana. Voicing marks are joined back on,
 * or かき would be a prefix of かぎ.
 */
export function foldKana(text: string): string {
  return text.replace(KANA_RUN, run =>
    run.normalize('NFC').replace(KATAKANA, toHiragana),
  );
}
