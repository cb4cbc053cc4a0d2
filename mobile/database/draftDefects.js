import { createDefect } from "./defects";
import { listPhotos } from "./photos";
import { selectRows } from "./rows";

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
