import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { corner, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DirectionView } from '../layout/DirectionView';
import { useInsets } from '../layout/useInsets';
import { recordTap } from '../presses/taps';
import { touchOf } from '../presses/touchOf';

interface DialogProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Holds focus until it is dismissed: by back, Escape or a tap outside. */
export function Dialog({ label, onDismiss, children }: DialogProps) {
  const { direction } = useMessages();
  const { top, bottom, side } = useInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <DirectionView
        direction={direction}
        style={[
          styles.centre,
          {
            paddingTop: top + space.xl,
            paddingBottom: bottom + space.xl,
            paddingHorizontal: side + space.l,
          },
        ]}
      >
        {/* Not a button, which would take the dialog's first focus. */}
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            recordTap(touchOf(event));
            onDismiss();
          }}
        />
        <View style={styles.sheet} onAccessibilityEscape={onDismiss}>
          {children}
        </View>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialogWidth,
    overflow: 'hidden',
    borderRadius: corner.group,
    backgroundColor: palette.page,
  },
});
