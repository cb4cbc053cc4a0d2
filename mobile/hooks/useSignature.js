import { z } from "zod";

import { removeSignature, signDocument } from "../database/signatures";
import { MAX_LENGTHS } from "../domain/limits";
import { signatureSchema } from "../domain/schemas";
import { defineRequiredText } from "../domain/validation";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";
import { useRecordForm } from "./useRecordForm";

const { signerName: optionalName, strokes } = signatureSchema.shape;
const requiredName = defineRequiredText(MAX_LENGTHS.name);

const drawingSchema = z.object({
  signerName: requiredName,
  strokes: strokes.refine((value) => value.length > 0, "documents:signing.emptyPad"),
});
const refusalSchema = z.object({ signerName: optionalName, witnessName: requiredName });

/**
 * The form that signs a document, or records a refusal. `target` holds the signature's fixed
 * fields: `{ projectId, documentType, visitId, party, contentHash, refused }`.
 */
export function useSignatureForm({ target, defaultName, onSaved }) {
  const database = useDatabase();
  const { haptics } = useDeviceServices();
  return useRecordForm({
    schema: target.refused ? refusalSchema : drawingSchema,
    defaultValues: { signerName: defaultName, witnessName: "", strokes: [] },
    async onSave({ values }) {
      await signDocument(database, { ...target, ...values });
      haptics.playSuccess();
      onSaved();
    },
  });
}

export function useRemoveSignature() {
  const database = useDatabase();
  const runAction = useRunAction();
  return (signature) => runAction(() => removeSignature(database, signature));
}
