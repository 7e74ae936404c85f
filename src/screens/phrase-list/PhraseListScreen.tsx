import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Waiting } from '@/components/ui/Waiting';
import { useApp } from '@/hooks/useApp';
import { useRouteCollection } from '@/hooks/useRouteCollection';
import { useMessages } from '@/i18n/useMessages';
import { LeaveFor } from '@/navigation/LeaveFor';
import { paths } from '@/navigation/paths';

import { SettingsGear } from '../settings/SettingsGear';
import { PhraseListBody } from './PhraseListBody';

export default function PhraseListScreen() {
  const { pairName } = useMessages();
  const router = useRouter();
  const { library } = useApp();
  const store = useRouteCollection();
  const status = useStore(store, state => state.status);
  const collection = useStore(store, state => state.collection);

  useEffect(() => {
    if (collection) void library.rememberAsLast(collection.id);
  }, [library, collection]);

  useEffect(() => () => store.setQuery(''), [store]);

  if (status === 'missing') return <LeaveFor href={paths.collections} />;
  return (
    <Page
      tone="home"
      title={collection ? pairName(collection) : ''}
      spokenTitle={collection ? pairName(collection, 'pairNameSpoken') : ''}
      onBack={() => router.dismissTo(paths.collections)}
      atEnd={<SettingsGear />}
    >
      {status === 'failed' ? (
        <ReadFailure onRetry={store.load} />
      ) : status === 'loading' || !collection ? (
        <Waiting />
      ) : (
        <PhraseListBody
          key={collection.id}
          store={store}
          collection={collection}
        />
      )}
    </Page>
  );
}
