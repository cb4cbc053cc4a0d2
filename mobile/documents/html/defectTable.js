import { compact, groupBy } from "es-toolkit";

import { getCategoryName } from "../../catalog/categories";
import { hasReference } from "../../domain/defectReference";
import { joinDetails } from "../formatting";
import { createBlockSection } from "../sections";
import { renderSeverityChip, renderTable, renderTypedText } from "./blocks";
import { renderDefectDescription, renderDefectLabel } from "./defectDescription";
import { html } from "./html";
import { renderThumbnail } from "./images";

export function renderRoomHeading({ number, name, zone, defects }, { t }) {
  const count = defects.length;
  const details = joinDetails([zone, count > 0 && t("common:defectCount", { count })]);
  return html`<h2>
    ${number}. ${name} ${details && html`<span class="muted">· ${details}</span>`}
  </h2>`;
}

function renderThumbnailCell({ photos }, context) {
  if (photos.length === 0) return null;
  const count = photos.length;
  return html`<div class="thumbnail">${renderThumbnail(photos[0], context)}</div>
    ${count > 1 && html`<p class="photo-count muted">${context.t("common:photoCount", { count })}</p>`}`;
}

function listColumns(hasThumbnails, context) {
  const { t, language } = context;
  const defineColumn = (name, renderCell) => ({
    title: t(`column.${name}`),
    className: `${name}-column`,
    renderCell,
  });
  return compact([
    defineColumn("number", (defect) => renderDefectLabel(defect, context)),
    defineColumn("category", (defect) => getCategoryName(defect.categoryId, language)),
    defineColumn("defect", (defect) => renderDefectDescription(defect, context)),
    hasThumbnails && defineColumn("thumbnail", (defect) => renderThumbnailCell(defect, context)),
    defineColumn("location", (defect) => renderTypedText(defect.locationNote)),
    defineColumn("severity", (defect) => renderSeverityChip(defect.severity, context)),
    defineColumn("status", (defect) => t(`common:defectStatus.${defect.status}`)),
  ]);
}

/** Returns the section with the table of a room that has defects. */
export function createRoomSection(room, { hasThumbnails }) {
  const listThumbnails = ({ photos }) =>
    photos.slice(0, 1).map(({ id }) => ({ id, size: "thumbnail" }));
  return {
    items: room.defects,
    listImages: hasThumbnails ? listThumbnails : () => [],
    render: (defects, context) =>
      html`${renderRoomHeading(room, context)}
      ${renderTable(listColumns(hasThumbnails, context), defects, "defects")}`,
  };
}

function renderReferenceNotes(defects, { t, language }) {
  const referencedDefects = defects.filter(hasReference);
  if (referencedDefects.length === 0) return html``;

  const defectsByCaveat = groupBy(
    referencedDefects.filter((defect) => defect.limitCaveat),
    (defect) => defect.limitCaveat[language],
  );
  const renderCaveat = ([caveat, caveatDefects]) =>
    html`<p class="muted">
      <b>${caveatDefects.map(({ label }) => label).join(", ")}:</b> ${caveat}
    </p>`;
  return html`<div class="footnotes">
    <p class="muted">${t("measurement.note")}</p>
    ${Object.entries(defectsByCaveat).map(renderCaveat)}
  </div>`;
}

/** Returns the section that says how to read the limits, with the caveat of each. */
export function createReferenceNotesSection(defects) {
  return createBlockSection((context) => renderReferenceNotes(defects, context));
}
