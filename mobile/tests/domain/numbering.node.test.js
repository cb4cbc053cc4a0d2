import { numberRooms } from "../../domain/numbering";

const buildRoom = (id, fields) => ({ id, zone: "", order: 0, number: null, ...fields });

function buildDefect(id, minute, fields) {
  return {
    id,
    roomId: "kitchen",
    categoryId: "walls",
    label: null,
    formerLabel: null,
    createdAt: `2027-01-09T10:0${minute}:00.000Z`,
    ...fields,
  };
}

const KITCHEN = buildRoom("kitchen", { number: 1, createdAt: "2027-01-09T09:00:00.000Z" });

function listLabels(rooms, defects) {
  return numberRooms(rooms, defects)
    .flatMap((room) => room.defects)
    .map(({ id, label, formerLabel }) => [id, label, formerLabel].filter(Boolean).join(" "));
}

test("rooms are numbered zone by zone, as the project lists them", () => {
  const rooms = [
    buildRoom("kitchen", { zone: "Living", order: 0 }),
    buildRoom("hall", { zone: "Service", order: 1 }),
    buildRoom("bedroom", { zone: "Living", order: 2 }),
  ];

  expect(numberRooms(rooms, [])).toMatchObject([
    { id: "kitchen", number: 1 },
    { id: "bedroom", number: 2 },
    { id: "hall", number: 3 },
  ]);
});

test("defects are numbered by category, then by creation time", () => {
  const defects = [
    buildDefect("screed", 1, { categoryId: "floor" }),
    buildDefect("paint", 3),
    buildDefect("plaster", 2),
  ];

  expect(listLabels([KITCHEN], defects)).toEqual(["plaster D-1.1", "paint D-1.2", "screed D-1.3"]);
});

test("a stored room number survives reordering", () => {
  const rooms = [{ ...KITCHEN, order: 1 }, buildRoom("hall", { order: 0 })];

  expect(numberRooms(rooms, [])).toMatchObject([
    { id: "hall", number: 2 },
    { id: "kitchen", number: 1 },
  ]);
});

test("a new defect follows the stored numbers, whatever its category", () => {
  const defects = [
    buildDefect("screed", 1, { categoryId: "floor", label: "D-1.1" }),
    buildDefect("plaster", 2),
  ];

  expect(listLabels([KITCHEN], defects)).toEqual(["screed D-1.1", "plaster D-1.2"]);
});

test("the number of a deleted defect is not reused", () => {
  const defects = [
    buildDefect("plaster", 1, { label: "D-1.1", deleted: true }),
    buildDefect("paint", 2),
  ];

  expect(listLabels([KITCHEN], defects)).toEqual(["paint D-1.2"]);
});

test("of two defects with one stored number, the later takes the next free one", () => {
  const defects = [
    buildDefect("later", 2, { label: "D-1.1" }),
    buildDefect("earlier", 1, { label: "D-1.1" }),
  ];

  expect(listLabels([KITCHEN], defects)).toEqual(["earlier D-1.1", "later D-1.2 D-1.1"]);
});

test("the defects of a renumbered room keep their former labels", () => {
  const hall = buildRoom("hall", { number: 1, createdAt: "2027-01-09T09:30:00.000Z" });
  const defects = [buildDefect("paint", 1, { roomId: "hall", label: "D-1.1" })];

  expect(listLabels([KITCHEN, hall], defects)).toEqual(["paint D-2.1 D-1.1"]);
});
