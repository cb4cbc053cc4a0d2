import { getMarkupPaths } from "../../domain/markupGeometry";
import { html, trustHtml } from "./html";

/** Returns the SVG element that holds the image's bytes. A part has one for each image. */
export function renderImageData({ id, width, height }, { images }) {
  const uri = trustHtml(`data:image/jpeg;base64,${images.get(id).base64}`);
  return html`<image
    id="image-${id}"
    width="${width}"
    height="${height}"
    preserveAspectRatio="none"
    href="${uri}"
  />`;
}

/** Returns an SVG element that shows an image again without repeating its bytes. */
export function renderImageReference({ id }) {
  return html`<use href="#image-${id}" />`;
}

export function renderMissingImage(text) {
  return html`<div class="frame missing muted">${text}</div>`;
}

function renderFrame(photo, imageElement) {
  const renderPath = ({ d, stroke, strokeWidth, strokeOpacity }) =>
    html`<path
      d="${d}"
      stroke="${stroke}"
      stroke-width="${strokeWidth}"
      stroke-opacity="${strokeOpacity}"
    />`;
  return html`<svg class="frame" viewBox="0 0 ${photo.width} ${photo.height}">
    ${imageElement}
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${getMarkupPaths(photo.markup, photo).map(renderPath)}
    </g>
  </svg>`;
}

/** Renders the whole photo with its markup, or a mark in its place if the file is missing. */
export function renderPhoto(photo, context) {
  if (!context.images.has(photo.id)) return renderMissingImage(context.t("photo.missing"));
  return renderFrame(photo, renderImageData(photo, context));
}

export function renderThumbnail(photo, context) {
  const image = context.images.get(photo.id);
  if (!image) return renderMissingImage(context.t("photo.missingShort"));
  const element = image.isThumbnail ? renderImageData(photo, context) : renderImageReference(photo);
  return renderFrame(photo, element);
}
