import { partition, uniqBy } from "es-toolkit";

import { hashContent, listChangedSections } from "./contentHash";

/**
 * Selects one signature per party from `storedSignatures`, which are newest first. `signatures`
 * match `content` and are printed. Each of `outdatedSignatures` has its `changedSections`.
 */
export function classifySignatures(storedSignatures, content) {
  if (storedSignatures.length === 0) return { signatures: [], outdatedSignatures: [] };
  const contentHash = hashContent(content);
  const isValid = (signature) => signature.contentHash === contentHash;

  const selectedSignatures = uniqBy(
    partition(storedSignatures, isValid).flat(),
    ({ party }) => party,
  );
  const [signatures, outdatedSignatures] = partition(selectedSignatures, isValid);
  return {
    signatures,
    outdatedSignatures: outdatedSignatures.map((signature) => ({
      ...signature,
      changedSections: listChangedSections(signature.contentHash, contentHash),
    })),
  };
}
