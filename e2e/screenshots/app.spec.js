import { expect, test } from "../support/fixtures";
import { createScreenCapture } from "../support/layouts";
import { seedProjects } from "../support/seeds";

const captureScreen = createScreenCapture("app");

/** The pages whose frame differs while they have no data. Their queries never reach a record. */
const ROUTES = {
  project: ["Project", { projectId: "id" }],
  room: ["RoomInspection", { roomId: "id" }],
  defect: ["DefectDetail", { defectId: "id" }],
  photo: ["PhotoViewer", { defectId: "id" }],
  markup: ["PhotoMarkup", { photoId: "id" }],
  camera: ["Camera", { defectId: "id" }],
  plan: ["FloorPlan", { projectId: "id" }],
  reinspection: ["Reinspection", { visitId: "id" }],
  documents: ["Documents", { projectId: "id" }],
  share: ["ShareProject", { projectId: "id" }],
};

/**
 * A seed: queries that contain `window.failingSql` reject, or with `isStalled` never finish. At
 * first that is the project list's query.
 */
function injectQueryFault({ database, deviceServices }, { isStalled }) {
  const { connection } = database;
  window.failingSql = "AS doneRoomCount";
  for (const methodName of ["getAllAsync", "getFirstAsync"]) {
    const runQuery = connection[methodName].bind(connection);
    connection[methodName] = (sql, parameters) => {
      if (!sql.includes(window.failingSql)) return runQuery(sql, parameters);
      return isStalled ? new Promise(() => {}) : Promise.reject(new Error("disk I/O error"));
    };
  }
  deviceServices.openDatabaseConnection = async () => connection;
}

for (const { stateName, isStalled, role, name } of [
  { stateName: "loading", isStalled: true, role: "progressbar", name: "Loading" },
  { stateName: "load-error", isStalled: false, role: "button", name: "Try again" },
]) {
  test(`pages in the ${stateName} state`, async ({ launchPhone }) => {
    const phone = await launchPhone({ seed: injectQueryFault, seedArgument: { isStalled } });
    const indicator = phone.page.getByRole(role, { name });
    await captureScreen(phone, `${stateName}-projects`, indicator);

    await phone.page.evaluate(() => {
      window.failingSql = "SELECT";
    });
    for (const [pageName, route] of Object.entries(ROUTES)) {
      await phone.navigate(...route);
      await captureScreen(phone, `${stateName}-${pageName}`, indicator);
    }
  });
}

test("start-up error", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: ({ deviceServices }) => {
      deviceServices.openDatabaseConnection = () => Promise.reject(new Error("disk I/O error"));
    },
  });

  await captureScreen(phone, "startup-error", "Keyday couldn't start");
});

test("deleted project", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await expect(phone.page.getByText("No projects yet")).toBeVisible();

  await phone.navigate("Project", { projectId: "deleted-project" });

  await captureScreen(phone, "deleted", "This was deleted");
});

test("error boundary", async ({ launchPhone }) => {
  const project = { title: "Flat 12", columns: { inspectionDate: "invalid" } };
  const phone = await launchPhone({ seed: seedProjects, seedArgument: { project } });

  await phone.page.getByRole("button", { name: /^Flat 12/ }).click();
  await phone.page.getByRole("button", { name: "Edit project" }).click();

  await captureScreen(phone, "error-boundary", "Something went wrong");
});

test("toast", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: seedProjects,
    seedArgument: { project: { title: "Flat 12" } },
  });

  await phone.page.getByRole("button", { name: "Actions for Flat 12" }).click();
  await phone.page.getByRole("button", { name: "Duplicate" }).click();

  await captureScreen(phone, "toast", phone.page.getByRole("alert"));
});
