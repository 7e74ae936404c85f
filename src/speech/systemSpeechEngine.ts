import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { SPEECH_RATE } from '@/phrasebook/model';

import type { SpeechEngine, Voice } from './SpeechEngine';
import { systemLanguage } from '../../modules/system-language';

/** A network voice would send the phrase to a server. */
async function localVoices(): Promise<Speech.Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (Platform.OS === 'android') {
    // expo-speech drops Android's network and not-installed flags.
    const localIds = new Set(await systemLanguage?.localVoiceIds?.());
    return voices.filter(voice => localIds.has(voice.identifier));
  }
  return voices.filter(
    voice => !('localService' in voice) || voice.localService,
  );
}

// Only the identifier marks Apple's joke, robotic and premium voices.
function qualityOf({ identifier, quality }: Speech.Voice): Voice['quality'] {
  if (/speech\.synthesis\.voice|eloquence/.test(identifier)) return 'novelty';
  return quality === Speech.VoiceQuality.Enhanced ||
    identifier.includes('.premium.')
    ? 'enhanced'
    : 'standard';
}

// On Android, expo-speech swaps a tag with a region for the device's language.
const languageOf = ({ tag }: Voice) =>
  Platform.OS === 'android' ? tag.split('-')[0] : tag;

export const systemSpeechEngine: SpeechEngine = {
  async voices() {
    return (await localVoices()).map(voice => ({
      id: voice.identifier,
      tag: voice.language,
      quality: qualityOf(voice),
    }));
  },

  speak: ({ text, voice, rate, onStart }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        voice: voice.id,
        language: languageOf(voice),
        // Normal speed is 1 in expo-speech.
        rate: rate / SPEECH_RATE.normal,
        // The system's own audio session plays on a silenced iPhone.
        useApplicationAudioSession: false,
        onStart,
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),

  stop: () => Speech.stop(),
};
