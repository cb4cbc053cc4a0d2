import { useTranslation } from "react-i18next";

import Screen from "../components/ui/Screen";

export default function ScanQrPage() {
  const { t } = useTranslation();
  return <Screen tab title={t("tabs.scanQr")} />;
}
