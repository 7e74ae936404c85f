import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { MAX_BAR_TEXT_SCALE, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { StatusBarStyle } from './StatusBarStyle';
import { useInsets } from './useInsets';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useChevrons } from '../ui/useChevrons';

const TONES = {
  home: { fill: palette.blue, rule: palette.blue, color: palette.onBlue },
  inner: { fill: palette.card, rule: palette.outline, color: palette.text },
  work: { fill: palette.page, rule: palette.outline, color: palette.text },
};

export interface TitleBarProps {
  tone: keyof typeof TONES;
  title: string;
  /** For a title with a symbol in it. */
  spokenTitle?: string;
  onBack?(): void;
  /** Stands where the back button would. */
  atStart?: ReactNode;
  atEnd?: ReactNode;
}

export function TitleBar(props: TitleBarProps) {
  const { tone, title, spokenTitle, onBack, atStart, atEnd } = props;
  const { t } = useMessages();
  const { Back } = useChevrons();
  const { top, side } = useInsets();
  const { fill, rule, color } = TONES[tone];

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top + space.m, paddingHorizontal: side + space.s },
        { backgroundColor: fill, borderColor: rule },
      ]}
    >
      <StatusBarStyle style={tone === 'home' ? 'light' : 'dark'} />
      <View style={styles.slot}>
        {onBack ? (
          <IconButton
            icon={Back}
            label={t('back')}
            color={color}
            onPress={onBack}
          />
        ) : (
          atStart
        )}
      </View>
      <AppText
        role="heading"
        aria-label={spokenTitle}
        variant="title"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={[styles.title, tone === 'home' && styles.centred]}
      >
        {title}
      </AppText>
      {atEnd ?? (tone === 'home' && <View style={styles.slot} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.m,
    borderBottomWidth: 1,
  },
  slot: { width: size.touch, height: size.control, justifyContent: 'center' },
  title: { flex: 1 },
  centred: { textAlign: 'center' },
});
