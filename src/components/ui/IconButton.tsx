import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { corner, iconSize } from '@/theme/metrics';

import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  color: string;
  size?: number;
}

export function IconButton({
  icon: Icon,
  label,
  color,
  size = iconSize.bar,
  style,
  ...props
}: IconButtonProps) {
  // Icons are costly to draw, and each keystroke of a search relabels them all.
  const picture = useMemo(
    () => <Icon size={size} color={color} />,
    [Icon, size, color],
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
