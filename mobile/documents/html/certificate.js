import { listContentDefects } from "../documentContent";
import { createBlockSection } from "../sections";
import { describeVerdict } from "../summaryText";
import { createAnnexSection, renderBanner, renderSeverityTiles, renderTextSection } from "./blocks";
import { createReferenceNotesSection, createRoomSection } from "./defectTable";
import { renderHandoverSections } from "./handoverSections";
import { html } from "./html";
import { renderPropertyFacts } from "./propertyFacts";
import { renderSignatureBlock } from "./signatureBlock";

function renderMainPage(content, context) {
  const { t, language } = context;
  const { property, outcome, handover } = content;
  const defects = listContentDefects(content);
  const hasDefects = defects.length > 0;
  const extraFacts = { representative: handover.representativeName };
  const reservation = t(hasDefects ? "certificate.reservation" : "certificate.hiddenReservation");

  return html`<div class="signed-pages">
    ${renderPropertyFacts(property, context, extraFacts)}
    ${renderBanner(describeVerdict(content, language))}
    ${renderTextSection(t("documents:rejection.reasons"), outcome.rejectionReasons)}
    ${hasDefects && renderSeverityTiles(defects, t("certificate.total"), context)}
    ${renderHandoverSections(content, context)}
    ${renderSignatureBlock(content, reservation, context)}
  </div>`;
}

export function buildCertificateSections(content) {
  const mainSection = createBlockSection((context) => renderMainPage(content, context));
  const { rooms } = content.findings;
  if (rooms.length === 0) return [mainSection];
  return [
    mainSection,
    createAnnexSection("certificate.annex"),
    ...rooms.map((room) => createRoomSection(room, { hasThumbnails: false })),
    createReferenceNotesSection(listContentDefects(content)),
  ];
}
