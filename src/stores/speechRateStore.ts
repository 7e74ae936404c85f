import { createStore } from 'zustand';

import type { Storage } from '@/db/openStorage';

export type SpeechRateStore = ReturnType<typeof createSpeechRateStore>;

export function createSpeechRateStore(storage: Storage, initialRate: number) {
  const store = createStore(() => ({ rate: initialRate }));
  let storedRate = initialRate;
  let unconfirmedWrites = 0;

  return {
    ...store,
    /** Shows the rate at once, and goes back to the stored one on failure. */
    async setRate(rate: number) {
      store.setState({ rate });
      unconfirmedWrites++;
      try {
        await storage.settings.setSpeechRate(rate);
        storedRate = rate;
      } finally {
        if (--unconfirmedWrites === 0) store.setState({ rate: storedRate });
      }
    },
  };
}
