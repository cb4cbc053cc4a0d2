import { intersection } from "es-toolkit";
import * as fc from "fast-check";

import { TYPED_FIELDS } from "./oracle";
import { RECORD_FACTORIES } from "./recordFactories";
import { VALUE_FIELDS } from "./userActions";

export const PHONE_COUNT = 3;

const HOUR_MS = 3_600_000;
// The last one is far ahead of any server's clock.
const CLOCK_SKEWS_MS = [0, -5000, HOUR_MS, -HOUR_MS, 1_000_000 * HOUR_MS];

const pickWeighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** Most actions go to one field, or to the chain from project to photo, so that phones collide. */
function defineAction(type, collections, contestedWeight) {
  const names = Object.keys(collections);
  const chainNames = intersection(["defects", "photos", "rooms", "projects"], names);
  const defineTarget = (collectionNames, maxIndex) =>
    fc.record({
      type: fc.constant(type),
      collectionName: fc.constantFrom(...collectionNames),
      recordIndex: fc.nat(maxIndex),
      fieldIndex: fc.nat(maxIndex),
    });
  return pickWeighted(
    [contestedWeight, defineTarget(["defects"], 0)],
    [2, defineTarget(chainNames, 1)],
    [2, defineTarget(names, 2)],
  );
}

const userAction = pickWeighted(
  [4, defineAction("typeText", TYPED_FIELDS, 6)],
  [3, defineAction("openEditor", TYPED_FIELDS, 6)],
  [2, defineAction("setValue", VALUE_FIELDS, 2)],
  [4, defineAction("createRecord", RECORD_FACTORIES, 0)],
  [2, defineAction("deleteRecord", RECORD_FACTORIES, 1)],
  [
    1,
    fc.record({
      type: fc.constant("reviewConflict"),
      recordIndex: fc.nat(3),
      fieldIndex: fc.nat(1),
    }),
  ],
);

const sync = fc.record({
  type: fc.constant("sync"),
  fault: fc.constantFrom(null, null, "lostRequest", "lostResponse", "offline", "failedUploads"),
  faultIndex: fc.nat(2),
  // A user action while the request at `actionIndex` is in flight.
  action: fc.option(userAction, { freq: 2 }),
  actionIndex: fc.nat(2),
  maxBatchSize: fc.constantFrom(Infinity, Infinity, Infinity, 2),
  pullsChildrenFirst: fc.constantFrom(false, false, true),
});

const event = pickWeighted(
  [30, userAction],
  [24, sync],
  [2, fc.constant({ type: "restart" })],
  [1, fc.constant({ type: "changeEpoch" })],
);

export const history = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  steps: fc.array(fc.tuple(fc.nat(PHONE_COUNT - 1), event), {
    minLength: 10,
    maxLength: 40,
    size: "max",
  }),
});
