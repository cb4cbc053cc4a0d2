import { compact } from "es-toolkit";
import * as fc from "fast-check";

import { COLLECTIONS, toSyncRecord } from "../../../database/collections";
import { countUnsyncedRecords } from "../../../database/unsyncedWork";
import { setUpRealServer } from "../../support/servers";
import { history } from "./arbitraries";
import { getFilePath } from "./oracle";
import { readLiveRows } from "./phoneContent";
import { runHistory } from "./runHistory";

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
// Leaves time to shrink a failing history.
const TEST_TIMEOUT_MS = 600_000 + HISTORY_COUNT * 10_000;

const server = setUpRealServer();

function toSyncRecords(rows) {
  return Object.fromEntries(
    [...rows].map(([id, row]) => [id, toSyncRecord(row.collectionName, row)]),
  );
}

/** Lists the live rows whose parent is not live, or belongs to another project. */
function findOrphans(rows) {
  return [...rows.values()].filter((row) => {
    const { parent } = COLLECTIONS[row.collectionName];
    return parent && rows.get(row[parent.idColumn])?.projectId !== row.projectId;
  });
}

async function checkHistory({ clockSkewsMs, steps }) {
  const { phones, oracle } = await runHistory(server, { clockSkewsMs, steps });
  const expectedRecords = toSyncRecords(await readLiveRows(phones[0]));
  // After an epoch change no edit has a base, so only the clocks decide between two values.
  const hasBases = steps.every(([, step]) => step.type !== "changeEpoch");

  for (const phone of phones) {
    const rows = await readLiveRows(phone);
    const storedPaths = phone.device.listStoredPaths();
    const usedPaths = compact(
      [...rows.values()].flatMap((row) => [getFilePath(row), row.previewPath]),
    );
    const losses = oracle.findLosses(rows, (path) => storedPaths.includes(path));

    expect(await countUnsyncedRecords(phone.database)).toBe(0);
    expect(toSyncRecords(rows)).toEqual(expectedRecords);
    expect(losses).toEqual({ words: [], recordIds: [], fileIds: [] });
    expect(findOrphans(rows)).toEqual([]);
    expect(new Set(storedPaths)).toEqual(new Set(usedPaths));
    if (hasBases) expect(oracle.findRevertedValues(rows)).toEqual([]);
  }
}

test(
  "three phones converge and lose nothing in any history",
  () =>
    fc.assert(fc.asyncProperty(history, checkHistory), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      plugins: [fc.unbiased()],
    }),
  TEST_TIMEOUT_MS,
);
