import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { useMessages } from '@/i18n/useMessages';
import { fieldHoldingSave } from '@/phrasebook/draft/staleness';
import type { LanguagePair } from '@/phrasebook/languages';
import { readingTagOf } from '@/phrasebook/readingSide';
import type { EditorStore } from '@/stores/editorStore';

import { DraftField } from './DraftField';
import { DraftSpeakButton } from './DraftSpeakButton';
import { useFocusedInView } from './useFocusedInView';

interface DraftFieldsProps {
  editor: EditorStore;
  pair: LanguagePair;
  children: ReactNode;
}

export function DraftFields({ editor, pair, children }: DraftFieldsProps) {
  const { t } = useMessages();
  const { readingSide, saved } = editor.getState().draft;
  const { scroller, blockProps, reveal } = useFocusedInView();

  const fieldToCheck = useStore(editor, ({ draft, step }) =>
    step.name === 'confirming' ? fieldHoldingSave(draft) : undefined,
  );
  useEffect(() => {
    if (fieldToCheck) reveal(fieldToCheck);
  }, [fieldToCheck, reveal]);

  return (
    <ScrollingBody {...scroller} contentContainerStyle={styles.form}>
      <View {...blockProps('sourceText')}>
        <DraftField
          editor={editor}
          field="sourceText"
          lang={pair.firstLang}
          autoFocus={!saved}
          onFocus={() => reveal('sourceText')}
        />
      </View>
      <View {...blockProps('translation')}>
        <DraftField
          editor={editor}
          field="translation"
          lang={pair.secondLang}
          atEnd={<DraftSpeakButton editor={editor} lang={pair.secondLang} />}
          onFocus={() => reveal('translation')}
        />
      </View>
      {readingSide && (
        <View {...blockProps('reading')}>
          <DraftField
            editor={editor}
            field="reading"
            lang={readingSide.lang}
            language={readingTagOf(readingSide)}
            placeholder={t('readingPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={() => reveal('reading')}
          />
        </View>
      )}
      {children}
    </ScrollingBody>
  );
}

// The room for hints sets the fields apart.
const styles = StyleSheet.create({ form: { gap: 0 } });
