export const space = { line: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const corner = { card: 8, group: 16, round: 999 } as const;

export const size = {
  touch: 44,
  control: 48,
  largeButton: 64,
  sliderThumb: 24,
  // Past this a field's text scrolls inside, so its end stays above the keyboard.
  tallestField: 168,
  sideBar: 128,
  pageWidth: 600,
  dialogWidth: 400,
} as const;

export const iconSize = {
  status: 16,
  row: 18,
  card: 20,
  bar: 24,
  large: 28,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.6 } as const;

/** A title bar doesn't scroll, so its text grows only as the system's own bars do. */
export const MAX_BAR_TEXT_SCALE = 1.2;

export const RAISED_SHADOW = '0 4px 8px rgba(0, 0, 0, 0.12)';

/** Keeps a page's content to a readable column on wide screens. */
export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: size.pageWidth,
  alignSelf: 'center',
} as const;
