import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";

import { openDatabase, scopeToOwner } from "../../mobile/database/connection";
import { insertRecord } from "../../mobile/database/records";
import { readSettings, saveSetting } from "../../mobile/database/settings";
import { signDocument } from "../../mobile/database/signatures";
import { toLocalDate } from "../../mobile/utils/dates";
import { buildSignatureStrokes } from "./demoMarkup";
import { describeFlat12 } from "./flat12";
import { seedProject, seedVisit } from "./seedProject";
import { describeStudio407 } from "./studio407";

const REMEDY_PERIOD_DAYS = 60;
const INSPECTION_DURATION_SECONDS = 3600;
const SECONDS_PER_WRITE = 25;

const getRelativeDate = (dayOffset) => toLocalDate(addDays(new Date(), dayOffset));

/** A clock that advances on each reading, so that the demo's times look like a real walk-through. */
function createDemoClock() {
  let time = new Date();
  return {
    setDayOffset(dayOffset) {
      time = addSeconds(addDays(new Date(), dayOffset), -INSPECTION_DURATION_SECONDS);
    },
    getNow() {
      time = addSeconds(time, SECONDS_PER_WRITE);
      return time.toISOString();
    },
  };
}

async function seedInspectorProfile(database, t) {
  await saveSetting(database, "signerName", t("Inspector name", "Имя специалиста"));
  await insertRecord(database, "companyProfiles", {
    name: t("Level & Line Inspections", "Бюро приёмки «Уровень»"),
    contacts: "office@example.com",
    qualification: t("New-build inspector", "Специалист по приёмке квартир"),
  });
  await insertRecord(database, "savedDefects", {
    categoryId: "plumbing",
    text: t("No label on the stop valve", "Нет бирки на запорном кране"),
    severity: "minor",
  });
}

async function seedSignatures(database, t, document) {
  const signers = [
    { party: "client", signerName: t("Client name", "Имя заказчика"), loopCount: 5 },
    { party: "inspector", signerName: t("Inspector name", "Имя специалиста"), loopCount: 7 },
  ];
  for (const { loopCount, ...signer } of signers) {
    const strokes = buildSignatureStrokes(loopCount);
    await signDocument(database, { ...document, ...signer, strokes });
  }
}

/** Adds three demo projects for the current account, and returns their ids. */
export async function seedDemoData(deviceServices, { language = "en" } = {}) {
  const t = (english, russian) => (language === "ru" ? russian : english);
  const clock = createDemoClock();
  const rootDatabase = await openDatabase({
    connection: await deviceServices.openDatabaseConnection(),
    createId: deviceServices.createId,
    getNow: clock.getNow,
  });
  const { session } = await readSettings(rootDatabase);
  const database = scopeToOwner(rootDatabase, session?.user?.id ?? null);
  const context = { database, deviceServices, language: t("en", "ru") };

  clock.setDayOffset(-REMEDY_PERIOD_DAYS - 2);
  const studio = await seedProject(context, describeStudio407(t), {
    inspectionDate: getRelativeDate(-REMEDY_PERIOD_DAYS - 2),
    remedyDeadline: getRelativeDate(-2),
  });

  clock.setDayOffset(0);
  await seedInspectorProfile(database, t);
  const visit = await seedVisit(context, studio, getRelativeDate(0));
  const draftFields = {
    title: t("Flat 88", "Квартира 88"),
    address: t("3 Orchard Square", "Садовая площадь, 3"),
  };
  const draft = await seedProject(
    context,
    { fields: draftFields },
    { inspectionDate: getRelativeDate(-1) },
  );
  const flat = await seedProject(context, describeFlat12(t), {
    inspectionDate: getRelativeDate(0),
    contractDate: getRelativeDate(-400),
    remedyDeadline: getRelativeDate(REMEDY_PERIOD_DAYS),
  });

  await seedSignatures(database, t, { projectId: flat.project.id, documentType: "certificate" });
  await seedSignatures(database, t, {
    projectId: studio.project.id,
    documentType: "reinspection",
    visitId: visit.id,
  });

  return {
    projectId: flat.project.id,
    roomIds: Object.fromEntries(flat.rooms.map((room) => [room.roomType, room.roomId])),
    defectIds: flat.rooms.flatMap((room) => room.defects.map((defect) => defect.defectId)),
    reinspectedProjectId: studio.project.id,
    visitId: visit.id,
    draftProjectId: draft.project.id,
  };
}
