import { HAN } from '@/phrasebook/han';
import type { ChineseLang } from '@/phrasebook/languages';

import { Dictionary } from './Dictionary';
import { tidyHan } from './hanText';
import { layOut } from './layOut';
import { loadDictionary } from './loadDictionary';
import { readInContext } from './readInContext';
import { segment } from './segment';

let dictionary: Dictionary | undefined;

/**
 * Loads the dictionary at the first text with Han characters. Throws if that
 * fails, and the next call tries again.
 */
export function toPinyin(text: string, lang: ChineseLang): string {
  const written = tidyHan(text);
  if (!HAN.test(written)) return text;
  dictionary ??= new Dictionary(loadDictionary());
  return layOut(readInContext(segment(written, dictionary), written, lang));
}
