import { formatDate } from "../../utils/dates";
import { formatArea } from "../formatting";
import { renderTypedText } from "./blocks";
import { html } from "./html";

/**
 * Renders the project's fields as a grid, followed by `extraFacts`, which maps a key under
 * "pdf:fact" to its text. Empty facts are left out.
 */
export function renderPropertyFacts(property, { t, language, inspectorName }, extraFacts = {}) {
  const facts = {
    inspectionDate: formatDate(property.inspectionDate, language),
    propertyType: t(`common:propertyType.${property.propertyType}`),
    area: formatArea(property.areaM2, language),
    client: property.clientName,
    contractor: property.contractorName,
    inspector: inspectorName,
    contractNumber: property.contractNumber,
    contractDate: property.contractDate && formatDate(property.contractDate, language),
    ...extraFacts,
  };
  const renderFact = ([name, text]) =>
    text &&
    html`<div>
      <dt class="muted">${t(`fact.${name}`)}</dt>
      <dd>${renderTypedText(text)}</dd>
    </div>`;
  return html`<dl class="facts">${Object.entries(facts).map(renderFact)}</dl>`;
}
