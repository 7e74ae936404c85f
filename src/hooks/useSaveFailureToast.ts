import { useCallback } from 'react';

import { useMessages } from '@/i18n/useMessages';

import { useApp } from './useApp';

export function useSaveFailureToast(): () => void {
  const { toasts } = useApp();
  const { t } = useMessages();
  return useCallback(() => toasts.show({ text: t('saveFailed') }), [toasts, t]);
}
