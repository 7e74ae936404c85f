import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { useRouteCollection } from '@/hooks/useRouteCollection';
import { DismissTo } from '@/navigation/DismissTo';
import { paths } from '@/navigation/paths';
import type { Collection } from '@/phrasebook/model';
import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

export interface Subject {
  store: CollectionStore;
  collection: Collection;
  /** Null for a new phrase. */
  saved: ListedPhrase | null;
}

interface RoutePhraseProps {
  children(subject: Subject): ReactNode;
}

/** Waits for the phrase that the route names, or leaves if there is none. */
export function RoutePhrase({ children }: RoutePhraseProps) {
  const store = useRouteCollection();
  const { phraseId } = useLocalSearchParams<{ phraseId?: string }>();
  return (
    <Loader
      key={`${store.collectionId}/${phraseId}`}
      store={store}
      phraseId={phraseId}
    >
      {children}
    </Loader>
  );
}

interface LoaderProps extends RoutePhraseProps {
  store: CollectionStore;
  phraseId: string | undefined;
}

function subjectOf({ store, phraseId }: LoaderProps): Subject | null {
  const { collection, phrases } = store.getState();
  const saved = phraseId ? phrases.find(({ id }) => id === phraseId) : null;
  return collection && saved !== undefined
    ? { store, collection, saved }
    : null;
}

function Loader(props: LoaderProps) {
  const { store, children } = props;
  // Kept once found, so that nothing that befalls the list can close a draft.
  const [subject, setSubject] = useState(() => subjectOf(props));
  const state = useStore(store, now => (subject ? null : now));
  if (subject) return children(subject);

  const found = subjectOf(props);
  if (state?.status === 'missing')
    return <DismissTo href={paths.collections} />;
  if (state?.status === 'failed') return <ReadFailure onRetry={store.load} />;
  if (found) {
    setSubject(found);
  } else if (state?.status === 'complete') {
    return <DismissTo href={paths.phraseList(store.collectionId)} />;
  }
  return <DelayedSpinner />;
}
