import { useCallback } from 'react';

import { useMessages } from '@/i18n/useMessages';

import { useApp } from './useApp';

/** Takes a write that the user asked for, and shows its failure until one succeeds. */
export function useWrite(): (writing: Promise<unknown>) => void {
  const { toasts } = useApp();
  const { t } = useMessages();
  return useCallback(
    writing =>
      void writing.then(toasts.hide, () =>
        toasts.show({ text: t('saveFailed') }),
      ),
    [toasts, t],
  );
}
