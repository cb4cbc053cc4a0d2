import { projectSchema } from "./schemas";

/** The fields that describe the property. The project form edits them and a duplicate copies them. */
export const projectFormSchema = projectSchema.pick({
  title: true,
  address: true,
  propertyType: true,
  inspectionDate: true,
  clientName: true,
  contractorName: true,
  areaM2: true,
  finishLevel: true,
  referenceSet: true,
});

export const PROJECT_FORM_FIELDS = Object.keys(projectFormSchema.shape);
