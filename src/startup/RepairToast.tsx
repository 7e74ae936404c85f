import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/useApp';
import { useMessages } from '@/i18n/useMessages';

export function RepairToast() {
  const { t, plural } = useMessages();
  const { repair } = useApp();
  const report = useStore(repair, state => state.report);
  if (!report) return null;

  const phrases = plural('phraseCount', report.phraseCount);
  const lines = [
    t(report.isWhole ? 'recoveredAll' : 'recoveredSome', { phrases }),
    ...(report.isReadOnly ? [t('noRoomToRepair')] : []),
  ];
  return <Toast text={lines.join('\n')} onClose={repair.close} />;
}
