import { screen } from "@testing-library/react-native";

import { getProject } from "../../database/projects";
import { listRecords, updateRecord } from "../../database/records";
import { renderApp } from "../support/renderApp";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { renderProjectPage } from "./renderProjects";

async function renderNewProjectForm() {
  const app = await renderApp();
  await pressButton(app, "Create");
  await fillField(app, "Title", "Flat 12");
  return app;
}

async function saveForm(app) {
  await pressButton(app, "Save");
  await findButton("Documents");
  const [project] = await listRecords(app.database, "projects");
  return project;
}

test("every field of a new project is saved", async () => {
  const app = await renderNewProjectForm();

  await fillField(app, "Address", "8 Alder Wharf");
  await selectOption(app, "Studio");
  await pressButton(app, /^Inspection date/);
  await app.pickDate(new Date(2027, 2, 5));
  await fillField(app, "Client", "Client name");
  await fillField(app, "Developer / contractor", "Contractor name");
  await fillField(app, "Area, m²", "64");
  await pressButton(app, /^Finish level/);
  await selectOption(app, "Shell");
  await pressButton(app, /^Reference limits/);
  await selectOption(app, "Germany");

  expect(await saveForm(app)).toMatchObject({
    title: "Flat 12",
    address: "8 Alder Wharf",
    propertyType: "studio",
    inspectionDate: "2027-03-05",
    clientName: "Client name",
    contractorName: "Contractor name",
    areaM2: 64,
    finishLevel: "shell",
    referenceSet: "DE",
  });
});

test("an area with a decimal comma and spaces is saved as a number", async () => {
  const app = await renderNewProjectForm();

  await fillField(app, "Area, m²", " 54,2 ");

  expect((await saveForm(app)).areaM2).toBe(54.2);
});

test("markup, quotes, emoji and placeholders in a title are shown as typed", async () => {
  const title = `<script>"Квартира" '12' 🏠 {{count}} $t(project)`;
  const app = await renderNewProjectForm();
  await fillField(app, "Title", title);
  await saveForm(app);

  await pressButton(app, "Back");

  expect(await findButton(`Actions for ${title}`)).toBeOnTheScreen();
});

test.each([
  ["Title", "   ", "Fill in this field."],
  ["Title", "x".repeat(81), "This text is too long. Shorten it to save."],
  ["Area, m²", "-5", "Enter a number greater than zero."],
  ["Area, m²", "fifty", "Enter a number, such as 54.2."],
  ["Area, m²", "100001", "This number is too large."],
])("%s = %j is refused with its reason and stays in the field", async (label, text, message) => {
  const app = await renderNewProjectForm();

  await fillField(app, label, text);
  await pressButton(app, "Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(await listRecords(app.database, "projects")).toEqual([]);
});

test("full storage is reported and the form keeps its text", async () => {
  const app = await renderNewProjectForm();
  app.device.isDatabaseFull = true;

  await pressButton(app, "Save");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Flat 12");
});

test("Keep editing returns to the typed text", async () => {
  const app = await renderNewProjectForm();

  await pressButton(app, "Back");
  await app.answerDialog("Keep editing");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Flat 12");
});

test("Discard leaves the form without creating a project", async () => {
  const app = await renderNewProjectForm();

  await pressButton(app, "Back");
  await app.answerDialog("Discard");

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("an edit keeps a field that changed while the form was open", async () => {
  const app = await renderProjectPage({ address: "Old address" });
  await pressButton(app, "Edit project");
  await fillField(app, "Title", "Flat 14");
  await updateRecord(app.database, "projects", app.seeded.project.id, {
    address: "Pulled address",
  });

  await saveForm(app);

  expect(await getProject(app.database, app.seeded.project.id)).toMatchObject({
    title: "Flat 14",
    address: "Pulled address",
  });
});

test("a reopened form shows the last saved values", async () => {
  const app = await renderProjectPage();
  await pressButton(app, "Edit project");
  await fillField(app, "Area, m²", "54,2");
  await saveForm(app);

  await pressButton(app, "Edit project");

  expect(await screen.findByLabelText("Area, m²")).toHaveDisplayValue("54.2");
});
