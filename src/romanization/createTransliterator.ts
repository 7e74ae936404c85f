import type { LangCode } from '@/phrasebook/languages';

import { joinWords } from './joinWords';
import { joinJapaneseTokens } from './languages/japaneseTokens';
import { latinPunctuation } from './latinPunctuation';
import { holdsNonLatin } from './nonLatin';
import { plainText } from './plainText';
import type { ScriptRule } from './ScriptRule';
import { SCRIPT_RULES } from './scriptRules';
import type { Transliterator } from './Transliterator';
import type { SystemLanguage } from '../../modules/system-language';

type Device = Pick<SystemLanguage, 'transliterate' | 'tokenizeJapanese'>;

/** Asks the device first. Where it has no answer, the built-in tables serve. */
export function createTransliterator(device: Device | null): Transliterator {
  async function readWord(word: string, rule: ScriptRule) {
    const spelled =
      (await device?.transliterate(word, rule.transformId).catch(() => '')) ||
      rule.builtIn?.(word);
    return spelled === undefined ? word : rule.tidy(spelled, word);
  }

  async function read(text: string, lang: LangCode) {
    if (lang === 'ja' && device?.tokenizeJapanese) {
      return joinJapaneseTokens(text, await device.tokenizeJapanese(text));
    }
    const rule = SCRIPT_RULES[lang];
    if (!rule) return '';
    // Only the script's own words are tidied, or Hindi's rules would turn
    // Coca-Cola into Cocha-Cola.
    const pieces = rule.prepare(text).split(rule.word);
    return joinWords(
      await Promise.all(
        pieces.map((piece, index) =>
          index % 2 === 1 ? readWord(piece, rule) : piece,
        ),
      ),
    );
  }

  return {
    async transliterate(typed, lang) {
      const text = plainText(typed);
      if (!holdsNonLatin(text)) return '';
      const reading = await read(text, lang).catch(() => '');
      if (holdsNonLatin(reading)) return '';
      return latinPunctuation(reading)
        .replace(/ +/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .trim();
    },
  };
}
