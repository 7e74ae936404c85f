import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useMessages } from '@/i18n/useMessages';
import type { Field } from '@/phrasebook/draft/field';
import { countCharacters, MAX_CHARACTERS } from '@/phrasebook/phraseText';

const COUNTER_FROM = 450;

interface LimitedFieldProps extends TextFieldProps {
  field: Field;
  tooLong: 'sourceTooLong' | 'translationTooLong' | 'readingTooLong';
}

/** Reports the limit and never enforces it: `maxLength` cuts text, mid-composition too. */
export function LimitedField({ field, tooLong, ...props }: LimitedFieldProps) {
  const { t } = useMessages();
  const count = countCharacters(field.clean);
  const limit = MAX_CHARACTERS;
  return (
    <TextField
      {...props}
      value={field.typed}
      autoComplete="off"
      counter={
        count >= COUNTER_FROM ? t('characterCount', { count, limit }) : null
      }
      error={count > limit ? t(tooLong, { limit }) : null}
    />
  );
}
