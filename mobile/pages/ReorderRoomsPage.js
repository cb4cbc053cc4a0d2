import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function ReorderRoomsPage() {
  const { t } = useTranslation();
  return <Screen title={t("appName")} />;
}
