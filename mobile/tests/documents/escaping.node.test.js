import { insertRecord } from "../../database/records";
import { startVisit } from "../../database/visits";
import { html } from "../../documents/html/html";
import { DOCUMENT_TYPES } from "../../domain/enums";
import { createInspection } from "./createInspection";
import { getPrintedText } from "./printedText";

const TYPED_TEXT = `</style><script>"a" 'b' &amp; {{c}} $t(d) Щель 🏠`;

async function printWithTypedText(type) {
  const fillFields = (...names) => Object.fromEntries(names.map((name) => [name, TYPED_TEXT]));
  const { database, projectId, printHtml, signAs } = await createInspection({
    ...fillFields("title", "address", "clientName", "contractNumber", "attendees", "instruments"),
    defects: [{ ...fillFields("text", "comment", "locationNote", "normRef"), photoCount: 1 }],
  });
  await insertRecord(database, "companyProfiles", fillFields("name", "contacts", "qualification"));
  await insertRecord(database, "handoverItems", { projectId, name: TYPED_TEXT, quantity: 1 });
  const visit = await startVisit(database, { projectId, visitDate: "2027-03-10" });
  await signAs("developer", { refused: true, ...fillFields("signerName", "witnessName") });
  return printHtml(type, { visitId: type === "reinspection" ? visit.id : null });
}

test("the html tag escapes a value and keeps a nested template", () => {
  const result = html`<b title="${'"'}">${["<", html`<i>${"&"}</i>`, null, false, 0]}</b>`;

  expect(result.toString()).toBe('<b title="&quot;">&lt;<i>&amp;</i>0</b>');
});

test.each(DOCUMENT_TYPES)("typed text adds no element to a %s", async (type) => {
  const documentHtml = await printWithTypedText(type);

  expect(documentHtml).not.toContain("<script");
  expect(documentHtml.match(/<\/style>/g)).toHaveLength(1);
});

test.each(DOCUMENT_TYPES)(
  "tags, quotes, emoji and Cyrillic print as typed in a %s",
  async (type) => {
    const text = getPrintedText(await printWithTypedText(type));

    expect(text).toContain(`${TYPED_TEXT} ${TYPED_TEXT} Reference: ${TYPED_TEXT}`);
  },
);
