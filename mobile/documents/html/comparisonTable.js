import { zip } from "es-toolkit";

import { getCategoryName } from "../../catalog/categories";
import { OUTCOME_TONES } from "../../domain/visitSummary";
import { formatDateTime } from "../../utils/dates";
import { joinDetails } from "../formatting";
import { renderChip, renderSeverityChip, renderTableHead, renderTypedText } from "./blocks";
import { renderDefectDescription, renderDefectLabel } from "./defectDescription";
import { renderRoomHeading } from "./defectTable";
import { html } from "./html";
import { renderPhoto } from "./images";

function renderResult(defect, context) {
  const { t, language } = context;
  const { outcome, severity, isDisputed, categoryId, locationNote, note } = defect;
  return html`<p class="chips">
      ${renderChip(OUTCOME_TONES[outcome], t(`reinspection:outcomes.${outcome}`))}
      ${renderSeverityChip(severity, context)}
      ${isDisputed && renderChip("warning", t("common:defectStatus.disputed"))}
    </p>
    ${renderDefectDescription(defect, context)}
    <p class="muted">${joinDetails([getCategoryName(categoryId, language), locationNote])}</p>
    ${note && html`<p class="visit-note">${renderTypedText(note)}</p>`}`;
}

function renderFigure(photo, defect, context) {
  return html`<figure class="comparison">
    ${renderPhoto(photo, context)}
    <figcaption class="muted">
      ${joinDetails([defect.label, formatDateTime(photo.takenAt, context.language)])}
    </figcaption>
  </figure>`;
}

/** Renders one row for each pair of photos. The first row also describes the defect. */
function renderDefectRows(defect, context) {
  const [firstPair = [null, null], ...otherPairs] = zip(defect.beforePhotos, defect.afterPhotos);
  const renderCells = (pair) =>
    pair.map(
      (photo) =>
        html`<td class="comparison-column">${photo && renderFigure(photo, defect, context)}</td>`,
    );
  const renderOtherRow = (pair) =>
    html`<tr>
      <td colspan="2"></td>
      ${renderCells(pair)}
    </tr>`;
  return html`<tbody>
    <tr>
      <td class="number-column">${renderDefectLabel(defect, context)}</td>
      <td>${renderResult(defect, context)}</td>
      ${renderCells(firstPair)}
    </tr>
    ${otherPairs.map(renderOtherRow)}
  </tbody>`;
}

function renderComparisonTable(defects, context) {
  const { t } = context;
  const columns = [
    { title: t("column.number"), className: "number-column" },
    { title: t("column.defect") },
    { title: t("column.before"), className: "comparison-column" },
    { title: t("column.after"), className: "comparison-column" },
  ];
  return html`<table class="defects comparisons">
    ${renderTableHead(columns)} ${defects.map((defect) => renderDefectRows(defect, context))}
  </table>`;
}

/** Returns the section with a room's results, earlier photos beside those of the visit. */
export function createComparisonSection(room) {
  return {
    items: room.defects,
    listImages: ({ beforePhotos, afterPhotos }) =>
      [...beforePhotos, ...afterPhotos].map(({ id }) => ({ id, size: "preview" })),
    render: (defects, context) =>
      html`${renderRoomHeading(room, context)} ${renderComparisonTable(defects, context)}`,
  };
}
