import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { loadAsync } from "expo-font";

export function loadFonts() {
  return loadAsync({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
}

/** Resolves with base64 TrueType data, because a printed page cannot load bundled assets. */
export async function readDocumentFonts() {
  const assets = await Asset.loadAsync([Inter_400Regular, Inter_700Bold]);
  const [regular, bold] = await Promise.all(
    assets.map((asset) => new File(asset.localUri).base64()),
  );
  return { regular, bold };
}
