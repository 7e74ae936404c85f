import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_COLUMN, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface CenteredMessageProps {
  text: string;
  detail?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, nothing found, or a failure. */
export function CenteredMessage({
  text,
  detail,
  children,
}: CenteredMessageProps) {
  const announced = useAnnouncement(text);
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <AppText
        {...announced}
        variant={detail ? 'title' : 'body'}
        color={detail ? palette.text : palette.secondaryText}
        style={styles.text}
      >
        {text}
      </AppText>
      {detail !== undefined && (
        <AppText color={palette.secondaryText} style={styles.text}>
          {detail}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    ...PAGE_COLUMN,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
  text: { textAlign: 'center' },
});
