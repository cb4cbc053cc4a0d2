import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConflictCount } from "../../hooks/useConflicts";
import Banner from "../ui/Banner";

/** Leads to the unreviewed conflicts of a project, or without `projectId` of the whole account. */
export default function ConflictBanner({ projectId, onOpen }) {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const conflictCount = useConflictCount(projectId);

  function handlePress() {
    onOpen?.();
    navigation.navigate("ConflictReview", { projectId });
  }

  if (conflictCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={t("conflicts.bannerTitle", { count: conflictCount })}
      message={t("conflicts.bannerMessage")}
      onPress={handlePress}
    />
  );
}
