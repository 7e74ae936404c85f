import { createStore } from 'zustand';

import {
  canSave,
  contentOf,
  type Draft,
  openDraft,
  readingLags,
  textToRead,
  translationLags,
} from '@/phrasebook/draft/draft';
import {
  type DraftEvent,
  nextDraft,
  type UserEdit,
} from '@/phrasebook/draft/nextDraft';
import type { LanguagePair } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';
import { createReadingSuggester } from '@/romanization/readingSuggester';
import type { Transliterator } from '@/romanization/Transliterator';
import {
  createTranslationSuggester,
  type TranslationNotice,
} from '@/translation/translationSuggester';
import type { Translator } from '@/translation/Translator';

interface Dependencies {
  pair: LanguagePair;
  saved: PhraseContent | null;
  translator: Translator;
  transliterator: Transliterator;
  persist(content: PhraseContent): Promise<void>;
}

interface EditorState {
  draft: Draft;
  notice: TranslationNotice | null;
  /** `catchingUp`: Save is waiting for a suggestion that lags behind its text. */
  phase: 'editing' | 'catchingUp' | 'writing' | 'writeFailed' | 'done';
}

export type EditorStore = ReturnType<typeof createEditorStore>;

/** One opening of the editor. */
export function createEditorStore(dependencies: Dependencies) {
  const { pair, saved, translator, transliterator, persist } = dependencies;
  const store = createStore<EditorState>(() => ({
    draft: openDraft(pair, saved),
    notice: null,
    phase: 'editing',
  }));
  const draft = () => store.getState().draft;
  const isIn = (...phases: EditorState['phase'][]) =>
    phases.includes(store.getState().phase);

  /** Lets a waiting Save tell that it was called off. */
  let holds = 0;
  /** The source whose translation Save has already waited for in vain. */
  let gaveUpOn: string | null = null;

  const translations = createTranslationSuggester({
    translator,
    pair,
    onSuggestion: suggestion =>
      dispatch({ type: 'translationArrived', suggestion }),
    onNotice: notice => store.setState({ notice }),
  });
  const { readingSide } = draft();
  const readings =
    readingSide &&
    createReadingSuggester(transliterator, readingSide.lang, suggestion =>
      dispatch({ type: 'readingArrived', suggestion }),
    );

  function dispatch(event: DraftEvent) {
    const before = draft();
    const after = nextDraft(before, event);
    store.setState({ draft: after });
    if (after.sourceText.clean !== before.sourceText.clean) {
      gaveUpOn = null;
      translations.sourceChanged(after.sourceText.clean);
    }
    if (textToRead(after) !== textToRead(before)) {
      readings?.schedule(textToRead(after));
    }
  }

  /** Writes in the same turn as the last check, so no answer slips in between. */
  async function catchUpAndWrite(): Promise<void> {
    const holdsBefore = holds;
    const source = draft().sourceText.clean;
    if (translationLags(draft()) && gaveUpOn !== source) {
      await translations.askNow();
      if (holds !== holdsBefore) return;
      if (translationLags(draft())) {
        gaveUpOn = source;
        store.setState({ phase: 'editing' });
        return;
      }
    }
    // A translation that lands meanwhile gives the reading a new text to follow.
    let awaited: string | null = null;
    while (readingLags(draft()) && awaited !== textToRead(draft())) {
      awaited = textToRead(draft());
      await readings?.runNow();
      if (holds !== holdsBefore) return;
    }
    await finishWith(() => persist(contentOf(draft())));
  }

  /** Calls off a Save that is still waiting, since the user has moved on. */
  function holdSave() {
    holds++;
    if (isIn('catchingUp')) store.setState({ phase: 'editing' });
  }

  /** Ends the editor with a write, or leaves it as it was if that fails. */
  async function finishWith(write: () => Promise<void>) {
    if (isIn('writing', 'done')) return;
    holdSave();
    store.setState({ phase: 'writing' });
    try {
      await write();
      store.setState({ phase: 'done' });
    } catch {
      store.setState({ phase: 'writeFailed' });
    }
  }

  return {
    ...store,
    finishWith,
    holdSave,
    checkPack: translations.checkPack,
    downloadPack: translations.downloadPack,

    start() {
      void translations.checkPack();
      readings?.schedule(textToRead(draft()));
    },

    edit(event: UserEdit) {
      const before = draft();
      dispatch(event);
      if (draft() !== before) holdSave();
    },

    async save() {
      if (!isIn('editing', 'writeFailed') || !canSave(draft())) return;
      store.setState({ phase: 'catchingUp' });
      await catchUpAndWrite();
    },

    stop() {
      holdSave();
      translations.stop();
      readings?.cancel();
    },
  };
}
