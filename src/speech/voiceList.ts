import { withTimeout } from '@/phrasebook/withTimeout';

import type { SpeechEngine, Voice } from './SpeechEngine';

const TIMEOUT_MS = 3000;
const RETRY_PAUSE_MS = 300;

/** `unknown`: the device failed, or has not answered in time. */
export type Voices = readonly Voice[] | 'unknown';

/** Returns the way to ask the device. `onVoices` also hears an answer that comes late. */
export function createVoiceList(
  speechEngine: Pick<SpeechEngine, 'voices'>,
  onVoices: (voices: Voices) => void,
) {
  let known: Voices = 'unknown';
  let reading: Promise<Voices> | null = null;

  // An engine that is still starting answers with nothing, or fails.
  async function askDevice() {
    known = await speechEngine.voices().catch(() => known);
    if (known === 'unknown' || known.length === 0) {
      await new Promise(resume => setTimeout(resume, RETRY_PAUSE_MS));
      known = await speechEngine.voices();
    }
    onVoices(known);
    return known;
  }

  // One call at a time: in a browser, a second leaves the first hanging.
  return () =>
    (reading ??= withTimeout(TIMEOUT_MS, askDevice)
      .catch(() => {
        onVoices(known);
        return known;
      })
      .finally(() => {
        reading = null;
      }));
}
