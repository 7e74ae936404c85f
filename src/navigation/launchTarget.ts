import { paths } from './paths';

export function launchTarget(
  hasCollections: boolean,
  lastCollectionId: string | null,
) {
  if (!hasCollections) return paths.firstRun;
  return lastCollectionId === null
    ? paths.collections
    : paths.phraseList(lastCollectionId);
}
