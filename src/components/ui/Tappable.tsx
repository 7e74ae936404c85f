import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, size } from '@/theme/metrics';

import { recordTap } from '../presses/taps';
import { touchOf } from '../presses/touchOf';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** In place of fading, where something lies behind the button. */
  pressedStyle?: ViewStyle;
}

/** A button that is large enough for a thumb and shows that it was pressed. */
export function Tappable({
  style,
  pressedStyle = styles.pressed,
  onPress,
  ...props
}: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => {
        recordTap(touchOf(event));
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
