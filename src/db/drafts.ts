import type { Connection } from './Connection';
import type { WorkQueue } from './workQueue';

/** What was typed in one editor. A new phrase has no id. */
export interface StoredDraft {
  phraseId: string | null;
  content: string;
}

export function draftsTable(queue: WorkQueue) {
  return {
    list: (collectionId: string) =>
      queue.read(sql =>
        sql.getAllAsync<StoredDraft>(
          'SELECT phrase_id AS phraseId, content FROM drafts WHERE collection_id = ?',
          [collectionId],
        ),
      ),

    /** Null content removes the draft. */
    put: (
      collectionId: string,
      phraseId: string | null,
      content: string | null,
    ) =>
      queue.write(async sql => {
        await deleteDraft(sql, collectionId, phraseId);
        if (content === null) return;
        await sql.runAsync('INSERT INTO drafts VALUES (?, ?, ?)', [
          collectionId,
          phraseId,
          content,
        ]);
      }),
  };
}

export async function deleteDraft(
  sql: Connection,
  collectionId: string,
  phraseId: string | null,
) {
  await sql.runAsync(
    'DELETE FROM drafts WHERE collection_id = ? AND phrase_id IS ?',
    [collectionId, phraseId],
  );
}
