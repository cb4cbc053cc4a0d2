import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function ProjectsPage() {
  const { t } = useTranslation();
  return <Screen tab title={t("tabs.projects")} />;
}
