import { pick } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { createProject, updateProject } from "../database/projects";
import { getRecord } from "../database/records";
import { PROJECT_FORM_FIELDS, projectFormSchema } from "../domain/projectForm";
import { toLocalDate } from "../utils/dates";
import { formatDecimal } from "../utils/numbers";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useRecordForm } from "./useRecordForm";

/** Reads the project once, so that a pull that changes or deletes it leaves the open form intact. */
export function useEditedProject(projectId) {
  return useDatabaseQuery(
    ["editedProject", projectId],
    (database) => getRecord(database, "projects", projectId),
    { enabled: projectId !== undefined, staleTime: "static" },
  );
}

function getNewProjectValues() {
  const inspectionDate = toLocalDate(new Date());
  return { ...projectFormSchema.omit({ title: true }).parse({ inspectionDate }), title: "" };
}

/** Edits `project`, or creates one when it is undefined. Calls `onSaved` with the saved project. */
export function useProjectForm(project, onSaved) {
  const { i18n } = useTranslation();
  const database = useDatabase();
  const initialValues = project ? pick(project, PROJECT_FORM_FIELDS) : getNewProjectValues();

  async function saveProject({ values, changes, seenValues }) {
    const savedProject = project
      ? await updateProject(database, project.id, changes, seenValues)
      : await createProject(database, values);
    onSaved(savedProject);
  }

  return useRecordForm({
    schema: projectFormSchema,
    record: project,
    defaultValues: { ...initialValues, areaM2: formatDecimal(initialValues.areaM2, i18n.language) },
    onSave: saveProject,
  });
}
