import { exportDocumentAt, seedSizedProject } from "../support/documents";
import { test } from "../support/fixtures";
import { savePdf } from "../support/pdf";
import { saveArtifact } from "../support/screenshots";

async function exportDemoDocuments(phone) {
  const { projectId, reinspectedProjectId, visitId } = phone.demo;
  return {
    report: await exportDocumentAt(phone, { projectId, documentType: "report" }),
    certificate: await exportDocumentAt(phone, { projectId, documentType: "certificate" }),
    reinspection: await exportDocumentAt(phone, {
      projectId: reinspectedProjectId,
      documentType: "reinspection",
      visitId,
    }),
  };
}

test("the demo's documents in English", async ({ launchPhone }) => {
  const documents = await exportDemoDocuments(await launchPhone({ demo: true }));
  for (const [documentType, bytes] of Object.entries(documents)) {
    await saveArtifact(`${documentType}.pdf`, bytes);
    await savePdf(`pdf/a4/${documentType}`, bytes);
  }
});

test("the demo's documents in Russian", async ({ launchPhone }) => {
  const documents = await exportDemoDocuments(await launchPhone({ demo: true, language: "ru" }));
  for (const [documentType, bytes] of Object.entries(documents)) {
    await savePdf(`pdf/a4-ru/${documentType}`, bytes);
  }
});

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
    for (const documentType of ["report", "certificate"]) {
      const bytes = await exportDocumentAt(phone, { ...phone.seeded, documentType });
      await savePdf(`pdf/a4/${name}-${documentType}`, bytes);
    }
  });
}
