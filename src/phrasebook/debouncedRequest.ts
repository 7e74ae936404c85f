/** How long the device may take over a suggestion. */
export const ANSWER_TIME_LIMIT_MS = 5000;

/** Answers for the latest text alone: one that was overtaken is dropped. */
export function createDebouncedRequest(
  pauseMs: number,
  request: (text: string) => Promise<string>,
  onAnswer: (answer: { madeFor: string; text: string }) => void,
) {
  let running: { madeFor: string } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    running = null;
  }

  /** Joins a request for the same text. A failure is an empty answer. */
  async function askNow(madeFor: string) {
    if (madeFor === running?.madeFor) return;
    cancel();
    if (madeFor === '') return;
    const mine = (running = { madeFor });
    const text = await request(madeFor).catch(() => '');
    if (mine !== running) return;
    running = null;
    onAnswer({ madeFor, text });
  }

  function askAfterPause(text: string, ms = pauseMs) {
    cancel();
    if (ms === 0) void askNow(text);
    else if (text !== '') timer = setTimeout(() => askNow(text), ms);
  }

  return { askNow, askAfterPause, cancel };
}
