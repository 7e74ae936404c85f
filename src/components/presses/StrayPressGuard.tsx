import { View, type ViewProps } from 'react-native';

import { repeatsLastTap } from './taps';
import { touchOf } from './touchOf';

/**
 * Takes the second half of a double tap before anything inside can, dialogs
 * included. Phones already keep a press on the control where it began.
 */
export function StrayPressGuard(props: ViewProps) {
  return (
    <View
      {...props}
      onStartShouldSetResponderCapture={event => repeatsLastTap(touchOf(event))}
    />
  );
}
