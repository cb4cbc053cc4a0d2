import { waitFor } from "@testing-library/react-native";

import { selectRows } from "../../database/rows";

/** Lists a table's rows, drafts included. */
export function listStoredRows(app, tableName) {
  return selectRows(app.database, tableName, "deleted = 0 ORDER BY rowid");
}

export function expectStoredRows(app, tableName, expectedRows) {
  return waitFor(async () =>
    expect(await listStoredRows(app, tableName)).toMatchObject(expectedRows),
  );
}
