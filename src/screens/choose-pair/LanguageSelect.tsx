import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeLabel } from '@/components/ui/EdgeLabel';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { Wording } from '@/components/ui/Wording';
import { useMessages } from '@/i18n/useMessages';
import type { LangCode } from '@/phrasebook/languages';
import { glyph, space } from '@/theme/metrics';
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
      <EdgeLabel text={label} />
      <Tappable
        testID={testID}
        aria-label={`${label}: ${shown}`}
        style={[surfaces.input, styles.box, isInvalid && surfaces.invalid]}
        onPress={() => setIsOpen(true)}
      >
        <Wording
          color={value ? palette.ink : palette.quietInk}
          style={styles.value}
        >
          {shown}
        </Wording>
        <ChevronDown size={glyph.card} color={palette.quietInk} />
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
