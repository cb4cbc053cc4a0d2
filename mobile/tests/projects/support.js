import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { seedProject } from "./seedProject";

export function findButton(name) {
  return screen.findByRole("button", { name });
}

export async function pressButton(app, name) {
  await app.user.press(await findButton(name));
}

export async function selectOption(app, name) {
  await app.user.press(await screen.findByRole("radio", { name }));
}

export async function fillField(app, label, text) {
  await app.user.paste(await screen.findByLabelText(label), text);
}

export function renderProjectList(projects) {
  return renderApp({
    seed: async (database) => {
      for (const project of projects) await seedProject(database, project);
    },
  });
}

/** Opens the Project page of one seeded project, which is `app.seeded`. */
export async function renderProjectPage(project) {
  const app = await renderApp({ seed: (database) => seedProject(database, project) });
  await pressButton(app, /^Flat 12/);
  await findButton("Documents");
  return app;
}
