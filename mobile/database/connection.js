import { throttle } from "es-toolkit";
import pLimit from "p-limit";

import { AppError } from "../domain/errors";
import { migrateDatabase } from "./migrations";

const SQLITE_FULL_MESSAGE = "database or disk is full";
const NO_TRANSACTION_MESSAGE = "no transaction is active";
const NOTIFICATION_INTERVAL_MS = 500;
// The default of 2,000 KiB is smaller than one project with 1,200 defects.
const PAGE_CACHE_KIB = 16_000;

/** Direct access to the connection, for the job that holds the queue. Nested calls join it. */
function createTransaction({ connection, createId, getNow }, ownerId) {
  const transaction = {
    ownerId,
    createId,
    getNow,
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
    read: (job) => job(transaction),
    write: (job) => job(transaction),
  };
  return transaction;
}

async function rollBack(connection) {
  try {
    await connection.execAsync("ROLLBACK");
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may already have rolled back.
    if (!error.message.includes(NO_TRANSACTION_MESSAGE)) throw error;
  }
}

async function runAtomically(connection, job) {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    const result = await job();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    await rollBack(connection);
    if (error.message.includes(SQLITE_FULL_MESSAGE)) {
      throw new AppError("storageFull", "transaction failed with SQLITE_FULL", { cause: error });
    }
    throw error;
  }
}

/**
 * Returns `database` as one account sees it; a null `ownerId` is work made without an account.
 *
 * Reads and writes share one queue, so no read sees an uncommitted row. Inside `read` or `write`
 * use the job's own argument: a call on the outer `database` would wait for that job forever.
 */
export function scopeToOwner(database, ownerId) {
  const { connection, enqueue, listeners } = database;
  const transaction = createTransaction(database, ownerId);
  const read = (job) => enqueue(() => job(transaction));

  async function write(job) {
    const result = await enqueue(() => runAtomically(connection, () => job(transaction)));
    listeners.forEach((listener) => listener());
    return result;
  }

  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    ...database,
    ownerId,
    read,
    write,
    subscribe,
    getAll: (sql, parameters) => read(() => transaction.getAll(sql, parameters)),
    getFirst: (sql, parameters) => read(() => transaction.getFirst(sql, parameters)),
    run: (sql, parameters) => write(() => transaction.run(sql, parameters)),
  };
}

/**
 * Runs `job(database)` for work that commits once or twice per file. Listeners are notified at most
 * every NOTIFICATION_INTERVAL_MS and at the end, so that screen queries do not fill the queue.
 */
export async function runWithThrottledNotifications(database, job) {
  const notifyListeners = throttle(
    () => database.listeners.forEach((listener) => listener()),
    NOTIFICATION_INTERVAL_MS,
  );
  const listeners = new Set([notifyListeners]);
  try {
    return await job(scopeToOwner({ ...database, listeners }, database.ownerId));
  } finally {
    notifyListeners.flush();
    notifyListeners.cancel();
  }
}

const getCurrentTimestamp = () => new Date().toISOString();

/** Wraps and migrates `connection`. `getNow` returns an ISO 8601 timestamp. */
export async function openDatabase({ connection, createId, getNow = getCurrentTimestamp }) {
  // With synchronous = FULL a commit also survives a power loss.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB};`);
  const database = scopeToOwner(
    { connection, createId, getNow, enqueue: pLimit(1), listeners: new Set() },
    null,
  );
  const previousVersion = await migrateDatabase(database);
  return { ...database, isNew: previousVersion === 0 };
}
