import { LANG_CODES, type LangCode } from '@/phrasebook/languages';
import { withinTime } from '@/phrasebook/withinTime';

import type { Narrator } from './Narrator';
import { createVoiceList } from './voiceList';
import { chooseVoice } from './voiceMatching';

/** iOS reports no errors, so speech that never starts is the only sign. */
const START_TIMEOUT_MS = 5000;

interface SpeechRequest {
  id: string;
  text: string;
  lang: LangCode;
  rate: number;
}

type SpeechOutcome = 'finished' | 'stopped' | 'noVoice' | 'failed';

export interface SpeechPlayer {
  /**
   * Plays the request, or stops if its id is the one playing. Resolves when
   * that play ends, and never rejects.
   */
  toggle(request: SpeechRequest): Promise<SpeechOutcome>;
  stop(): void;
  playingId(): string | null;
  /** Calls the listener when `playingId` changes. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
  /** Asks the device afresh, and never rejects. */
  voicedLanguages(): Promise<ReadonlySet<LangCode>>;
  /** Reads the voices in the background, so that the next tap plays at once. */
  refreshVoices(): void;
}

interface Play extends SpeechRequest {
  resolve(outcome: SpeechOutcome): void;
}

export function createSpeechPlayer(narrator: Narrator): SpeechPlayer {
  const voices = createVoiceList(narrator);
  const listeners = new Set<() => void>();
  let current: Play | null = null;

  const silence = () => narrator.stop().catch(() => {});

  function replaceCurrent(outcome: SpeechOutcome, next: Play | null) {
    current?.resolve(outcome);
    current = next;
    listeners.forEach(listener => listener());
  }

  // Whatever the device says of a play that was stopped or replaced is stale.
  function end(play: Play, outcome: SpeechOutcome) {
    if (play !== current) return;
    if (outcome === 'failed') {
      // It may yet start, or its voice may have been removed.
      void silence();
      void voices.read();
    }
    replaceCurrent(outcome, null);
  }

  async function perform(play: Play): Promise<SpeechOutcome> {
    await withinTime(START_TIMEOUT_MS, silence);
    const voice =
      chooseVoice(voices.known(), play.lang) ??
      chooseVoice(await voices.read(), play.lang);
    if (!voice) return 'noVoice';
    if (play !== current) return 'stopped';

    const { text, rate } = play;
    return new Promise((resolve, reject) => {
      const startOrEnd = () =>
        new Promise<void>(onStart => {
          narrator
            .speak({ text, voice, rate, onStart })
            .then(resolve, reject)
            .finally(onStart);
        });
      withinTime(START_TIMEOUT_MS, startOrEnd).catch(reject);
    });
  }

  function stop() {
    if (!current) return;
    void silence();
    end(current, 'stopped');
  }

  return {
    toggle(request) {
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
    playingId: () => current?.id ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async voicedLanguages() {
      const installed = await voices.read();
      return new Set(LANG_CODES.filter(lang => chooseVoice(installed, lang)));
    },
    refreshVoices: () => void voices.read(),
  };
}
