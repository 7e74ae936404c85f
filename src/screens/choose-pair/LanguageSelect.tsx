import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { useMessages } from '@/i18n/useMessages';
import type { LangCode } from '@/phrasebook/languages';
import { iconSize, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { LanguageOptions } from './LanguageOptions';

interface LanguageSelectProps {
  testID: string;
  label: string;
  value: LangCode | null;
  isInvalid?: boolean;
  onChange(lang: LangCode): void;
}

export function LanguageSelect(props: LanguageSelectProps) {
  const { testID, label, value, isInvalid, onChange } = props;
  const { t, languageTitle } = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? languageTitle(value) : t('chooseLanguage');

  return (
    <View>
      <FieldLabel text={label} />
      <Tappable
        testID={testID}
        aria-label={`${label}: ${shown}`}
        style={[surfaces.input, styles.box, isInvalid && surfaces.invalid]}
        onPress={() => setIsOpen(true)}
      >
        <AppText
          color={value ? palette.text : palette.secondaryText}
          style={styles.value}
        >
          {shown}
        </AppText>
        <ChevronDown size={iconSize.card} color={palette.secondaryText} />
      </Tappable>
      {isOpen && (
        <LanguageOptions
          label={label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onChoose={lang => {
            setIsOpen(false);
            onChange(lang);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, padding: space.m },
  value: { flex: 1 },
});
