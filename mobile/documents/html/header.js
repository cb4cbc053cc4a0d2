import { colors } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import { getLogoUri } from "../companyLogo";
import { joinDetails } from "../formatting";
import { renderTypedText } from "./blocks";
import { html } from "./html";

const APP_LOGO = html`<svg class="logo" width="48" height="48" viewBox="0 0 44 44">
  <rect width="44" height="44" rx="10" fill="${colors.primary}" />
  <path d="M22 8.3 35 18V35H9V18Z" fill="${colors.white}" />
  <path d="M20.5 25.3a3.6 3.6 0 1 1 3 0l1 5.7h-5Z" fill="${colors.primary}" />
</svg>`;

function renderCompany({ name, contacts, qualification }) {
  return html`<div class="company">
    <b>${name}</b>
    <p class="muted">${renderTypedText(contacts)}</p>
    <p class="muted">${renderTypedText(qualification)}</p>
  </div>`;
}

/** Renders the letterhead that opens every part of a document. */
export function renderHeader(property, context) {
  const { t, language, title, company, numberText, issuedAt, partLabel } = context;
  const logo = company?.logo
    ? html`<img class="logo" alt="" src="${getLogoUri(company.logo)}" />`
    : APP_LOGO;
  return html`<header>
    <div class="title-row">
      <div>
        <h1>${title}</h1>
        <p class="subtitle">${joinDetails([property.title, property.address])}</p>
      </div>
      ${logo}
    </div>
    <div class="issuer-row">
      <div class="issue">
        <b>${joinDetails([numberText, partLabel])}</b>
        <p class="muted">${t("issued", { date: formatDate(issuedAt, language) })}</p>
      </div>
      ${company && renderCompany(company)}
    </div>
  </header>`;
}
