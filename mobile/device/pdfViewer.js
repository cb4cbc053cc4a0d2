import { File } from "expo-file-system";

import { shareFile } from "./shareSheet";

const mimeType = "application/pdf";

/** Opens the system viewer, or the share sheet on an Android phone that has no PDF viewer. */
export async function openPdf(uri, { title } = {}) {
  const file = new File(uri);
  if (await file.canPreview({ mimeType })) {
    await file.preview({ mimeType, title });
  } else {
    await shareFile(uri, { mimeType, title });
  }
}
