import { HAN } from '@/phrasebook/han';
import type { ChineseLang } from '@/phrasebook/languages';

import { Dictionary } from './Dictionary';
import { tidyHan } from './hanText';
import { layOut } from './layOut';
import { loadDictionary } from './loadDictionary';
import { createContextReader } from './readInContext';
import { GRAMMAR } from './rules/grammar';
import { segment } from './segment';
import { changeTones } from './toneChanges';

const readInContext = createContextReader(GRAMMAR);
const dictionaries: Partial<Record<ChineseLang, Dictionary>> = {};

/**
 * Loads the dictionary at the first text with Han characters. Throws if that
 * fails, and the next call tries again.
 */
export function toPinyin(text: string, lang: ChineseLang): string {
  const written = tidyHan(text);
  if (!HAN.test(written)) return text;
  const dictionary = (dictionaries[lang] ??= new Dictionary(
    loadDictionary(),
    lang,
  ));
  return layOut(changeTones(readInContext(segment(written, dictionary))));
}
