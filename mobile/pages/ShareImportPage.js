import { useTranslation } from "react-i18next";

import ShareImportScreen from "../components/Share/ShareImportScreen";
import EmptyState from "../components/ui/EmptyState";
import Screen from "../components/ui/Screen";
import { parseShareCode } from "../domain/shareCodes";

export default function ShareImportPage({ navigation, route }) {
  const { t } = useTranslation("share");
  // A link can put any text into this parameter.
  const shareId = parseShareCode(route.params.shareId);

  if (shareId) return <ShareImportScreen shareId={shareId} />;
  return (
    <Screen title={t("import.title")} scroll={false}>
      <EmptyState
        icon="unlink-outline"
        tone="warning"
        title={t("foreignCode.title")}
        message={t("foreignCode.linkMessage")}
        actionLabel={t("common:actions.goBack")}
        onAction={navigation.goBack}
      />
    </Screen>
  );
}
