import { readProjectTree } from "../database/projectTree";
import { storeNumbers } from "../database/storedNumbers";
import { buildDefectCsv } from "../documents/defectCsv";
import { buildDefectText } from "../documents/defectText";
import { buildFileName } from "../documents/fileName";
import { toLocalDate } from "../utils/dates";
import { useAsyncAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";

/** Returns the actions that send a project's defects as CSV and as plain text. */
export function useDefectListSharing(projectId, language) {
  const database = useDatabase();
  const { fileStore, shareSheet } = useDeviceServices();

  // A number that has left the phone must keep its meaning, as in a PDF.
  function readNumberedTree() {
    return database.write(async (transaction) => {
      await storeNumbers(transaction, projectId);
      return readProjectTree(transaction, projectId);
    });
  }

  const [shareCsv] = useAsyncAction(async () => {
    const tree = await readNumberedTree();
    const fileName = buildFileName({
      type: "report",
      language,
      projectTitle: tree.project.title,
      details: [toLocalDate(new Date())],
      extension: "csv",
    });
    const uri = await fileStore.createTemporaryTextFile(fileName, buildDefectCsv(tree, language));
    await shareSheet.shareFile(uri, { mimeType: "text/csv", title: fileName });
  });

  const [shareText] = useAsyncAction(async () => {
    const tree = await readNumberedTree();
    await shareSheet.shareText(buildDefectText(tree, language), { title: tree.project.title });
  });

  return { shareCsv, shareText };
}
