import { useTranslation } from "react-i18next";

import { getProgress } from "../../domain/projectStatus";
import { colors } from "../../styles/tokens";
import ProgressBar from "../ui/ProgressBar";

export default function ProjectProgressBar({ project }) {
  const { t } = useTranslation("projects");
  const progress = getProgress(project);
  return (
    <ProgressBar
      label={t("summary.progressLabel")}
      progress={progress}
      color={progress === 1 ? colors.successIcon : colors.primary}
    />
  );
}
