import { utf8ToBytes } from "@noble/hashes/utils.js";
import { sumBy, takeWhile, uniq } from "es-toolkit";

import { i18n } from "../locales";
import { formatDate } from "../utils/dates";
import { formatPartLabel, joinDetails, shortenText } from "./formatting";
import { buildCertificateSections } from "./html/certificate";
import { renderHeader } from "./html/header";
import { renderPage } from "./html/page";
import { buildReinspectionSections } from "./html/reinspection";
import { buildReportSections } from "./html/report";
import { findImageFiles, MAX_THUMBNAIL_LENGTH, readImages } from "./imageFiles";
import { listImageRequests, splitSections } from "./sections";

// Android's WebView loads HTML as a base64 data URL of at most 20 MiB, which is 15.7 MB of HTML.
// The fonts, styles and letterhead take up to 1.2 MB of that.
const MAX_PART_BODY_BYTES = 14_000_000;
const OPENING_ITEM_COUNT = 7;
const MAX_FOOTER_TITLE_LENGTH = 40;

const SECTION_BUILDERS = {
  report: buildReportSections,
  certificate: buildCertificateSections,
  reinspection: buildReinspectionSections,
};

/** Returns everything that a renderer needs besides the content. */
function buildContext(source, { language, signerName, documentNumber }, issuedAt) {
  const t = i18n.getFixedT(language, "pdf");
  const inspectorSignature = source.signatures.find(({ party }) => party === "inspector");
  return {
    t,
    language,
    issuedAt,
    title: t(`documents:type.${source.type}`),
    documentNumber,
    numberText: documentNumber ? t("number", { documentNumber }) : t("draft"),
    company: source.company,
    signatures: source.signatures,
    inspectorName: inspectorSignature?.signerName || signerName,
  };
}

function buildSections(source, { includePhotos = true }) {
  return SECTION_BUILDERS[source.type](source.content, { includePhotos });
}

function splitIntoParts(sections, files, context) {
  const emptyImages = new Map(Array.from(files.keys(), (id) => [id, { base64: "" }]));
  const measuringContext = { ...context, images: emptyImages };

  function measureImage({ id, size }) {
    if (!files.has(id)) return 0;
    return size === "thumbnail" ? MAX_THUMBNAIL_LENGTH : files.get(id).base64Length;
  }

  return splitSections(sections, MAX_PART_BODY_BYTES, (item, section) => {
    const itemHtml = section.render([item], measuringContext).toString();
    return utf8ToBytes(itemHtml).length + sumBy(section.listImages(item), measureImage);
  });
}

/** Returns a layout that has all `sections` in one part. */
async function layOutSections(database, deviceServices, source, options, sections) {
  const requests = listImageRequests(sections);
  const files = await findImageFiles(database, deviceServices, source.imageRecords, requests);
  return {
    source,
    files,
    context: buildContext(source, options, database.getNow()),
    parts: [sections],
    missingImageIds: uniq(requests.map(({ id }) => id)).filter((id) => !files.has(id)),
  };
}

// Below, `source` is the result of `readDocumentSource`, and `options` is `{ language, signerName,
// includePhotos, documentNumber }`. A preview has no `documentNumber` and is marked as a draft.

/** Divides the document into parts without reading any image. */
export async function layOutDocument(database, deviceServices, source, options) {
  const sections = buildSections(source, options);
  const layout = await layOutSections(database, deviceServices, source, options, sections);
  return { ...layout, parts: splitIntoParts(sections, layout.files, layout.context) };
}

/** Lays out only the top of the first page, which needs a few images at most. */
export function layOutOpening(database, deviceServices, source, options) {
  const leadingSections = takeWhile(
    buildSections(source, options),
    ({ startsPage }) => !startsPage,
  );
  const [sections] = splitSections(leadingSections, OPENING_ITEM_COUNT, () => 1);
  return layOutSections(database, deviceServices, source, options, sections);
}

/** Returns the records of the document's images that are not on this phone. */
export async function listMissingImages(database, deviceServices, source, options) {
  const sections = buildSections(source, options);
  const layout = await layOutSections(database, deviceServices, source, options, sections);
  return layout.missingImageIds.map((id) => source.imageRecords[id]);
}

/** Returns the HTML of one part of `layout`. Only that part's images are held in memory. */
export async function renderPart(deviceServices, layout, partNumber, onProgress) {
  const { property } = layout.source.content;
  const { language, title, numberText, issuedAt } = layout.context;
  const sections = layout.parts[partNumber - 1];
  const requests = listImageRequests(sections);
  const context = {
    ...layout.context,
    partLabel: formatPartLabel({ partNumber, partCount: layout.parts.length }, language),
    images: await readImages(deviceServices, layout.files, requests, onProgress),
  };
  const fullTitle = joinDetails([title, numberText, context.partLabel]);
  const shortProjectTitle = shortenText(property.title, MAX_FOOTER_TITLE_LENGTH);

  return renderPage({
    language,
    title: fullTitle,
    leftFooter: joinDetails([shortProjectTitle, formatDate(issuedAt, language)]),
    rightFooter: fullTitle,
    fonts: await deviceServices.fonts.readDocumentFonts(),
    body: [
      renderHeader(property, context),
      sections.map((section, index) =>
        section.render(section.items, { ...context, isPartStart: index === 0 }),
      ),
    ],
  });
}
