import { isEqual } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { readDefectTree } from "../database/projectTree";
import { getRecord, updateRecord } from "../database/records";
import { MAX_MARKUP_SHAPES } from "../domain/limits";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useToast } from "./useToast";

/** Queries `{ project, room, defect, photo }`. */
export function usePhotoTree(photoId) {
  return useDatabaseQuery(["photoTree", photoId], async (reader) => {
    const photo = await getRecord(reader, "photos", photoId);
    const defectTree = photo && (await readDefectTree(reader, photo.defectId));
    return defectTree && { ...defectTree, photo };
  });
}

/**
 * Holds the drawing (`{ shapes, selectedIndex }`) on `photo` and its undo stack. Each change is
 * saved at once; one that cannot be saved is reverted on screen.
 */
export function usePhotoMarkup(photo) {
  const { t } = useTranslation("markup");
  const database = useDatabase();
  const runAction = useRunAction();
  const { showToast } = useToast();
  const [state, setState] = useState({
    drawing: { shapes: photo.markup, selectedIndex: null },
    undoStack: [],
  });
  const { drawing, undoStack } = state;

  async function saveState(nextState) {
    setState(nextState);
    const savedPhoto = await runAction(() =>
      updateRecord(database, "photos", photo.id, { markup: nextState.drawing.shapes }),
    );
    if (!savedPhoto) setState(state);
  }

  function changeDrawing(nextDrawing) {
    if (nextDrawing.shapes.length > MAX_MARKUP_SHAPES) {
      showToast(t("shapeLimit", { limit: MAX_MARKUP_SHAPES }));
    } else if (isEqual(nextDrawing.shapes, drawing.shapes)) {
      setState({ drawing: nextDrawing, undoStack });
    } else {
      saveState({ drawing: nextDrawing, undoStack: [...undoStack, drawing] });
    }
  }

  function undoChange() {
    saveState({ drawing: undoStack.at(-1), undoStack: undoStack.slice(0, -1) });
  }

  return { drawing, changeDrawing, undoChange, canUndo: undoStack.length > 0 };
}
