import type { GestureResponderEvent } from 'react-native';

import type { Touch } from './taps';

export function touchOf(event: GestureResponderEvent): Touch {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // A browser's click keeps its time on the event itself.
  return { pageX, pageY, time: timestamp ?? event.timeStamp };
}
