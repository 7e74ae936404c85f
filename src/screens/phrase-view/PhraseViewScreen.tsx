import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { ListedPhrase } from '@/stores/listedPhrase';

import { LargePhrase } from './LargePhrase';
import { PhraseActions } from './PhraseActions';
import { RoutePhrase, type Subject } from './RoutePhrase';

export default function PhraseViewScreen() {
  return (
    <RoutePhrase>
      {({ saved, ...subject }) =>
        saved && <PhraseView {...subject} phrase={saved} />
      }
    </RoutePhrase>
  );
}

function PhraseView(props: Omit<Subject, 'saved'> & { phrase: ListedPhrase }) {
  const { collection, phrase } = props;
  const { languageTitle } = useMessages();
  const router = useRouter();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <Page
      tone="work"
      title={languageTitle(collection.secondLang)}
      onBack={() => router.dismissTo(paths.phraseList(collection.id))}
    >
      <View style={[styles.body, isLandscape && styles.sideBySide]}>
        <LargePhrase phrase={phrase} pair={collection} />
        <PhraseActions {...props} isUpright={isLandscape} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
