import type { LangCode } from '@/phrasebook/languages';

import type { Availability, Translator } from './Translator';

interface BrowserPair {
  sourceLanguage: string;
  targetLanguage: string;
}

interface BrowserSession {
  translate(text: string): Promise<string>;
}

/** The on-device `Translator` global of Chrome and Edge. */
interface BrowserTranslator {
  availability(pair: BrowserPair): Promise<string>;
  create(pair: BrowserPair): Promise<BrowserSession>;
}

const browser = globalThis as { Translator?: BrowserTranslator };

const AVAILABILITY: Record<string, Availability> = {
  available: 'installed',
  downloadable: 'needsPack',
  downloading: 'needsPack',
};

const sessions = new Map<string, BrowserSession>();

const keyOf = (from: LangCode, to: LangCode) => `${from} ${to}`;

const pairOf = (from: LangCode, to: LangCode): BrowserPair => ({
  sourceLanguage: from,
  targetLanguage: to,
});

async function availability(from: LangCode, to: LangCode) {
  const state = await browser.Translator?.availability(pairOf(from, to));
  return AVAILABILITY[state ?? 'unavailable'] ?? 'unsupported';
}

/** Downloads the pack if it is missing. */
async function openSession(from: LangCode, to: LangCode) {
  const session = await browser.Translator?.create(pairOf(from, to));
  if (session) sessions.set(keyOf(from, to), session);
  return session;
}

async function installedSession(from: LangCode, to: LangCode) {
  // A keystroke counts as a gesture, so without this typing could download.
  const isInstalled = (await availability(from, to)) === 'installed';
  return isInstalled ? openSession(from, to) : undefined;
}

export const systemTranslator: Translator = {
  availability,

  async translate(text, from, to) {
    const key = keyOf(from, to);
    const session = sessions.get(key) ?? (await installedSession(from, to));
    if (!session) throw new Error('The language pack is not installed');
    try {
      return await session.translate(text);
    } catch (error) {
      // The browser may have evicted the model, so the next call starts afresh.
      sessions.delete(key);
      throw error;
    }
  },

  // Await nothing before `create`: it needs the gesture of the tap.
  async downloadPack(from, to) {
    return (await openSession(from, to)) ? 'opened' : 'noScreen';
  },
};
