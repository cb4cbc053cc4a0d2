import { matchesSearch } from "../utils/text";
import { getTabId } from "./checklist";

export const EMPTY_DEFECT_FILTER = {
  searchText: "",
  severity: null,
  status: null,
  categoryId: null,
};

function listSearchableTexts(defect, room) {
  const { label, text, textTranslations, locationNote, comment } = defect;
  return [label, text, ...Object.values(textTranslations ?? {}), locationNote, comment, room.name];
}

/** Returns the rooms that hold a matching defect, each with only those defects. Null matches all. */
export function filterRoomDefects(rooms, { searchText, severity, status, categoryId }) {
  const isMatch = (defect, room) =>
    (severity === null || defect.severity === severity) &&
    (status === null || defect.status === status) &&
    (categoryId === null || getTabId(defect) === categoryId) &&
    (searchText === "" || matchesSearch(listSearchableTexts(defect, room), searchText));

  return rooms
    .map((room) => ({ ...room, defects: room.defects.filter((defect) => isMatch(defect, room)) }))
    .filter((room) => room.defects.length > 0);
}
