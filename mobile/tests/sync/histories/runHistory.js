import { omit, sumBy } from "es-toolkit";

import { ApiError, createResponseError } from "../../../api/errors";
import { createSyncDevice } from "../../support/createSyncDevice";
import { PUSH_PATH } from "../../support/servers";
import { syncInOrder } from "../syncPhones";
import { PHONE_COUNT } from "./arbitraries";
import { createOracle } from "./oracle";
import { RECORD_FACTORIES } from "./recordFactories";
import { closeEditor, performAction } from "./userActions";

const START_TIME_MS = Date.parse("2024-01-01T10:00:00Z");
const CLOCK_TICK_MS = 100;

async function createPhones(server, clockSkewsMs) {
  const { user, tokens } = await server.createAccount({ sessionCount: PHONE_COUNT });
  let timeMs = START_TIME_MS;
  let idCount = 0;
  const createPhone = (token, index) =>
    createSyncDevice({
      apiUrl: server.baseUrl,
      user,
      token,
      getNow: () => new Date((timeMs += CLOCK_TICK_MS) + clockSkewsMs[index]).toISOString(),
      createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, "0")}`,
    });
  return Promise.all(tokens.map(createPhone));
}

function countBatchRecords({ url, data }) {
  if (!PUSH_PATH.test(url)) return 0;
  return sumBy(Object.values(omit(data, ["batchId", "cursor"])), (entries) => entries.length);
}

async function syncWithFaults(phone, step, oracle) {
  let requestIndex = -1;
  let shouldSplitPage = step.pullsChildrenFirst;

  async function intercept(config, send) {
    requestIndex += 1;
    const fault = requestIndex === step.faultIndex ? step.fault : null;
    const action = requestIndex === step.actionIndex ? step.action : null;
    if (fault === "lostRequest") throw new ApiError("offline", "injected fault=lostRequest");
    if (step.fault === "failedUploads" && config.method === "PUT") throw createResponseError(503);
    if (countBatchRecords(config) > step.maxBatchSize) throw createResponseError(413);

    const response = await send();
    if (action) await performAction(phone, action, oracle);
    if (fault === "lostResponse") throw new ApiError("offline", "injected fault=lostResponse");
    if (fault === "offline") phone.device.setOnline(false);
    const cursor = config.params?.since;
    if (!shouldSplitPage || !cursor) return response;
    // Histories are too small for the server to split a pull, so the parents are held back here.
    shouldSplitPage = false;
    return { ...response, projects: [], rooms: [], cursor, hasMore: true };
  }

  await phone.sync({ intercept }).catch((error) => {
    if (error.kind !== "offline") throw error;
  });
  phone.device.setOnline(true);
}

async function runStep(server, phone, step, oracle) {
  if (step.type === "sync") return syncWithFaults(phone, step, oracle);
  if (step.type === "changeEpoch") return server.changeEpoch(phone.database.ownerId);
  if (step.type !== "restart") return performAction(phone, step, oracle);
  await closeEditor(phone, oracle);
  return phone.restart();
}

/** Starts from one record of each kind on every phone, plays the steps, then syncs without faults. */
export async function runHistory(server, { clockSkewsMs, steps }) {
  const oracle = createOracle();
  const phones = await createPhones(server, clockSkewsMs);
  // A second defect has no visit result, so that two phones can each create the same one.
  for (const collectionName of [...Object.keys(RECORD_FACTORIES), "defects"]) {
    await performAction(
      phones[0],
      { type: "createRecord", collectionName, recordIndex: 0 },
      oracle,
    );
  }
  await syncInOrder(...phones);

  for (const [phoneIndex, step] of steps) await runStep(server, phones[phoneIndex], step, oracle);

  for (const phone of phones) await closeEditor(phone, oracle);
  await syncInOrder(...phones, ...phones);
  return { phones, oracle };
}
