import { PARTIES } from "../../domain/enums";
import { getInkViewBox, getSignaturePath } from "../../domain/signatureGeometry";
import { colors } from "../../styles/tokens";
import { formatDateTime } from "../../utils/dates";
import { getExpectedSignerName } from "../documentContent";
import { html } from "./html";

function renderInk(strokes) {
  return html`<svg class="ink" viewBox="${getInkViewBox(strokes)}" preserveAspectRatio="xMinYMax">
    <path
      d="${getSignaturePath(strokes)}"
      fill="none"
      stroke="${colors.ink}"
      stroke-width="5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}

function renderLine(mark, name, role, timeText) {
  return html`<div class="signature-line">${mark}</div>
    <b>${name}</b>
    <p class="muted">${role} ${timeText && html`· <time>${timeText}</time>`}</p>`;
}

function renderParty(party, content, { t, language, signatures, inspectorName }) {
  const role = t(`documents:party.${party}`);
  const signature = signatures.find((candidate) => candidate.party === party);
  if (!signature)
    return renderLine(null, getExpectedSignerName(content, party, inspectorName), role);

  const { refused, strokes, signerName, signedAt, witnessName } = signature;
  const mark = refused
    ? html`<b class="refusal">${t("documents:signature.refused")}</b>`
    : renderInk(strokes);
  return [
    renderLine(mark, signerName, role, formatDateTime(signedAt, language)),
    refused && html`<div class="witness">${renderLine(null, witnessName, t("witness"))}</div>`,
  ];
}

/** Renders a line for each party: signed, refused with a witness, or blank for a pen. */
export function renderSignatureBlock(content, statement, context) {
  return html`<section class="unbreakable">
    <h2>${context.t("documents:signature.title")}</h2>
    <p>${statement}</p>
    <div class="signatures">
      ${PARTIES.map((party) => html`<div>${renderParty(party, content, context)}</div>`)}
    </div>
  </section>`;
}
