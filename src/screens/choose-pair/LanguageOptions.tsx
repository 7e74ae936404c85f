import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useMessages } from '@/i18n/useMessages';
import type { LangCode } from '@/phrasebook/languages';
import { iconSize, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { textStyle } from '@/theme/textStyles';

const SHARE_OF_SCREEN = 0.65;

interface LanguageOptionsProps {
  label: string;
  value: LangCode | null;
  onChoose(lang: LangCode): void;
  onDismiss(): void;
}

export function LanguageOptions(props: LanguageOptionsProps) {
  const { label, value, onChoose, onDismiss } = props;
  const { t, locale, languageTitle, languagesByName } = useMessages();
  const { height, fontScale } = useWindowDimensions();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const languages = languagesByName();
  const rowHeight = Math.max(
    size.control,
    textStyle('body', locale).lineHeight * fontScale + 2 * space.s,
  );
  const wholeRows = Math.floor((SHARE_OF_SCREEN * height) / rowHeight);

  function showChoice() {
    const place = value ? languages.indexOf(value) : 0;
    const y = Math.max(0, place - Math.floor(wholeRows / 2)) * rowHeight;
    list.current?.scrollTo({ y, animated: false });
    list.current?.flashScrollIndicators();
  }

  return (
    <Dialog label={label} onDismiss={onDismiss}>
      <View style={[styles.row, styles.heading]}>
        <AppText role="heading" variant="title" style={styles.text}>
          {label}
        </AppText>
        <IconButton
          icon={X}
          label={t('close')}
          color={palette.text}
          onPress={onDismiss}
        />
      </View>
      <ScrollView
        ref={list}
        role="radiogroup"
        aria-label={label}
        persistentScrollbar
        // A row cut in half shows that there are more.
        style={{ maxHeight: (wholeRows + 0.5) * rowHeight }}
        onContentSizeChange={showChoice}
      >
        {languages.map(lang => {
          const isChosen = lang === value;
          return (
            <Tappable
              key={lang}
              testID={`language-${lang}`}
              role="radio"
              aria-checked={isChosen}
              style={[styles.row, isChosen && styles.chosen]}
              onPress={() => onChoose(lang)}
            >
              <AppText
                variant={isChosen ? 'strong' : 'body'}
                color={isChosen ? palette.blue : palette.text}
                style={styles.text}
              >
                {languageTitle(lang)}
              </AppText>
              {isChosen && <Check size={iconSize.card} color={palette.blue} />}
            </Tappable>
          );
        })}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xl,
    paddingEnd: space.xl,
    paddingVertical: space.s,
  },
  heading: {
    paddingEnd: space.m,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { backgroundColor: palette.card },
  text: { flex: 1 },
});
