import type { LanguagePair } from './languages';

export interface Collection extends LanguagePair {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface CountedCollection extends Collection {
  phraseCount: number;
}

export type TranslationOrigin = 'machine' | 'edited' | 'manual';
export type RomanizationOrigin = 'none' | 'suggested' | 'edited';

/** The part of a phrase that the editor writes. */
export interface PhraseContent {
  sourceText: string;
  translation: string;
  romanization: string | null;
  translationOrigin: TranslationOrigin;
  romanizationOrigin: RomanizationOrigin;
}

export interface Phrase extends PhraseContent {
  id: string;
  collectionId: string;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

export interface Settings {
  speechRate: number;
  lastCollectionId: string | null;
}

export const SPEECH_RATE = { min: 0.3, max: 0.7, step: 0.05, normal: 0.5 };
