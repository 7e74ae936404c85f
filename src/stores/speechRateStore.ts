import { createStore } from 'zustand';

import type { Storage } from '@/db/openStorage';

export type SpeechRateStore = ReturnType<typeof createSpeechRateStore>;

export function createSpeechRateStore(storage: Storage, initialRate: number) {
  const store = createStore(() => ({ rate: initialRate }));
  let storedRate = initialRate;

  return {
    ...store,
    /** Shows the rate at once, and goes back to the stored one on failure. */
    async setRate(rate: number) {
      store.setState({ rate });
      try {
        await storage.settings.setSpeechRate(rate);
        storedRate = rate;
      } catch (error) {
        if (store.getState().rate === rate) {
          store.setState({ rate: storedRate });
        }
        throw error;
      }
    },
  };
}
