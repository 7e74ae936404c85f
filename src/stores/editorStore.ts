import { createStore } from 'zustand';

import {
  answerFor,
  contentOf,
  openDraft,
  questionFor,
  suggestionFor,
  translatedField,
} from '@/phrasebook/draft/draft';
import {
  type EditorEvent,
  type EditorState,
  nextEditorState,
} from '@/phrasebook/draft/editorState';
import {
  type Answer,
  FIELD_NAMES,
  type FieldName,
} from '@/phrasebook/draft/field';
import { encodeDraft, resumeDraft } from '@/phrasebook/draft/keptDraft';
import type { LanguagePair } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';
import { createReadingSuggester } from '@/romanization/readingSuggester';
import type { Transliterator } from '@/romanization/Transliterator';
import { createPackWatcher, type PackStatus } from '@/translation/packWatcher';
import { createTranslationSuggester } from '@/translation/translationSuggester';
import type { Translator } from '@/translation/Translator';

// The most typing that a kill can take, and the least time between two writes.
const KEEP_AFTER_MS = 250;

// Loading the Pinyin dictionary any sooner would hold up the first paint.
const OPENING_MS = 100;

interface Dependencies {
  pair: LanguagePair;
  saved: PhraseContent | null;
  /** What `keep` was last given for this phrase. */
  kept: string | null;
  translator: Translator;
  transliterator: Transliterator;
  keep(draft: string | null): void;
  save(content: PhraseContent): Promise<void>;
  remove(): Promise<unknown>;
}

type TranslatedField = Exclude<FieldName, 'reading'>;

/** For translating into each field, once the device has said. */
export type Packs = Partial<Record<FieldName, PackStatus>>;

export type EditorStore = ReturnType<typeof createEditorStore>;

/** One opening of the editor: asks and writes what its state calls for. */
export function createEditorStore(dependencies: Dependencies) {
  const { pair, saved, kept, translator, transliterator } = dependencies;
  const store = createStore<EditorState & { packs: Packs }>(() => ({
    draft: resumeDraft(openDraft(pair, saved), kept),
    step: { name: 'editing' },
    packs: {},
  }));

  const answering = (field: FieldName) => (answer: Answer) =>
    dispatch({ type: 'answered', field, answer });

  function translatingInto(field: TranslatedField, direction: LanguagePair) {
    const pack = createPackWatcher(translator, direction, status =>
      packChecked(field, status),
    );
    const onAnswer = answering(field);
    return {
      pack,
      ...createTranslationSuggester(translator, direction, pack, onAnswer),
    };
  }

  const { readingSide } = store.getState().draft;
  const suggesters = {
    translation: translatingInto('translation', pair),
    sourceText: translatingInto('sourceText', {
      firstLang: pair.secondLang,
      secondLang: pair.firstLang,
    }),
    reading:
      readingSide &&
      createReadingSuggester(transliterator, readingSide, answering('reading')),
  };

  function askNow(field: FieldName) {
    void suggesters[field]?.askNow(questionFor(store.getState().draft, field));
  }

  function packChecked(field: TranslatedField, status: PackStatus) {
    const { draft, packs } = store.getState();
    store.setState({ packs: { ...packs, [field]: status } });
    const wasMissing = (packs[field] ?? status) !== status;
    const hasFailed = answerFor(draft, field) && !suggestionFor(draft, field);
    if (status === 'installed' && (wasMissing || hasFailed)) askNow(field);
  }

  let keepTimer: ReturnType<typeof setTimeout> | undefined;

  function keepNow() {
    clearTimeout(keepTimer);
    keepTimer = undefined;
    const { draft, step } = store.getState();
    // A write ends the draft by itself, if it succeeds.
    if (step.name === 'writing') return;
    dependencies.keep(step.name === 'closed' ? null : encodeDraft(draft));
  }

  function dispatch(event: EditorEvent) {
    const before = store.getState();
    const { draft, step } = nextEditorState(before, event);
    store.setState({ draft, step });

    for (const field of FIELD_NAMES) {
      const question = questionFor(draft, field);
      const wasEmptied = draft[field].clean === '' && before.draft[field].clean;
      if (
        question !== questionFor(before.draft, field) ||
        (wasEmptied && !answerFor(draft, field))
      ) {
        suggesters[field]?.askAfterPause(question);
      }
    }

    if (draft !== before.draft) {
      keepTimer ??= setTimeout(keepNow, KEEP_AFTER_MS);
    }

    if (step === before.step) return;
    if (before.step.name === 'writing' || step.name === 'closed') keepNow();
    if (step.name === 'awaitingTranslation') askNow(translatedField(draft));
    if (step.name === 'awaitingReading') askNow('reading');
    if (step.name === 'writing') {
      const writing =
        step.action === 'save'
          ? dependencies.save(contentOf(draft))
          : dependencies.remove();
      writing.then(
        () => dispatch({ type: 'written' }),
        () => dispatch({ type: 'writeFailed' }),
      );
    }
  }

  function checkPacks() {
    const backwards = questionFor(store.getState().draft, 'sourceText');
    void suggesters.translation.pack.check();
    if (backwards !== '') void suggesters.sourceText.pack.check();
  }

  return {
    ...store,
    dispatch,
    checkPacks,
    keepNow,
    downloadPack: (field: TranslatedField) => suggesters[field].pack.download(),

    start() {
      checkPacks();
      suggesters.reading?.askAfterPause(
        questionFor(store.getState().draft, 'reading'),
        OPENING_MS,
      );
      if (kept !== null) askNow(translatedField(store.getState().draft));
    },

    stop() {
      keepNow();
      for (const field of FIELD_NAMES) suggesters[field]?.cancel();
      suggesters.translation.pack.stop();
      suggesters.sourceText.pack.stop();
    },
  };
}
