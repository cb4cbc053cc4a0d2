import { getDefectText } from "../../domain/defects";
import { joinDetails } from "../formatting";
import { describeMeasurement } from "../measurementText";
import { renderTypedText } from "./blocks";
import { html } from "./html";

export function renderDefectLabel({ label, formerLabel }, { t }) {
  return html`<span class="label">${label}</span>
    ${formerLabel && html`<p class="muted">${t("defect.formerly", { label: formerLabel })}</p>`}`;
}

function renderMeasurement(defect, { t, language }) {
  const { value, limit, result, isOutsideLimit } = describeMeasurement(defect, language);
  const resultMark = html`· <b class="${isOutsideLimit && "outside-limit"}">${result}</b>`;
  const reference = joinDetails([
    limit,
    defect.normRef && t("measurement.reference", { normRef: defect.normRef }),
  ]);
  return [
    value &&
      html`<p class="measured">${t("measurement.value", { value })} ${result && resultMark}</p>`,
    reference && html`<p class="muted">${reference}</p>`,
  ];
}

/** Renders a defect's text, comment, measurement and reference. */
export function renderDefectDescription(defect, context) {
  return html`<b>${renderTypedText(getDefectText(defect, context.language))}</b>
    ${defect.comment && html`<p class="muted">${renderTypedText(defect.comment)}</p>`}
    ${renderMeasurement(defect, context)}`;
}
