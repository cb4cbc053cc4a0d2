import { useTranslation } from "react-i18next";

import MarkupEditor from "../components/Markup/MarkupEditor";
import EmptyState from "../components/ui/EmptyState";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { getDefectText } from "../domain/defects";
import { usePhotoTree } from "../hooks/usePhotoMarkup";

export default function PhotoMarkupPage({ navigation, route }) {
  const { t, i18n } = useTranslation("markup");
  const query = usePhotoTree(route.params.photoId);
  const { project, defect, photo } = query.data ?? {};

  if (photo?.localPath && !project.readOnly) {
    return (
      <MarkupEditor
        key={photo.id}
        photo={photo}
        subtitle={`${defect.label} · ${getDefectText(defect, i18n.language)}`}
        onDone={() => navigation.goBack()}
      />
    );
  }

  const reason = project?.readOnly ? "readOnly" : "notDownloaded";
  return (
    <Screen title={t("title")} scroll={false}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={project.readOnly ? "lock-closed-outline" : "cloud-download-outline"}
            tone="warning"
            title={t(`${reason}.title`)}
            message={t(`${reason}.message`)}
            actionLabel={t("common:actions.goBack")}
            onAction={navigation.goBack}
          />
        )}
      </QueryState>
    </Screen>
  );
}
