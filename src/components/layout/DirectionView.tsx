import { Platform, View, type ViewProps } from 'react-native';

import type { Direction } from '@/i18n/direction';

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Sets which side is the start for everything inside. */
export function DirectionView({
  direction,
  style,
  ...props
}: DirectionViewProps) {
  if (Platform.OS === 'web') {
    const attributes = { dir: direction };
    return <View {...props} {...attributes} style={style} />;
  }
  return <View {...props} style={[style, { direction }]} />;
}
