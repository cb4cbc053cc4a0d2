import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function ReinspectionPage() {
  const { t } = useTranslation();
  return <Screen title={t("appName")} />;
}
