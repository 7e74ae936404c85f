import type { Choices } from '@/romanization/pinyin/Word';

/** Another reading of a headword, and what calls for it. */
export interface Choice {
  kind: keyof Choices;
  cues: string[];
  pinyin: string[];
}

export interface Headword {
  /** One syllable for each character. */
  pinyin: string[];
  choices: Choice[];
}

/** By simplified spelling. Single characters are headwords too. */
export type Lexicon = Map<string, Headword>;

/** Changes a headword's usual reading and all its others alike. */
export function mapReadings(
  { pinyin, choices }: Headword,
  change: (pinyin: string[]) => string[],
): Headword {
  return {
    pinyin: change(pinyin),
    choices: choices.map(each => ({ ...each, pinyin: change(each.pinyin) })),
  };
}
