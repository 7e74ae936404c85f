import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { useApp } from '@/hooks/useApp';
import { useMessages } from '@/i18n/useMessages';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { glyph } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SpeakerProps {
  phrase: ListedPhrase;
  onPress(): void;
}

export function Speaker({ phrase, onPress }: SpeakerProps) {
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
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  idle: { backgroundColor: palette.page },
  playing: { backgroundColor: palette.blue },
});
