import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { useScrollingColumn } from '@/components/layout/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { CountedCollection } from '@/phrasebook/model';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { CollectionCard } from './CollectionCard';
import { useCollections } from './useCollections';
import { SettingsGear } from '../settings/SettingsGear';

export default function CollectionsScreen() {
  const { t } = useMessages();
  return (
    <Page tone="home" title={t('collections')} atEnd={<SettingsGear />}>
      <CollectionsBody />
    </Page>
  );
}

function CollectionsBody() {
  const { t, plural, pairName } = useMessages();
  const router = useRouter();
  const column = useScrollingColumn();
  const { collections, reload, remove } = useCollections();
  const [pendingDelete, setPendingDelete] = useState<CountedCollection | null>(
    null,
  );

  if (collections === 'loading') return <DelayedSpinner />;
  if (collections === 'failed') return <ReadFailure onRetry={reload} />;

  const newPair = (
    <Button
      testID="new-pair"
      icon={Plus}
      label={t('newPair')}
      onPress={() => router.navigate(paths.choosePair)}
    />
  );
  if (collections.length === 0) {
    return (
      <CenteredMessage text={t('noCollections')}>{newPair}</CenteredMessage>
    );
  }

  return (
    <>
      <FlatList
        data={collections}
        renderItem={({ item }) => (
          <CollectionCard
            collection={item}
            onOpen={() => router.navigate(paths.phraseList(item.id))}
            onAskToDelete={() => setPendingDelete(item)}
          />
        )}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={
          <View style={styles.footer}>
            {newPair}
            <AppText
              variant="detail"
              color={palette.secondaryText}
              style={styles.hint}
            >
              {t('deleteCollectionHint')}
            </AppText>
          </View>
        }
        windowSize={3}
        contentContainerStyle={column}
      />
      {pendingDelete && (
        <ConfirmDialog
          title={t('deleteCollectionTitle', { pair: pairName(pendingDelete) })}
          detail={
            pendingDelete.phraseCount === 0
              ? t('cannotBeUndone')
              : plural('deleteCollectionWarning', pendingDelete.phraseCount)
          }
          keepLabel={t('cancel')}
          destroyLabel={t('delete')}
          onKeep={() => setPendingDelete(null)}
          onDestroy={() => {
            setPendingDelete(null);
            remove(pendingDelete.id);
          }}
        />
      )}
    </>
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: space.s },
  footer: { gap: space.l, marginTop: space.l },
  hint: { textAlign: 'center' },
});
