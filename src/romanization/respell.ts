export type Respelling = readonly [pattern: RegExp, replacement: string];

/** Applies each respelling to what the one before it left. */
export function respell(text: string, steps: readonly Respelling[]): string {
  return steps.reduce(
    (spelled, [pattern, replacement]) => spelled.replace(pattern, replacement),
    text,
  );
}

/** Swaps each letter that the table has, and keeps any other. */
export function swapLetters(
  text: string,
  table: Record<string, string>,
): string {
  return text.replace(/./g, letter => table[letter] ?? letter);
}
