import { insertRecord } from "../../database/records";
import { createRoom } from "../../database/rooms";
import { MAX_LENGTHS } from "../../domain/limits";
import { suggestRejectionReasons } from "../../domain/verdict";
import { createInspection } from "./createInspection";

const DEFECTS = [
  { text: "Loose socket", status: "open" },
  { text: "Paint runs", status: "fixed" },
  { text: "Scratched glass", status: "disputed" },
];

test.each([false, true])(
  "with rejected=%s the annex lists only open and disputed defects",
  async (rejected) => {
    const { printText } = await createInspection({ rejected, defects: DEFECTS });

    const text = await printText("certificate");

    expect(text).toMatch(
      /Annex: defects reserved.*D-1\.1 Walls Loose socket.*D-1\.3 Walls Scratched glass/,
    );
    expect(text).not.toContain("Paint runs");
  },
);

test("a disputed defect stays reserved under the verdict Accepted", async () => {
  const { printText } = await createInspection({ defects: [{ status: "disputed" }] });

  expect(await printText("certificate")).toMatch(
    /Accepted The client accepts the property\. The client maintains 1 disputed defect.*reserves all rights over every defect in the annex/,
  );
});

test("rooms that are not done are named as not fully inspected", async () => {
  const { database, projectId, printText } = await createInspection();
  await createRoom(database, { projectId, name: "Hall" });
  await createRoom(database, { projectId, name: "Balcony" });

  expect(await printText("certificate")).toContain("Not fully inspected Hall, Balcony");
});

test("a rejection is printed with its reasons", async () => {
  const { printText } = await createInspection({ rejected: true, rejectionReasons: "No heating" });

  expect(await printText("certificate")).toMatch(/Rejected .*Reasons for rejection No heating/);
});

test("the reasons of a withdrawn rejection are not printed", async () => {
  const { printText } = await createInspection({ rejected: false, rejectionReasons: "No heating" });

  expect(await printText("certificate")).not.toContain("No heating");
});

test("empty handover sections are not printed", async () => {
  const { printText } = await createInspection({ defects: [] });

  expect(await printText("certificate")).not.toMatch(
    /Meter readings|Handed over|Measured area|Instruments|Could not be tested|objections|deadline|Annex/,
  );
});

test.each([
  [63.4, "63.4 m² · 0.8 m² (1.25%) less than in the contract"],
  [65, "65 m² · 0.8 m² (1.25%) more than in the contract"],
  [64.2, "64.2 m² · Same as in the contract"],
])(
  "a measured area of %d is set against the contract area",
  async (measuredAreaM2, expectedText) => {
    const { printText } = await createInspection({ areaM2: 64.2, measuredAreaM2 });

    expect(await printText("certificate")).toContain(`Measured area ${expectedText}`);
  },
);

test("a meter reading has a decimal comma in a Russian certificate", async () => {
  const { database, projectId, printText } = await createInspection();
  await insertRecord(database, "meterReadings", {
    projectId,
    kind: "cold_water",
    serialNumber: "007",
    reading: 0.318,
  });

  expect(await printText("certificate", { language: "ru" })).toContain(
    "Холодная вода 007 0,318 м³",
  );
});

test("a party that has not signed gets a blank line with the expected name", async () => {
  const { printText } = await createInspection({ representativeName: "Site manager" });

  expect(await printText("certificate")).toContain(
    "Client Site manager Developer / contractor Inspector",
  );
});

test("suggested rejection reasons keep whole lines within the field's limit", () => {
  const defect = { status: "open", severity: "critical", text: "x".repeat(300), locationNote: "" };

  const reasons = suggestRejectionReasons(
    [{ name: "Hall", defects: Array(50).fill(defect) }],
    "en",
  );

  expect(reasons.length).toBeLessThanOrEqual(MAX_LENGTHS.rejectionReasons);
  expect(new Set(reasons.split("\n"))).toEqual(new Set([`Hall: ${defect.text}`]));
});
