/** How one language is read: prepared, spelled letter for letter, then tidied. */
export interface ScriptRule {
  /** Captures a run of the script's letters. Nothing else is converted. */
  word: RegExp;
  /** Respells the whole text, still in its own script. */
  prepare(text: string): string;
  /** The ICU transform. Never `Any-Latin`, which reads kanji as Mandarin. */
  transformId: string;
  /** Stands in for the transform: `tidy` makes the same of both. */
  builtIn?(word: string): string;
  /** Turns a word as the transform spells it into plain letters. */
  tidy(spelled: string, word: string): string;
}
