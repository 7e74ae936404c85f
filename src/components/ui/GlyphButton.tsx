import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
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
  // Icons are costly to draw, and each keystroke of a search relabels them all.
  const picture = useMemo(
    () => <Icon size={iconSize} color={color} />,
    [Icon, iconSize, color],
  );
  return (
    <Tappable {...props} aria-label={label} style={[styles.round, style]}>
      {picture}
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
