import { expect, test } from "../support/fixtures";
import { getButton, pressButton } from "../support/locators";
import { seedProjects } from "../support/seeds";

const PROJECT = {
  title: "Flat 12",
  rooms: [
    { name: "Kitchen", zone: "Living area" },
    { name: "Bedroom", zone: "Living area" },
    { name: "Hall", zone: "Service area" },
  ],
};

function openList(launchPhone, projects = { project: PROJECT }) {
  return launchPhone({ seed: seedProjects, seedArgument: projects });
}

async function openProject(launchPhone) {
  const phone = await openList(launchPhone);
  await pressButton(phone, /^Flat 12/);
  return phone;
}

test("a swipe on a card reveals Duplicate", async ({ launchPhone }) => {
  const phone = await openList(launchPhone);

  await phone.swipe(getButton(phone, /^Flat 12/), "left");
  await phone.page.getByText("Duplicate").click();

  await expect(getButton(phone, /^Flat 12 \(copy\)/)).toBeVisible();
});

test("a swipe on a card reveals Delete, which asks first", async ({ launchPhone }) => {
  const phone = await openList(launchPhone);

  await phone.swipe(getButton(phone, /^Flat 12/), "left");
  await phone.page.getByText("Delete").click();
  await phone.answerDialog("Delete");

  await expect(phone.page.getByText("No projects yet")).toBeVisible();
});

test("a swipe on a room reveals Mark done", async ({ launchPhone }) => {
  const phone = await openProject(launchPhone);

  await phone.swipe(getButton(phone, /^Kitchen/), "left");
  await phone.page.getByText("Mark done").first().click();

  await expect(phone.page.getByText("1 of 3 rooms done · 33%")).toBeVisible();
});

test("a room dragged under another zone is listed there", async ({ launchPhone }) => {
  const phone = await openProject(launchPhone);
  const getRoom = (name) => phone.page.getByText(name).filter({ visible: true });
  await pressButton(phone, "Reorder");
  await expect(getButton(phone, "Move Hall up")).toBeVisible();

  await phone.drag(getRoom("Kitchen"), getRoom("Hall"), [0.5, 1]);
  await expect(getButton(phone, "Move Kitchen down")).toBeDisabled();
  await pressButton(phone, "Done");

  await expect(getButton(phone, /0 defects$/)).toContainText(["Bedroom", "Hall", "Kitchen"]);
});

test("a swipe down closes a sheet", async ({ launchPhone }) => {
  const phone = await openProject(launchPhone);
  await pressButton(phone, "Add room");
  await getButton(phone, "Custom name").click({ trial: true });

  await phone.draw(phone.page.getByRole("heading", { name: "Add room" }), [
    [0.5, 0],
    [0.5, 12],
  ]);

  await expect(phone.page.getByRole("dialog")).toBeHidden();
});

test("scrolling loads the projects beyond the first page", async ({ launchPhone }) => {
  const titles = Array.from({ length: 70 }, (_, index) => `Flat ${index + 1}`);
  const phone = await openList(
    launchPhone,
    Object.fromEntries(titles.map((title) => [title, { title }])),
  );
  await getButton(phone, /^Flat 1,/).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    expect(await getButton(phone, /^Flat 70,/).isVisible()).toBe(true);
  }).toPass();
});
