import { useStore } from 'zustand';

import { useSpeak } from '@/hooks/useSpeak';
import type { LangCode } from '@/phrasebook/languages';
import { fitsField } from '@/phrasebook/phraseText';
import type { EditorStore } from '@/stores/editorStore';

import { SpeakButton } from '../phrase-list/SpeakButton';

interface DraftSpeakButtonProps {
  editor: EditorStore;
  lang: LangCode;
}

export function DraftSpeakButton({ editor, lang }: DraftSpeakButtonProps) {
  const speak = useSpeak(lang);
  const translation = useStore(editor, ({ draft }) => draft.translation.clean);
  return (
    <SpeakButton
      phrase={{ id: 'draft', sourceText: translation, translation }}
      disabled={!fitsField(translation)}
      onSpeak={speak}
    />
  );
}
