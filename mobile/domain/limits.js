/** Maximum text lengths in code points. The server enforces the same values. */
export const MAX_LENGTHS = {
  projectTitle: 80,
  address: 200,
  name: 120,
  contractNumber: 60,
  attendees: 500,
  instruments: 1000,
  untestedItems: 1000,
  developerObjections: 2000,
  rejectionReasons: 4000,
  roomName: 40,
  zone: 40,
  defectText: 300,
  comment: 1000,
  locationNote: 200,
  normRef: 200,
  visitNote: 1000,
  serialNumber: 40,
  handoverItemName: 80,
  companyContacts: 300,
  companyQualification: 300,
  documentNumber: 40,
  fileName: 200,
};

export const MAX_AREA_M2 = 100_000;
export const MAX_MEASUREMENT = 1_000_000_000;
export const MAX_HANDOVER_ITEM_QUANTITY = 9999;

/** Counted separately for the first inspection and for each later visit. */
export const MAX_PHOTOS_PER_DEFECT = 10;
export const MAX_MARKUP_SHAPES = 30;
export const MAX_SIGNATURE_STROKES = 40;
export const MAX_POINTS_PER_STROKE = 300;
export const MAX_LOGO_BASE64_LENGTH = 200_000;
