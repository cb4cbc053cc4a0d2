import {
  countSharedDocuments,
  hasChangedSinceShare,
  listDocumentOptions,
} from "../../domain/shareDocuments";

function buildPart(id, type, hour, partNumber = 1) {
  const createdAt = `2026-01-09T${hour}:00:00.000Z`;
  return { id, type, partNumber, createdAt, documentNumber: `3F9A-${hour}` };
}

const REPORT_PARTS = [buildPart("part1", "report", 13), buildPart("part2", "report", 13, 2)];
const DOCUMENT_EXPORTS = [
  ...REPORT_PARTS,
  buildPart("newCertificate", "certificate", 12),
  buildPart("oldCertificate", "certificate", 11),
];
const PROJECT = { hasUnsyncedWork: false, documentExports: DOCUMENT_EXPORTS };

function listDefaultPartIds(currentParts) {
  return listDocumentOptions(DOCUMENT_EXPORTS, currentParts)
    .filter((option) => option.isDefault)
    .map((option) => option.parts.map((part) => part.id));
}

test("the default is the latest document of each type, with all its parts", () => {
  expect(listDefaultPartIds(REPORT_PARTS)).toEqual([["part1", "part2"], ["newCertificate"]]);
});

test("an outdated report is not the default", () => {
  expect(listDefaultPartIds([])).toEqual([[], ["newCertificate"]]);
});

test("the parts of a report count as one document", () => {
  const share = { documentExportIds: ["part1", "part2", "newCertificate"] };

  expect(countSharedDocuments(PROJECT, share)).toBe(2);
});

test.each([
  ["made after the share is a change", "2026-01-09T12:30:00.000Z", true],
  ["left out of the share is no change", "2026-01-09T14:00:00.000Z", false],
])("a document %s", (_description, createdAt, expected) => {
  const share = { createdAt, projectChanged: false, documentExportIds: ["newCertificate"] };

  expect(hasChangedSinceShare(PROJECT, share)).toBe(expected);
});
