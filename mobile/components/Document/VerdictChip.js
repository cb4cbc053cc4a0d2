import { useTranslation } from "react-i18next";

import { VERDICT_TONES } from "../../domain/verdict";
import Chip from "../ui/Chip";

export default function VerdictChip({ verdict }) {
  const { t } = useTranslation("documents");
  return <Chip tone={VERDICT_TONES[verdict]} label={t(`verdict.${verdict}`)} />;
}
