import { ALL_LEVELS, BALCONY_ROOMS } from "../../scopes.js";

export const BALCONY = {
  id: "balcony",
  name: { en: "Balcony", ru: "Балкон и лоджия" },
  finishLevels: ALL_LEVELS,
  roomTypes: BALCONY_ROOMS,
  synonyms: { en: "terrace, Juliet", ru: "" },
  defects: [
    {
      id: "other.balcony_ponding",
      text: { en: "Water pools on the balcony", ru: "На балконе застаивается вода" },
      severity: "major",
      synonyms: {
        en: "ponding, standing water, puddle, wrong fall, slopes to door",
        ru: "лужа, нет уклона, контруклон, разуклонка",
      },
    },
    {
      id: "other.balcony_leak",
      text: {
        en: "Balcony leaks or is not waterproofed",
        ru: "Балкон протекает, нарушена гидроизоляция",
      },
      severity: "major",
      synonyms: {
        en: "membrane, water ingress, damp soffit, roof",
        ru: "течь на лоджии, козырёк, сырость, следы протечки",
      },
    },
    {
      id: "other.balcony_concrete",
      text: {
        en: "Balcony slab cracked or crumbling",
        ru: "Балконная плита трескается или разрушается",
      },
      severity: "critical",
      synonyms: {
        en: "concrete spalling, rebar exposed, damaged",
        ru: "бетон крошится, трещины, сколы, арматура, парапет",
      },
    },
    {
      id: "other.railing_loose",
      text: {
        en: "Balcony railing loose or missing",
        ru: "Ограждение балкона шатается или отсутствует",
      },
      severity: "critical",
      synonyms: {
        en: "balustrade wobbly, glass panel, fixings, bolts",
        ru: "перила не закреплены, нет поручня, крепежа",
      },
    },
    {
      id: "other.railing_finish",
      text: {
        en: "Balcony railing rusty or damaged",
        ru: "Ограждение балкона ржавое или повреждено",
      },
      severity: "minor",
      synonyms: {
        en: "paint peeling, scratched glass, dented, privacy screen",
        ru: "коррозия перил, не окрашено, царапины, вмятина, экран",
      },
    },
    {
      id: "other.railing_low",
      text: { en: "Balcony railing too low", ru: "Ограждение балкона слишком низкое" },
      severity: "critical",
      unit: "mm",
      normIds: ["uk.balcony_guarding"],
      synonyms: { en: "guarding height", ru: "высота перил, парапета" },
    },
    {
      id: "other.railing_gaps",
      text: { en: "Gaps in a railing too wide", ru: "Слишком широкие просветы в ограждении" },
      severity: "critical",
      unit: "mm",
      normIds: ["uk.guarding_opening"],
      synonyms: {
        en: "baluster, stair spindle spacing, opening, child",
        ru: "расстояние между стойками, прутьями, балясинами",
      },
    },
    {
      id: "other.balcony_floor",
      text: {
        en: "Balcony decking or paving loose or damaged",
        ru: "Покрытие пола балкона повреждено или шатается",
      },
      severity: "minor",
      synonyms: {
        en: "boards, slabs, tiles uneven, rocking, cracked, stained",
        ru: "плитка, настил, террасная доска, стяжка лоджии",
      },
    },
    {
      id: "other.balcony_drain",
      text: {
        en: "Balcony drain blocked or missing",
        ru: "Водоотвод балкона забит или отсутствует",
      },
      severity: "major",
      synonyms: { en: "outlet, gully, overflow, scupper", ru: "слив, трап, воронка, ливнёвка" },
    },
    {
      id: "other.balcony_gaps",
      text: {
        en: "Gaps at the balcony glazing or partition",
        ru: "Щели в примыканиях остекления или перегородки лоджии",
      },
      severity: "major",
      synonyms: {
        en: "not sealed, flashing missing, draught",
        ru: "зазор между витражом и плитой, к соседям, нет нащельника, задувает снег",
      },
    },
    {
      id: "other.facade",
      text: {
        en: "Render or cladding cracked, loose or stained",
        ru: "Отделка фасада повреждена или загрязнена",
      },
      severity: "major",
      synonyms: {
        en: "external wall, facade panel, siding, damaged, missing, chipped, paint, pebbledash, weatherboard",
        ru: "наружная стена, облицовка, декоративная штукатурка, трещины, сколы, отслоение, кассеты",
      },
    },
  ],
};
