import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useChevrons } from '@/components/ui/useChevrons';
import { iconSize, space } from '@/theme/metrics';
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
  iconColor = palette.text,
  title,
  details = [],
  busy = false,
  onPress,
}: SettingsLineProps) {
  const { Onward } = useChevrons();
  const content = (
    <>
      <Icon size={iconSize.row} color={iconColor} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="detail" color={palette.secondaryText}>
            {detail}
          </AppText>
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
        <ActivityIndicator
          aria-hidden
          size={iconSize.row}
          color={palette.blue}
        />
      ) : (
        <Onward size={iconSize.row} color={palette.secondaryText} />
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
