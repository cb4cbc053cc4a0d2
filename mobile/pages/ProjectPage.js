import { useTranslation } from "react-i18next";

import ProjectOverview from "../components/Project/ProjectOverview";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useProjectOverview } from "../hooks/useProjectOverview";

export default function ProjectPage({ route }) {
  const { t } = useTranslation("projects");
  const query = useProjectOverview(route.params.projectId);

  if (query.data) return <ProjectOverview project={query.data.project} rooms={query.data.rooms} />;
  return (
    <Screen title={t("project")} scroll={false}>
      <QueryState query={query} />
    </Screen>
  );
}
