import { createStore } from 'zustand';

import type { Storage } from '@/db/openStorage';
import type { Settings } from '@/phrasebook/model';

interface RepairReport {
  phraseCount: number;
  isWhole: boolean;
  /** Whether there was no room to store the repair. */
  isReadOnly: boolean;
}

export type RepairStore = Awaited<ReturnType<typeof createRepairStore>>;

/** What a repair did. It shows at every launch until the user closes it. */
export async function createRepairStore(
  storage: Storage,
  unseenRepair: Settings['unseenRepair'],
) {
  const report: RepairReport | null = unseenRepair && {
    phraseCount: (await storage.collections.list()).reduce(
      (sum, { phraseCount }) => sum + phraseCount,
      0,
    ),
    isWhole: unseenRepair === 'whole',
    isReadOnly: (await storage.getReady()) === 'unwritable',
  };
  const store = createStore(() => ({ report }));
  return {
    ...store,
    close() {
      store.setState({ report: null });
      // If this fails, the report merely shows once more.
      storage.settings.markRepairAsSeen().catch(() => undefined);
    },
  };
}
