// There are no foreign keys, because a pull may store a child one page before its parent.
// deletion.js removes descendants instead.

function defineSyncedTable(tableName, columns) {
  return `
    CREATE TABLE ${tableName} (
      id TEXT PRIMARY KEY NOT NULL,
      ownerId TEXT, -- null for work made without an account
      projectId TEXT, -- copied to every descendant of a project; a project holds its own id
      updatedAt TEXT NOT NULL,
      deleted INTEGER NOT NULL DEFAULT 0,
      isDraft INTEGER NOT NULL DEFAULT 0, -- a draft counts nowhere and is never dirty
      dirty INTEGER NOT NULL DEFAULT 0,
      wasSent INTEGER NOT NULL DEFAULT 0, -- the server may hold this record
      baseRecord TEXT, -- the version that the local edit started from
      syncError TEXT, -- why the server refused this version
      ${columns}
    );
    CREATE INDEX ${tableName}ByProject ON ${tableName} (projectId);
    CREATE INDEX ${tableName}Dirty ON ${tableName} (ownerId, projectId) WHERE dirty = 1;
  `;
}

function defineFileTable(tableName, columns) {
  const fileColumns = `
    remotePath TEXT, -- the API path of the file; null while the server lacks it
    uploadState TEXT NOT NULL DEFAULT 'pending',
    isRetained INTEGER NOT NULL DEFAULT 0, -- deleted on another phone before this one uploaded it
    ${columns}`;
  return `
    ${defineSyncedTable(tableName, fileColumns)}
    CREATE INDEX ${tableName}NotUploaded ON ${tableName} (ownerId, projectId)
      WHERE remotePath IS NULL;
  `;
}

const IMAGE_COLUMNS = `
  localPath TEXT,
  previewPath TEXT,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL`;

export const INITIAL_SCHEMA = [
  defineSyncedTable(
    "projects",
    `title TEXT NOT NULL,
    address TEXT NOT NULL,
    propertyType TEXT NOT NULL,
    inspectionDate TEXT NOT NULL,
    clientName TEXT NOT NULL,
    contractorName TEXT NOT NULL,
    areaM2 REAL,
    status TEXT NOT NULL,
    finishLevel TEXT NOT NULL,
    referenceSet TEXT NOT NULL,
    contractNumber TEXT NOT NULL,
    contractDate TEXT,
    representativeName TEXT NOT NULL,
    attendees TEXT NOT NULL,
    measuredAreaM2 REAL,
    instruments TEXT NOT NULL,
    untestedItems TEXT NOT NULL,
    remedyDeadline TEXT,
    developerObjections TEXT NOT NULL,
    rejected INTEGER NOT NULL,
    rejectionReasons TEXT NOT NULL,
    readOnly INTEGER NOT NULL DEFAULT 0,
    sourceShareId TEXT,
    sourceShareExpiresAt TEXT, -- after this the missing files of an import cannot be downloaded
    syncedAt TEXT`,
  ),
  "CREATE INDEX projectsByDate ON projects (ownerId, deleted, inspectionDate);",

  defineSyncedTable(
    "rooms",
    `name TEXT NOT NULL,
    zone TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    done INTEGER NOT NULL,
    roomType TEXT NOT NULL,
    hiddenCategoryIds TEXT NOT NULL,
    number INTEGER,
    createdAt TEXT`,
  ),

  defineSyncedTable(
    "visits",
    `visitDate TEXT NOT NULL,
    completed INTEGER NOT NULL,
    createdAt TEXT NOT NULL`,
  ),

  defineSyncedTable(
    "defects",
    `roomId TEXT NOT NULL,
    categoryId TEXT NOT NULL,
    catalogDefectId TEXT,
    savedDefectId TEXT,
    text TEXT NOT NULL,
    textTranslations TEXT,
    severity TEXT NOT NULL,
    comment TEXT NOT NULL,
    locationNote TEXT NOT NULL,
    status TEXT NOT NULL,
    label TEXT,
    formerLabel TEXT,
    measuredValue REAL,
    measuredUnit TEXT NOT NULL,
    limitMin REAL,
    limitMax REAL,
    limitExclusive INTEGER NOT NULL,
    limitBasis TEXT,
    limitCaveat TEXT,
    normRef TEXT NOT NULL,
    referenceEdited INTEGER NOT NULL,
    pin TEXT,
    visitId TEXT,
    createdAt TEXT NOT NULL`,
  ),
  "CREATE INDEX defectsByRoom ON defects (roomId);",
  // Covers the counts on project cards, room rows and a visit's tabs.
  `CREATE INDEX defectCounts
    ON defects (projectId, deleted, isDraft, roomId, severity, status, visitId, id);`,

  defineFileTable(
    "photos",
    `${IMAGE_COLUMNS},
    defectId TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    markup TEXT NOT NULL,
    visitId TEXT`,
  ),
  "CREATE INDEX photosByDefect ON photos (defectId);",
  "CREATE INDEX photosWithoutPreview ON photos (localPath) WHERE previewPath IS NULL;",

  defineSyncedTable(
    "visitResults",
    `defectId TEXT NOT NULL,
    visitId TEXT NOT NULL,
    result TEXT,
    previousStatus TEXT NOT NULL,
    note TEXT NOT NULL`,
  ),
  "CREATE INDEX visitResultsByDefect ON visitResults (defectId, visitId, deleted, result);",

  defineFileTable("floorPlans", `${IMAGE_COLUMNS}, createdAt TEXT NOT NULL`),

  defineSyncedTable(
    "meterReadings",
    `kind TEXT NOT NULL,
    serialNumber TEXT NOT NULL,
    reading REAL,
    createdAt TEXT NOT NULL`,
  ),

  defineSyncedTable(
    "handoverItems",
    `name TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    createdAt TEXT NOT NULL`,
  ),

  defineSyncedTable(
    "signatures",
    `documentType TEXT NOT NULL,
    visitId TEXT,
    party TEXT NOT NULL,
    signerName TEXT NOT NULL,
    refused INTEGER NOT NULL,
    witnessName TEXT NOT NULL,
    strokes TEXT NOT NULL,
    signedAt TEXT NOT NULL,
    contentHash TEXT NOT NULL`,
  ),

  defineFileTable(
    "documentExports",
    `filePath TEXT,
    type TEXT NOT NULL,
    verdict TEXT,
    documentNumber TEXT NOT NULL,
    fileName TEXT NOT NULL,
    language TEXT NOT NULL,
    partNumber INTEGER NOT NULL,
    partCount INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    visitId TEXT,
    signatureCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL`,
  ),

  defineSyncedTable(
    "savedDefects",
    `categoryId TEXT NOT NULL,
    text TEXT NOT NULL,
    severity TEXT NOT NULL`,
  ),

  defineSyncedTable(
    "companyProfiles",
    `name TEXT NOT NULL,
    contacts TEXT NOT NULL,
    qualification TEXT NOT NULL,
    logo TEXT`,
  ),

  defineSyncedTable(
    "conflicts",
    `recordType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    olderValues TEXT NOT NULL,
    resolved INTEGER NOT NULL,
    createdAt TEXT NOT NULL`,
  ),

  `CREATE TABLE syncAccounts (
    ownerId TEXT PRIMARY KEY NOT NULL,
    cursor TEXT,
    pendingBatch TEXT,
    lastSyncedAt TEXT,
    unsentSignerName TEXT -- kept here while the account is signed out
  );`,
  "CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);",
  `CREATE TABLE pendingCaptures (
    id TEXT PRIMARY KEY NOT NULL,
    ownerId TEXT,
    takenAt TEXT NOT NULL,
    target TEXT NOT NULL
  );`,
  "CREATE TABLE pendingFileDeletions (path TEXT PRIMARY KEY NOT NULL);",
].join("\n");
