import { PAGE_MARGIN_POINTS } from "../../device/pageFormat";
import { colors, tones } from "../../styles/tokens";

const TONE_RULES = Object.entries(tones)
  .map(([name, tone]) => `.tone-${name} { color: ${tone.text}; background: ${tone.background}; }`)
  .join("\n");

// The printable area is 687 x 1016 CSS pixels. No unbreakable block is taller than 900 pixels.
export const DOCUMENT_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: ${colors.text}; background: ${colors.white}; overflow-wrap: anywhere;
  font: 11.5px/1.4 Inter, sans-serif; font-variant-ligatures: none;
}
h1 { font-size: 27px; line-height: 1.2; letter-spacing: -0.5px; }
h2 { margin: 18px 0 7px; font-size: 14px; break-after: avoid; }
h2 .muted { font-weight: 400; }
figure, tr, .unbreakable { break-inside: avoid; }
svg { display: block; }
time { white-space: nowrap; }
.muted { color: ${colors.textMuted}; font-size: 10px; }
.typed { white-space: pre-line; }
.label { color: ${colors.primaryDark}; font-weight: 700; }
${TONE_RULES}

header { padding-bottom: 14px; border-bottom: 3px solid ${colors.primary}; }
.title-row { display: flex; gap: 24px; justify-content: space-between; align-items: flex-start; }
.subtitle { margin-top: 4px; color: ${colors.textMuted}; font-size: 13.5px; }
.logo { flex: none; max-width: 170px; max-height: 56px; }
.issuer-row { display: flex; gap: 24px; justify-content: space-between; margin-top: 10px; }
.issue { flex: none; }
.company { text-align: right; }
.page-title { break-before: page; display: flex; gap: 24px; justify-content: space-between; align-items: baseline; margin: 0 0 14px; font-size: 18px; }
/* The signed pages fill at least one sheet. If they run over, the annex follows on the last. */
.signed-pages:not(:last-child) { min-height: 780px; }
.annex { margin-top: 36px; break-before: auto; }
.page-title .muted { flex: none; }

.facts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 10px 20px; margin: 16px 0; }
.facts dd { font-size: 12.5px; font-weight: 700; }
.tiles { display: flex; gap: 10px; margin: 14px 0; }
.tile { flex: 1; padding: 9px 15px 11px; border-radius: 8px; font-size: 12px; }
.tile b { display: block; font-size: 25px; line-height: 1.25; }
.banner { margin: 14px 0; padding: 13px 18px 15px; border-radius: 8px; }
.banner b { font-size: 19px; }
.banner p { margin-top: 3px; color: ${colors.text}; font-size: 12.5px; }
.notes { margin: 14px 0; }
.notes > div { display: flex; gap: 12px; margin-bottom: 4px; }
.notes dt { flex: 0 0 160px; font-weight: 700; }
.notice { padding: 10px 14px; border-radius: 6px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 7px 4px 7px 8px; border-bottom: 1px solid ${colors.fieldBorder}; text-align: left; vertical-align: top; }
th { background: ${colors.page}; color: ${colors.textMuted}; font-size: 9.5px; }
.defects td { font-size: 11px; }
.chip { display: inline-block; padding: 1px 7px; border-radius: 8px; font-size: 9.5px; font-weight: 700; white-space: nowrap; }
.measured { font-size: 10px; }
.footnotes { margin-top: 12px; }
.outside-limit, .refusal { color: ${colors.danger}; }
.number-column { width: 66px; }
.category-column { width: 80px; }
.thumbnail-column { width: 68px; }
.location-column { width: 92px; }
.severity-column { width: 64px; }
.status-column { width: 64px; }
:lang(ru) .severity-column { width: 100px; }
.count-column { width: 80px; }
.numeric { padding-right: 8px; text-align: right; }
.columns { display: flex; gap: 20px; }
.columns h2 { margin-top: 2px; }
.columns > * { flex: 2; }
.columns > :first-child { flex: 3; }

.frame { width: 100%; border-radius: 4px; background: ${colors.page}; }
.thumbnail .frame { height: 42px; margin: -2px 0; font-size: 8px; }
.photo-count { margin: 3px 0 -3px; font-size: 8.5px; text-align: center; }
.missing { display: flex; align-items: center; justify-content: center; border: 1px dashed ${colors.iconInactive}; text-align: center; }
.photo-row { display: flex; gap: 2%; margin-bottom: 10px; }
.photo-row .frame { max-height: 252px; margin-bottom: 6px; }
.landscape { flex: 16; max-width: 49%; }
.portrait { flex: 9; max-width: 32%; }
.landscape .frame { aspect-ratio: 4 / 3; }
.portrait .frame { aspect-ratio: 3 / 4; }
.comparison-column { width: 220px; }
.comparison .frame { height: 156px; margin-bottom: 3px; }
.comparisons tr:not(:last-child) td { border-bottom: 0; padding-bottom: 0; }
.chips { margin-bottom: 4px; }
.visit-note { margin-top: 5px; padding-left: 7px; border-left: 2px solid ${colors.fieldBorder}; }
.listed-label { display: inline-block; margin-right: 5px; }
.plan > svg { width: 100%; max-height: 840px; }
.plan .missing { height: 252px; }
.legend { display: flex; gap: 16px; margin-top: 10px; }
.legend > span { display: flex; gap: 5px; align-items: center; }

.signatures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 20px; margin-top: 20px; }
.signature-line { display: flex; align-items: flex-end; height: 56px; margin-bottom: 5px; padding-bottom: 3px; border-bottom: 1px solid ${colors.text}; }
.ink { width: 100%; height: 100%; }
.witness .signature-line { height: 36px; }

@media screen {
  body { min-height: 297mm; padding: ${PAGE_MARGIN_POINTS}pt; }
  .page-title {
    margin: ${PAGE_MARGIN_POINTS}pt -${PAGE_MARGIN_POINTS}pt 14px;
    padding: ${PAGE_MARGIN_POINTS}pt ${PAGE_MARGIN_POINTS}pt 0;
    border-top: 20px solid ${colors.track};
  }
}`;
