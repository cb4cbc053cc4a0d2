import { countOutcomes, OUTCOME_TONES, VISIT_OUTCOMES } from "../../domain/visitSummary";
import { formatDate } from "../../utils/dates";
import { listContentDefects } from "../documentContent";
import { createBlockSection } from "../sections";
import { describeVisit } from "../summaryText";
import { createAnnexSection, renderBanner, renderTable, renderTiles } from "./blocks";
import { createComparisonSection } from "./comparisonTable";
import { createReferenceNotesSection } from "./defectTable";
import { html } from "./html";
import { renderPropertyFacts } from "./propertyFacts";
import { renderSignatureBlock } from "./signatureBlock";

function renderOutcomeTiles(defects, { t }) {
  const counts = countOutcomes(defects);
  return renderTiles(
    VISIT_OUTCOMES.map((outcome) => ({
      tone: OUTCOME_TONES[outcome],
      count: counts[outcome],
      label: t(`outcomeTotal.${outcome}`),
    })),
  );
}

/** Renders the defect numbers of each room under their outcomes. */
function renderOverview(rooms, { t }) {
  const defineOutcomeColumn = (outcome) => ({
    title: t(`outcomeTotal.${outcome}`),
    renderCell: ({ defects }) =>
      defects
        .filter((defect) => defect.outcome === outcome)
        .map(({ label }) => html`<span class="listed-label">${label}</span> `),
  });
  const roomColumn = {
    title: t("column.room"),
    renderCell: ({ number, name }) => html`<b>${number}. ${name}</b>`,
  };
  return html`<h2>${t("visit.overview")}</h2>
    ${renderTable([roomColumn, ...VISIT_OUTCOMES.map(defineOutcomeColumn)], rooms)}`;
}

function renderMainPage(content, context) {
  const { t, language } = context;
  const { rooms } = content.findings;
  const extraFacts = { visitDate: formatDate(content.handover.visitDate, language) };
  return html`<div class="signed-pages">
    ${renderPropertyFacts(content.property, context, extraFacts)}
    ${renderBanner(describeVisit(content, language))}
    ${renderOutcomeTiles(listContentDefects(content), context)}
    ${rooms.length > 0 && renderOverview(rooms, context)}
    ${renderSignatureBlock(content, t("visit.reservation"), context)}
  </div>`;
}

export function buildReinspectionSections(content) {
  const mainSection = createBlockSection((context) => renderMainPage(content, context));
  const { rooms } = content.findings;
  if (rooms.length === 0) return [mainSection];
  return [
    mainSection,
    createAnnexSection("visit.annex"),
    ...rooms.map(createComparisonSection),
    createReferenceNotesSection(listContentDefects(content)),
  ];
}
