import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_COLUMN, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { useAnnouncement } from './useAnnouncement';
import { Wording } from './Wording';

interface BlankSlateProps {
  text: string;
  detail?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, nothing found, or a failure. */
export function BlankSlate({ text, detail, children }: BlankSlateProps) {
  const announced = useAnnouncement(text);
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Wording
        {...announced}
        variant={detail ? 'title' : 'body'}
        color={detail ? palette.ink : palette.quietInk}
        style={styles.text}
      >
        {text}
      </Wording>
      {detail !== undefined && (
        <Wording color={palette.quietInk} style={styles.text}>
          {detail}
        </Wording>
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
