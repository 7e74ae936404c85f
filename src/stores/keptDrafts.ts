import type { Storage } from '@/db/openStorage';

/** A new phrase has no id. */
type PhraseId = string | null;

/** One collection's drafts. They are a safety net, so no failure here is reported. */
export function createKeptDrafts(storage: Storage, collectionId: string) {
  const drafts = new Map<PhraseId, string | null>();
  const unwritten = new Set<PhraseId>();
  let isWriting = false;

  // One at a time, so that on a slow disk no Save queues behind a pile of them.
  async function writeAll() {
    isWriting = true;
    for (const id of unwritten) {
      unwritten.delete(id);
      await storage.drafts
        .put(collectionId, id, drafts.get(id) ?? null)
        .catch(() => undefined);
    }
    isWriting = false;
  }

  const get = (id: PhraseId) => drafts.get(id) ?? null;

  return {
    get,

    async load() {
      const stored = await storage.drafts.list(collectionId).catch(() => []);
      for (const { phraseId, content } of stored) drafts.set(phraseId, content);
    },

    /** Null content removes the draft. */
    keep(id: PhraseId, content: string | null) {
      if (content === get(id)) return;
      drafts.set(id, content);
      unwritten.add(id);
      if (!isWriting) void writeAll();
    },

    /** Runs a write that takes the draft out of the file with it. */
    async replaceBy(id: PhraseId, write: () => Promise<void>) {
      const wasUnwritten = unwritten.delete(id);
      try {
        await write();
        drafts.delete(id);
      } catch (error) {
        if (wasUnwritten) unwritten.add(id);
        if (!isWriting) void writeAll();
        throw error;
      }
    },
  };
}
