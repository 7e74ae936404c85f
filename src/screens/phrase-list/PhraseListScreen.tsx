import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { useApp } from '@/hooks/useApp';
import { useRouteCollection } from '@/hooks/useRouteCollection';
import { useMessages } from '@/i18n/useMessages';
import { DismissTo } from '@/navigation/DismissTo';
import { paths } from '@/navigation/paths';

import { PhraseListBody } from './PhraseListBody';
import { SettingsGear } from '../settings/SettingsGear';

export default function PhraseListScreen() {
  const { pairName } = useMessages();
  const router = useRouter();
  const { registry } = useApp();
  const store = useRouteCollection();
  const status = useStore(store, state => state.status);
  const collection = useStore(store, state => state.collection);

  useEffect(() => {
    if (collection) void registry.rememberAsLast(collection.id);
  }, [registry, collection]);

  useEffect(() => () => store.setQuery(''), [store]);

  if (status === 'missing') return <DismissTo href={paths.collections} />;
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
        <DelayedSpinner />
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
