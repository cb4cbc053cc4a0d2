import { setVisitNote, setVisitResult } from "../../database/visitResults";
import { finishVisit, startVisit } from "../../database/visits";
import { addDefect, addPhoto } from "../support/seedProject";
import { createInspection } from "./createInspection";

async function createVisit() {
  const inspection = await createInspection({
    defects: [{ text: "Loose socket", photoCount: 1 }, { text: "Paint runs" }, { text: "Dent" }],
  });
  const { database, projectId, room, defects } = inspection;
  const { id: visitId } = await startVisit(database, { projectId, visitDate: "2027-03-10" });
  await setVisitResult(database, { visitId, defectId: defects[0].id }, "fixed");
  await setVisitResult(database, { visitId, defectId: defects[1].id }, "not_fixed");
  await setVisitNote(database, { visitId, defectId: defects[1].id }, "Still visible");
  await addDefect(inspection, room, { text: "Chipped tile" });
  return { ...inspection, visitId };
}

test("the re-inspection report counts each outcome", async () => {
  const { printText, visitId } = await createVisit();

  expect(await printText("reinspection", { visitId })).toMatch(
    /1 of 3 fixed.*1 Fixed 1 Not fixed 1 Not checked 1 New/,
  );
});

test("each defect is printed with its outcome and note", async () => {
  const { printText, visitId } = await createVisit();

  expect(await printText("reinspection", { visitId })).toMatch(
    /D-1\.1 Fixed Major Loose socket.*D-1\.2 Not fixed Major Paint runs Walls Still visible.*D-1\.3 Not checked Major Dent.*D-1\.4 New Major Chipped tile/,
  );
});

test("the photos from before and after the repair share a row", async () => {
  const { database, device, defects, photos, printHtml, visitId } = await createVisit();
  const afterPhoto = await addPhoto({ database, device }, defects[0]);

  const rows = (await printHtml("reinspection", { visitId })).split("<tr>");

  expect(rows.find((row) => row.includes(photos[0].id))).toContain(afterPhoto.id);
});

test("finishing the visit keeps its signatures", async () => {
  const { database, exportParts, signAs, visitId } = await createVisit();
  await signAs("client", { documentType: "reinspection", visitId });

  await finishVisit(database, visitId);

  expect(await exportParts("reinspection", { visitId })).toMatchObject([{ signatureCount: 1 }]);
});

test("changing a result removes the signatures", async () => {
  const { database, defects, exportParts, signAs, visitId } = await createVisit();
  await signAs("client", { documentType: "reinspection", visitId });

  await setVisitResult(database, { visitId, defectId: defects[1].id }, "fixed");

  expect(await exportParts("reinspection", { visitId })).toMatchObject([{ signatureCount: 0 }]);
});

test("a certificate's signature does not appear on the re-inspection report", async () => {
  const { exportParts, signAs, visitId } = await createVisit();
  await signAs("client");

  expect(await exportParts("reinspection", { visitId })).toMatchObject([{ signatureCount: 0 }]);
});
