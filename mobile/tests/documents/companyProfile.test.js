import { screen } from "@testing-library/react-native";

import { encodeLogo } from "../../documents/companyLogo";
import { MAX_LOGO_BASE64_LENGTH } from "../../domain/limits";
import { fillField, findButton, pressButton } from "../support/screenActions";
import { exportText, renderDocuments, shareFile } from "./renderDocuments";

async function renderCompanyProfile() {
  const app = await renderDocuments();
  await pressButton(app, "Company and logo");
  return app;
}

test("the saved company is printed on the next document", async () => {
  const app = await renderCompanyProfile();

  await fillField(app, "Company name", "Level & Line");
  await pressButton(app, "Save");

  expect(await exportText(app)).toContain("Level & Line");
});

test("a logo from the gallery is printed in the header", async () => {
  const app = await renderCompanyProfile();

  await pressButton(app, "Add logo");
  await findButton("Remove logo");
  await pressButton(app, "Save");

  expect((await shareFile(app)).bytes.toString()).toMatch(
    /<img class="logo" alt="" src="data:image/,
  );
});

test("a file that is no image is refused as a logo", async () => {
  const app = await renderCompanyProfile();
  app.device.gallerySelection = [Buffer.from("%PDF-1.4")];

  await pressButton(app, "Add logo");

  expect(await screen.findByText(/not an image/)).toBeOnTheScreen();
});

test("a logo that is too large as a PNG is stored as a JPEG", async () => {
  const encodings = { png: "A".repeat(MAX_LOGO_BASE64_LENGTH + 4), jpeg: "/9j/" };
  const images = {
    resizeToBase64: async (uri, { format = "jpeg" }) => ({ base64: encodings[format] }),
  };

  expect(await encodeLogo(images, "logo.png")).toBe(encodings.jpeg);
});

test("leaving with unsaved company details asks first", async () => {
  const app = await renderCompanyProfile();
  await fillField(app, "Contacts", "office@example.com");

  await pressButton(app, "Back");

  expect(await screen.findByRole("alertdialog", { name: "Discard changes?" })).toBeOnTheScreen();
});
