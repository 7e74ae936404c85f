import type { StorageDevice } from '@/db/Connection';
import type { LangCode } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';

import { openOrThrow } from './openOrThrow';

export interface SeededCollection {
  pair: [LangCode, LangCode];
  /** Manual translations and suggested readings, unless it says otherwise. */
  origins?: Partial<PhraseContent>;
  phrases: readonly (readonly [string, string, (string | null)?])[];
}

/** Fills a device through the app's storage code. The first collection opens. */
export async function seed(
  device: StorageDevice,
  collections: SeededCollection[],
) {
  const storage = await openOrThrow(device);

  for (const [index, { pair, origins, phrases }] of collections.entries()) {
    const [firstLang, secondLang] = pair;
    const id = await storage.collections.findOrCreate({
      firstLang,
      secondLang,
    });
    if (index === 0) await storage.settings.setLastCollection(id);
    for (const [sourceText, translation, romanization = null] of phrases) {
      await storage.phrases.add(id, {
        sourceText,
        translation,
        romanization,
        translationOrigin: 'manual',
        romanizationOrigin: romanization === null ? 'none' : 'suggested',
        ...origins,
      });
    }
  }
  return storage;
}
