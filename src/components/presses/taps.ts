const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 24;

/** The time is the event's own: a busy app may handle it much later. */
export interface Touch {
  pageX: number;
  pageY: number;
  time: number;
}

let lastTap: Touch | null = null;

export function isSameSpot(one: Touch, other: Touch): boolean {
  const distance = Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
  return distance <= SAME_SPOT;
}

/** Only a tap that did something counts, so text still takes double taps. */
export function recordTap(touch: Touch) {
  lastTap = touch;
}

/** Whether a finger going down repeats the last tap. A third one does too. */
export function repeatsLastTap(touch: Touch): boolean {
  const repeats =
    lastTap !== null &&
    touch.time - lastTap.time < DOUBLE_TAP_MS &&
    isSameSpot(touch, lastTap);
  if (repeats) recordTap(touch);
  return repeats;
}
