import { COLLECTIONS } from "../../../database/collections";
import { listConflicts, resolveConflicts, restoreOlderValues } from "../../../database/conflicts";
import { updateRecord } from "../../../database/records";
import { selectRowsByIds } from "../../../database/rows";
import { deleteVisit, getVisit } from "../../../database/visits";
import { removeRecord } from "../syncPhones";
import { findWords, TYPED_FIELDS } from "./oracle";
import { listLiveRows, readLiveRows } from "./phoneContent";
import { RECORD_FACTORIES } from "./recordFactories";

// An action is `{ type, collectionName, recordIndex, fieldIndex }`. The indexes wrap around, and an
// action with nothing to act on does nothing.

const toFraction = (serialNumber) => serialNumber / 1000;

/** A field that is not typed text, and a unique value for it, by collection. */
export const VALUE_FIELDS = {
  projects: ["areaM2", (serialNumber) => serialNumber],
  rooms: ["order", (serialNumber) => serialNumber],
  visits: ["visitDate", (serialNumber) => `${2030 + serialNumber}-01-01`],
  defects: ["pin", (serialNumber) => ({ x: toFraction(serialNumber), y: 0.5 })],
  photos: [
    "markup",
    (serialNumber) => [
      {
        kind: "arrow",
        color: "red",
        points: [
          [0, 0],
          [1, toFraction(serialNumber)],
        ],
      },
    ],
  ],
  meterReadings: ["reading", toFraction],
};

const pickItem = (items, index) => items[index % items.length];

async function pickRow(phone, collectionName, index) {
  return pickItem(await listLiveRows(phone, collectionName), index);
}

const ROW_ACTIONS = {
  typeText({ database }, row, { collectionName, fieldIndex }, oracle) {
    const fieldName = pickItem(TYPED_FIELDS[collectionName], fieldIndex);
    return updateRecord(database, collectionName, row.id, { [fieldName]: oracle.createWord() });
  },
  openEditor(phone, row, { collectionName, fieldIndex }) {
    const fieldName = pickItem(TYPED_FIELDS[collectionName], fieldIndex);
    phone.editor = { collectionName, id: row.id, fieldName, seenValue: row[fieldName] };
  },
  setValue({ database }, row, { collectionName }, oracle) {
    const [fieldName, buildValue] = VALUE_FIELDS[collectionName];
    oracle.recordOverwrite(row, fieldName);
    const changes = { [fieldName]: buildValue(oracle.createSerialNumber()) };
    return updateRecord(database, collectionName, row.id, changes);
  },
  async deleteRecord(phone, row, { collectionName }) {
    if (collectionName !== "visits") await removeRecord(phone, collectionName, row);
    else if ((await getVisit(phone.database, row.id)).isLatest)
      await deleteVisit(phone.database, row.id);
  },
};

async function createRecord(phone, { collectionName, recordIndex }, oracle) {
  const { parent } = COLLECTIONS[collectionName];
  const parentRow = parent && (await pickRow(phone, parent.name, recordIndex));
  // A row that has arrived before its parent is on no screen yet.
  if (parent && !parentRow?.projectId) return;
  await RECORD_FACTORIES[collectionName](phone, parentRow, oracle);
}

async function reviewConflict({ database }, { recordIndex, fieldIndex }) {
  const conflict = pickItem(await listConflicts(database), recordIndex);
  if (conflict?.record && fieldIndex > 0) await restoreOlderValues(database, conflict);
  else if (conflict) await resolveConflicts(database, [conflict]);
}

/** Saves an editor that was opened earlier. Its user has not seen what a pull stored since. */
async function saveEditor({ database, editor }, oracle) {
  const { collectionName, id, fieldName, seenValue } = editor;
  const [row] = await selectRowsByIds(database, collectionName, [id]);
  // The app refuses this edit and keeps the text on screen.
  if (row.deleted && row.dirty) return;
  const changes = { [fieldName]: oracle.createWord() };
  await updateRecord(database, collectionName, id, changes, { [fieldName]: seenValue });
  oracle.releaseWords(findWords(seenValue));
}

async function applyAction(phone, action, oracle) {
  if (action.type === "createRecord") return createRecord(phone, action, oracle);
  if (action.type === "reviewConflict") return reviewConflict(phone, action);
  const row = await pickRow(phone, action.collectionName, action.recordIndex);
  return row && ROW_ACTIONS[action.type](phone, row, action, oracle);
}

export async function closeEditor(phone, oracle) {
  if (phone.editor) await saveEditor(phone, oracle);
  phone.editor = null;
}

/** Performs `action` through the app's data layer and tells the oracle what the user saw. */
export async function performAction(phone, action, oracle) {
  await closeEditor(phone, oracle);
  const rowsBefore = await readLiveRows(phone);
  await applyAction(phone, action, oracle);
  oracle.recordAction(rowsBefore, await readLiveRows(phone));
}
