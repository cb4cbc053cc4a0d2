import { useTranslation } from "react-i18next";

import HistoryScreen from "../components/Document/HistoryScreen";

export default function DocumentHistoryPage({ route }) {
  const { t } = useTranslation("documents");
  return <HistoryScreen projectId={route.params.projectId} title={t("history.title")} />;
}
