import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

import { isSameSpot, repeatsLastTap, type Touch } from './taps';

const CONTROL = 'button, input, textarea, [role=link], [role=radio]';

const touchOf = ({ pageX, pageY, timeStamp }: MouseEvent): Touch => ({
  pageX,
  pageY,
  time: timeStamp,
});

const controlOf = ({ target }: Event) => (target as Element).closest(CONTROL);

/**
 * Drops the second half of a double tap. Browsers also click whatever a finger
 * is lifted from, so a press that ends away from where it began is dropped too.
 */
function dropStrayPresses(signal: AbortSignal) {
  const options = { capture: true, signal };
  let press: { touch: Touch; control: Element | null; isRepeat: boolean };

  addEventListener(
    'pointerdown',
    event => {
      const touch = touchOf(event);
      const isRepeat = repeatsLastTap(touch);
      press = { touch, control: controlOf(event), isRepeat };
    },
    options,
  );

  function dropTouch(event: Event) {
    if (press?.isRepeat) event.stopPropagation();
  }
  for (const type of ['touchstart', 'touchmove', 'touchend']) {
    addEventListener(type, dropTouch, options);
  }

  function dropClick(event: MouseEvent) {
    // Keyboards and screen readers click without a pointer.
    if (!press || event.detail === 0) return;
    const isWhereItBegan =
      controlOf(event) === press.control &&
      isSameSpot(touchOf(event), press.touch);
    if (isWhereItBegan && !press.isRepeat) return;
    event.stopPropagation();
    event.preventDefault();
  }
  addEventListener('mousedown', dropClick, options);
  addEventListener('click', dropClick, options);
}

export function StrayPressGuard(props: ViewProps) {
  useEffect(() => {
    const listening = new AbortController();
    dropStrayPresses(listening.signal);
    return () => listening.abort();
  }, []);
  return <View {...props} />;
}
