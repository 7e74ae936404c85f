export interface UnihanCharacter {
  /** The commonest first. */
  readings: string[];
  /** Uses in the corpus of the Xiandai Hanyu Pinlu Cidian. */
  uses: number;
}

const LINE = /^U\+(\w+)\t(?:kHanyuPinlu|kMandarin)\t(.+)$/gm;

/** Reads Unihan_Readings.txt, where kHanyuPinlu comes before kMandarin. */
export function parseUnihan(source: string): Map<string, UnihanCharacter> {
  const characters = new Map<string, UnihanCharacter>();
  for (const [, hex = '', values = ''] of source.matchAll(LINE)) {
    const character = String.fromCodePoint(parseInt(hex, 16));
    const known = characters.get(character) ?? { readings: [], uses: 0 };
    for (const value of values.split(' ')) {
      const [reading = '', uses = 0] = value.split(/[()]/);
      known.readings.push(reading.normalize('NFC'));
      known.uses += Number(uses);
    }
    characters.set(character, known);
  }
  return characters;
}
