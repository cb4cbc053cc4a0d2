import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export function shareFile(uri, { mimeType, title }) {
  return shareAsync(uri, { mimeType, dialogTitle: title });
}

export async function shareText(text, { title } = {}) {
  await Share.share({ message: text, title }, { dialogTitle: title, subject: title });
}
