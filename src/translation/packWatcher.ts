import { ANSWER_TIME_LIMIT_MS } from '@/phrasebook/debouncedRequest';
import type { LanguagePair } from '@/phrasebook/languages';
import { withTimeout } from '@/phrasebook/withTimeout';

import type { Availability, Translator } from './Translator';

// Systems report no progress, and a download may outlive its sheet.
const POLL_MS = 3000;

/** How a missing pack stands: not asked for, or how its download went. */
type Missing = 'needsPack' | 'downloading' | 'downloadFailed' | 'noScreen';

export type PackStatus = Availability | Missing;

export type PackWatcher = ReturnType<typeof createPackWatcher>;

/** Knows whether a pair can be translated, and watches for a missing pack. */
export function createPackWatcher(
  translator: Translator,
  { firstLang, secondLang }: LanguagePair,
  onStatus: (status: PackStatus) => void,
) {
  let known: Availability | null = null;
  let missing: Missing = 'needsPack';
  let checking: Promise<void> | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function report() {
    if (known) onStatus(known === 'needsPack' ? missing : known);
  }

  async function askDevice() {
    const answer = await withTimeout(ANSWER_TIME_LIMIT_MS, () =>
      translator.availability(firstLang, secondLang),
    ).catch(() => known);
    checking = null;
    if (isStopped) return;
    known = answer;
    clearTimeout(pollTimer);
    if (known === 'needsPack') pollTimer = setTimeout(check, POLL_MS);
    report();
  }

  function check(): Promise<void> {
    isStopped = false;
    return (checking ??= askDevice());
  }

  return {
    check,

    async isInstalled(): Promise<boolean> {
      if (known === null) await check();
      return known === 'installed';
    },

    async download() {
      if (missing === 'downloading') return;
      missing = 'downloading';
      report();
      try {
        // No wait comes before this call: browsers require the user's gesture.
        const outcome = await translator.downloadPack(firstLang, secondLang);
        missing = outcome === 'opened' ? 'needsPack' : 'noScreen';
      } catch {
        missing = 'downloadFailed';
      }
      if (!isStopped) await check();
    },

    forget() {
      known = null;
    },

    stop() {
      isStopped = true;
      clearTimeout(pollTimer);
    },
  };
}
