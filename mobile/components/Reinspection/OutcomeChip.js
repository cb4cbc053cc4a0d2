import { useTranslation } from "react-i18next";

import { OUTCOME_TONES } from "../../domain/visitSummary";
import Chip from "../ui/Chip";
import { OUTCOME_ICONS } from "./outcomeIcons";

/** Names one defect's `outcome`, or with `count` says how many defects have it. */
export default function OutcomeChip({ outcome, count }) {
  const { t } = useTranslation("reinspection");
  const tone = OUTCOME_TONES[outcome];
  return count === undefined ? (
    <Chip tone={tone} icon={OUTCOME_ICONS[outcome]} label={t(`outcomes.${outcome}`)} />
  ) : (
    <Chip tone={tone} label={t(`outcomeCounts.${outcome}`, { defectCount: count })} />
  );
}
