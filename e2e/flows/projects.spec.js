import { expect, test } from "../support/fixtures";
import { seedProjects } from "../support/sampleProjects";

const PROJECT = {
  title: "Flat 12",
  rooms: [
    { name: "Kitchen", zone: "Living area" },
    { name: "Bedroom", zone: "Living area" },
    { name: "Hall", zone: "Service area" },
  ],
};

async function openList(launchPhone, projects = { project: PROJECT }) {
  const phone = await launchPhone({ seed: seedProjects, seedArgument: projects });
  const { page } = phone;
  const getButton = (name) => page.getByRole("button", { name, exact: true });
  return { phone, page, getButton };
}

async function openProject(launchPhone) {
  const app = await openList(launchPhone);
  await app.getButton(/^Flat 12/).click();
  return app;
}

test("a swipe on a card reveals Duplicate", async ({ launchPhone }) => {
  const { phone, page, getButton } = await openList(launchPhone);

  await phone.swipe(getButton(/^Flat 12/), "left");
  await page.getByText("Duplicate").click();

  await expect(getButton(/^Flat 12 \(copy\)/)).toBeVisible();
});

test("a swipe on a card reveals Delete, which asks first", async ({ launchPhone }) => {
  const { phone, page, getButton } = await openList(launchPhone);

  await phone.swipe(getButton(/^Flat 12/), "left");
  await page.getByText("Delete").click();
  await phone.answerDialog("Delete");

  await expect(page.getByText("No projects yet")).toBeVisible();
});

test("a swipe on a room reveals Mark done", async ({ launchPhone }) => {
  const { phone, page, getButton } = await openProject(launchPhone);

  await phone.swipe(getButton(/^Kitchen/), "left");
  await page.getByText("Mark done").first().click();

  await expect(page.getByText("1 of 3 rooms done · 33%")).toBeVisible();
});

test("a room dragged under another zone is listed there", async ({ launchPhone }) => {
  const { phone, page, getButton } = await openProject(launchPhone);
  const getRoom = (name) => page.getByText(name).filter({ visible: true });
  await getButton("Reorder").click();
  await expect(getButton("Move Hall up")).toBeVisible();

  await phone.drag(getRoom("Kitchen"), getRoom("Hall"), [0.5, 1]);
  await expect(getButton("Move Kitchen down")).toBeDisabled();
  await getButton("Done").click();

  await expect(getButton(/0 defects$/)).toContainText(["Bedroom", "Hall", "Kitchen"]);
});

test("a swipe down closes a sheet", async ({ launchPhone }) => {
  const { phone, page, getButton } = await openProject(launchPhone);
  await getButton("Add room").click();
  await getButton("Custom name").click({ trial: true });

  await phone.draw(page.getByRole("heading", { name: "Add room" }), [
    [0.5, 0],
    [0.5, 12],
  ]);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("scrolling loads the projects beyond the first page", async ({ launchPhone }) => {
  const titles = Array.from({ length: 70 }, (_, index) => `Flat ${index + 1}`);
  const { page, getButton } = await openList(
    launchPhone,
    Object.fromEntries(titles.map((title) => [title, { title }])),
  );
  await getButton(/^Flat 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await getButton(/^Flat 70,/).isVisible()).toBe(true);
  }).toPass();
});
