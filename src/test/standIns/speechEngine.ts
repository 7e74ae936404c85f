import type { SpeechEngine } from '@/speech/SpeechEngine';

interface SpeechEngineStandIn extends SpeechEngine {
  spoken: { text: string; rate: number; language: string }[];
  stops: number;
  /** Ends the current utterance, as if it had been spoken to its end. */
  finish(): void;
}

/** Has one voice for each tag, and records what it is asked to say. */
export function createSpeechEngineStandIn(
  voiceTags: string[],
): SpeechEngineStandIn {
  let endUtterance: ((outcome: 'finished' | 'stopped') => void) | undefined;

  const standIn: SpeechEngineStandIn = {
    spoken: [],
    stops: 0,
    voices: async () =>
      voiceTags.map(tag => ({ id: `voice-${tag}`, tag, quality: 'standard' })),
    speak({ text, voice, rate, onStart }) {
      standIn.spoken.push({ text, rate, language: voice.tag });
      onStart();
      return new Promise(resolve => {
        endUtterance = resolve;
      });
    },
    async stop() {
      standIn.stops += 1;
      endUtterance?.('stopped');
    },
    finish: () => endUtterance?.('finished'),
  };
  return standIn;
}
