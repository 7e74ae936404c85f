import { openBook } from '@/test/book';
import { failStatement } from '@/test/databaseFile';

import { createSpeechRateStore } from './speechRateStore';

test.each([
  [[0.6], 0, 0.5],
  [[0.6, 0.4], 0, 0.4],
  [[0.6, 0.4], 1, 0.6],
  [[0.6, 0.4, 0.6], 0, 0.6],
])('setting %j with write %i failing ends at %d', async (rates, nth, last) => {
  const { storage, device } = await openBook();
  const store = createSpeechRateStore(storage, 0.5);
  failStatement(device, nth, { matching: /COMMIT/ });

  const writes = rates.map(store.setRate);
  expect(store.getState().rate).toBe(rates.at(-1));

  expect((await Promise.allSettled(writes))[nth].status).toBe('rejected');
  expect(store.getState().rate).toBe(last);
  expect((await storage.settings.read()).speechRate).toBe(last);
});
