import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { useApp } from '@/hooks/useApp';
import type { SpokenPhrase } from '@/hooks/useSpeak';
import { useMessages } from '@/i18n/useMessages';
import { glyph } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SpeakerProps {
  phrase: SpokenPhrase;
  disabled?: boolean;
  onSpeak(phrase: SpokenPhrase): void;
}

export function Speaker({ phrase, disabled, onSpeak }: SpeakerProps) {
  const { t } = useMessages();
  const { speech } = useApp();
  const isPlaying = useSyncExternalStore(
    speech.subscribe,
    () => speech.playingId() === phrase.id,
  );
  return (
    <GlyphButton
      testID="speak"
      icon={isPlaying ? Square : Volume2}
      iconSize={glyph.card}
      label={t(isPlaying ? 'stopPlaying' : 'play', {
        phrase: phrase.sourceText,
      })}
      color={isPlaying ? palette.onBlue : palette.blue}
      style={isPlaying ? styles.playing : styles.idle}
      disabled={disabled}
      onPress={() => onSpeak(phrase)}
    />
  );
}

const styles = StyleSheet.create({
  idle: { backgroundColor: palette.page },
  playing: { backgroundColor: palette.blue },
});
