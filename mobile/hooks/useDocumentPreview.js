import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { layOutDocument, layOutOpening, renderPart } from "../documents/documentLayout";
import { readDocumentSource } from "../documents/documentSource";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";
import { useSettings } from "./useSettings";

/** Returns a query for the HTML of the top of the document that `sourceQuery` has read. */
export function useOpeningPreview(sourceQuery, language) {
  const database = useDatabase();
  const deviceServices = useDeviceServices();
  const { signerName } = useSettings();
  const { data: source, dataUpdatedAt, isPlaceholderData } = sourceQuery;
  const options = { language, signerName };

  return useQuery({
    queryKey: ["openingPreview", source.projectId, source.type, dataUpdatedAt, options],
    queryFn: async () =>
      renderPart(deviceServices, await layOutOpening(database, deviceServices, source, options), 1),
    enabled: !isPlaceholderData,
    placeholderData: keepPreviousData,
  });
}

/** Returns a query for `{ html, partCount }`, with the HTML of one part of the whole document. */
export function useDocumentPreview(documentOptions, partNumber) {
  const database = useDatabase();
  const deviceServices = useDeviceServices();
  const { signerName } = useSettings();
  const options = { ...documentOptions, signerName };

  async function renderPreview() {
    const source = await readDocumentSource(database, options);
    if (source === null) return null;
    const layout = await layOutDocument(database, deviceServices, source, options);
    const html = await renderPart(deviceServices, layout, partNumber);
    return { html, partCount: layout.parts.length };
  }

  return useQuery({ queryKey: ["documentPreview", options, partNumber], queryFn: renderPreview });
}
