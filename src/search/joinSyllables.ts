const SYLLABLE_BREAK = /[ '"·・‧-]/g;

/** A folded reading without the breaks that no two people place alike. */
export function joinSyllables(reading: string): string {
  return reading.replace(SYLLABLE_BREAK, '');
}
