import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useInsets } from '@/components/layout/useInsets';
import { AppText } from '@/components/ui/AppText';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { useSpeak } from '@/hooks/useSpeak';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { iconSize, MAX_BAR_TEXT_SCALE, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import type { Subject } from './RoutePhrase';
import { SpeakButton } from '../phrase-list/SpeakButton';
import { useReordering } from '../phrase-list/useReordering';

interface PhraseActionsProps extends Omit<Subject, 'saved'> {
  phrase: ListedPhrase;
  /** A column at the side, where height is short. */
  isUpright: boolean;
}

export function PhraseActions(props: PhraseActionsProps) {
  const { store, collection, phrase, isUpright } = props;
  const { t } = useMessages();
  const router = useRouter();
  const paddingBottom = useInsets().bottom + space.m;
  const speak = useSpeak(collection.secondLang);
  const move = useReordering(store);
  const isFirst = useStore(
    store,
    ({ phrases }) => phrases[0]?.id === phrase.id,
  );

  function moveToTop() {
    const { phrases } = store.getState();
    move(
      phrases,
      phrases.findIndex(({ id }) => id === phrase.id),
      0,
    );
  }

  return (
    <View style={[styles.bar, isUpright && styles.upright, { paddingBottom }]}>
      <Action
        testID="move-to-top"
        icon={isFirst ? Check : ArrowUpToLine}
        label={t(isFirst ? 'atTop' : 'moveToTop')}
        disabled={isFirst}
        onPress={moveToTop}
      />
      <SpeakButton isLarge phrase={phrase} onSpeak={speak} />
      <Action
        testID="edit-phrase"
        icon={Pencil}
        label={t('edit')}
        // In its place, so that every way out of the editor leads to the list.
        onPress={() =>
          router.replace(paths.editPhrase(collection.id, phrase.id))
        }
      />
    </View>
  );
}

interface ActionProps extends TappableProps {
  icon: LucideIcon;
  label: string;
}

function Action({ icon: Icon, label, ...props }: ActionProps) {
  return (
    <Tappable {...props} style={styles.action}>
      <Icon size={iconSize.bar} color={palette.blue} />
      <AppText
        variant="link"
        color={palette.blue}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingTop: space.m,
    paddingHorizontal: space.s,
    backgroundColor: palette.card,
  },
  upright: { flexDirection: 'column', width: size.sideBar },
  action: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { maxWidth: '100%', textAlign: 'center' },
});
