/** Destinations carry ids only; each screen reads what it shows. */
export const paths = {
  launch: '/',
  choosePair: '/choose-pair',
  firstRun: '/choose-pair?firstRun=1',
  collections: '/collections',
  settings: '/settings',
  voices: '/settings/voices',
  about: '/settings/about',
  phraseList: (collectionId: string) => `/collections/${collectionId}` as const,
  newPhrase: (collectionId: string) =>
    `/collections/${collectionId}/new` as const,
  phrase: (collectionId: string, phraseId: string) =>
    `/collections/${collectionId}/${phraseId}` as const,
  editPhrase: (collectionId: string, phraseId: string) =>
    `/collections/${collectionId}/${phraseId}/edit` as const,
} as const;
