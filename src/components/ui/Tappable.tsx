import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, size } from '@/theme/metrics';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button that is large enough for a thumb and shows that it was pressed. */
export function Tappable({ style, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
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
