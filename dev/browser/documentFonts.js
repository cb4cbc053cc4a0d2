import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

import { encodeBase64, fetchBlob } from "./blobs";

async function fetchFont(fontModule) {
  return encodeBase64(await fetchBlob(Asset.fromModule(fontModule).uri));
}

export async function fetchDocumentFonts() {
  return { regular: await fetchFont(Inter_400Regular), bold: await fetchFont(Inter_700Bold) };
}
