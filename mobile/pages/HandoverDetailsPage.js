import { useTranslation } from "react-i18next";

import HandoverForm from "../components/Handover/HandoverForm";
import HandoverSummary from "../components/Handover/HandoverSummary";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useHandover } from "../hooks/useHandover";

export default function HandoverDetailsPage({ route }) {
  const { t } = useTranslation("handover");
  const query = useHandover(route.params.projectId);

  return (
    <Screen title={t("title")} subtitle={query.data?.project.title}>
      <QueryState query={query}>
        {(handover) =>
          handover.project.readOnly ? (
            <HandoverSummary handover={handover} />
          ) : (
            <HandoverForm handover={handover} />
          )
        }
      </QueryState>
    </Screen>
  );
}
