import { getCatalogDefect } from "../../catalog/catalogDefects";
import { searchCatalog } from "../../catalog/searchCatalog";

test.each([
  ["another word form", "leaking radiators", "en", "heating.radiator_leak"],
  ["another Russian case", "течь батареи", "ru", "heating.radiator_leak"],
  ["a Russian participle for a noun", "стекло поцарапано", "ru", "windows.glass_scratched"],
  ["capital letters and stray punctuation", "  UNEVEN,  Plaster! ", "en", "walls.uneven_plaster"],
  ["е typed for ё", "потеки краски", "ru", "walls.paint_runs"],
  ["a missing letter", "scrached glass", "en", "windows.glass_scratched"],
  ["swapped letters", "toliet seat", "en", "plumbing.toilet_seat"],
  ["a Russian misspelling", "бухтит штукотурка", "ru", "walls.hollow_plaster"],
  ["half-typed words", "radi lea", "en", "heating.radiator_leak"],
  ["a typographic apostrophe", "door won’t latch", "en", "doors.will_not_latch"],
  ["a negation without its apostrophe", "socket doesnt work", "en", "electrics.socket_dead"],
  ["не joined to a verb", "розетка неработает", "ru", "electrics.socket_dead"],
  ["не split from an adjective", "не ровная стяжка", "ru", "floor.screed_uneven"],
  ["нет for a missing part", "нет термоголовки", "ru", "heating.valve_head"],
  ["an American term", "wobbly faucet", "en", "plumbing.tap_loose"],
  ["one word typed as two", "down pipe", "en", "other.downpipe"],
  ["two words typed as one", "toiletseat", "en", "plumbing.toilet_seat"],
  ["a whole sentence", "there is a crack in the ceiling of the bedroom", "en", "ceiling.crack"],
  ["a general word for the damage", "door damaged", "en", "doors.leaf_damaged"],
  ["words of the other language", "обратная тяга", "en", "ventilation.backdraught"],
])("a query with %s finds the entry first", (_, query, language, expectedId) => {
  expect(searchCatalog(query, language)[0].id).toBe(expectedId);
});

test("a result is the catalog's entry in the requested language", () => {
  expect(searchCatalog("uneven plaster", "ru")[0]).toBe(
    getCatalogDefect("walls.uneven_plaster", "ru"),
  );
});

test("a broad query returns at most 30 entries", () => {
  expect(searchCatalog("missing", "en")).toHaveLength(30);
});

test.each(["", "   ", "?!", "12345", "the", "не", "asdfgh", "purple elephant", "йцукен", "жираф"])(
  "the query %j returns nothing",
  (query) => {
    expect(searchCatalog(query, "en")).toEqual([]);
  },
);

test("a query of mostly unknown words returns nothing", () => {
  expect(searchCatalog("giraffe banana door", "en")).toEqual([]);
});
