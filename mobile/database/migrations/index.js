import { AppError } from "../../domain/errors";
import { INITIAL_SCHEMA } from "./001-initial";

/** Append only: a released migration never changes. `user_version` counts those applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies the missing migrations in one transaction and returns the version found. */
export function migrateDatabase(database) {
  return database.write(async (transaction) => {
    const { user_version: storedVersion } = await transaction.getFirst("PRAGMA user_version");
    if (storedVersion > MIGRATIONS.length) {
      throw new AppError(
        "appOutdated",
        `user_version=${storedVersion} exceeds the latest migration=${MIGRATIONS.length}`,
      );
    }
    for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
      await transaction.runScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`);
    }
    return storedVersion;
  });
}
