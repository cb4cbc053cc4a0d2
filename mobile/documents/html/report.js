import { compact } from "es-toolkit";

import { listContentDefects } from "../documentContent";
import { createBlockSection } from "../sections";
import { renderNotice, renderSeverityTiles } from "./blocks";
import { createReferenceNotesSection, createRoomSection, renderRoomHeading } from "./defectTable";
import { renderInspectionNotes } from "./handoverSections";
import { html } from "./html";
import { createPhotoAppendixSection } from "./photoAppendix";
import { createPlanSection } from "./planPage";
import { renderPropertyFacts } from "./propertyFacts";

function renderSummary(content, context) {
  const { t } = context;
  return html`${renderPropertyFacts(content.property, context)}
  ${renderSeverityTiles(listContentDefects(content), t("report.total"), context)}
  ${content.findings.rooms.length === 0 && renderNotice("neutral", t("report.noRooms"))}`;
}

function renderEmptyRoom(room, context) {
  const notice = room.done
    ? renderNotice("success", context.t("report.noDefects"))
    : renderNotice("neutral", context.t("report.notInspected"));
  return html`<div class="unbreakable">${renderRoomHeading(room, context)} ${notice}</div>`;
}

export function buildReportSections(content, { includePhotos }) {
  const { rooms, floorPlan } = content.findings;
  const defects = listContentDefects(content);
  const hasThumbnails = defects.some((defect) => defect.photos.length > 0);
  const createSection = (room) =>
    room.defects.length > 0
      ? createRoomSection(room, { hasThumbnails })
      : createBlockSection((context) => renderEmptyRoom(room, context));

  return compact([
    createBlockSection((context) => renderSummary(content, context)),
    ...rooms.map(createSection),
    createReferenceNotesSection(defects),
    createBlockSection((context) => renderInspectionNotes(content.handover, context)),
    floorPlan && createPlanSection(floorPlan, defects),
    includePhotos && createPhotoAppendixSection(rooms),
  ]);
}
