import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useMessages } from '@/i18n/useMessages';

export function DeletePhrase({ onConfirm }: { onConfirm(): void }) {
  const { t } = useMessages();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ActionButton
        kind="caution"
        icon={Trash}
        label={t('deletePhrase')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('deletePhraseTitle')}
          detail={t('cannotBeUndone')}
          keepLabel={t('cancel')}
          destroyLabel={t('delete')}
          onKeep={() => setIsAsking(false)}
          onDestroy={() => {
            setIsAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
