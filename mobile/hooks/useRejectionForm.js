import { updateRecord } from "../database/records";
import { projectSchema } from "../domain/schemas";
import { suggestRejectionReasons } from "../domain/verdict";
import { useDatabase } from "./useDatabase";
import { useRecordForm } from "./useRecordForm";

const rejectionSchema = projectSchema
  .pick({ rejectionReasons: true })
  .refine(({ rejectionReasons }) => rejectionReasons !== "", {
    path: ["rejectionReasons"],
    message: "required",
  });

/** The form that rejects a project, prefilled in `language` from its open critical defects. */
export function useRejectionForm({ project, rooms }, language, onSaved) {
  const database = useDatabase();
  return useRecordForm({
    schema: rejectionSchema,
    record: project,
    defaultValues: {
      rejectionReasons: project.rejectionReasons || suggestRejectionReasons(rooms, language),
    },
    async onSave({ values, seenValues }) {
      await updateRecord(
        database,
        "projects",
        project.id,
        { ...values, rejected: true },
        seenValues,
      );
      onSaved();
    },
  });
}
