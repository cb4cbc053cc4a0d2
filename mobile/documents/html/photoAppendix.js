import { getDefectText } from "../../domain/defects";
import { formatDateTime } from "../../utils/dates";
import { joinDetails, shortenText } from "../formatting";
import { renderPageTitle } from "./blocks";
import { html } from "./html";
import { renderPhoto } from "./images";

// A row holds two landscape photos or three portrait ones. Captions are cut to two lines, since
// the table has the whole text.
const ROW_WIDTH = 34;
const LAYOUTS = {
  landscape: { width: 16, maxCaptionLength: 70, timeSeparator: "·" },
  portrait: { width: 9, maxCaptionLength: 42, timeSeparator: html`<br />` },
};

const getOrientation = (photo) => (photo.height > photo.width ? "portrait" : "landscape");

function listFigures(rooms) {
  return rooms.flatMap((room) =>
    room.defects.flatMap((defect) =>
      defect.photos.map((photo, index) => ({ room, defect, photo, photoNumber: index + 1 })),
    ),
  );
}

function packRows(figures) {
  const rows = [];
  let freeWidth = 0;
  for (const figure of figures) {
    const { width } = LAYOUTS[getOrientation(figure.photo)];
    if (width > freeWidth) {
      rows.push([]);
      freeWidth = ROW_WIDTH;
    }
    rows.at(-1).push(figure);
    freeWidth -= width;
  }
  return rows;
}

function renderFigure({ room, defect, photo, photoNumber }, context) {
  const { t, language } = context;
  const orientation = getOrientation(photo);
  const { maxCaptionLength, timeSeparator } = LAYOUTS[orientation];
  const text = shortenText(getDefectText(defect, language), maxCaptionLength);
  const position = t("photo.position", { photoNumber, photoCount: defect.photos.length });
  return html`<figure class="${orientation}">
    ${renderPhoto(photo, context)}
    <figcaption>
      <b><span class="label">${defect.label}</span> ${text}</b>
      <p class="muted">
        ${joinDetails([room.name, position])} ${timeSeparator}
        <time>${formatDateTime(photo.takenAt, language)}</time>
      </p>
    </figcaption>
  </figure>`;
}

export function createPhotoAppendixSection(rooms) {
  const renderRow = (figures, context) =>
    html`<div class="photo-row unbreakable">
      ${figures.map((figure) => renderFigure(figure, context))}
    </div>`;
  return {
    startsPage: true,
    items: packRows(listFigures(rooms)),
    listImages: (figures) => figures.map(({ photo }) => ({ id: photo.id, size: "preview" })),
    render: (rows, context) =>
      html`${renderPageTitle(context.t("photo.appendix"), context)}
      ${rows.map((figures) => renderRow(figures, context))}`,
  };
}
