/** What tells the editor's three fields apart on screen. */
export const FIELDS = {
  sourceText: {
    testID: 'source',
    variant: 'body',
    label: 'sourceLabel',
    tooLong: 'sourceTooLong',
    useLabel: 'useSource',
    staleNotice: 'checkSource',
  },
  translation: {
    testID: 'translation',
    variant: 'body',
    label: 'translationLabel',
    tooLong: 'translationTooLong',
    useLabel: 'useTranslation',
    staleNotice: 'checkTranslation',
  },
  reading: {
    testID: 'romanization',
    variant: 'typedReading',
    label: 'readingLabel',
    tooLong: 'readingTooLong',
    useLabel: 'useReading',
    staleNotice: 'checkReading',
  },
} as const;
