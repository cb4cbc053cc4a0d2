import { layoutPinPages } from "../../domain/pinLabelLayout";
import { getPinSymbolPath, PIN_KINDS, PIN_TONES } from "../../domain/pins";
import { colors, tones } from "../../styles/tokens";
import { createBlockSection } from "../sections";
import { renderPageTitle } from "./blocks";
import { html } from "./html";
import { renderImageData, renderImageReference, renderMissingImage } from "./images";

// Lengths are in points.
const MAX_PLAN_SIZE = { width: 515, height: 630 };
const LABEL_FONT_SIZE = 7;
const LABEL_BASELINE_OFFSET = 0.36 * LABEL_FONT_SIZE;

const getTone = (kind) => tones[PIN_TONES[kind]];

function renderLeader({ kind, x, y, leaderEnd }) {
  const d = `M${x} ${y}L${leaderEnd.x} ${leaderEnd.y}`;
  return html`<path d="${d}" stroke="${getTone(kind).text}" />`;
}

function renderSymbol({ kind, symbolPath }) {
  return html`<path d="${symbolPath}" fill="${getTone(kind).fill}" stroke="${colors.white}" />`;
}

function renderLabel({ kind, text, labelBox: { x, y, width, height } }) {
  const tone = getTone(kind);
  return html`<rect
      x="${x}"
      y="${y}"
      width="${width}"
      height="${height}"
      rx="2.5"
      fill="${tone.background}"
      stroke="${tone.text}"
    />
    <text x="${x + width / 2}" y="${y + height / 2 + LABEL_BASELINE_OFFSET}" fill="${tone.text}"
      >${text}</text
    >`;
}

function renderLegend(pins, { t }) {
  const renderKind = (kind) =>
    html`<span>
      <svg width="12" height="12" viewBox="-6 -6 12 12">
        <path d="${getPinSymbolPath(kind, { x: 0, y: 0 }, 4.5)}" fill="${getTone(kind).fill}" />
      </svg>
      ${t(`plan:kinds.${kind}`)}
    </span>`;
  const usedKinds = PIN_KINDS.filter((kind) => pins.some((pin) => pin.kind === kind));
  const [{ text, defect }] = pins;
  return html`<div class="legend">
    ${usedKinds.map(renderKind)}
    <span class="muted">${t("plan.hint", { text, label: defect.label })}</span>
  </div>`;
}

function renderPlanPages(floorPlan, defects, context) {
  const title = renderPageTitle(context.t("plan.title"), context);
  if (!context.images.has(floorPlan.id)) {
    return html`${title}
      <div class="plan">${renderMissingImage(context.t("plan.missing"))}</div>`;
  }

  const scale = Math.min(
    MAX_PLAN_SIZE.width / floorPlan.width,
    MAX_PLAN_SIZE.height / floorPlan.height,
  );
  const size = { width: floorPlan.width * scale, height: floorPlan.height * scale };
  const pinPages = layoutPinPages(defects, { ...size, fontSize: LABEL_FONT_SIZE });

  const renderPlanPage = (pins, pageIndex) =>
    html`${title}
      <figure class="plan">
        <svg viewBox="0 0 ${size.width} ${size.height}" stroke-width="0.6">
          <g transform="scale(${scale})">
            ${pageIndex === 0 ? renderImageData(floorPlan, context) : renderImageReference(floorPlan)}
          </g>
          ${pins.map(renderLeader)} ${pins.map(renderSymbol)}
          <g font-size="${LABEL_FONT_SIZE}" font-weight="700" text-anchor="middle">
            ${pins.map(renderLabel)}
          </g>
        </svg>
        ${pins.length > 0 && renderLegend(pins, context)}
      </figure>`;
  return html`${pinPages.length > 0 ? pinPages.map(renderPlanPage) : renderPlanPage([], 0)}`;
}

export function createPlanSection(floorPlan, defects) {
  const render = (context) => renderPlanPages(floorPlan, defects, context);
  return { ...createBlockSection(render, [{ id: floorPlan.id, size: "full" }]), startsPage: true };
}
