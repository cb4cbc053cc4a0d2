import { renderApp } from "../support/renderApp";
import { findButton, pressButton } from "../support/screenActions";
import { seedProject } from "../support/seedProject";

export function renderProjectList(projects) {
  return renderApp({
    seed: async (phone) => {
      for (const project of projects) await seedProject(phone, project);
    },
  });
}

/** Opens the Project page of the data of `seedProject`. */
export async function renderProjectPage(project) {
  const app = await renderApp({ seed: (phone) => seedProject(phone, project) });
  await pressButton(app, /^Flat 12/);
  await findButton("Documents");
  return app;
}
