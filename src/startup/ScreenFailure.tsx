import { type ErrorBoundaryProps, useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';

/** Stands in for a screen that threw. The error may hold a phrase, so it's not shown. */
export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  const { t } = useMessages();
  const router = useRouter();
  return (
    <CenteredMessage text={t('screenFailed')} detail={t('screenFailedDetail')}>
      <Button label={t('retry')} onPress={retry} />
      <Button
        kind="plain"
        label={t('backToCollections')}
        onPress={() => router.dismissTo(paths.collections)}
      />
    </CenteredMessage>
  );
}
