import Papa from "papaparse";

import { readProjectTree } from "../../database/projectTree";
import { buildDefectCsv } from "../../documents/defectCsv";
import { buildDefectText } from "../../documents/defectText";
import { createInspection } from "./createInspection";

async function readTree(...defects) {
  const { database, projectId } = await createInspection({ defects });
  return readProjectTree(database, projectId);
}

function parseFirstRow(csv, delimiter = ",") {
  return Papa.parse(csv, { header: true, delimiter }).data[0];
}

test("the CSV starts with the byte order mark that Excel needs for Cyrillic", async () => {
  expect(buildDefectCsv(await readTree({}), "ru")).toMatch(/^\uFEFF№;Помещение;/);
});

test("a Russian CSV has semicolons and a decimal comma", async () => {
  const csv = buildDefectCsv(await readTree({ text: "Щель; продувает", measuredValue: 7.5 }), "ru");

  expect(parseFirstRow(csv, ";")).toMatchObject({ Дефект: "Щель; продувает", Замер: "7,5" });
});

test("commas, quotes and line breaks stay in their cell", async () => {
  const comment = 'Left, "upper"\ncorner';

  expect(parseFirstRow(buildDefectCsv(await readTree({ comment }), "en")).Comment).toBe(comment);
});

test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", "=1+1\n+2"])(
  "%j stays text in the CSV",
  async (text) => {
    expect(parseFirstRow(buildDefectCsv(await readTree({ text }), "en")).Defect).toBe(`'${text}`);
  },
);

test("a negative measurement stays a number in the CSV", async () => {
  const csv = buildDefectCsv(await readTree({ measuredValue: -3.5 }), "en");

  expect(parseFirstRow(csv).Measured).toBe("-3.5");
});

test("the plain text lists each defect under its room", async () => {
  const tree = await readTree(
    { locationNote: "Above the door", comment: "Runs to the ceiling" },
    { text: "Paint runs", severity: "minor", status: "fixed" },
  );

  expect(buildDefectText(tree, "en").split("\n\n")).toEqual([
    "Flat 12\n9 January 2027 · 2 defects",
    "— Kitchen —",
    "D-1.1 Crack\nMajor · Above the door\nRuns to the ceiling",
    "D-1.2 Paint runs\nMinor · Fixed",
  ]);
});
