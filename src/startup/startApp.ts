import type { FilePicker } from '@/backup/FilePicker';
import type { StorageDevice } from '@/db/Connection';
import { openStorage, type Storage } from '@/db/openStorage';
import { type RepairOutcome, repairStorage } from '@/db/repair/repairStorage';
import type { AppServices } from '@/hooks/useApp';
import { launchTarget } from '@/navigation/launchTarget';
import type { Transliterator } from '@/romanization/Transliterator';
import type { SpeechEngine } from '@/speech/SpeechEngine';
import { createCollectionRegistry } from '@/stores/collectionRegistry';
import type { CollectionStore } from '@/stores/collectionStore';
import { createRepairStore } from '@/stores/repairStore';
import { createSpeechRateStore } from '@/stores/speechRateStore';
import { createSpeechStore } from '@/stores/speechStore';
import { createToastStore } from '@/stores/toastStore';
import type { Translator } from '@/translation/Translator';

const PATIENCE = { tries: 7, pauseMs: 400 };

export interface Device extends StorageDevice {
  translator: Translator;
  transliterator: Transliterator;
  speechEngine: SpeechEngine;
  filePicker: FilePicker;
}

export type StartFailure = Exclude<RepairOutcome, Storage>;

/** A way to get storage: as it is, repaired, or afresh. */
export type Opener = (device: Device) => Promise<RepairOutcome>;

type Show = (outcome: AppServices | StartFailure | null) => void;

/**
 * Shows the app as soon as it can be read. If the file then proves damaged, it
 * is repaired and the app shown again. Resolves to the storage left open.
 */
export async function startApp(
  device: Device,
  open: Opener,
  show: Show,
): Promise<Storage | null> {
  const storage = await openPatiently(device, open);
  const outcome =
    typeof storage === 'string' ? storage : await run(device, storage, show);
  if (typeof outcome !== 'string') return outcome;
  if (outcome === 'damaged' && open === openStorage) {
    show(null);
    return startApp(device, repairStorage, show);
  }
  show(outcome);
  return null;
}

/** After a reload, a browser's last page may hold the file for two more seconds. */
async function openPatiently(device: Device, open: Opener) {
  for (let tries = 1; ; tries++) {
    const outcome = await open(device).catch(() => 'unreachable' as const);
    if (outcome !== 'unreachable' || tries === PATIENCE.tries) return outcome;
    await new Promise(resume => setTimeout(resume, PATIENCE.pauseMs));
  }
}

async function run(device: Device, storage: Storage, show: Show) {
  try {
    const { speechRate, lastCollectionId, unseenRepair } =
      await storage.settings.read();
    // With no list to hurry for, the check comes first: damage can look like a first run.
    if (lastCollectionId === null) await expectSound(storage);
    const hasCollections =
      lastCollectionId !== null || !(await storage.collections.isEmpty());
    const registry = createCollectionRegistry(storage, lastCollectionId);
    if (lastCollectionId !== null)
      await readFirstRows(storage, registry.storeOf(lastCollectionId));
    show({
      launchTarget: launchTarget(hasCollections, lastCollectionId),
      registry,
      repair: await createRepairStore(storage, unseenRepair),
      speechRate: createSpeechRateStore(storage, speechRate),
      toasts: createToastStore(),
      speech: createSpeechStore(device.speechEngine),
      translator: device.translator,
      transliterator: device.transliterator,
      filePicker: device.filePicker,
    });
    await expectSound(storage);
    return storage;
  } catch {
    await storage.close();
    return 'damaged';
  }
}

async function expectSound(storage: Storage) {
  if ((await storage.getReady()) === 'damaged') throw new Error('Damaged');
}

/** So that the list opens with rows. The check goes next, and runs while they are drawn. */
function readFirstRows(
  storage: Storage,
  store: CollectionStore,
): Promise<void> {
  return new Promise(resolve => {
    const stopWatching = store.subscribe(({ status }) => {
      if (status === 'loading') return;
      stopWatching();
      void storage.getReady();
      resolve();
    });
    void store.load();
  });
}
