import { StyleSheet } from 'react-native';

import { corner, size } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const outlined = {
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderColor: palette.outline,
  borderRadius: corner.card,
} as const;

/** The two outlined boxes: a list's cards, and everything that takes input. */
export const surfaces = StyleSheet.create({
  card: { ...outlined, backgroundColor: palette.card },
  input: {
    ...outlined,
    minHeight: size.control,
    backgroundColor: palette.page,
  },
  focused: {
    borderColor: palette.blue,
    boxShadow: `0 0 0 1px ${palette.blue}`,
  },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
});
