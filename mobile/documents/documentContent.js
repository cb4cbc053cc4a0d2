import { pick } from "es-toolkit";

import { isOutstanding } from "../domain/defects";
import { getVerdict } from "../domain/verdict";
import { summarizeVisit } from "../domain/visitSummary";

// The content is all that a renderer may print about a project, and all that a signature covers.
// It holds nothing that depends on the device, the language or the state of sync.

const PROPERTY_FIELDS = [
  "title",
  "address",
  "propertyType",
  "inspectionDate",
  "areaM2",
  "clientName",
  "contractorName",
  "contractNumber",
  "contractDate",
];
const DEFECT_FIELDS = [
  "label",
  "formerLabel",
  "text",
  "textTranslations",
  "categoryId",
  "severity",
  "locationNote",
  "comment",
  "measuredValue",
  "measuredUnit",
  "limitMin",
  "limitMax",
  "limitExclusive",
  "limitBasis",
  "limitCaveat",
  "normRef",
];
const INSPECTION_FIELDS = ["instruments", "untestedItems"];
const HANDOVER_FIELDS = [
  ...INSPECTION_FIELDS,
  "representativeName",
  "attendees",
  "measuredAreaM2",
  "remedyDeadline",
  "developerObjections",
];

const pickRoom = (room) => pick(room, ["number", "name", "zone"]);
const pickPhoto = (photo) => pick(photo, ["id", "width", "height", "takenAt", "markup"]);

function buildReportContent({ project, rooms, floorPlan }) {
  const pickReportDefect = (defect) => ({
    ...pick(defect, [...DEFECT_FIELDS, "status", "pin"]),
    photos: defect.photos.map(pickPhoto),
  });
  return {
    outcome: null,
    findings: {
      rooms: rooms.map((room) => ({
        ...pickRoom(room),
        done: room.done,
        defects: room.defects.map(pickReportDefect),
      })),
      floorPlan: floorPlan && pick(floorPlan, ["id", "width", "height"]),
    },
    handover: pick(project, INSPECTION_FIELDS),
  };
}

function buildCertificateContent({ project, rooms, meterReadings, handoverItems }) {
  const pickReservedDefects = (room) =>
    room.defects.filter(isOutstanding).map((defect) => pick(defect, [...DEFECT_FIELDS, "status"]));
  const allDefects = rooms.flatMap((room) => room.defects);
  return {
    outcome: {
      verdict: getVerdict(project, allDefects),
      rejectionReasons: project.rejected ? project.rejectionReasons : "",
    },
    findings: {
      rooms: rooms
        .map((room) => ({ ...pickRoom(room), defects: pickReservedDefects(room) }))
        .filter((room) => room.defects.length > 0),
      unfinishedRoomNames: rooms.filter((room) => !room.done).map((room) => room.name),
    },
    handover: {
      ...pick(project, HANDOVER_FIELDS),
      meterReadings: meterReadings.map((meter) => pick(meter, ["kind", "serialNumber", "reading"])),
      handoverItems: handoverItems.map((item) => pick(item, ["name", "quantity"])),
    },
  };
}

function buildReinspectionContent(tree, visitId) {
  const summary = summarizeVisit(tree, visitId);
  if (summary === null) return null;
  const pickEntry = (entry) => ({
    ...pick(entry.defect, DEFECT_FIELDS),
    ...pick(entry, ["outcome", "note", "isDisputed"]),
    beforePhotos: entry.beforePhotos.map(pickPhoto),
    afterPhotos: entry.afterPhotos.map(pickPhoto),
  });
  return {
    outcome: null,
    findings: {
      rooms: summary.rooms.map(({ room, entries }) => ({
        ...pickRoom(room),
        defects: entries.map(pickEntry),
      })),
    },
    handover: {
      visitDate: summary.visit.visitDate,
      representativeName: tree.project.representativeName,
    },
  };
}

const CONTENT_BUILDERS = {
  report: buildReportContent,
  certificate: buildCertificateContent,
  reinspection: buildReinspectionContent,
};

/**
 * Returns `{ property, outcome, findings, handover }` for the tree from `readProjectTree`, or null
 * if `visitId` is unknown.
 */
export function buildDocumentContent(tree, { type, visitId }) {
  const content = CONTENT_BUILDERS[type](tree, visitId);
  return content && { property: pick(tree.project, PROPERTY_FIELDS), ...content };
}

export function listContentDefects(content) {
  return content.findings.rooms.flatMap((room) => room.defects);
}

/** Returns the name that stands under a party's line until that party signs. */
export function getExpectedSignerName(content, party, inspectorName) {
  const names = {
    client: content.property.clientName,
    developer: content.handover.representativeName,
    inspector: inspectorName,
  };
  return names[party];
}
