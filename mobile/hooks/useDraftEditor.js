import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { publishDraftDefect } from "../database/defects";
import { deleteRecord } from "../database/deletion";
import { listPhotos } from "../database/photos";
import { getRecord, updateRecord } from "../database/records";
import { MAX_LENGTHS } from "../domain/limits";
import { cleanText, countCodePoints } from "../utils/text";
import { useAsyncAction, useRunAction } from "./useAsyncAction";
import { useAutosavedField } from "./useAutosavedField";
import { useConfirm, useConfirmDiscard } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

function useStoredDraft(initialDraft) {
  const { data } = useDatabaseQuery(["draftDefect", initialDraft.id], async (database) => {
    const draft = await getRecord(database, "defects", initialDraft.id);
    return draft && { ...draft, photos: await listPhotos(database, draft.id) };
  });
  return data ?? { photos: [], ...initialDraft };
}

/**
 * Edits a custom defect as a draft record, so that its text and photos survive a killed app.
 * `onClose` is called once the draft is published, discarded or set aside.
 */
export function useDraftEditor(initialDraft, onClose) {
  const { t } = useTranslation("inspection");
  const database = useDatabase();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { fileStore, haptics } = useDeviceServices();
  const draft = useStoredDraft(initialDraft);
  const textField = useAutosavedField("defects", draft, "text");
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const flushText = textField.onBlur;
  const text = cleanText(textField.value);
  const hasText = text !== "";
  const isTooLong = countCodePoints(text) > MAX_LENGTHS.defectText;

  async function discardDraft() {
    flushText();
    await deleteRecord(database, fileStore, "defects", draft.id);
    onClose();
  }

  const [publishDraft, isPublishing] = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (!hasText || isTooLong) return;
    await publishDraftDefect(database, draft.id, { text });
    haptics.playSuccess();
    onClose();
  });

  const [cancelDraft] = useAsyncAction(async () => {
    if (!hasText) return discardDraft();
    // Text with an error is not stored, so keeping it means keeping the sheet open.
    if (textField.error) return (await confirmDiscard()) && discardDraft();
    const shouldDiscard = await confirm({
      title: t("draft.discardTitle"),
      message: t("draft.discardMessage"),
      confirmLabel: t("draft.discard"),
      cancelLabel: t("draft.keep"),
      isDestructive: true,
    });
    return shouldDiscard ? discardDraft() : onClose();
  });

  /** A tap outside the sheet may be accidental, so it keeps a draft that has text or a photo. */
  function dismissDraft() {
    const canKeepDraft = hasText ? !textField.error : draft.photos.length > 0;
    if (canKeepDraft) onClose();
    else cancelDraft();
  }

  function takeQuickShot() {
    flushText();
    navigation.navigate("Camera", { defectId: draft.id });
  }

  return {
    draft,
    textField: {
      ...textField,
      error: wasSubmitted && !hasText ? t("custom.textRequired") : textField.error,
    },
    isPublishing,
    updateDraft: (changes) => runAction(() => updateRecord(database, "defects", draft.id, changes)),
    takeQuickShot,
    publishDraft,
    cancelDraft,
    dismissDraft,
  };
}
