import { countCodePoints } from "../utils/text";
import { getDefectText } from "./defects";
import { MAX_LENGTHS } from "./limits";

export const VERDICT_TONES = {
  accepted: "success",
  accepted_with_defects: "major",
  rejected: "danger",
};

const isOpen = (defect) => defect.status === "open";

export function getDefaultVerdict(defects) {
  return defects.some(isOpen) ? "accepted_with_defects" : "accepted";
}

export function getVerdict(project, defects) {
  return project.rejected ? "rejected" : getDefaultVerdict(defects);
}

/**
 * Lists the open critical defects of `rooms`, as many as fit the field. The lines hold no defect
 * numbers, because those can still change before the first export.
 */
export function suggestRejectionReasons(rooms, language) {
  const lines = rooms.flatMap((room) =>
    room.defects
      .filter((defect) => isOpen(defect) && defect.severity === "critical")
      .map((defect) => {
        const locationSuffix = defect.locationNote && ` (${defect.locationNote})`;
        return `${room.name}: ${getDefectText(defect, language)}${locationSuffix}`;
      }),
  );
  while (countCodePoints(lines.join("\n")) > MAX_LENGTHS.rejectionReasons) lines.pop();
  return lines.join("\n");
}
