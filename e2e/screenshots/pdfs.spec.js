import { exportDocumentAt, seedSizedProject } from "../support/documents";
import { test } from "../support/fixtures";
import { savePdf } from "../support/pdf";

async function saveProjectPdfs(phone, projectId, namePrefix) {
  for (const documentType of ["report", "certificate"]) {
    const bytes = await exportDocumentAt(phone, { projectId, documentType });
    await savePdf(`${namePrefix}${documentType}`, bytes);
  }
}

for (const [language, namePrefix] of [
  ["en", ""],
  ["ru", "pdf/russian-"],
]) {
  test(`the demo's documents in ${language}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, language });
    const { projectId, reinspectedProjectId, visitId } = phone.demo;
    await saveProjectPdfs(phone, projectId, namePrefix);

    const routeParams = { projectId: reinspectedProjectId, documentType: "reinspection", visitId };
    await savePdf(`${namePrefix}reinspection`, await exportDocumentAt(phone, routeParams));
  });
}

const PROJECT_SIZES = {
  "no-defects": { roomCount: 6, defectsPerRoom: 0 },
  "120-defects": { roomCount: 12, defectsPerRoom: 10 },
  "longest-texts": {
    roomCount: 1,
    defectsPerRoom: 3,
    longText: "A diagonal crack runs from the corner of the window reveal to the ceiling. ",
  },
};

for (const [name, seedArgument] of Object.entries(PROJECT_SIZES)) {
  test(`documents with ${name}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, seed: seedSizedProject, seedArgument });
    await saveProjectPdfs(phone, phone.seeded.projectId, `pdf/${name}-`);
  });
}
