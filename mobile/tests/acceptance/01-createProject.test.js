import { renderApp } from "../support/renderApp";
import { fillField, findButton, pressButton } from "../support/screenActions";

test("1. a project created offline on a fresh install is listed as a draft with 0 defects", async () => {
  const app = await renderApp({ isFirstLaunch: true });

  await pressButton(app, "Continue offline");
  await pressButton(app, "Create");
  await fillField(app, "Title", "Flat 12");
  await pressButton(app, "Save");
  await findButton("Add room");
  await pressButton(app, "Back");

  const card = await findButton(/^Flat 12/);
  expect(card).toHaveTextContent(/Draft/);
  expect(card).toHaveTextContent(/0 defects/);
});
