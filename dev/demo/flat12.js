import { buildArrow, buildEllipse } from "./demoMarkup";

/** An inspection on the day of the handover. `t(english, russian)` picks the demo's language. */
export function describeFlat12(t) {
  return {
    fields: {
      title: t("Flat 12", "Квартира 12"),
      address: t("8 Alder Wharf, Building B", "Ольховая набережная, 8, корпус 2"),
      clientName: t("Client name", "Имя заказчика"),
      contractorName: t("Alder Wharf Homes", "СЗ «Ольховая набережная»"),
      areaM2: 64.2,
      measuredAreaM2: 63.7,
      referenceSet: t("UK", "RU"),
      contractNumber: t("AW-B/0412", "ДДУ-2/0412"),
      representativeName: t("Representative name", "Имя представителя"),
      attendees: t("Site manager", "Начальник участка"),
      instruments: t(
        "2 m straightedge, laser level, socket tester",
        "Правило 2 м, лазерный уровень, тестер розеток",
      ),
      untestedItems: t(
        "Intercom: not yet connected in the building",
        "Домофон: ещё не подключён в доме",
      ),
      developerObjections: t(
        "The entrance door was undamaged at the last site check.",
        "При последнем обходе входная дверь не имела повреждений.",
      ),
    },
    meterReadings: [
      { kind: "electricity", serialNumber: "04417820", reading: 12.4 },
      { kind: "cold_water", serialNumber: "22-901144", reading: 0.318 },
      { kind: "hot_water", serialNumber: "22-901187", reading: 0.102 },
    ],
    handoverItems: [
      { name: t("Entrance door keys", "Ключи от входной двери"), quantity: 4 },
      { name: t("Mailbox keys", "Ключи от почтового ящика"), quantity: 2 },
    ],
    floorPlanImage: "floorPlan",
    rooms: [
      { roomType: "kitchen", zone: "living", defects: describeKitchenDefects(t) },
      { roomType: "living_room", zone: "living", done: true, defects: describeLivingDefects(t) },
      { roomType: "bedroom", zone: "living", done: true },
      { roomType: "bathroom", zone: "service", done: true, defects: describeBathroomDefects(t) },
      { roomType: "hall", zone: "service", defects: describeHallDefects(t) },
      { roomType: "balcony", zone: "service" },
    ],
  };
}

function describeKitchenDefects(t) {
  return [
    {
      catalogDefectId: "walls.uneven_plaster",
      measuredValue: 7,
      locationNote: t("Left of window", "Слева от окна"),
      comment: t(
        "Gap under the straightedge from socket height to the ceiling.",
        "Просвет под правилом от уровня розеток до потолка.",
      ),
      pin: { x: 0.11, y: 0.23 },
      photos: [
        { image: "straightedge", markup: buildArrow([0.2, 0.68], [0.43, 0.52]) },
        { image: "wallCrack" },
      ],
    },
    {
      catalogDefectId: "walls.plaster_crack",
      locationNote: t("Above the door", "Над дверью"),
      comment: t("Runs up to the ceiling.", "Идёт до потолка."),
      pin: { x: 0.29, y: 0.59 },
      photos: [{ image: "plasterCrack", markup: buildEllipse([0.3, 0.22], [0.76, 0.52]) }],
    },
    {
      catalogDefectId: "walls.paint_runs",
      locationNote: t("Behind radiator", "За радиатором"),
      pin: { x: 0.27, y: 0.29 },
    },
    {
      catalogDefectId: "floor.screed_crack",
      severity: "minor",
      locationNote: t("At the threshold", "У порога"),
      pin: { x: 0.21, y: 0.51 },
      photos: [{ image: "screedCrack" }],
    },
    {
      catalogDefectId: "windows.glass_cracked",
      severity: "critical",
      locationNote: t("Right sash", "Правая створка"),
      comment: t("Outer pane.", "Наружное стекло."),
      pin: { x: 0.22, y: 0.18 },
      photos: [{ image: "crackedGlass", markup: buildArrow([0.45, 0.45], [0.82, 0.74]) }],
    },
  ];
}

function describeLivingDefects(t) {
  return [
    {
      catalogDefectId: "ceiling.water_stain",
      severity: "major",
      locationNote: t("Above balcony door", "Над балконной дверью"),
      pin: { x: 0.63, y: 0.26 },
      photos: [{ image: "ceilingStain" }],
    },
    {
      catalogDefectId: "electrics.plate_loose",
      severity: "major",
      locationNote: t("Wall facing window", "Стена напротив окна"),
      pin: { x: 0.62, y: 0.58 },
      photos: [{ image: "looseSocket" }],
    },
    {
      catalogDefectId: "heating.radiator_damaged",
      severity: "minor",
      locationNote: t("Under window", "Под окном"),
      pin: { x: 0.49, y: 0.23 },
      photos: [{ image: "dentedRadiator", markup: buildEllipse([0.37, 0.35], [0.62, 0.62]) }],
    },
  ];
}

function describeBathroomDefects(t) {
  return [
    {
      catalogDefectId: "walls.tile_damaged",
      severity: "minor",
      locationNote: t("Above the bath", "Над ванной"),
      pin: { x: 0.09, y: 0.78 },
      photos: [{ image: "chippedTile", markup: buildArrow([0.74, 0.72], [0.53, 0.52]) }],
    },
    {
      categoryId: "walls",
      text: t("Pipe box is not fixed to the wall", "Короб для труб не закреплён на стене"),
      severity: "minor",
      pin: { x: 0.27, y: 0.67 },
    },
    {
      catalogDefectId: "plumbing.waste_leak",
      severity: "critical",
      locationNote: t("Under the basin", "Под раковиной"),
      pin: { x: 0.18, y: 0.68 },
      photos: [{ image: "leakingTrap" }],
    },
    { catalogDefectId: "ventilation.no_extract", severity: "major", pin: { x: 0.24, y: 0.87 } },
  ];
}

function describeHallDefects(t) {
  return [
    {
      catalogDefectId: "walls.paint_runs",
      locationNote: t("Right of the entrance", "Справа от входа"),
      pin: { x: 0.62, y: 0.89 },
      photos: [{ image: "paintRuns" }],
    },
    {
      catalogDefectId: "doors.entrance_damaged",
      severity: "minor",
      status: "disputed",
      locationNote: t("Inside, below the handle", "Изнутри, под ручкой"),
      pin: { x: 0.49, y: 0.9 },
      photos: [{ image: "scratchedDoor" }],
    },
  ];
}
