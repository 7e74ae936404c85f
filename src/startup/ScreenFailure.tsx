import { type ErrorBoundaryProps, useRouter } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';

/** Stands in for a screen that threw. The error may hold a phrase, so it's not shown. */
export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  const { t } = useMessages();
  const router = useRouter();
  return (
    <BlankSlate text={t('screenFailed')} detail={t('screenFailedDetail')}>
      <ActionButton label={t('retry')} onPress={retry} />
      <ActionButton
        kind="plain"
        label={t('backToCollections')}
        onPress={() => router.dismissTo(paths.collections)}
      />
    </BlankSlate>
  );
}
