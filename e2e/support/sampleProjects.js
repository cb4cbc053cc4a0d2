import { seedProjects } from "./seeds";

const DAY_MS = 24 * 60 * 60 * 1000;

const TEXTS = {
  en: {
    current: { title: "Flat 12", address: "8 Alder Wharf, Building B" },
    completed: { title: "Studio 407", address: "21 Foundry Lane" },
    draft: { title: "Flat 88", address: "3 Orchard Square" },
    received: { title: "Flat 5", address: "14 Canal Street" },
  },
  ru: {
    current: { title: "Квартира 12", address: "Ольховая набережная, 8, корпус 2" },
    completed: { title: "Студия 407", address: "Литейный переулок, 21" },
    draft: { title: "Квартира 88", address: "Садовая площадь, 3" },
    received: { title: "Квартира 5", address: "улица Канальная, 14" },
  },
};

/** Returns the argument of `seedProjects`, by role. `t` translates the projects namespace. */
export function buildSampleProjects(t, language = "en") {
  const texts = TEXTS[language];
  const getSyncedColumns = (ageDays) => ({
    wasSent: true,
    syncedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
  });
  const buildRoom = (roomType, zoneId, done, severities = [], status = "open") => ({
    roomType,
    name: t(`roomTypes.${roomType}`),
    zone: t(`zones.${zoneId}`),
    done,
    defects: severities.map((severity) => ({ severity, status })),
  });

  const rooms = [
    buildRoom("kitchen", "living", false, ["critical", "major", "major", "minor", "minor"]),
    buildRoom("living_room", "living", true, ["major", "minor", "minor"]),
    buildRoom("bedroom", "living", true),
    buildRoom("bathroom", "service", true, ["critical", "major", "minor", "minor"]),
    buildRoom("hall", "service", false, ["major", "minor"]),
    buildRoom("balcony", "service", false),
  ];
  return {
    current: { ...texts.current, rooms },
    completed: {
      ...texts.completed,
      status: "completed",
      remedyDeadline: "2024-12-20",
      columns: getSyncedColumns(0),
      rooms: [
        buildRoom("kitchen", "living", true, ["major", "minor", "minor"], "fixed"),
        buildRoom("hall", "service", true, ["minor"]),
      ],
    },
    draft: { ...texts.draft, columns: getSyncedColumns(1) },
    received: { ...texts.received, rooms, columns: { readOnly: true } },
  };
}

/** Launches a phone whose only project has one defect. `seeded` is `{ projectId, defectId }`. */
export async function launchWithDefect(launchPhone, options) {
  const project = { title: "Flat 12", rooms: [{ name: "Kitchen", defects: [{ text: "Crack" }] }] };
  const phone = await launchPhone({ ...options, seed: seedProjects, seedArgument: { project } });
  const { projectId, defectIds } = phone.seeded.project;
  return { ...phone, seeded: { projectId, defectId: defectIds[0] } };
}
