import { formatMeasuredArea, formatMeterReading } from "../formatting";
import { renderNotes, renderTable } from "./blocks";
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

function listFieldNotes(values, fieldNames, t) {
  return fieldNames.map((fieldName) => [t(`handover:field.${fieldName}`), values[fieldName]]);
}

export function renderInspectionNotes(handover, { t }) {
  return renderNotes(listFieldNotes(handover, ["instruments", "untestedItems"], t));
}

/** Renders the handover details of a certificate. An empty one is left out. */
export function renderHandoverSections({ property, findings, handover }, context) {
  const { t, language } = context;
  const notes = [
    [
      t("handover:field.measuredAreaM2"),
      formatMeasuredArea({ ...property, ...handover }, language),
    ],
    [t("certificate.unfinishedRooms"), findings.unfinishedRoomNames.join(", ")],
    ...listFieldNotes(
      handover,
      ["untestedItems", "instruments", "attendees", "developerObjections"],
      t,
    ),
  ];
  return html`<div class="columns">
      ${renderMeterReadings(handover.meterReadings, context)}
      ${renderHandoverItems(handover.handoverItems, context)}
    </div>
    ${renderNotes(notes)}`;
}
