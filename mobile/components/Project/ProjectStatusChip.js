import { useTranslation } from "react-i18next";

import Chip from "../ui/Chip";

const STATUS_TONES = {
  draft: "neutral",
  in_progress: "primary",
  completed: "success",
  archived: "neutral",
};

export default function ProjectStatusChip({ status, trailingIcon }) {
  const { t } = useTranslation("projects");
  return (
    <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} trailingIcon={trailingIcon} />
  );
}
