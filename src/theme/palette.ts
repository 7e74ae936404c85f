export const palette = {
  blue: '#0B50D0',
  onBlue: '#FFFFFF',
  page: '#FFFFFF',
  card: '#EAEEF5',
  text: '#1A1A1A',
  secondaryText: '#545454',
  outline: '#C3C9D5',
  // Dark enough for text on a card, which the usual #DC2626 is not.
  danger: '#B91C1C',
  warning: '#92400E',
  success: '#166534',
  match: '#FFE58F',
  clear: 'transparent',
  scrim: 'rgba(10, 18, 40, 0.44)',
} as const;
