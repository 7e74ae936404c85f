export interface Usage {
  /** In a corpus of about sixty million words. */
  count: number;
  /** The part of speech: `v` for a verb, `ns` for a place, and so on. */
  tag: string;
}

/** Reads jieba's dict.txt, which is in simplified characters. */
export function parseJieba(source: string): Map<string, Usage> {
  return new Map(
    Array.from(
      source.matchAll(/^(\S+) (\d+) (\w+)/gm),
      ([, word = '', count, tag = '']) => [word, { count: Number(count), tag }],
    ),
  );
}
