import { useTranslation } from "react-i18next";

import Chip from "../ui/Chip";

const STATUS_TONES = { open: "primary", fixed: "success", disputed: "warning" };

export default function DefectStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`defectStatus.${status}`)} />;
}
