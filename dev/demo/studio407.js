import { buildEllipse } from "./demoMarkup";

/** An inspection two months ago. `visit` says what the re-inspection found for each defect. */
export function describeStudio407(t) {
  const livingRoomDefects = [
    {
      catalogDefectId: "walls.plaster_crack",
      locationNote: t("Beside the window", "Рядом с окном"),
      photos: [{ image: "plasterCrack", markup: buildEllipse([0.3, 0.22], [0.76, 0.52]) }],
      visit: { result: "fixed", photos: [{ image: "repairedWall" }] },
    },
    {
      catalogDefectId: "electrics.plate_loose",
      photos: [{ image: "looseSocket" }],
      visit: { result: "fixed", photos: [{ image: "repairedSocket" }] },
    },
    {
      catalogDefectId: "heating.radiator_damaged",
      photos: [{ image: "dentedRadiator" }],
      visit: {
        result: "not_fixed",
        note: t("A replacement is on order.", "Новый радиатор заказан."),
        photos: [{ image: "dentedRadiator" }],
      },
    },
  ];
  const bathroomDefects = [
    { catalogDefectId: "walls.tile_damaged", photos: [{ image: "chippedTile" }] },
    {
      catalogDefectId: "plumbing.waste_leak",
      photos: [{ image: "leakingTrap" }],
      visit: {
        result: "fixed",
        note: t("Dry after five minutes of running water.", "Сухо после пяти минут пролива."),
      },
    },
  ];
  const newDefect = {
    catalogDefectId: "walls.paint_runs",
    locationNote: t("On the repaired wall", "На отремонтированной стене"),
    photos: [{ image: "paintRuns" }],
  };

  return {
    fields: {
      title: t("Studio 407", "Студия 407"),
      address: t("21 Foundry Lane", "Литейный переулок, 21"),
      propertyType: "studio",
      clientName: t("Client name", "Имя заказчика"),
      contractorName: t("Foundry Lane Developments", "СЗ «Литейный квартал»"),
      representativeName: t("Representative name", "Имя представителя"),
      areaM2: 28.6,
      status: "completed",
    },
    rooms: [
      {
        roomType: "living_room",
        zone: "living",
        done: true,
        defects: livingRoomDefects,
        newDefects: [newDefect],
      },
      { roomType: "bathroom", zone: "service", done: true, defects: bathroomDefects },
      { roomType: "hall", zone: "service", done: true },
    ],
  };
}
