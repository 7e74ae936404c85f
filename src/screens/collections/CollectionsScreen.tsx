import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { useScrollingColumn } from '@/components/layout/ScrollingBody';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Waiting } from '@/components/ui/Waiting';
import { Wording } from '@/components/ui/Wording';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { CountedCollection } from '@/phrasebook/model';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { SettingsGear } from '../settings/SettingsGear';
import { CollectionCard } from './CollectionCard';
import { useCollections } from './useCollections';

export default function CollectionsScreen() {
  const { t } = useMessages();
  return (
    <Page tone="home" title={t('collections')} atEnd={<SettingsGear />}>
      <CollectionsBody />
    </Page>
  );
}

function CollectionsBody() {
  const { t, counted, pairName } = useMessages();
  const router = useRouter();
  const column = useScrollingColumn();
  const { collections, reload, remove } = useCollections();
  const [doomed, setDoomed] = useState<CountedCollection | null>(null);

  if (collections === 'loading') return <Waiting />;
  if (collections === 'failed') return <ReadFailure onRetry={reload} />;

  const newPair = (
    <ActionButton
      testID="new-pair"
      icon={Plus}
      label={t('newPair')}
      onPress={() => router.navigate(paths.choosePair)}
    />
  );
  if (collections.length === 0) {
    return <BlankSlate text={t('noCollections')}>{newPair}</BlankSlate>;
  }

  return (
    <>
      <FlatList
        data={collections}
        renderItem={({ item }) => (
          <CollectionCard
            collection={item}
            onOpen={() => router.navigate(paths.phraseList(item.id))}
            onAskToDelete={() => setDoomed(item)}
          />
        )}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={
          <View style={styles.footer}>
            {newPair}
            <Wording
              variant="detail"
              color={palette.quietInk}
              style={styles.hint}
            >
              {t('deleteCollectionHint')}
            </Wording>
          </View>
        }
        windowSize={3}
        contentContainerStyle={column}
      />
      {doomed && (
        <ConfirmDialog
          title={t('deleteCollectionTitle', { pair: pairName(doomed) })}
          detail={counted('deleteCollectionWarning', doomed.phraseCount)}
          keepLabel={t('cancel')}
          destroyLabel={t('delete')}
          onKeep={() => setDoomed(null)}
          onDestroy={() => {
            setDoomed(null);
            remove(doomed.id);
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
