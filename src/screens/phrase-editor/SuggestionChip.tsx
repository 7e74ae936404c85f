import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Wording } from '@/components/ui/Wording';
import { useMessages } from '@/i18n/useMessages';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface SuggestionChipProps {
  testID: string;
  label: string;
  text: string;
  language: string;
  variant?: TextVariant;
  caveat?: string | null;
  isInUse: boolean;
  onUse(): void;
}

export function SuggestionChip(props: SuggestionChipProps) {
  const { text, language, variant, caveat, isInUse } = props;
  const { t } = useMessages();
  return (
    <ChipRow
      chip={
        <Chip
          testID={props.testID}
          aria-label={props.label}
          text={t('use')}
          icon={isInUse ? Check : undefined}
          isSelected={isInUse}
          onPress={props.onUse}
        />
      }
    >
      <Wording
        variant={variant}
        language={language}
        color={palette.quietInk}
        style={styles.offer}
      >
        {text}
      </Wording>
      {!!caveat && (
        <Wording variant="caption" color={palette.quietInk}>
          {caveat}
        </Wording>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'flex-start', maxWidth: '100%' },
});
