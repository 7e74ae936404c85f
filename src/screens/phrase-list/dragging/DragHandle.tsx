import Equal from 'lucide-react-native/icons/equal';
import { Platform, StyleSheet } from 'react-native';

import { browserKeys } from '@/components/ui/browserKeys';
import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/i18n/useMessages';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { iconSize } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const LONG_PRESS_MS = 200;

// Or a browser takes the touch for scrolling and cancels the drag.
const KEEPS_ITS_TOUCH: object =
  Platform.OS === 'web' ? { touchAction: 'none', cursor: 'grab' } : {};

interface Reorder {
  lift(): void;
  nudge(step: -1 | 1): void;
}

interface DragHandleProps {
  phrase: ListedPhrase;
  reorder: Reorder | undefined;
}

export function DragHandle({ phrase, reorder }: DragHandleProps) {
  const { t } = useMessages();
  return (
    <IconButton
      testID="drag-handle"
      icon={Equal}
      size={iconSize.card}
      label={t('reorder', { phrase: phrase.sourceText })}
      color={reorder ? palette.secondaryText : palette.outline}
      accessibilityHint={t(reorder ? 'reorderHint' : 'reorderOffInSearch')}
      disabled={!reorder}
      style={[styles.handle, reorder && KEEPS_ITS_TOUCH]}
      {...(reorder && {
        delayLongPress: LONG_PRESS_MS,
        onLongPress: reorder.lift,
        accessibilityActions: [
          { name: 'moveUp', label: t('moveUp') },
          { name: 'moveDown', label: t('moveDown') },
        ],
        onAccessibilityAction: ({ nativeEvent }) =>
          reorder.nudge(nativeEvent.actionName === 'moveUp' ? -1 : 1),
        ...browserKeys({
          ArrowUp: () => reorder.nudge(-1),
          ArrowDown: () => reorder.nudge(1),
        }),
      })}
    />
  );
}

const styles = StyleSheet.create({ handle: { alignSelf: 'stretch' } });
