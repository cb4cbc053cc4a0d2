import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function CatalogSearchPage() {
  const { t } = useTranslation();
  return <Screen title={t("appName")} />;
}
