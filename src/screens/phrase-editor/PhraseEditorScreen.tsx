import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { ReadFailure } from '@/components/ui/ReadFailure';
import { Waiting } from '@/components/ui/Waiting';
import { useRouteCollection } from '@/hooks/useRouteCollection';
import { LeaveFor } from '@/navigation/LeaveFor';
import { paths } from '@/navigation/paths';
import type { CollectionStore } from '@/stores/collectionStore';

import { PhraseForm } from './PhraseForm';
import type { EditorSubject } from './usePhraseEditor';

export default function PhraseEditorScreen() {
  const store = useRouteCollection();
  const { phraseId } = useLocalSearchParams<{ phraseId?: string }>();
  return (
    <SubjectLoader
      key={`${store.collectionId}/${phraseId}`}
      store={store}
      phraseId={phraseId}
    />
  );
}

interface SubjectLoaderProps {
  store: CollectionStore;
  phraseId: string | undefined;
}

function SubjectLoader({ store, phraseId }: SubjectLoaderProps) {
  const { status, collection, phrases } = useStore(store);
  // Kept once found, so that nothing that befalls the list can close a draft.
  const [subject, setSubject] = useState<EditorSubject | null>(null);
  if (subject) return <PhraseForm subject={subject} />;

  const saved = phraseId ? phrases.find(({ id }) => id === phraseId) : null;
  if (status === 'missing') return <LeaveFor href={paths.collections} />;
  if (status === 'failed') return <ReadFailure onRetry={store.load} />;
  if (collection && saved !== undefined) {
    setSubject({ store, collection, saved });
  } else if (status === 'complete') {
    return <LeaveFor href={paths.phraseList(store.collectionId)} />;
  }
  return <Waiting />;
}
