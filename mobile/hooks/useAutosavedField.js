import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { getSchema, updateRecord } from "../database/records";
import { formatDecimal } from "../utils/numbers";
import { useDatabase } from "./useDatabase";
import { useDiscardGuard } from "./useDiscardGuard";
import { useToast } from "./useToast";

const SAVE_DELAY_MS = 300;

/**
 * Binds a TextField to a text or number field of `record` and returns its props. Valid text is
 * saved after a pause in typing, on blur, on unmount and when the app state changes. Text that
 * cannot be saved stays in the field with its error, and leaving the page asks first.
 *
 * `translatedText` is shown instead of the stored value until the user types.
 */
export function useAutosavedField(collectionName, record, fieldName, { translatedText } = {}) {
  const { t, i18n } = useTranslation("errors");
  const database = useDatabase();
  const { showError } = useToast();
  const storedValue = record[fieldName];

  // `draft` is { text, value, errorCode, isSaved }, or null while the stored value is shown.
  const [draft, setDraft] = useState(null);
  const unsavedDraftRef = useRef(null);
  const seenValueRef = useRef(storedValue);

  const [previousStoredValue, setPreviousStoredValue] = useState(storedValue);
  if (storedValue !== previousStoredValue) {
    setPreviousStoredValue(storedValue);
    if (draft?.isSaved && draft.value !== storedValue) setDraft(null);
  }

  async function saveDraft() {
    const savingDraft = unsavedDraftRef.current;
    if (savingDraft === null) return;
    const seenValue = seenValueRef.current;
    const changes = { [fieldName]: savingDraft.value };
    const updateDraft = (values) =>
      setDraft((current) => (current === savingDraft ? { ...current, ...values } : current));

    unsavedDraftRef.current = null;
    seenValueRef.current = savingDraft.value;
    try {
      await updateRecord(database, collectionName, record.id, changes, { [fieldName]: seenValue });
      updateDraft({ isSaved: true });
    } catch (error) {
      seenValueRef.current = seenValue;
      updateDraft({ errorCode: error.code ?? "unexpected" });
      showError(error);
    }
  }

  function handleChangeText(text) {
    if (draft === null) seenValueRef.current = storedValue;
    const fieldSchema = getSchema(collectionName, record.isDraft).shape[fieldName];
    const { data, error } = fieldSchema.safeParse(text);
    const nextDraft = { text, value: data, errorCode: error?.issues[0].message, isSaved: false };
    unsavedDraftRef.current = error ? null : nextDraft;
    setDraft(nextDraft);
  }

  function saveOrRetryDraft() {
    if (draft?.errorCode) handleChangeText(draft.text);
    saveDraft();
  }

  const flushDraft = useEffectEvent(saveDraft);
  // The user frees storage outside the app, so returning to it retries a failed save.
  const handleAppStateChange = useEffectEvent(saveOrRetryDraft);

  useEffect(() => {
    if (unsavedDraftRef.current === null) return undefined;
    const timeoutId = setTimeout(() => flushDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => handleAppStateChange());
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, []);

  useDiscardGuard(Boolean(draft?.errorCode));

  const storedText =
    typeof storedValue === "string" ? storedValue : formatDecimal(storedValue, i18n.language);
  return {
    value: draft?.text ?? translatedText ?? storedText,
    error: draft?.errorCode && t([draft.errorCode, "unexpected"]),
    onChangeText: handleChangeText,
    onBlur: saveOrRetryDraft,
  };
}
