import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDocumentFiles } from "../../hooks/useDocumentFiles";
import { useExportDocument } from "../../hooks/useExportDocument";
import Button from "../ui/Button";
import ExportProgress from "./ExportProgress";
import PartsSheet from "./PartsSheet";

/** Exports the document that `options` describe and opens the share sheet. */
export default function ExportButton({ options }) {
  const { t } = useTranslation("documents");
  const { runExport, isExporting, progress } = useExportDocument();
  const { shareDocument } = useDocumentFiles();
  const [exportedParts, setExportedParts] = useState(null);

  const [handleExport] = useAsyncAction(async () => {
    const parts = await runExport(options);
    if (parts === undefined) return;
    if (parts.length === 1) await shareDocument(parts[0]);
    else setExportedParts(parts);
  });

  return (
    <>
      {isExporting && <ExportProgress progress={progress} />}
      <Button
        icon="share-outline"
        label={t("export.action")}
        busy={isExporting}
        onPress={handleExport}
      />
      {exportedParts && <PartsSheet parts={exportedParts} onClose={() => setExportedParts(null)} />}
    </>
  );
}
