import type { LangCode } from '@/phrasebook/languages';

import type { SystemLanguage } from '../../modules/system-language';
import { joinJapaneseTokens } from './japaneseReading';
import { holdsNonLatin } from './nonLatin';
import { SCRIPT_RULES, type ScriptRule } from './scriptRules';
import type { Transliterator } from './Transliterator';

type Device = Pick<SystemLanguage, 'transliterate' | 'tokenizeJapanese'>;

const LATIN_WORD = /(\p{Script=Latin}+)/u;
const LETTER_AT_END = /[\p{L}\p{M}]$/u;
const LETTER_AT_START = /^\p{L}/u;

const joinApart = (before: string, after: string) =>
  LETTER_AT_END.test(before) && LETTER_AT_START.test(after)
    ? `${before} ${after}`
    : before + after;

/** Chooses what the device applies to a text, and tidies what comes back. */
export function createTransliterator(device: Device): Transliterator {
  // Latin words are held back, or tidying Hindi would turn pizza into pizz.
  async function transform(text: string, rule: ScriptRule) {
    const parts = (rule.prepare?.(text) ?? text).split(LATIN_WORD);
    const readings = await Promise.all(
      parts.map(async part => {
        if (!holdsNonLatin(part)) return part;
        const reading = await device.transliterate(part, rule.transformId);
        return reading ? (rule.tidy?.(reading) ?? reading) : part;
      }),
    );
    return readings.reduce(joinApart);
  }

  async function read(text: string, lang: LangCode) {
    if (lang === 'ja' && device.tokenizeJapanese) {
      return joinJapaneseTokens(text, await device.tokenizeJapanese(text));
    }
    const rule = SCRIPT_RULES[lang];
    return rule ? transform(text, rule) : '';
  }

  return {
    async transliterate(text, lang) {
      if (!holdsNonLatin(text)) return '';
      const reading = await read(text.normalize(), lang).catch(() => '');
      if (holdsNonLatin(reading)) return '';
      return reading
        .replace(/ +/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .trim();
    },
  };
}
