import { formatMeasuredArea, formatMeterReading } from "../formatting";
import { renderTable, renderTextSection } from "./blocks";
import { html } from "./html";

function renderTableSection(title, columns, items) {
  if (items.length === 0) return null;
  return html`<section>
    <h2>${title}</h2>
    ${renderTable(columns, items)}
  </section>`;
}

function renderMeterReadings(meterReadings, { t, language }) {
  const columns = [
    { title: t("handover:meters.kind"), renderCell: ({ kind }) => t(`handover:meterKind.${kind}`) },
    { title: t("handover:meters.serialNumber"), renderCell: (meter) => meter.serialNumber },
    {
      title: t("handover:meters.reading"),
      className: "numeric",
      renderCell: (meter) => formatMeterReading(meter, language),
    },
  ];
  return renderTableSection(t("handover:meters.title"), columns, meterReadings);
}

function renderHandoverItems(handoverItems, { t }) {
  const columns = [
    { title: t("handover:items.name"), renderCell: (item) => item.name },
    {
      title: t("handover:items.quantity"),
      className: "numeric count-column",
      renderCell: (item) => item.quantity,
    },
  ];
  return renderTableSection(t("certificate.handedOver"), columns, handoverItems);
}

export function renderInspectionNotes({ instruments, untestedItems }, { t }) {
  return html`${renderTextSection(t("handover:field.instruments"), instruments)}
  ${renderTextSection(t("handover:field.untestedItems"), untestedItems)}`;
}

/** Renders the handover details of a certificate. An empty one is left out. */
export function renderHandoverSections({ property, handover }, context) {
  const { t, language } = context;
  const areaText = formatMeasuredArea({ ...property, ...handover }, language);
  return html`<div class="columns">
      ${renderMeterReadings(handover.meterReadings, context)}
      ${renderHandoverItems(handover.handoverItems, context)}
    </div>
    ${renderTextSection(t("handover:field.measuredAreaM2"), areaText)}
    ${renderInspectionNotes(handover, context)}
    ${renderTextSection(t("handover:field.developerObjections"), handover.developerObjections)}`;
}
