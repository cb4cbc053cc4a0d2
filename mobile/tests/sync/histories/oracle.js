import { difference, isEqual } from "es-toolkit";

import { COLLECTIONS } from "../../../database/collections";

/** The typed fields that histories edit. Few per record, so that edits often collide. */
export const TYPED_FIELDS = {
  projects: ["title", "attendees"],
  rooms: ["name", "zone"],
  defects: ["text", "comment", "locationNote"],
  visitResults: ["note"],
  meterReadings: ["serialNumber"],
  handoverItems: ["name"],
  signatures: ["signerName"],
  savedDefects: ["text"],
  companyProfiles: ["name", "contacts"],
};

export const getFilePath = (row) => row[COLLECTIONS[row.collectionName].pathColumn];
export const findWords = (value) => JSON.stringify(value).match(/w\d+_/g) ?? [];

function listVisibleWords(row) {
  if (row === undefined) return [];
  if (row.collectionName === "conflicts") return row.resolved ? [] : findWords(row.olderValues);
  return (TYPED_FIELDS[row.collectionName] ?? []).flatMap((name) => findWords(row[name]));
}

/**
 * Tracks what users made and what they knowingly removed, without any of the merge rules. Every
 * word and value is unique, so finding it at the end proves that this very edit survived.
 */
export function createOracle() {
  let serialNumber = 0;
  const expectedWords = new Set();
  const createdIds = new Set();
  const deletedIds = new Set();
  // Files that the phone with their only copy deleted. Their record can return without them.
  const discardedFileIds = new Set();
  const overwrittenValues = [];

  const createSerialNumber = () => (serialNumber += 1);
  const releaseWords = (words) => words.forEach((word) => expectedWords.delete(word));

  return {
    createSerialNumber,
    releaseWords,

    createWord() {
      const word = `w${createSerialNumber()}_`;
      expectedWords.add(word);
      return word;
    },

    /** Notes what one user action created, replaced or deleted among the rows of its phone. */
    recordAction(rowsBefore, rowsAfter) {
      for (const id of rowsAfter.keys()) {
        if (!rowsBefore.has(id)) createdIds.add(id);
      }
      for (const [id, row] of rowsBefore) {
        releaseWords(difference(listVisibleWords(row), listVisibleWords(rowsAfter.get(id))));
        if (rowsAfter.has(id)) continue;
        deletedIds.add(id);
        if (getFilePath(row) && !row.remotePath) discardedFileIds.add(id);
      }
    },

    recordOverwrite(row, fieldName) {
      overwrittenValues.push({ id: row.id, fieldName, value: row[fieldName] });
    },

    /** Lists what `rows` should hold and do not. `hasFile(path)` reads the phone's storage. */
    findLosses(rows, hasFile) {
      const liveRows = [...rows.values()];
      const fileRows = liveRows.filter((row) => COLLECTIONS[row.collectionName].pathColumn);
      return {
        words: difference([...expectedWords], liveRows.flatMap(listVisibleWords)),
        recordIds: difference([...createdIds], [...deletedIds, ...rows.keys()]),
        fileIds: fileRows
          .filter((row) => !hasFile(getFilePath(row)) && !discardedFileIds.has(row.id))
          .map((row) => row.id),
      };
    },

    /** Lists the values that came back after a user had seen and replaced them. */
    findRevertedValues(rows) {
      return overwrittenValues.filter(({ id, fieldName, value }) =>
        isEqual(rows.get(id)?.[fieldName], value),
      );
    },
  };
}
