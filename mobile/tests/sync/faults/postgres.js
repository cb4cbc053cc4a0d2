import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import { retry } from "es-toolkit";

const PSQL_OPTIONS = ["--no-psqlrc", "--quiet", "--tuples-only", "--no-align"];

export const runProgram = promisify(execFile);

async function runPsql(databaseUrl, command) {
  const { stdout } = await runProgram("psql", [...PSQL_OPTIONS, "-c", command, databaseUrl]);
  return stdout.trim();
}

/** Returns the `net.connect` options of the server in `databaseUrl`, which may name no host. */
export async function findPostgresAddress(databaseUrl) {
  const maintenanceUrl = Object.assign(new URL(databaseUrl), { pathname: "/postgres" });
  const [host, port] = (await runPsql(maintenanceUrl.href, "\\echo :HOST :PORT")).split(" ");
  return host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port: Number(port) };
}

/** Locks the account's row, which holds its next push or upload inside the server's transaction. */
export async function lockAccount(databaseUrl, userId) {
  const psql = spawn("psql", [...PSQL_OPTIONS, "--set", `id=${userId}`, databaseUrl]);
  const exited = once(psql, "exit");
  psql.stdin.write("BEGIN; SELECT id FROM users WHERE id = :'id' FOR UPDATE;\n");
  await once(psql.stdout, "data");

  async function assertContended() {
    const waiterCount = await runPsql(
      databaseUrl,
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    if (waiterCount === "0")
      throw new Error(`No transaction waits for the lock on userId=${userId}`);
  }

  return {
    waitUntilContended: () => retry(assertContended, { retries: 100, delay: 50 }),
    release() {
      psql.stdin.end();
      return exited;
    },
  };
}
