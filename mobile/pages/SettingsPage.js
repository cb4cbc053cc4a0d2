import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function SettingsPage() {
  const { t } = useTranslation();
  return <Screen tab title={t("tabs.settings")} />;
}
