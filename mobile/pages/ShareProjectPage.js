import { useTranslation } from "react-i18next";

import ProjectSharing from "../components/Share/ProjectSharing";
import EmptyState from "../components/ui/EmptyState";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useProjectToShare } from "../hooks/useShareContent";

export default function ShareProjectPage({ navigation, route }) {
  const { t } = useTranslation("share");
  const query = useProjectToShare(route.params.projectId);
  const project = query.data;

  if (project && !project.readOnly) return <ProjectSharing project={project} />;
  return (
    <Screen title={t("title")} subtitle={project?.title} scroll={false}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            tone="warning"
            title={t("readOnly.title")}
            message={t("readOnly.message")}
            actionLabel={t("common:actions.goBack")}
            onAction={navigation.goBack}
          />
        )}
      </QueryState>
    </Screen>
  );
}
