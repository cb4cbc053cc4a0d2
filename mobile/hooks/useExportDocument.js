import { compact, uniq } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { listMissingImages } from "../documents/documentLayout";
import { readDocumentSource } from "../documents/documentSource";
import { exportDocument } from "../documents/exportDocument";
import { useAsyncAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";
import { useSettings } from "./useSettings";

const MAX_LISTED_LABELS = 12;

function describeMissingImages(missingImages, t) {
  const allLabels = uniq(compact(missingImages.map((image) => image.defectLabel)));
  const listedLabels = allLabels.slice(0, MAX_LISTED_LABELS).join(", ");
  const otherCount = allLabels.length - MAX_LISTED_LABELS;
  const labels =
    otherCount > 0 ? t("missing.more", { labels: listedLabels, otherCount }) : listedLabels;
  return compact([
    labels && t("missing.photos", { labels }),
    missingImages.some((image) => !image.defectLabel) && t("missing.plan"),
    t("missing.advice"),
  ]).join(" ");
}

/**
 * Returns `runExport(options)`, which takes the options of `exportDocument` and resolves to the
 * exported parts. It first asks about missing images, and resolves to undefined if the user
 * cancels or the export fails.
 */
export function useExportDocument() {
  const { t, i18n } = useTranslation("documents");
  const database = useDatabase();
  const deviceServices = useDeviceServices();
  const confirm = useConfirm();
  const { signerName } = useSettings();
  const [percent, setPercent] = useState(0);

  async function confirmMissingImages(options) {
    const source = await readDocumentSource(database, options);
    const images = source ? await listMissingImages(database, deviceServices, source, options) : [];
    if (images.length === 0) return true;
    return confirm({
      title: t("missing.title"),
      message: describeMissingImages(images, t),
      confirmLabel: t("missing.confirm"),
    });
  }

  const [runExport, isExporting] = useAsyncAction(async (documentOptions) => {
    const options = { language: i18n.language, signerName, ...documentOptions };
    setPercent(0);
    if (!(await confirmMissingImages(options))) return undefined;
    return exportDocument(database, deviceServices, options, (fraction) =>
      setPercent(Math.round(fraction * 100)),
    );
  });

  return { runExport, isExporting, progress: percent / 100 };
}
