// Seeds run in the page, so they can use nothing but their arguments.

export function runSqlStatement({ database }, statement) {
  return database.run(statement);
}

/** `projects` are listed in the order given. Returns `{ projectId, defectIds }` for each key. */
export async function seedProjects({ database, importModule }, projects) {
  const { createProject } = importModule("database/projects");
  const { createRoom } = importModule("database/rooms");
  const { createDefect } = importModule("database/defects");
  const { updateColumns } = importModule("database/rows");
  const idsByKey = {};

  for (const [key, { rooms = [], columns, ...fields }] of Object.entries(projects).reverse()) {
    const { id: projectId } = await createProject(database, {
      inspectionDate: "2027-01-09",
      ...fields,
    });
    const defectIds = [];
    for (const { defects = [], ...roomFields } of rooms) {
      const { id: roomId } = await createRoom(database, { ...roomFields, projectId });
      for (const defect of defects) {
        const defaults = { roomId, categoryId: "walls", text: "Crack", severity: "major" };
        defectIds.push((await createDefect(database, { ...defaults, ...defect })).id);
      }
    }
    if (columns) {
      await updateColumns(database, "projects", [projectId], columns);
      for (const tableName of ["projects", "rooms", "defects"]) {
        await database.run(`UPDATE ${tableName} SET dirty = 0 WHERE projectId = ?`, [projectId]);
      }
    }
    idsByKey[key] = { projectId, defectIds };
  }
  return idsByKey;
}
