import { LANGUAGES, type LangCode } from '@/phrasebook/languages';
import { parseLanguageTag } from '@/phrasebook/languageTag';

import type { Voice } from './SpeechEngine';

const CANTONESE = ['hk', 'hkg', 'mo', 'mac', 'yue'];
const QUALITIES: Voice['quality'][] = ['enhanced', 'standard', 'novelty'];

function parseTag(reported: string) {
  const { language, subtags } = parseLanguageTag(reported);
  const isCantonese =
    language === 'zh' && subtags.some(subtag => CANTONESE.includes(subtag));
  return { language: isCantonese ? 'yue' : language, details: subtags };
}

/** 0 for the exact tag, 1 for a variant from its region, 2 for the others. */
function distance(details: string[], region: string | undefined) {
  if (region === undefined) return 0;
  if (!details.includes(region)) return 2;
  return details.length === 1 ? 0 : 1;
}

/** The voice nearest to the language's own tag, and of those the best. */
export function chooseVoice(
  voices: readonly Voice[],
  lang: LangCode,
): Voice | undefined {
  const wanted = parseTag(LANGUAGES[lang].voiceTag);
  return voices
    .map(voice => ({ voice, ...parseTag(voice.tag) }))
    .filter(({ language }) => language === wanted.language)
    .map(({ voice, details }) => ({
      voice,
      distance: distance(details, wanted.details[0]),
      quality: QUALITIES.indexOf(voice.quality),
    }))
    .sort((a, b) => a.distance - b.distance || a.quality - b.quality)[0]?.voice;
}
