import { screen, waitFor } from "@testing-library/react-native";

import { updateColumns } from "../../database/rows";
import { exportDocument } from "../../documents/exportDocument";
import { buildJpeg } from "../support/jpeg";
import { findButton, pressButton } from "../support/screenActions";
import { renderDocuments, shareFile } from "./renderDocuments";

// Two previews of this size fit in one part, and four do not.
const LARGE_PREVIEW_BYTE_COUNT = 4_000_000;

function exportCertificate({ database, device }, { projectId }) {
  const options = { projectId, type: "certificate", language: "en", signerName: "" };
  return exportDocument(database, device.services, options);
}

async function renderHistory(seedMore = exportCertificate) {
  const app = await renderDocuments({}, seedMore);
  await pressButton(app, "History");
  return app;
}

function renderReceivedProject() {
  return renderDocuments({ rejected: true }, async (phone, seeded) => {
    await exportCertificate(phone, seeded);
    await updateColumns(phone.database, "projects", [seeded.projectId], {
      readOnly: true,
      rejected: false,
    });
  });
}

async function exportReportInTwoParts() {
  const app = await renderDocuments(
    { defects: [{ photoCount: 4 }] },
    ({ database, device }, { photos }) => {
      const previewPath = "previews/large.jpg";
      device.writeStoredFile(previewPath, Buffer.concat([buildJpeg()], LARGE_PREVIEW_BYTE_COUNT));
      return updateColumns(
        database,
        "photos",
        photos.map(({ id }) => id),
        { previewPath },
      );
    },
  );
  await pressButton(app, "Export PDF");
  return app;
}

async function deleteFirstDocument(app) {
  await app.user.press((await screen.findAllByRole("button", { name: /^Actions: / }))[0]);
  await pressButton(app, "Delete");
  await app.answerDialog("Delete");
}

test("a past export is listed with its number and verdict", async () => {
  await renderHistory();

  expect(
    await findButton(/^Acceptance certificate, No\. \w{4}-01, .*Accepted with defects/),
  ).toBeOnTheScreen();
});

test("a past export is shared again without printing", async () => {
  const app = await renderHistory();

  await pressButton(app, /^Actions: /);
  const { fileName } = await shareFile(app, "Share");

  expect(fileName).toMatch(/^Acceptance certificate - Flat 12 - .*-01\.pdf$/);
  expect(app.device.printedHtml).toHaveLength(1);
});

test("deleting an export removes its file", async () => {
  const app = await renderHistory();

  await deleteFirstDocument(app);

  expect(await screen.findByText("Nothing exported yet")).toBeOnTheScreen();
  await waitFor(() => expect(app.device.listStoredPaths()).toEqual([]));
});

test("an export that is not downloaded says how to get it", async () => {
  const app = await renderHistory(async (phone, seeded) => {
    const [{ id }] = await exportCertificate(phone, seeded);
    await updateColumns(phone.database, "documentExports", [id], { filePath: null });
  });

  await pressButton(app, /Not downloaded$/);

  expect(await screen.findByText(/Sync to download it/)).toBeOnTheScreen();
});

test("a received project shows the sender's file with its verdict, and no export", async () => {
  await renderReceivedProject();

  expect(await findButton(/^Acceptance certificate, .*Rejected$/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export PDF" })).toBeNull();
});

test("a received document cannot be deleted", async () => {
  const app = await renderReceivedProject();

  await pressButton(app, /^Actions: /);

  expect(await findButton("Share")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
});

test("a report in parts offers each part to the share sheet", async () => {
  const app = await exportReportInTwoParts();

  const { fileName } = await shareFile(app, "Share: Part 2 of 2");

  expect(fileName).toMatch(/ - Part 2 of 2\.pdf$/);
});

test("deleting one part deletes the whole report", async () => {
  const app = await exportReportInTwoParts();
  await pressButton(app, "Done");
  await pressButton(app, "History");

  await deleteFirstDocument(app);

  expect(await screen.findByText("Nothing exported yet")).toBeOnTheScreen();
});
