import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function PhotoMarkupPage() {
  const { t } = useTranslation();
  return <Screen title={t("appName")} />;
}
