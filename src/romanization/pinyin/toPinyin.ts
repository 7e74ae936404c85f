import type { ChineseLang } from '@/phrasebook/languages';

import { Dictionary } from './Dictionary';
import { loadDictionary } from './loadDictionary';
import { segment } from './segment';

let loaded: Dictionary | undefined;

/** Throws if the dictionary cannot be loaded; the next call tries again. */
export function toPinyin(text: string, lang: ChineseLang): string {
  return text
    .replace(/\p{Script=Han}+/gu, run => {
      const dictionary = (loaded ??= new Dictionary(loadDictionary()));
      const spelled = [...run].map(c => dictionary.sharedForm(c)).join('');
      const syllables = segment(spelled, dictionary).flatMap(word =>
        word.syllables.length > 0 ? word.syllables : word.text,
      );
      return `\0${syllables.join(' ').replace(/ r\b(?!\p{L})/gu, 'r')}\0`;
    })
    .replace(/(?<=[\p{L}\p{N}])\0(?=[\p{L}\p{N}])/gu, ' ')
    .replaceAll('\0', '');
}
