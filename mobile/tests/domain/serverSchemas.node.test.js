import openApiDocument from "../../../server/openapi.json";
import { listCatalogDefects } from "../../catalog/catalogDefects";
import { COLLECTION_NAMES, COLLECTIONS } from "../../database/collections";
import { buildCatalogDefectFields } from "../../domain/defects";
import { CATEGORY_IDS, REFERENCE_SETS } from "../../domain/enums";

const { schemas } = openApiDocument.components;
const METADATA_FIELDS = ["id", "updatedAt", "deleted"];

const resolveReference = ({ $ref }) => schemas[$ref.split("/").at(-1)];

/** Returns the JSON schemas of the fields that the server accepts in a pushed record. */
function getServerFields(collectionName) {
  const change = resolveReference(schemas.PushRequest.properties[collectionName].items);
  return resolveReference(change.properties.record).properties;
}

/** Lists the strings in `values`, at any depth, that are longer than `fieldSchemas` allow. */
function listOverlongTexts(values, fieldSchemas) {
  return Object.entries(values ?? {}).flatMap(([fieldName, value]) => {
    const [schema] = fieldSchemas[fieldName].anyOf ?? [fieldSchemas[fieldName]];
    if (schema.$ref) return listOverlongTexts(value, resolveReference(schema).properties);
    return value?.length > schema.maxLength ? [value] : [];
  });
}

test.each(COLLECTION_NAMES)("the app and the server declare the same fields for %s", (name) => {
  const appFieldNames = [...METADATA_FIELDS, ...Object.keys(COLLECTIONS[name].schema.shape)];

  expect(new Set(Object.keys(getServerFields(name)))).toEqual(new Set(appFieldNames));
});

test.each(REFERENCE_SETS)("every catalog defect fits the server's limits with set %s", (set) => {
  const overlongTexts = CATEGORY_IDS.flatMap((categoryId) => listCatalogDefects(categoryId, "ru"))
    .map((entry) => buildCatalogDefectFields(entry, set))
    .flatMap((fields) => listOverlongTexts(fields, getServerFields("defects")));

  expect(overlongTexts).toEqual([]);
});
