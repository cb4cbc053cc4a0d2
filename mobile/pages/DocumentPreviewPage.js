import { useState } from "react";
import { useTranslation } from "react-i18next";

import ExportButton from "../components/Document/ExportButton";
import PartPager from "../components/Document/PartPager";
import Button from "../components/ui/Button";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useDocumentPreview } from "../hooks/useDocumentPreview";

/** The route has the options of `exportDocument`, and `isSigning` when a signer is reading. */
export default function DocumentPreviewPage({ navigation, route }) {
  const { isSigning = false, ...options } = route.params;
  const { t } = useTranslation("documents");
  const { HtmlPreview } = useDeviceServices();
  const [partNumber, setPartNumber] = useState(1);
  const query = useDocumentPreview(options, partNumber);
  const partCount = query.data?.partCount ?? 1;

  return (
    <Screen
      title={t("preview.action")}
      subtitle={t(`type.${options.type}`)}
      scroll={false}
      fullWidth
      footer={
        <>
          {partCount > 1 && (
            <PartPager partNumber={partNumber} partCount={partCount} onChange={setPartNumber} />
          )}
          {isSigning ? (
            <Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />
          ) : (
            <ExportButton options={options} />
          )}
        </>
      }
    >
      <QueryState query={query}>
        {({ html }) => <HtmlPreview html={html} accessibilityLabel={t("preview.label")} />}
      </QueryState>
    </Screen>
  );
}
