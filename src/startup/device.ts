import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { systemFilePicker } from '@/backup/systemFilePicker';
import { systemTransliterator } from '@/romanization/systemTransliterator';
import { systemSpeechEngine } from '@/speech/systemSpeechEngine';
import { systemTranslator } from '@/translation/systemTranslator';

import type { Device } from './startApp';

/** The one place where real adapters are chosen, and all that tests replace. */
export const device: Device = {
  // Or all in-memory databases would be one.
  connect: name => openDatabaseAsync(name, { useNewConnection: true }),
  deleteFile: deleteDatabaseAsync,
  // Not getRandomBytes, which can fall back to Math.random.
  randomBytes: count => getRandomValues(new Uint8Array(count)),
  translator: systemTranslator,
  transliterator: systemTransliterator,
  speechEngine: systemSpeechEngine,
  filePicker: systemFilePicker,
};
