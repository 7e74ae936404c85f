import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  detail: string;
  keepLabel: string;
  destroyLabel: string;
  onKeep(): void;
  onDestroy(): void;
}

/** Asks before something is lost. The safe answer comes first and takes focus. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  return (
    <Dialog label={props.title} onDismiss={props.onKeep}>
      <ScrollView
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="always"
      >
        <AppText role="heading" variant="title">
          {props.title}
        </AppText>
        <AppText color={palette.secondaryText}>{props.detail}</AppText>
        <View style={styles.answers}>
          <Button
            kind="plain"
            label={props.keepLabel}
            onPress={props.onKeep}
            style={styles.answer}
          />
          <Button
            kind="danger"
            label={props.destroyLabel}
            onPress={props.onDestroy}
            style={styles.answer}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.s, padding: space.xl },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    marginTop: space.l,
  },
  answer: { flexGrow: 1, flexShrink: 1 },
});
