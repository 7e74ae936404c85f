import type { Suggestion } from '@/phrasebook/draft/field';
import type { LanguagePair } from '@/phrasebook/languages';
import {
  ANSWER_TIME_LIMIT_MS,
  createLatestRequest,
} from '@/phrasebook/latestRequest';
import { cleanText, fitsField } from '@/phrasebook/phraseText';
import { withinTime } from '@/phrasebook/withinTime';

import { createPackWatcher, type PackStatus } from './packWatcher';
import type { Translator } from './Translator';

const TYPING_PAUSE_MS = 600;

/** What the editor says in place of a suggestion. */
export type TranslationNotice = Exclude<PackStatus, 'installed'>;

interface Dependencies {
  translator: Translator;
  pair: LanguagePair;
  onSuggestion(suggestion: Suggestion): void;
  onNotice(notice: TranslationNotice | null): void;
}

export function createTranslationSuggester({
  translator,
  pair,
  onSuggestion,
  onNotice,
}: Dependencies) {
  /** Whether the source was asked for in vain, and waits for the next check. */
  let isUnanswered = false;
  let notice: TranslationNotice | null = null;

  function setNotice(next: TranslationNotice | null) {
    notice = next;
    onNotice(next);
  }

  const pack = createPackWatcher(translator, pair, status => {
    setNotice(status === 'installed' ? null : status);
    if (status === 'installed' && isUnanswered) void request.runNow();
  });

  const request = createLatestRequest(
    TYPING_PAUSE_MS,
    async (source, isLatest) => {
      const isInstalled = await pack.isInstalled();
      if (!isLatest()) return;
      isUnanswered = !isInstalled;
      if (isUnanswered) return;

      const text = await withinTime(ANSWER_TIME_LIMIT_MS, () =>
        translator.translate(source, pair.firstLang, pair.secondLang),
      )
        .then(cleanText)
        .catch(() => '');
      if (!isLatest()) return;

      isUnanswered = !fitsField(text);
      setNotice(isUnanswered ? 'unavailable' : null);
      // The pack may have been removed since it was last seen.
      if (isUnanswered) pack.forget();
      else onSuggestion({ madeFor: source, text });
    },
  );

  return {
    sourceChanged(source: string) {
      isUnanswered = false;
      if (notice === 'unavailable') setNotice(null);
      if (fitsField(source)) request.schedule(source);
      else request.cancel();
    },
    askNow: request.runNow,
    checkPack: pack.check,
    downloadPack: pack.download,
    stop() {
      request.cancel();
      pack.stop();
    },
  };
}
