import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { useMessages } from '@/i18n/useMessages';
import { isChinese, type LanguagePair } from '@/phrasebook/languages';
import { readingTagOf } from '@/phrasebook/readingSide';
import type { EditorStore } from '@/stores/editorStore';

import { LimitedField } from './LimitedField';
import { OfferSlot } from './OfferSlot';
import { SuggestionChip } from './SuggestionChip';
import { TranslationStatus } from './TranslationStatus';
import { useFocusedInView } from './useFocusedInView';

interface DraftFieldsProps {
  editor: EditorStore;
  pair: LanguagePair;
  children: ReactNode;
}

export function DraftFields({ editor, pair, children }: DraftFieldsProps) {
  const { t, languageName } = useMessages();
  const { draft, notice } = useStore(editor);
  const { readingSide, translationOffer, readingOffer } = draft;
  const { scroller, blockProps, reveal } = useFocusedInView();

  return (
    <ScrollingBody {...scroller}>
      <View {...blockProps('source')}>
        <LimitedField
          testID="source"
          label={t('sourceLabel', { language: languageName(pair.firstLang) })}
          language={pair.firstLang}
          field={draft.sourceText}
          tooLong="sourceTooLong"
          autoFocus={!draft.saved}
          onFocus={() => reveal('source')}
          onChangeText={text => editor.edit({ type: 'sourceTyped', text })}
        />
      </View>

      <View {...blockProps('translation')}>
        <LimitedField
          testID="translation"
          label={t('translationLabel', {
            language: languageName(pair.secondLang),
          })}
          language={pair.secondLang}
          field={draft.translation}
          tooLong="translationTooLong"
          onFocus={() => reveal('translation')}
          onChangeText={text => editor.edit({ type: 'translationTyped', text })}
        />
        <OfferSlot>
          {translationOffer ? (
            <SuggestionChip
              testID="use-translation"
              label={t('useTranslation')}
              text={translationOffer.text}
              language={pair.secondLang}
              isInUse={translationOffer.text === draft.translation.clean}
              onUse={() => editor.edit({ type: 'translationUsed' })}
            />
          ) : (
            notice && (
              <TranslationStatus
                notice={notice}
                onDownload={editor.downloadPack}
              />
            )
          )}
        </OfferSlot>
      </View>

      {readingSide && (
        <View {...blockProps('reading')}>
          <LimitedField
            testID="romanization"
            label={t('readingLabel', {
              language: languageName(readingSide.lang),
            })}
            placeholder={t('readingPlaceholder')}
            language={readingTagOf(readingSide)}
            variant="typedReading"
            field={draft.reading}
            tooLong="readingTooLong"
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={() => reveal('reading')}
            onChangeText={text => editor.edit({ type: 'readingTyped', text })}
          />
          <OfferSlot>
            {readingOffer && (
              <SuggestionChip
                testID="use-romanization"
                label={t('useReading')}
                text={readingOffer.text}
                language={readingTagOf(readingSide)}
                variant="typedReading"
                caveat={
                  isChinese(readingSide.lang) ? null : t('readingMayBeOff')
                }
                isInUse={readingOffer.text === draft.reading.clean}
                onUse={() => editor.edit({ type: 'readingUsed' })}
              />
            )}
          </OfferSlot>
        </View>
      )}

      {children}
    </ScrollingBody>
  );
}
