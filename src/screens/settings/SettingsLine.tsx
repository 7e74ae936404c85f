import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { useChevrons } from '@/components/ui/useChevrons';
import { Wording } from '@/components/ui/Wording';
import { glyph, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SettingsLineProps {
  testID?: string;
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  details?: string[];
  busy?: boolean;
  onPress?: () => void;
}

export function SettingsLine({
  testID,
  icon: Icon,
  iconColor = palette.ink,
  title,
  details = [],
  busy = false,
  onPress,
}: SettingsLineProps) {
  const { Onward } = useChevrons();
  const content = (
    <>
      <Icon size={glyph.row} color={iconColor} />
      <View style={styles.text}>
        <Wording>{title}</Wording>
        {details.map(detail => (
          <Wording key={detail} variant="detail" color={palette.quietInk}>
            {detail}
          </Wording>
        ))}
      </View>
    </>
  );
  return onPress ? (
    <Tappable
      testID={testID}
      aria-busy={busy}
      disabled={busy}
      style={styles.line}
      onPress={onPress}
    >
      {content}
      {busy ? (
        <ActivityIndicator aria-hidden size={glyph.row} color={palette.blue} />
      ) : (
        <Onward size={glyph.row} color={palette.quietInk} />
      )}
    </Tappable>
  ) : (
    <View accessible style={styles.line}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  text: { flex: 1, gap: space.line },
});
