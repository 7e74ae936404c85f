import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, glyph, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { Tappable, type TappableProps } from './Tappable';
import { Wording } from './Wording';

const KINDS = {
  main: { fill: palette.blue, edge: palette.blue, ink: palette.onBlue },
  plain: { fill: palette.page, edge: palette.outline, ink: palette.ink },
  danger: { fill: palette.danger, edge: palette.danger, ink: palette.onBlue },
  caution: { fill: palette.page, edge: palette.outline, ink: palette.danger },
};

interface ActionButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** Covers the label with a spinner, so the button keeps its size. */
  busy?: boolean;
  maxTextScale?: number;
}

export function ActionButton({
  label,
  kind = 'main',
  icon: Icon,
  busy = false,
  maxTextScale,
  style,
  ...props
}: ActionButtonProps) {
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      style={[styles.box, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {Icon && <Icon size={glyph.row} color={ink} />}
      <Wording
        variant="strong"
        color={ink}
        maxFontSizeMultiplier={maxTextScale}
        style={[styles.label, busy && styles.covered]}
      >
        {label}
      </Wording>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={ink}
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
