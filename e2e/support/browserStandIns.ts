import type { Page } from '@playwright/test';

// Written as text: these run in the page, where a compiler's helpers are missing.

/** Replaces Chromium's on-device `Translator`, so the real adapter gets answers. */
export async function replaceTranslator(
  page: Page,
  availability: 'available' | 'downloadable' | 'unavailable',
  answers: Record<string, string> = {},
) {
  await page.addInitScript(`{
    let state = ${JSON.stringify(availability)};
    const answers = ${JSON.stringify(answers)};
    globalThis.Translator = {
      availability: async () => state,
      async create() {
        if (state === 'downloadable' && !navigator.userActivation.isActive) {
          throw new DOMException('No gesture', 'NotAllowedError');
        }
        if (state === 'downloadable' && !navigator.onLine) {
          throw new DOMException('Offline', 'NetworkError');
        }
        state = 'available';
        return { translate: async text => answers[text] ?? '', destroy() {} };
      },
    };
  }`);
}

/** Gives the page local voices. What is spoken collects in `globalThis.spoken`. */
export async function replaceVoices(page: Page, tags: string[]) {
  await page.addInitScript(`{
    const voices = ${JSON.stringify(tags)}.map(lang => (
      { lang, name: lang, voiceURI: lang, localService: true, default: false }
    ));
    globalThis.spoken = [];
    globalThis.SpeechSynthesisUtterance = class {};
    Object.defineProperty(globalThis, 'speechSynthesis', { value: {
      getVoices: () => voices,
      addEventListener() {},
      removeEventListener() {},
      cancel() {},
      speak(utterance) {
        const { text, rate, voice } = utterance;
        spoken.push({ text, rate, voice: voice.lang });
        setTimeout(() => utterance.onstart({}));
      },
    } });
  }`);
}

/** Makes the database's worker hear late of each statement that holds `sql`. */
const slowing = (sql: string, ms: number) => `{
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    const isSlow = message.data?.source?.includes(${JSON.stringify(sql)});
    if (!isSlow) return post.call(this, message);
    setTimeout(() => post.call(this, message), ${ms});
  };
}`;

export async function slowWrites(page: Page, ms: number) {
  await page.evaluate(slowing('COMMIT', ms));
}

/** From the next launch on. */
export async function slowLaterPages(page: Page, ms: number) {
  await page.addInitScript(slowing('> (SELECT sort_index', ms));
}
