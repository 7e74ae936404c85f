import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useApp } from '@/hooks/useApp';
import type { SpokenPhrase } from '@/hooks/useSpeak';
import { useMessages } from '@/i18n/useMessages';
import { iconSize, size } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SpeakButtonProps {
  phrase: SpokenPhrase;
  /** As a screen's main action. */
  isLarge?: boolean;
  disabled?: boolean;
  onSpeak(phrase: SpokenPhrase): void;
}

export function SpeakButton({
  phrase,
  isLarge,
  disabled,
  onSpeak,
}: SpeakButtonProps) {
  const { t } = useMessages();
  const { speech } = useApp();
  const isPlaying = useStore(speech, state => state.playingId === phrase.id);
  const isFilled = isPlaying || isLarge;
  return (
    <IconButton
      testID="speak"
      icon={isPlaying ? Square : Volume2}
      size={isLarge ? iconSize.large : iconSize.card}
      label={t(isPlaying ? 'stopPlaying' : 'play', {
        phrase: phrase.sourceText,
      })}
      color={isFilled ? palette.onBlue : palette.blue}
      style={[isFilled ? styles.filled : styles.plain, isLarge && styles.large]}
      disabled={disabled}
      onPress={() => onSpeak(phrase)}
    />
  );
}

const styles = StyleSheet.create({
  plain: { backgroundColor: palette.page },
  filled: { backgroundColor: palette.blue },
  large: { width: size.largeButton, height: size.largeButton },
});
