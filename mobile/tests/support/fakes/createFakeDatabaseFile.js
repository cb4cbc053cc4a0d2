import { DatabaseSync } from "node:sqlite";

/** Real SQLite in memory behind expo-sqlite's interface. The data outlives each connection. */
export function createFakeDatabaseFile(device) {
  const sqlite = new DatabaseSync(":memory:", { enableForeignKeyConstraints: false });
  let processId = 0;

  async function openConnection() {
    const ownerProcessId = processId;

    async function executeOperation(operation) {
      // Code of a terminated app never gets past its next statement.
      if (ownerProcessId !== processId) return new Promise(() => {});
      try {
        return operation();
      } catch (cause) {
        // Node's errors come from outside Jest's sandbox, so they fail `instanceof Error`.
        throw new Error(cause.message, { cause });
      }
    }

    function selectRows(sql, parameters) {
      return Array.from(sqlite.prepare(sql).all(...toBindings(parameters)), (row) => ({ ...row }));
    }

    function runStatement(sql, parameters) {
      if (device.isDatabaseFull) throw new Error("Error code 13: database or disk is full");
      const { changes, lastInsertRowid } = sqlite.prepare(sql).run(...toBindings(parameters));
      return { changes, lastInsertRowId: lastInsertRowid };
    }

    return {
      execAsync: (sql) => executeOperation(() => sqlite.exec(sql)),
      runAsync: (sql, ...parameters) => executeOperation(() => runStatement(sql, parameters)),
      getAllAsync: (sql, ...parameters) => executeOperation(() => selectRows(sql, parameters)),
      getFirstAsync: (sql, ...parameters) =>
        executeOperation(() => selectRows(sql, parameters)[0] ?? null),
    };
  }

  function dropConnections() {
    processId += 1;
    if (sqlite.isTransaction) sqlite.exec("ROLLBACK");
    sqlite.exec("PRAGMA foreign_keys = OFF");
  }

  return { openConnection, dropConnections };
}

// expo-sqlite takes an array or separate arguments, and also binds booleans and undefined.
function toBindings(parameters) {
  return parameters.flat().map((value) => (typeof value === "boolean" ? +value : (value ?? null)));
}
