import type { LangCode } from '@/phrasebook/languages';

export type Availability = 'installed' | 'needsPack' | 'unsupported';

/** The system's on-device translation. Any call may reject or never settle. */
export interface Translator {
  availability(from: LangCode, to: LangCode): Promise<Availability>;
  translate(text: string, from: LangCode, to: LangCode): Promise<string>;
  /**
   * Opens the system's download sheet or screen; `noScreen` where the phone has
   * none. Only `availability` tells whether the pack arrived.
   */
  downloadPack(from: LangCode, to: LangCode): Promise<'opened' | 'noScreen'>;
}
