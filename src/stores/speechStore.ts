import { createStore } from 'zustand';

import type { LangCode } from '@/phrasebook/languages';
import { withTimeout } from '@/phrasebook/withTimeout';
import type { SpeechEngine } from '@/speech/SpeechEngine';
import { createVoiceList, type Voices } from '@/speech/voiceList';
import { chooseVoice } from '@/speech/voiceMatching';

/** iOS reports no errors, so speech that never starts is the only sign. */
const START_TIMEOUT_MS = 5000;

interface SpeechRequest {
  id: string;
  text: string;
  lang: LangCode;
  rate: number;
}

type SpeechOutcome =
  'finished' | 'stopped' | 'noVoice' | 'voicesUnknown' | 'failed';

interface Play extends SpeechRequest {
  resolve(outcome: SpeechOutcome): void;
}

interface SpeechState {
  playingId: string | null;
  /** Null until the device has been asked. */
  voices: Voices | null;
}

export type SpeechStore = ReturnType<typeof createSpeechStore>;

export function createSpeechStore(speechEngine: SpeechEngine) {
  const store = createStore<SpeechState>(() => ({
    playingId: null,
    voices: null,
  }));
  const readVoices = createVoiceList(speechEngine, voices =>
    store.setState({ voices }),
  );
  let current: Play | null = null;

  const silence = () => speechEngine.stop().catch(() => {});

  function replaceCurrent(outcome: SpeechOutcome, next: Play | null) {
    current?.resolve(outcome);
    current = next;
    store.setState({ playingId: next?.id ?? null });
  }

  // Whatever the device says of a play that was stopped or replaced is stale.
  function end(play: Play, outcome: SpeechOutcome) {
    if (play !== current) return;
    if (outcome === 'failed') {
      // It may yet start, or its voice may have been removed.
      void silence();
      void readVoices();
    }
    replaceCurrent(outcome, null);
  }

  async function perform(play: Play): Promise<SpeechOutcome> {
    await withTimeout(START_TIMEOUT_MS, silence);
    const voiceIn = (voices: Voices | null) =>
      voices && voices !== 'unknown' && chooseVoice(voices, play.lang);
    const voice =
      voiceIn(store.getState().voices) || voiceIn(await readVoices());
    if (!voice) {
      return store.getState().voices === 'unknown'
        ? 'voicesUnknown'
        : 'noVoice';
    }
    if (play !== current) return 'stopped';

    const { text, rate } = play;
    return new Promise((resolve, reject) => {
      const startOrEnd = () =>
        new Promise<void>(onStart => {
          speechEngine
            .speak({ text, voice, rate, onStart })
            .then(resolve, reject)
            .finally(onStart);
        });
      withTimeout(START_TIMEOUT_MS, startOrEnd).catch(reject);
    });
  }

  function stop() {
    if (!current) return;
    void silence();
    end(current, 'stopped');
  }

  return {
    ...store,
    /** Plays, or stops if that id is playing. Resolves when the play ends, and never rejects. */
    toggle(request: SpeechRequest): Promise<SpeechOutcome> {
      if (request.id === current?.id) {
        stop();
        return Promise.resolve('stopped');
      }
      return new Promise(resolve => {
        const play = { ...request, resolve };
        replaceCurrent('stopped', play);
        perform(play).then(
          outcome => end(play, outcome),
          () => end(play, 'failed'),
        );
      });
    },
    stop,
    /** Asks ahead of a tap, so that it plays at once. */
    refreshVoices: () => void readVoices(),
  };
}
