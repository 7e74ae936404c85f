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

/** A phrase in a list, where its place is its position. */
export interface Phrase extends PhraseContent {
  id: string;
}

/** What a copy of a record may carry. Whatever is missing is made anew. */
export interface Provenance {
  id?: string;
  createdAt?: string;
  updatedAt?: string;
}

/** A collection on its way to or from a backup, or out of a damaged file. */
export interface CopiedCollection extends LanguagePair, Provenance {
  phrases: (PhraseContent & Provenance)[];
}

export interface Settings {
  speechRate: number;
  lastCollectionId: string | null;
  /** Whether a repair that the user has yet to hear of got every phrase back. */
  unseenRepair: 'whole' | 'partial' | null;
}

export const SPEECH_RATE = { min: 0.3, max: 0.7, step: 0.05, normal: 0.5 };
