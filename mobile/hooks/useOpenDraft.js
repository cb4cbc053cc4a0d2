import { useState } from "react";

import { startDraftDefect } from "../database/draftDefects";
import { useAsyncAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";

/** Tracks the draft that the custom defect sheet shows; `openDraft` is null while it is closed. */
export function useOpenDraft(roomId) {
  const database = useDatabase();
  const [openDraft, setOpenDraft] = useState(null);

  const [startDraft] = useAsyncAction(async ({ categoryId, text }) => {
    setOpenDraft(await startDraftDefect(database, { roomId, categoryId, text }));
  });

  return { openDraft, startDraft, resumeDraft: setOpenDraft, closeDraft: () => setOpenDraft(null) };
}
