import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useMessages } from '@/i18n/useMessages';
import type { LangCode } from '@/phrasebook/languages';
import { iconSize, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface LanguageOptionsProps {
  label: string;
  value: LangCode | null;
  onChoose(lang: LangCode): void;
  onDismiss(): void;
}

export function LanguageOptions(props: LanguageOptionsProps) {
  const { label, value, onChoose, onDismiss } = props;
  const { t, languageTitle, languagesByName } = useMessages();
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
      <ScrollView role="radiogroup" aria-label={label}>
        {languagesByName().map(lang => {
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
