import { createDefect } from "../../database/defects";
import { createProject } from "../../database/projects";
import { createRoom } from "../../database/rooms";
import { updateColumns } from "../../database/rows";

const DEFAULT_DEFECT = { categoryId: "walls", text: "Crack", severity: "major" };

/** Each of `rooms` may hold `defects`. `columns` sets local columns such as `readOnly` last. */
export async function seedProject(database, { rooms = [], columns, ...fields } = {}) {
  const project = await createProject(database, {
    title: "Flat 12",
    inspectionDate: "2027-01-09",
    ...fields,
  });
  for (const { defects = [], ...roomFields } of rooms) {
    const room = await createRoom(database, { ...roomFields, projectId: project.id });
    for (const defect of defects) {
      await createDefect(database, { ...DEFAULT_DEFECT, ...defect, roomId: room.id });
    }
  }
  if (columns) await updateColumns(database, "projects", [project.id], columns);
  return project;
}
