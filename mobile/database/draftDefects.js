import { createDefect } from "./defects";
import { listPhotos } from "./photos";
import { applyEdit } from "./records";
import { selectRows, upsertRows } from "./rows";

const HAS_CONTENT = "(text != '' OR EXISTS (SELECT 1 FROM photos WHERE defectId = defects.id))";

/** Creates the draft behind the custom defect sheet, and removes the room's empty drafts. */
export function startDraftDefect(database, { roomId, categoryId, text = "" }) {
  return database.write(async (transaction) => {
    await transaction.run(
      `DELETE FROM defects WHERE roomId = ? AND isDraft = 1 AND NOT ${HAS_CONTENT}
       AND NOT EXISTS (SELECT 1 FROM pendingCaptures WHERE target ->> 'defectId' = defects.id)`,
      [roomId],
    );
    return createDefect(transaction, {
      roomId,
      categoryId,
      text,
      severity: "minor",
      isDraft: true,
    });
  });
}

/** Lists the room's drafts that hold text or a photo, each with its `photos`. */
export async function listUnfinishedDrafts(database, roomId) {
  const condition = `roomId = ? AND isDraft = 1 AND ${HAS_CONTENT} ORDER BY createdAt, id`;
  const drafts = await selectRows(database, "defects", condition, [roomId]);
  return Promise.all(
    drafts.map(async (draft) => ({ ...draft, photos: await listPhotos(database, draft.id) })),
  );
}

/**
 * Undoes the pulled delete of a room or project that holds a draft with text or a photo. The server
 * cannot, because a draft is never pushed. The base stays the tombstone, so the push is a restore.
 */
export async function restoreDraftAncestors(transaction) {
  for (const [tableName, idColumn] of Object.entries({ projects: "projectId", rooms: "roomId" })) {
    const tombstones = await selectRows(
      transaction,
      tableName,
      `ownerId = ? AND deleted = 1 AND EXISTS (SELECT 1 FROM defects
         WHERE ${idColumn} = ${tableName}.id AND isDraft = 1 AND ${HAS_CONTENT})`,
      [transaction.ownerId],
    );
    const rows = tombstones.map((row) => applyEdit(row, { deleted: false }, transaction.getNow()));
    await upsertRows(transaction, tableName, rows);
  }
}
