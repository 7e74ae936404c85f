import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, iconSize, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  main: { fill: palette.blue, edge: palette.blue, color: palette.onBlue },
  plain: { fill: palette.page, edge: palette.outline, color: palette.text },
  danger: { fill: palette.danger, edge: palette.danger, color: palette.onBlue },
  caution: { fill: palette.page, edge: palette.outline, color: palette.danger },
};

interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** Covers the label with a spinner, so the button keeps its size. */
  busy?: boolean;
  maxTextScale?: number;
}

export function Button({
  label,
  kind = 'main',
  icon: Icon,
  busy = false,
  maxTextScale,
  style,
  ...props
}: ButtonProps) {
  const { fill, edge, color } = KINDS[kind];
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      style={[styles.box, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {Icon && <Icon size={iconSize.row} color={color} />}
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={maxTextScale}
        style={[styles.label, busy && styles.covered]}
      >
        {label}
      </AppText>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={color}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  covered: { opacity: 0 },
});
