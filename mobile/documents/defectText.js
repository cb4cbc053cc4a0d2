import { compact } from "es-toolkit";

import { getDefectText } from "../domain/defects";
import { i18n } from "../locales";
import { formatDate } from "../utils/dates";
import { joinDetails } from "./formatting";
import { describeMeasurement } from "./measurementText";

function formatDefect(defect, t, language) {
  const { value, limit, result } = describeMeasurement(defect, language);
  const details = joinDetails([
    t(`common:severity.${defect.severity}`),
    defect.status !== "open" && t(`common:defectStatus.${defect.status}`),
    defect.locationNote,
    value && t("measurement.value", { value }),
    result,
    value && limit,
    defect.formerLabel && t("defect.formerly", { label: defect.formerLabel }),
  ]);
  const heading = `${defect.label} ${getDefectText(defect, language)}`;
  return compact([heading, details, defect.comment]).join("\n");
}

/** Returns the defects of the tree from `readProjectTree` as plain text for a messenger. */
export function buildDefectText({ project, rooms }, language) {
  const t = i18n.getFixedT(language, "pdf");
  const count = rooms.flatMap((room) => room.defects).length;
  const heading = [
    joinDetails([project.title, project.address]),
    joinDetails([formatDate(project.inspectionDate, language), t("common:defectCount", { count })]),
  ].join("\n");
  const paragraphs = rooms
    .filter((room) => room.defects.length > 0)
    .flatMap((room) => [
      `— ${room.name} —`,
      ...room.defects.map((defect) => formatDefect(defect, t, language)),
    ]);
  return [heading, ...paragraphs].join("\n\n");
}
