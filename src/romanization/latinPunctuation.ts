import { respell, swapLetters, type Respelling } from './respell';

const SIGNS = {
  '،': ',',
  '؛': ';',
  '؟': '?',
  '۔': '.',
  '٪': '%',
  '٫': '.',
  '٬': ',',
  '।': '.',
  '॥': '.',
  '॰': '.',
};

/** Japanese marks carry their own spacing. */
const JAPANESE_SIGNS: Respelling[] = [
  [/(?<=[。、」』])(?![\s。、」』!?,.)]|$)/g, ' '],
  [/(?<!^|[\s「『(])(?=[「『])/g, ' '],
  [/。/g, '.'],
  [/、/g, ','],
  [/[「『]/g, '“'],
  [/[」』]/g, '”'],
  [/・/g, ' '],
];

/** The punctuation of other scripts, as Latin script writes it. */
export function latinPunctuation(text: string): string {
  return respell(swapLetters(text, SIGNS), JAPANESE_SIGNS);
}
