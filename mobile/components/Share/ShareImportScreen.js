import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  useNavigation,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { formatShareCode } from "../../domain/shareCodes";
import { useShareImport } from "../../hooks/useShareImport";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import EmptyState from "../ui/EmptyState";
import LoadingState from "../ui/LoadingState";
import Screen from "../ui/Screen";
import ReceivedProjectCard from "./ReceivedProjectCard";

const isGone = (error) => error.code === "share:errors.gone";

function getGoneMessageKey(project) {
  if (project === null) return "import.gone.noCopy";
  return project.missingFileCount > 0 ? "import.gone.partialCopy" : "import.gone.completeCopy";
}

/** Returns `{ icon, tone, title, message }`. A null `error` means that the import is running. */
function describeStatus(error, project, t) {
  if (error === null) {
    return {
      icon: "cloud-download-outline",
      tone: "primary",
      title: t("import.running.title"),
      message: t("import.running.message"),
    };
  }
  if (isGone(error)) {
    const message = t(getGoneMessageKey(project));
    return { icon: "time-outline", tone: "warning", title: t("errors.gone"), message };
  }
  if (error.kind === "offline") {
    return {
      icon: "cloud-offline-outline",
      tone: project ? "danger" : "neutral",
      title: t(project ? "import.interrupted.title" : "import.offline.title"),
      message: t(project ? "import.interrupted.message" : "import.offline.message"),
    };
  }
  return {
    icon: "alert-circle-outline",
    tone: "danger",
    title: t(project ? "import.interrupted.title" : "import.failed"),
    message: t(error.code, { ns: "errors" }),
  };
}

/** After a scan, Back leads to Projects and not to the scanner, which would scan again. */
function openProject(navigation, projectId) {
  const projectRoute = { name: "Project", params: { projectId } };
  const previousRoute = navigation.getState().routes.at(-2);
  const isAboveScanner = getFocusedRouteNameFromRoute(previousRoute) === "ScanQr";
  if (isAboveScanner) navigation.reset({ index: 1, routes: [{ name: "Tabs" }, projectRoute] });
  else navigation.replace(projectRoute.name, projectRoute.params);
}

export default function ShareImportScreen({ shareId }) {
  const { t } = useTranslation("share");
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { project, error, importedProjectId, resumeImport } = useShareImport(shareId, {
    startsOnMount: true,
  });

  useEffect(() => {
    if (isFocused && importedProjectId) openProject(navigation, importedProjectId);
  }, [isFocused, importedProjectId, navigation]);

  const status = describeStatus(error, project, t);
  const canRetry = error !== null && !isGone(error);
  const footer = (project || error) && (
    <ButtonRow>
      {canRetry && <Button label={t("common:actions.retry")} onPress={() => resumeImport()} />}
      {project && (
        <Button
          variant={error && !canRetry ? "primary" : "secondary"}
          label={t("import.openProject")}
          onPress={() => openProject(navigation, project.id)}
        />
      )}
      {!project && !canRetry && (
        <Button label={t("common:actions.goBack")} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t("import.title")} subtitle={formatShareCode(shareId)} footer={footer}>
      {project && <ReceivedProjectCard project={project} />}
      {project && <Banner aria-live="polite" {...status} />}
      {!project && error && <EmptyState {...status} />}
      {!project && !error && <LoadingState message={t("import.checking")} />}
    </Screen>
  );
}
