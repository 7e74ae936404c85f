import { useMessages } from '@/i18n/useMessages';

import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';

export function ReadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useMessages();
  return (
    <CenteredMessage text={t('readFailed')} detail={t('nothingChanged')}>
      <Button label={t('retry')} onPress={onRetry} />
    </CenteredMessage>
  );
}
