import { launchImageLibraryAsync } from "expo-image-picker";

import { writeWithStorageCheck } from "./storageErrors";

/** Opens the system photo picker, which needs no permission. Resolves with temporary URIs. */
export async function pickImages({ limit }) {
  const result = await writeWithStorageCheck(() =>
    launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
  // The picker of older Android versions ignores selectionLimit.
  return result.canceled ? [] : result.assets.slice(0, limit).map((asset) => asset.uri);
}
