const LINE = /^U\+(\w+)\t(?:kHanyuPinlu|kMandarin)\t(.+)$/gm;

/**
 * Reads Unihan_Readings.txt into each character's readings, the commonest first:
 * kHanyuPinlu, which is sorted by use, comes before kMandarin.
 */
export function parseUnihan(source: string): Map<string, string[]> {
  const characters = new Map<string, string[]>();
  for (const [, hex = '', values = ''] of source.matchAll(LINE)) {
    const character = String.fromCodePoint(parseInt(hex, 16));
    const readings = values.replace(/\(\d+\)/g, '').normalize('NFC');
    characters.set(character, [
      ...(characters.get(character) ?? []),
      ...readings.split(' '),
    ]);
  }
  return characters;
}
