/** How long the device may take over a suggestion. */
export const ANSWER_TIME_LIMIT_MS = 5000;

/**
 * Runs one request for the latest text, after a pause in typing. A request that
 * has been overtaken finds its `isLatest()` false and must drop its answer.
 */
export function createLatestRequest(
  pauseMs: number,
  request: (text: string, isLatest: () => boolean) => Promise<void>,
) {
  let latest: { text: string; running: Promise<void> | null } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    latest = null;
  }

  /** Skips the pause, or asks again; joins a request that is under way. */
  function runNow(): Promise<void> {
    const mine = latest;
    if (!mine) return Promise.resolve();
    clearTimeout(timer);
    mine.running ??= request(mine.text, () => latest === mine).finally(() => {
      mine.running = null;
    });
    return mine.running;
  }

  function schedule(text: string) {
    cancel();
    latest = { text, running: null };
    if (pauseMs === 0) void runNow();
    else timer = setTimeout(runNow, pauseMs);
  }

  return { schedule, runNow, cancel };
}
