import { screen } from "@testing-library/react-native";

import { signDocument } from "../../database/signatures";
import { getSignaturePath } from "../../domain/signatureGeometry";
import { drawStroke } from "../support/drawStroke";
import { STROKES } from "../support/sampleRecords";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { addDefect } from "../support/seedProject";
import { exportText, renderDocuments, shareFile } from "./renderDocuments";

function signAsClient({ database }, { projectId }) {
  return signDocument(database, {
    projectId,
    documentType: "certificate",
    party: "client",
    strokes: STROKES,
  });
}

async function renderCertificate(seedMore) {
  const app = await renderDocuments(
    { clientName: "Client name", defects: [{ text: "Loose socket" }] },
    seedMore,
  );
  await selectOption(app, "Acceptance certificate");
  return app;
}

async function renderSignaturePad() {
  const app = await renderCertificate();
  await pressButton(app, "Client, Sign");
  await pressButton(app, "Continue to sign");
  return app;
}

async function renderRefusalForm() {
  const app = await renderCertificate();
  await pressButton(app, "Developer / contractor, Sign");
  await pressButton(app, "Refuse to sign");
  return app;
}

test("the signer sees the verdict and the defects before the pad", async () => {
  const app = await renderCertificate();

  await pressButton(app, "Client, Sign");

  expect(await screen.findByText("Loose socket")).toBeOnTheScreen();
  expect(screen.getByText("Accepted with defects")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Signature area")).toBeNull();
});

test("a drawn signature is printed", async () => {
  const app = await renderSignaturePad();

  await drawStroke("Signature area", STROKES[0]);
  await pressButton(app, "Save signature");

  expect((await shareFile(app)).bytes.toString()).toContain(getSignaturePath(STROKES));
});

test("a signature is printed with the typed name and the time", async () => {
  const app = await renderSignaturePad();

  await fillField(app, "Full name", "Co-owner name");
  await drawStroke("Signature area", STROKES[0]);
  await pressButton(app, "Save signature");

  expect(await exportText(app)).toMatch(/Co-owner name Client · \d+ \w+ \d{4}, \d\d:\d\d/);
});

test("a cleared pad cannot be saved", async () => {
  const app = await renderSignaturePad();
  await drawStroke("Signature area", STROKES[0]);

  await pressButton(app, "Clear");
  await pressButton(app, "Save signature");

  expect(await screen.findByText("Draw your signature above.")).toBeOnTheScreen();
});

test("closing the page with an unsaved signature asks first", async () => {
  const app = await renderSignaturePad();
  await drawStroke("Signature area", STROKES[0]);

  await pressButton(app, "Close");

  expect(await screen.findByRole("alertdialog", { name: "Discard changes?" })).toBeOnTheScreen();
});

test("a refusal is printed with its witness", async () => {
  const app = await renderRefusalForm();

  await fillField(app, "Witness", "Witness name");
  await pressButton(app, "Record the refusal");

  expect(await exportText(app)).toMatch(
    /Refused to sign Developer \/ contractor .* Witness name Witness/,
  );
});

test("a refusal needs a witness", async () => {
  const app = await renderRefusalForm();

  await pressButton(app, "Record the refusal");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});

test("the app says why a signature no longer counts", async () => {
  await renderCertificate(async (phone, seeded) => {
    await signAsClient(phone, seeded);
    await addDefect(phone, seeded.room);
  });

  expect(await screen.findByText(/^Changed: rooms or defects\./)).toBeOnTheScreen();
  expect(await findButton("Client, Sign")).toBeOnTheScreen();
});

test("a signature can be removed", async () => {
  const app = await renderCertificate(signAsClient);

  await pressButton(app, "Client, Signed");
  await pressButton(app, "Remove");
  await app.answerDialog("Remove");

  expect(await findButton("Client, Sign")).toBeOnTheScreen();
});
