import { countBySeverity } from "../../domain/defects";
import { createBlockSection } from "../sections";
import { html } from "./html";

/** Keeps the line breaks of `text`. */
export function renderTypedText(text) {
  return html`<span class="typed">${text}</span>`;
}

/** Renders nothing for an empty `text`. */
export function renderTextSection(title, text) {
  if (!text) return null;
  return html`<h2>${title}</h2>
    <p>${renderTypedText(text)}</p>`;
}

/** Renders `notes` ([label, text]) as labelled lines. Empty ones are left out. */
export function renderNotes(notes) {
  const renderNote = ([label, text]) =>
    text &&
    html`<div>
      <dt>${label}</dt>
      <dd>${renderTypedText(text)}</dd>
    </div>`;
  return html`<dl class="notes">${notes.map(renderNote)}</dl>`;
}

/** Renders `tiles` ({ tone, count, label }) in one row. */
export function renderTiles(tiles) {
  const renderTile = ({ tone, count, label }) =>
    html`<div class="tile tone-${tone}"><b>${count}</b> ${label}</div>`;
  return html`<div class="tiles unbreakable">${tiles.map(renderTile)}</div>`;
}

export function renderSeverityTiles(defects, totalLabel, { t }) {
  const severityTiles = Object.entries(countBySeverity(defects)).map(([severity, count]) => ({
    tone: severity,
    count,
    label: t(`severityTotal.${severity}`),
  }));
  const totalTile = { tone: "primary", count: defects.length, label: totalLabel };
  return renderTiles([totalTile, ...severityTiles]);
}

export function renderBanner({ tone, title, message }) {
  return html`<div class="banner unbreakable tone-${tone}">
    <b>${title}</b>
    <p>${message}</p>
  </div>`;
}

export function renderNotice(tone, text) {
  return html`<p class="notice tone-${tone}">${text}</p>`;
}

export function renderChip(tone, text) {
  return html`<span class="chip tone-${tone}">${text}</span>`;
}

export function renderSeverityChip(severity, { t }) {
  return renderChip(severity, t(`common:severity.${severity}`));
}

export function renderTableHead(columns) {
  return html`<thead>
    <tr>
      ${columns.map((column) => html`<th class="${column.className}">${column.title}</th>`)}
    </tr>
  </thead>`;
}

/** Renders one row per item. Each of `columns` is `{ title, className?, renderCell(item) }`. */
export function renderTable(columns, items, className) {
  const renderRow = (item) =>
    html`<tr>
      ${columns.map((column) => html`<td class="${column.className}">${column.renderCell(item)}</td>`)}
    </tr>`;
  return html`<table class="${className}">
    ${renderTableHead(columns)}
    <tbody>
      ${items.map(renderRow)}
    </tbody>
  </table>`;
}

/** Renders the title of an appendix. At the start of a part it stays under the header. */
export function renderPageTitle(title, { numberText, isPartStart }, className) {
  if (isPartStart) return html`<h2>${title}</h2>`;
  return html`<h2 class="page-title ${className}">
    ${title} <span class="muted">${numberText}</span>
  </h2>`;
}

/** Returns the section that opens an annex with the title at `titleKey`. */
export function createAnnexSection(titleKey) {
  const render = (context) => renderPageTitle(context.t(titleKey), context, "annex");
  return { ...createBlockSection(render), startsPage: true };
}
