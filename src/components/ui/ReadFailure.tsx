import { useMessages } from '@/i18n/useMessages';

import { ActionButton } from './ActionButton';
import { BlankSlate } from './BlankSlate';

export function ReadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useMessages();
  return (
    <BlankSlate text={t('readFailed')} detail={t('nothingChanged')}>
      <ActionButton label={t('retry')} onPress={onRetry} />
    </BlankSlate>
  );
}
