import type { LangCode } from '@/phrasebook/languages';

import type { en } from './catalogs/en';

type English = typeof en;

export type TextKey = keyof English['text'];
export type PluralKey = keyof English['plural'];
export type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type NamesIn<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | NamesIn<Rest>
  : never;

/** The placeholders of a message, such as `language`. */
export type Placeholders<Key extends TextKey> = NamesIn<English['text'][Key]>;

/** Any text that holds every placeholder of the English one. */
type Translated<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? `${string}{${Name}}${string}` & Translated<Rest>
  : string;

/** Arabic says none, one and two in words, so those forms may omit the number. */
type PluralText<Form> = Form extends 'zero' | 'one' | 'two'
  ? string
  : Translated<'{count}'>;

/** `Forms` are the language's plural forms besides `other`. */
export interface Catalog<Forms extends PluralForm = never> {
  ownName: string;
  /** As written inside a sentence; lists add the capital. */
  languages: Record<LangCode, string>;
  plural: Record<PluralKey, { [Form in Forms | 'other']: PluralText<Form> }>;
  text: { [Key in TextKey]: Translated<English['text'][Key]> };
}
