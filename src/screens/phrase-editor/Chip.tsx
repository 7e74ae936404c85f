import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { corner, iconSize, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface ChipProps extends TappableProps {
  text: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({ text, icon: Icon, isSelected, ...props }: ChipProps) {
  // On the web a button is "pressed"; phones call the same state "selected".
  const state = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
  return (
    <Tappable {...props} {...{ [state]: isSelected }} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {Icon && <Icon size={iconSize.status} color={palette.blue} />}
        <AppText variant="link" color={palette.blue} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: palette.blue,
    borderRadius: corner.round,
  },
  selected: { borderColor: palette.card, backgroundColor: palette.card },
  text: { flexShrink: 1 },
});
