import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Wording } from '@/components/ui/Wording';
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
        <Wording
          role="heading"
          aria-level={2}
          variant="caption"
          color={palette.quietInk}
          style={styles.caption}
        >
          {caption}
        </Wording>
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
