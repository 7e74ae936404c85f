import { useStore } from 'zustand';

import { useSpeak } from '@/hooks/useSpeak';
import type { LangCode } from '@/phrasebook/languages';
import { fitsField } from '@/phrasebook/phraseText';
import type { EditorStore } from '@/stores/editorStore';

import { Speaker } from '../phrase-list/Speaker';

interface DraftSpeakerProps {
  editor: EditorStore;
  lang: LangCode;
}

export function DraftSpeaker({ editor, lang }: DraftSpeakerProps) {
  const speak = useSpeak(lang);
  const translation = useStore(editor, ({ draft }) => draft.translation.clean);
  return (
    <Speaker
      phrase={{ id: 'draft', sourceText: translation, translation }}
      disabled={!fitsField(translation)}
      onSpeak={speak}
    />
  );
}
