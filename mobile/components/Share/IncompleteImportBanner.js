import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/useAsyncAction";
import { useShareImport } from "../../hooks/useShareImport";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import ImportProgress from "./ImportProgress";

/** Shows that the project received through `shareId` lacks files, and resumes their download. */
export default function IncompleteImportBanner({ shareId }) {
  const { t } = useTranslation("share");
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { project, isImporting, resumeImport } = useShareImport(shareId, { startsOnMount: false });

  if (!project || project.missingFileCount === 0) return null;
  if (isImporting) {
    return (
      <Card>
        <ImportProgress project={project} />
      </Card>
    );
  }

  function handlePress() {
    if (project.isSourceShareGone) navigation.popTo("Tabs", { screen: "ScanQr" });
    else runAction(() => resumeImport({ throwOnError: true }));
  }

  return (
    <Banner
      tone="danger"
      title={t("incomplete.title", { count: project.missingFileCount })}
      message={t(project.isSourceShareGone ? "incomplete.gone" : "incomplete.resume")}
      trailingIcon={project.isSourceShareGone ? "qr-code-outline" : "cloud-download-outline"}
      onPress={handlePress}
    />
  );
}
