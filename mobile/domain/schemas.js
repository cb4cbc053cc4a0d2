import { z } from "zod";

import * as enums from "./enums";
import * as limits from "./limits";
import { defineRequiredText, defineText, defineTypedNumber } from "./validation";

// The synced fields of each entity, with their rules and defaults.
// Forms and the database validate with these same schemas.

const { MAX_LENGTHS, MAX_MEASUREMENT } = limits;

const defineOptionalText = (maxLength) => defineText(maxLength).default("");
const defineNullable = (schema) => schema.nullable().default(null);
const defineOptionalNumber = (schema) => defineTypedNumber(schema.nullable()).default(null);

const id = z.string();
const flag = z.boolean().default(false);
const localDate = z.iso.date("required");
const timestamp = z.iso.datetime({ offset: true });
const number = z.number("notANumber");
const positiveInteger = z.int().positive();
const area = defineOptionalNumber(
  number.positive("notPositive").max(limits.MAX_AREA_M2, "tooLarge"),
);
const measurement = defineOptionalNumber(
  number.min(-MAX_MEASUREMENT, "tooLarge").max(MAX_MEASUREMENT, "tooLarge"),
);
const translations = defineNullable(z.record(z.enum(enums.LANGUAGES), z.string()));
const fraction = z.number().min(0).max(1);
const points = z.array(z.tuple([fraction, fraction])).max(limits.MAX_POINTS_PER_STROKE);

export const projectSchema = z.object({
  title: defineRequiredText(MAX_LENGTHS.projectTitle),
  address: defineOptionalText(MAX_LENGTHS.address),
  propertyType: z.enum(enums.PROPERTY_TYPES).default("apartment"),
  inspectionDate: localDate,
  clientName: defineOptionalText(MAX_LENGTHS.name),
  contractorName: defineOptionalText(MAX_LENGTHS.name),
  areaM2: area,
  status: z.enum(enums.PROJECT_STATUSES).default("draft"),
  finishLevel: z.enum(enums.FINISH_LEVELS).default("finished"),
  referenceSet: z.enum(enums.REFERENCE_SETS).default("none"),
  contractNumber: defineOptionalText(MAX_LENGTHS.contractNumber),
  contractDate: defineNullable(localDate),
  representativeName: defineOptionalText(MAX_LENGTHS.name),
  attendees: defineOptionalText(MAX_LENGTHS.attendees),
  measuredAreaM2: area,
  instruments: defineOptionalText(MAX_LENGTHS.instruments),
  untestedItems: defineOptionalText(MAX_LENGTHS.untestedItems),
  remedyDeadline: defineNullable(localDate),
  developerObjections: defineOptionalText(MAX_LENGTHS.developerObjections),
  rejected: flag,
  rejectionReasons: defineOptionalText(MAX_LENGTHS.rejectionReasons),
});

export const roomSchema = z.object({
  projectId: id,
  name: defineRequiredText(MAX_LENGTHS.roomName),
  zone: defineOptionalText(MAX_LENGTHS.zone),
  order: z.int().nonnegative(),
  done: flag,
  roomType: z.enum(enums.ROOM_TYPES).default("other"),
  hiddenCategoryIds: z.array(id).default([]),
  number: defineNullable(positiveInteger),
  createdAt: defineNullable(timestamp),
});

export const visitSchema = z.object({
  projectId: id,
  visitDate: localDate,
  completed: flag,
  createdAt: timestamp,
});

export const savedDefectSchema = z.object({
  categoryId: id,
  text: defineRequiredText(MAX_LENGTHS.defectText),
  severity: z.enum(enums.SEVERITIES),
});

export const defectSchema = savedDefectSchema.extend({
  roomId: id,
  catalogDefectId: defineNullable(id),
  savedDefectId: defineNullable(id),
  textTranslations: translations,
  comment: defineOptionalText(MAX_LENGTHS.comment),
  locationNote: defineOptionalText(MAX_LENGTHS.locationNote),
  status: z.enum(enums.DEFECT_STATUSES).default("open"),
  label: defineNullable(z.string()),
  formerLabel: defineNullable(z.string()),
  measuredValue: measurement,
  measuredUnit: id.default(""),
  limitMin: measurement,
  limitMax: measurement,
  limitExclusive: flag,
  limitBasis: translations,
  limitCaveat: translations,
  normRef: defineOptionalText(MAX_LENGTHS.normRef),
  referenceEdited: flag,
  pin: defineNullable(z.object({ x: fraction, y: fraction })),
  visitId: defineNullable(id),
  createdAt: timestamp,
});

export const draftDefectSchema = defectSchema.extend({
  text: defineOptionalText(MAX_LENGTHS.defectText),
});

const markupShape = z.object({
  kind: z.enum(enums.MARKUP_KINDS),
  color: z.enum(enums.MARKUP_COLORS),
  points: points.min(2),
});

export const photoSchema = z.object({
  defectId: id,
  width: positiveInteger,
  height: positiveInteger,
  takenAt: timestamp,
  markup: z.array(markupShape).max(limits.MAX_MARKUP_SHAPES).default([]),
  visitId: defineNullable(id),
});

export const visitResultSchema = z.object({
  defectId: id,
  visitId: id,
  result: defineNullable(z.enum(enums.VISIT_RESULTS)),
  previousStatus: z.enum(["open", "disputed"]).default("open"),
  note: defineOptionalText(MAX_LENGTHS.visitNote),
});

export const floorPlanSchema = z.object({
  projectId: id,
  width: positiveInteger,
  height: positiveInteger,
  createdAt: timestamp,
});

export const meterReadingSchema = z.object({
  projectId: id,
  kind: z.enum(enums.METER_KINDS),
  serialNumber: defineOptionalText(MAX_LENGTHS.serialNumber),
  reading: defineOptionalNumber(number.nonnegative("negative").max(MAX_MEASUREMENT, "tooLarge")),
  createdAt: timestamp,
});

export const handoverItemSchema = z.object({
  projectId: id,
  name: defineRequiredText(MAX_LENGTHS.handoverItemName),
  quantity: defineTypedNumber(
    number
      .int("notAnInteger")
      .positive("notPositive")
      .max(limits.MAX_HANDOVER_ITEM_QUANTITY, "tooLarge"),
  ),
  createdAt: timestamp,
});

export const signatureSchema = z.object({
  projectId: id,
  documentType: z.enum(enums.SIGNABLE_DOCUMENT_TYPES),
  visitId: defineNullable(id),
  party: z.enum(enums.PARTIES),
  signerName: defineOptionalText(MAX_LENGTHS.name),
  refused: flag,
  witnessName: defineOptionalText(MAX_LENGTHS.name),
  strokes: z.array(points.min(1)).max(limits.MAX_SIGNATURE_STROKES).default([]),
  signedAt: timestamp,
  contentHash: z.string(),
});

export const documentExportSchema = z.object({
  projectId: id,
  type: z.enum(enums.DOCUMENT_TYPES),
  verdict: defineNullable(z.enum(enums.VERDICTS)),
  documentNumber: defineOptionalText(MAX_LENGTHS.documentNumber),
  fileName: defineOptionalText(MAX_LENGTHS.fileName),
  language: z.enum(enums.LANGUAGES).default("en"),
  partNumber: positiveInteger.default(1),
  partCount: positiveInteger.default(1),
  contentHash: z.string().default(""),
  visitId: defineNullable(id),
  signatureCount: z.int().nonnegative().default(0),
  createdAt: timestamp,
});

export const companyProfileSchema = z.object({
  name: defineOptionalText(MAX_LENGTHS.name),
  contacts: defineOptionalText(MAX_LENGTHS.companyContacts),
  qualification: defineOptionalText(MAX_LENGTHS.companyQualification),
  logo: defineNullable(z.base64().max(limits.MAX_LOGO_BASE64_LENGTH)),
});

export const conflictSchema = z.object({
  projectId: defineNullable(id),
  recordType: z.string(),
  recordId: id,
  olderValues: z.record(z.string(), z.unknown()),
  resolved: flag,
  createdAt: timestamp,
});
