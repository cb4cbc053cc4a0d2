import { groupBy, sortBy, uniqBy } from "es-toolkit";

import { CATEGORY_IDS } from "./enums";
import { sortRooms } from "./roomOrder";

const isLive = (record) => !record.deleted;
const getCategoryIndex = (defect) => CATEGORY_IDS.indexOf(defect.categoryId);
const getStoredRoomNumber = (room) => room.number;
const getStoredDefectNumber = (defect) => defect.label && Number(defect.label.split(".")[1]);

/**
 * Returns a Map from record id to number. A stored number stays with the earliest record in
 * `allRecords` that holds it, deleted or not. The other `listedRecords` take the next free ones.
 */
function assignNumbers(allRecords, listedRecords, getStoredNumber) {
  const storedRecords = sortBy(allRecords.filter(getStoredNumber), ["createdAt", "id"]);
  const numbersById = new Map(
    uniqBy(storedRecords, getStoredNumber).map((record) => [record.id, getStoredNumber(record)]),
  );
  let lastNumber = Math.max(0, ...numbersById.values());
  for (const record of listedRecords) {
    if (!numbersById.has(record.id)) {
      lastNumber += 1;
      numbersById.set(record.id, lastNumber);
    }
  }
  return numbersById;
}

function numberDefects(roomNumber, defects) {
  const listedDefects = sortBy(defects.filter(isLive), [getCategoryIndex, "createdAt", "id"]);
  const numbersById = assignNumbers(defects, listedDefects, getStoredDefectNumber);
  return sortBy(listedDefects, [(defect) => numbersById.get(defect.id)]).map((defect) => {
    const label = `D-${roomNumber}.${numbersById.get(defect.id)}`;
    const isRenumbered = defect.label !== null && defect.label !== label;
    return { ...defect, label, formerLabel: isRenumbered ? defect.label : defect.formerLabel };
  });
}

/**
 * Numbers rooms and defects for every screen and document. Pass tombstones too, so that their
 * numbers are not reused. Returns the live rooms in list order, each with `number` and `defects`;
 * the defects are in number order, each with `label` ("D-1.3") and `formerLabel`.
 */
export function numberRooms(rooms, defects) {
  const listedRooms = sortRooms(rooms.filter(isLive));
  const numbersById = assignNumbers(rooms, listedRooms, getStoredRoomNumber);
  const defectsByRoomId = groupBy(defects, (defect) => defect.roomId);
  return listedRooms.map((room) => {
    const number = numbersById.get(room.id);
    return { ...room, number, defects: numberDefects(number, defectsByRoomId[room.id] ?? []) };
  });
}
