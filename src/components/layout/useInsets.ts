import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Both sides take the larger inset, which stays right when the layout is mirrored. */
export function useInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { top, bottom, side: Math.max(left, right) };
}

/** The width that a page's content has. */
export function usePageWidth(): number {
  return useWindowDimensions().width - 2 * useInsets().side;
}
