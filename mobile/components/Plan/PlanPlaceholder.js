import { useTranslation } from "react-i18next";

import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import FloorPlanIllustration from "../ui/FloorPlanIllustration";

/** Explains why no plan is shown, and offers to add one where that is possible. */
export default function PlanPlaceholder({ project, floorPlan, onCapture, onPickImage }) {
  const { t } = useTranslation("plan");

  if (floorPlan) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        tone="warning"
        title={t("notDownloaded.title")}
        message={t(project.readOnly ? "notDownloaded.readOnlyMessage" : "notDownloaded.message")}
      />
    );
  }
  if (project.readOnly) {
    return (
      <EmptyState
        illustration={<FloorPlanIllustration />}
        title={t("empty.readOnlyTitle")}
        message={t("empty.readOnlyMessage")}
      />
    );
  }
  return (
    <EmptyState
      illustration={<FloorPlanIllustration />}
      title={t("empty.title")}
      message={t("empty.message")}
      actionIcon="camera-outline"
      actionLabel={t("capture.action")}
      onAction={onCapture}
    >
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("photos:camera.gallery")}
        onPress={() => onPickImage()}
      />
    </EmptyState>
  );
}
