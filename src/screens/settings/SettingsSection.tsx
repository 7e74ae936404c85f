import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { corner, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SettingsSectionProps {
  caption?: string;
  children: ReactNode;
}

export function SettingsSection({ caption, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {caption !== undefined && (
        <AppText
          role="heading"
          aria-level={2}
          variant="caption"
          color={palette.secondaryText}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  caption: { paddingHorizontal: space.xs, textTransform: 'uppercase' },
  group: {
    paddingVertical: space.xs,
    borderRadius: corner.group,
    backgroundColor: palette.card,
  },
});
