import { expect, test } from "../support/fixtures";
import { seedProjects } from "../support/sampleProjects";

/** A seed: makes the project list's query reject, or with `isStalled` never finish. */
function breakProjectList({ database, deviceServices }, { isStalled }) {
  const { connection } = database;
  const getAllAsync = connection.getAllAsync.bind(connection);
  connection.getAllAsync = (sql, parameters) => {
    if (!sql.includes("AS doneRoomCount")) return getAllAsync(sql, parameters);
    return isStalled ? new Promise(() => {}) : Promise.reject(new Error("disk I/O error"));
  };
  deviceServices.openDatabaseConnection = async () => connection;
}

test("start-up error", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: ({ deviceServices }) => {
      deviceServices.openDatabaseConnection = () => Promise.reject(new Error("disk I/O error"));
    },
  });

  await expect(phone.page.getByText("Keyday couldn't start")).toBeVisible();
  await phone.saveScreenshot("app/startup-error");
});

test("loading list", async ({ launchPhone }) => {
  const phone = await launchPhone({ seed: breakProjectList, seedArgument: { isStalled: true } });

  await expect(phone.page.getByLabel("Loading")).toBeVisible();
  await phone.saveScreenshot("app/loading");
});

test("list that failed to load", async ({ launchPhone }) => {
  const phone = await launchPhone({ seed: breakProjectList, seedArgument: { isStalled: false } });

  await expect(phone.page.getByRole("button", { name: "Try again" })).toBeVisible();
  await phone.saveScreenshot("app/load-error");
});

test("deleted project", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await expect(phone.page.getByText("No projects yet")).toBeVisible();

  await phone.navigate("Project", { projectId: "deleted-project" });

  await expect(phone.page.getByText("This was deleted")).toBeVisible();
  await phone.saveScreenshot("app/deleted");
});

test("error boundary", async ({ launchPhone }) => {
  const project = { title: "Flat 12", columns: { inspectionDate: "invalid" } };
  const phone = await launchPhone({ seed: seedProjects, seedArgument: { project } });

  await phone.page.getByRole("button", { name: /^Flat 12/ }).click();
  await phone.page.getByRole("button", { name: "Edit project" }).click();

  await expect(phone.page.getByText("Something went wrong")).toBeVisible();
  await phone.saveScreenshot("app/error-boundary");
});

test("toast", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: seedProjects,
    seedArgument: { project: { title: "Flat 12" } },
  });

  await phone.page.getByRole("button", { name: "Actions for Flat 12" }).click();
  await phone.page.getByRole("button", { name: "Duplicate" }).click();

  await expect(phone.page.getByRole("alert")).toBeVisible();
  await phone.saveScreenshot("app/toast");
});
