import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

/**
 * Renders `children(query.data)`, or the query's loading, error or not-found (`data === null`)
 * state. A failed refetch keeps the last data on screen, so that no open editor is unmounted.
 */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.data === undefined) {
    return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t("notFound.title")}
        message={t("notFound.message")}
        actionLabel={t("actions.goBack")}
        onAction={navigation.goBack}
      />
    );
  }
  return children(query.data);
}
