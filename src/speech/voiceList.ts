import { withinTime } from '@/phrasebook/withinTime';

import type { Narrator, Voice } from './Narrator';

const TIMEOUT_MS = 3000;
const RETRY_PAUSE_MS = 300;

interface VoiceList {
  /** The device's last answer. */
  known(): readonly Voice[];
  /** Asks the device. With no answer in time, resolves to the last one. */
  read(): Promise<readonly Voice[]>;
}

export function createVoiceList(narrator: Pick<Narrator, 'voices'>): VoiceList {
  let known: readonly Voice[] = [];
  let reading: Promise<readonly Voice[]> | null = null;

  // An engine that is still starting answers with nothing, or fails.
  async function askDevice() {
    let voices = await narrator.voices().catch(() => []);
    if (voices.length === 0) {
      await new Promise(resume => setTimeout(resume, RETRY_PAUSE_MS));
      voices = await narrator.voices();
    }
    // Kept even after the time-out, for the next tap.
    known = voices;
    return voices;
  }

  return {
    known: () => known,
    // One call at a time: in a browser, a second leaves the first hanging.
    read: () =>
      (reading ??= withinTime(TIMEOUT_MS, askDevice)
        .catch(() => known)
        .finally(() => {
          reading = null;
        })),
  };
}
