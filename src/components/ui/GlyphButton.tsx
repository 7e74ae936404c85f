import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { corner, glyph } from '@/theme/metrics';

import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  color: string;
  iconSize?: number;
}

export function GlyphButton({
  icon: Icon,
  label,
  color,
  iconSize = glyph.bar,
  style,
  ...props
}: GlyphButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.round, style]}>
      <Icon size={iconSize} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
});
