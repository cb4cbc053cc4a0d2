import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import SyncStepRow from "../Sync/SyncStepRow";
import ListCard from "../ui/ListCard";

const STEPS = ["sync", "report", "upload", "code"];

/** The progress of `useCreateShare`. */
export default function ShareSteps({ step: currentStep, syncProgress, reportProgress }) {
  const { t } = useTranslation("share");

  function describeStep(step) {
    const distance = STEPS.indexOf(step) - STEPS.indexOf(currentStep);
    if (distance !== 0) return { status: distance < 0 ? "done" : "waiting" };
    if (step === "report") return { status: "running", progress: reportProgress };

    const { doneCount, totalCount } = syncProgress.uploads;
    if (syncProgress.step !== "upload" || totalCount === 0) return { status: "running" };
    return {
      status: "running",
      progress: doneCount / totalCount,
      note: t("fileProgress", { doneCount, count: totalCount }),
    };
  }

  return (
    <ListCard style={styles.card}>
      {STEPS.map((step) => (
        <SyncStepRow key={step} title={t(`steps.${step}`)} {...describeStep(step)} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
