import { useTranslation } from "react-i18next";

import ProjectForm from "../components/Project/ProjectForm";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useEditedProject } from "../hooks/useProjectForm";

export default function ProjectFormPage({ navigation, route }) {
  const { t } = useTranslation("projects");
  const projectId = route.params?.projectId;
  const query = useEditedProject(projectId);

  if (projectId === undefined) {
    return <ProjectForm onSaved={({ id }) => navigation.replace("Project", { projectId: id })} />;
  }
  if (query.data) return <ProjectForm project={query.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen title={t("form.editTitle")} scroll={false}>
      <QueryState query={query} />
    </Screen>
  );
}
